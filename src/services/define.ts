import type { SerializedError } from '@reduxjs/toolkit';
import type { SkipToken } from '@reduxjs/toolkit/query';
import type { Answer, List, RouteName } from '@galet/contract/api';
import type { Topic } from '@galet/contract/topics';
import type { ApiFailure, ApiResult, Parts, Reply } from '../api/ApiClient';
import type { AppThunk } from '../store/types';
import { bankApi, EVERYTHING, type Caller, type Extras } from './bankApi';
import { sendChange } from './invalidation';

type PagedRouteName = {
  [Name in RouteName]: Answer<Name> extends List<unknown> ? Name : never;
}[RouteName];

export type ItemOf<Name extends RouteName> =
  Answer<Name> extends List<infer Item> ? Item : never;

export interface QueryState<Data> {
  currentData?: Data;
  error?: ApiFailure | SerializedError;
  isUninitialized: boolean;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch(): PromiseLike<unknown>;
}

export interface Query<Name extends RouteName> {
  snapshotKey(parts: Parts<Name>): string | undefined;
  useQuery(parts: Parts<Name> | SkipToken): QueryState<Reply<Name>>;
  /** Shows a change's answer at once, where it is the same thing as this read. */
  replace(parts: Parts<Name>, data: Reply<Name>): AppThunk;
}

export interface PagedQuery<Name extends RouteName> {
  snapshotKey(parts: Parts<Name>): string | undefined;
  useInfiniteQuery(parts: Parts<Name>): QueryState<{
    pages: List<ItemOf<Name>>[];
  }> & {
    isFetchingNextPage: boolean;
    fetchNextPage(): unknown;
  };
}

export interface Mutation<Name extends RouteName> {
  send(
    parts: Parts<Name>,
    extras?: Extras,
  ): AppThunk<Promise<ApiResult<Reply<Name>>>>;
}

interface QueryOptions<Name extends RouteName> {
  caller?: Caller;
  /** Whether a customer's answer is kept for offline use. By default it is. */
  keep?: (parts: Parts<Name>) => boolean;
}

function snapshotKeys<Name extends RouteName>(
  route: Name,
  { caller = 'session', keep = () => true }: QueryOptions<Name>,
): Query<Name>['snapshotKey'] {
  return parts =>
    caller === 'session' && keep(parts)
      ? `${route} ${JSON.stringify(parts)}`
      : undefined;
}

export function asFailure(error: ApiFailure | SerializedError): ApiFailure {
  if ('kind' in error) {
    return error;
  }
  // A session that ends aborts its requests.
  return { kind: error.name === 'AbortError' ? 'abandoned' : 'broken' };
}

/** A read, fetched again whenever one of its topics changes. */
export function defineQuery<Name extends RouteName>(
  route: Name,
  topics: Topic[],
  options: QueryOptions<Name> & {
    /** Forgotten as soon as nothing shows it, so the next view asks again. */
    fleeting?: boolean;
  } = {},
): Query<Name> {
  const { caller = 'session' } = options;
  const name = `${route} as ${caller}` as 'read';
  const snapshotKey = snapshotKeys(route, options);
  const { endpoints, util } = bankApi.injectEndpoints({
    endpoints: build => ({
      [name]: build.query<unknown, object>({
        query: parts => ({
          route,
          parts,
          caller,
          snapshotKey: snapshotKey(parts as Parts<Name>),
        }),
        providesTags: [...topics, EVERYTHING],
        ...(options.fleeting && { keepUnusedDataFor: 0 }),
      }),
    }),
  });
  return {
    snapshotKey,
    useQuery: endpoints[name].useQuery as Query<Name>['useQuery'],
    replace: (parts, data) => dispatch => {
      dispatch(
        util.upsertQueryEntries([
          { endpointName: name, arg: parts, value: data },
        ]),
      );
    },
  };
}

/** A read that follows `nextCursor`. Its first page is the one kept for offline use. */
export function definePagedQuery<Name extends PagedRouteName>(
  route: Name,
  topics: Topic[],
  options: QueryOptions<Name> = {},
): PagedQuery<Name> {
  const { caller = 'session' } = options;
  const name = `${route} in pages` as 'read';
  const snapshotKey = snapshotKeys(route, options);
  const { endpoints } = bankApi.injectEndpoints({
    endpoints: build => ({
      [name]: build.infiniteQuery<
        List<unknown>,
        { query?: object },
        string | null
      >({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: page => page.nextCursor,
        },
        query: ({ queryArg: parts, pageParam: cursor }) => ({
          route,
          caller,
          ...(cursor
            ? { parts: { ...parts, query: { ...parts.query, cursor } } }
            : { parts, snapshotKey: snapshotKey(parts as Parts<Name>) }),
        }),
        providesTags: [...topics, EVERYTHING],
      }),
    }),
  });
  const { useInfiniteQuery } = endpoints[name];
  return { snapshotKey, useInfiniteQuery } as PagedQuery<Name>;
}

/** A change, a secret or a file. Neither what is sent nor the answer enters the store. */
export function defineMutation<Name extends RouteName>(
  route: Name,
  topics: Topic[] = [],
  { caller = 'session' }: { caller?: Caller } = {},
): Mutation<Name> {
  const name = `${route} by ${caller}` as 'write';
  const { endpoints } = bankApi.injectEndpoints({
    endpoints: build => ({
      [name]: build.mutation<unknown, Extras & { parts: object }>({
        query: request => ({ ...request, route, caller }),
      }),
    }),
  });
  return {
    send: (parts, extras) => dispatch =>
      dispatch(
        sendChange<Reply<Name>>(topics, async () => {
          const { data, error } = await dispatch(
            endpoints[name].initiate({ ...extras, parts }, { track: false }),
          );
          return error
            ? { error: asFailure(error) }
            : { data: data as Reply<Name> };
        }),
      ),
  };
}
