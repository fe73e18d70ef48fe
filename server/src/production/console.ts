import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { BUILT_CONSOLE_FOLDER } from '../paths';

export async function serveConsole(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: BUILT_CONSOLE_FOLDER,
    prefix: '/console/',
  });
  app.get('/console', (_, reply) => reply.sendFile('index.html'));
}
