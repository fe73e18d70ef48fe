import { randomInt } from 'node:crypto';
import type { FastifyInstance, InjectOptions } from 'fastify';
import { Agent, util, type Dispatcher } from 'undici';
import type { RefusalBody } from '@galet/contract/api';
import { Refusal, type Grounds } from '@galet/server/http/Refusal';

export interface Outgoing {
  method: string;
  path: string;
  headers: Record<string, string>;
  body?: string | Buffer | FormData;
}

export interface Incoming {
  status: number;
  headers: Record<string, unknown>;
  bytes: Buffer;
}

export type Transport = (request: Outgoing) => Promise<Incoming>;

/** A refusal that came over the wire, to throw on or to pass to the sandbox's own caller. */
export function refusalFrom(
  status: number,
  { code, message, field }: RefusalBody,
): Refusal {
  return new Refusal(code, {
    status: status as Grounds['status'],
    en: message,
    fr: message,
    field,
  });
}

const connections = new Agent({ headersTimeout: 20_000 });

/** Light enough to generate load. */
export function overHttp(
  origin: string,
  commonHeaders: Record<string, string> = {},
): Transport {
  return ({ method, path, headers, body }) =>
    new Promise((resolve, reject) => {
      const chunks: Buffer[] = [];
      let head: Omit<Incoming, 'bytes'>;
      connections.dispatch(
        {
          origin,
          method: method as Dispatcher.HttpMethod,
          path,
          body: body as string,
          headers: { ...commonHeaders, ...headers },
        },
        {
          onConnect() {},
          onError: reject,
          onHeaders(status, rawHeaders) {
            head = { status, headers: util.parseHeaders(rawHeaders) };
            return true;
          },
          onData: chunk => chunks.push(chunk) > 0,
          onComplete: () => resolve({ ...head, bytes: Buffer.concat(chunks) }),
        },
      );
    });
}

/** A label for a made-up visitor, from the range kept for documentation. */
function madeUpAddress(): string {
  return `2001:db8::${randomInt(0xffff).toString(16)}:${randomInt(0xffff).toString(16)}`;
}

/** Through the real routes with no socket. Each request has an address of its own, so none meets the limits by address. */
export function inProcess(app: FastifyInstance): Transport {
  return async ({ method, path, headers, body }) => {
    const response = await app.inject({
      method: method as InjectOptions['method'],
      url: path,
      headers,
      body,
      remoteAddress: madeUpAddress(),
    });
    return {
      status: response.statusCode,
      headers: response.headers,
      bytes: response.rawPayload,
    };
  };
}
