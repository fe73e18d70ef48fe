import type { Readable } from 'node:stream';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type {
  Answer,
  FileRouteName,
  Received,
  RouteName,
} from '@galet/contract/api';
import type { Language } from '@galet/contract/language';
import type { Session } from '../auth/sessions';
import type { Bank } from '../bank';
import type { Access } from './access';
import { languageOf } from './headers';
import type { OwnedTable } from './ownership';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not public. */
    session: Session;
  }
}

export interface PublicCall<Name extends RouteName> {
  params: Received<Name, 'params'>;
  query: Received<Name, 'query'>;
  body: Received<Name, 'body'>;
  language: Language;
  request: FastifyRequest;
}

export interface Call<Name extends RouteName> extends PublicCall<Name> {
  session: Session;
  /** The customer, applicant or staff member behind the token. */
  userId: string;
}

export interface Download {
  type: string;
  /** Without a name the file is shown, not saved. */
  name?: string;
  content: Readable | Buffer | string;
  headers?: Record<string, string>;
}

export type Reply<Name extends RouteName> = Name extends FileRouteName
  ? Download
  : Answer<Name>;

export interface Guard {
  access: Access;
  /** The table where `:id` must be the caller's. Anyone else's is 404. */
  owns?: OwnedTable;
}

export interface Route {
  name: RouteName;
  guard: Guard | 'public';
  movesMoney?: boolean;
  mayAskPasskey?: boolean;
  handle(
    bank: Bank,
    request: FastifyRequest,
    reply: FastifyReply,
  ): Promise<unknown>;
}

type Handler<Given, Name extends RouteName> = (
  bank: Bank,
  call: Given,
) => Promise<Reply<Name>> | Reply<Name>;

export function callOf<Name extends RouteName>(
  request: FastifyRequest,
): Call<Name> {
  const { params, query: search, body, session } = request;
  return {
    params,
    query: search,
    body,
    language: languageOf(request),
    request,
    session,
    userId: session?.loginId,
  } as Call<Name>;
}

/** A route that anyone may call, at a limited rate by address. */
export function publicRoute<Name extends RouteName>(
  name: Name,
  run: Handler<PublicCall<Name>, Name>,
): Route {
  return {
    name,
    guard: 'public',
    handle: async (bank, request) => run(bank, callOf(request)),
  };
}

/** A signed-in route that changes nothing. */
export function query<Name extends RouteName>(
  name: Name,
  { run, ...guard }: Guard & { run: Handler<Call<Name>, Name> },
): Route {
  return {
    name,
    guard,
    handle: async (bank, request) => run(bank, callOf(request)),
  };
}
