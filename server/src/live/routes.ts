import { ANY_SESSION } from '../http/access';
import type { Route } from '../http/route';
import type { Streams } from './Streams';

declare module 'fastify' {
  interface FastifyInstance {
    streams: Streams;
  }
}

export const liveRoutes: Route[] = [
  {
    name: 'GET /events',
    guard: { access: ANY_SESSION },
    handle: async (_, request, reply) =>
      request.server.streams.open(request.session, reply.hijack().raw),
  },
];
