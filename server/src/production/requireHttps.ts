import type { Socket } from 'node:net';
import type { onRequestHookHandler } from 'fastify';
import { refuseRequest } from '../http/refusals';

/** For each connection, the forwarded protocol last accepted on it: judging a proxy's address anew is slow. */
const accepted = new WeakMap<Socket, unknown>();

export const requireHttps: onRequestHookHandler = (request, _, done) => {
  const forwarded = request.headers['x-forwarded-proto'] ?? null;
  if (accepted.get(request.socket) === forwarded || request.url === '/health') {
    return done();
  }
  if (request.protocol !== 'https') {
    return done(refuseRequest('https_required'));
  }
  accepted.set(request.socket, forwarded);
  done();
};
