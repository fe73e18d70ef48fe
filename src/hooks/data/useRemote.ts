import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import type { List, RouteName } from '@galet/contract/api';
import {
  isRefusedWith,
  type ApiFailure,
  type Parts,
  type Reply,
} from '../../api/ApiClient';
import {
  asFailure,
  type ItemOf,
  type PagedQuery,
  type Query,
  type QueryState,
} from '../../services/define';
import type { Snapshot } from '../../store/slices/cache';
import { useAppSelector } from './useStore';

/** Something read from the server: the fresh answer, or else the last one kept. */
export interface Remote<Data> {
  data: Data | undefined;
  /** Why the last try failed, until the next one starts. */
  failure: ApiFailure | undefined;
  /** The server says that there is no such thing. */
  missing: boolean;
  fetching: boolean;
  updatedAt: number | undefined;
  refresh(): Promise<void>;
}

export interface RemotePages<Item> extends Remote<Item[]> {
  hasMore: boolean;
  loadingMore: boolean;
  loadMore(): void;
}

function useSnapshot<Data>(key?: string | null): Snapshot<Data> | undefined {
  return useAppSelector(({ cache }) =>
    key ? (cache.snapshots[key] as Snapshot<Data> | undefined) : undefined,
  );
}

function toRemote<Data>(
  state: QueryState<unknown>,
  data: Data | undefined,
  snapshot: Snapshot | undefined,
): Remote<Data> {
  const failure = state.error && asFailure(state.error);
  const missing = isRefusedWith(404, failure);
  return {
    data: missing ? undefined : data,
    failure: state.isFetching ? undefined : failure,
    missing,
    fetching: state.isFetching,
    updatedAt: snapshot?.at ?? state.fulfilledTimeStamp,
    async refresh() {
      if (!state.isUninitialized) {
        await state.refetch();
      }
    },
  };
}

/** `parts` is `{}` for a route that takes nothing, and null to wait. */
export function useRemote<Name extends RouteName>(
  query: Query<Name>,
  parts: NoInfer<Parts<Name>> | null,
): Remote<Reply<Name>> {
  const state = query.useQuery(parts ?? skipToken);
  const snapshot = useSnapshot<Reply<Name>>(parts && query.snapshotKey(parts));
  return toRemote(state, state.currentData ?? snapshot?.data, snapshot);
}

export function useRemotePages<Name extends RouteName>(
  query: PagedQuery<Name>,
  parts: NoInfer<Parts<Name>>,
): RemotePages<ItemOf<Name>> {
  const state = query.useInfiniteQuery(parts);
  const snapshot = useSnapshot<List<ItemOf<Name>>>(query.snapshotKey(parts));
  const pages = state.currentData?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items), [pages]);
  const hasMore = Boolean(pages?.at(-1)?.nextCursor);
  return {
    ...toRemote(state, items ?? snapshot?.data.items, snapshot),
    hasMore,
    loadingMore: state.isFetchingNextPage,
    loadMore() {
      if (hasMore) {
        state.fetchNextPage();
      }
    },
  };
}
