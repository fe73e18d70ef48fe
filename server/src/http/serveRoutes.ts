import compress from '@fastify/compress';
import etag from '@fastify/etag';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, HTTPMethods } from 'fastify';
import type { z } from 'zod';
import { ById, ROUTES, type RouteSchema } from '@galet/contract/api';
import type { Bank } from '../bank';
import { createDoor } from './door';
import { describeRoute } from './openApi';
import { requireOwnParam } from './ownership';
import { refuseRequest } from './refusals';
import type { Download, Route } from './route';
import { parseJson, validated } from './validation';

function sendDownload(
  reply: FastifyReply,
  { type, name, content, headers = {} }: Download,
): FastifyReply {
  if (name) {
    reply.header('content-disposition', `attachment; filename="${name}"`);
  }
  return reply.headers(headers).type(type).send(content);
}

/** Serves the routes of the contract. */
export async function serveRoutes(
  app: FastifyInstance,
  bank: Bank,
  routes: Route[],
): Promise<void> {
  await app.register(etag, { weak: true });
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: 32_768,
    zlibOptions: { level: 2 },
  });
  await app.register(multipart);
  await app.register(rateLimit, { global: false });

  app.decorateRequest('session');
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    async (_: unknown, text: string) => parseJson(text),
  );
  app.setValidatorCompiler<z.ZodType>(({ schema }) => value => {
    try {
      return { value: validated(schema, value ?? {}) };
    } catch (error) {
      return {
        error: schema === ById ? refuseRequest('not_found') : (error as Error),
      };
    }
  });
  app.addHook('onRequest', async (_, reply) => {
    reply.header('cache-control', 'no-store');
  });

  const door = createDoor(app, bank);
  for (const route of routes) {
    const [method, url] = route.name.split(' ') as [HTTPMethods, string];
    const { params, query, body, produces }: RouteSchema = ROUTES[route.name];
    const owns = route.guard === 'public' ? undefined : route.guard.owns;
    app.route({
      method,
      url,
      exposeHeadRoute: false,
      schema: {
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(body && { body }),
      },
      config: { swaggerTransform: describeRoute(route) },
      onRequest: door(route),
      preValidation: owns ? [requireOwnParam(bank, owns)] : [],
      async handler(request, reply) {
        const answer = await route.handle(bank, request, reply);
        if (reply.sent) {
          return reply;
        }
        if (answer === undefined) {
          return reply.status(204).send();
        }
        return produces ? sendDownload(reply, answer as Download) : answer;
      },
    });
  }
}
