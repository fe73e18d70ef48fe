import { randomInt } from 'node:crypto';
import type { FastifyInstance, InjectOptions } from 'fastify';

export interface Outgoing {
  method: string;
  path: string;
  headers: Record<string, string>;
  body?: string | FormData;
}

export interface Incoming {
  status: number;
  headers: Record<string, unknown>;
  bytes: Buffer;
}

export type Transport = (request: Outgoing) => Promise<Incoming>;

export function overHttp(
  baseUrl: string,
  commonHeaders: () => Record<string, string> = () => ({}),
): Transport {
  return async ({ method, path, headers, body }) => {
    const response = await fetch(baseUrl + path, {
      method,
      body,
      headers: { ...commonHeaders(), ...headers },
    });
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      bytes: Buffer.from(await response.arrayBuffer()),
    };
  };
}

/** A label for a made-up visitor, from the range kept for documentation. */
export function madeUpAddress(): string {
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
