import swagger, { type SwaggerTransform } from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import {
  AssertionOptions,
  DetailRow,
  RefusalBody,
  ROUTES,
  type RouteSchema,
} from '@galet/contract/api';
import type { Route } from './route';

const ConfirmationBody = z.object({
  code: z.literal('confirmation_required'),
  message: z.string(),
  details: z.array(DetailRow),
  warnings: z.array(z.object({ code: z.string(), message: z.string() })),
  options: AssertionOptions,
});
const Bytes = z.string().meta({ format: 'binary' });

/** Adds to a route's description what is not checked on each request. */
export function describedAs(description: FastifySchema): SwaggerTransform {
  return given =>
    jsonSchemaTransform({
      ...given,
      schema: { ...given.schema, ...description },
    });
}

function successOf({
  response,
  produces,
}: RouteSchema): Record<number, unknown> {
  if (produces) {
    return {
      200: {
        content: Object.fromEntries(
          produces.map(type => [type, { schema: Bytes }]),
        ),
      },
    };
  }
  return response ? { 200: response } : { 204: z.undefined() };
}

export function describeRoute({
  name,
  guard,
  movesMoney,
  mayAskPasskey,
}: Route): SwaggerTransform {
  const schema: RouteSchema = ROUTES[name];
  return describedAs({
    summary: schema.summary,
    description:
      guard === 'public'
        ? 'Open to anyone.'
        : `Open to: ${guard.access.join(', ')}.`,
    security: guard === 'public' ? [] : [{ bearer: [] }],
    headers: z.object({
      ...(name.startsWith('POST') && {
        'Idempotency-Key': movesMoney ? z.string() : z.string().optional(),
      }),
      ...(mayAskPasskey && { 'Passkey-Assertion': z.string().optional() }),
    }),
    ...(schema.upload && {
      consumes: ['multipart/form-data'],
      body: z.object(
        Object.fromEntries(schema.upload.map(field => [field, Bytes])),
      ),
    }),
    response: {
      ...successOf(schema),
      ...(mayAskPasskey && { 428: ConfirmationBody }),
      default: RefusalBody,
    },
  });
}

export async function collectDescriptions(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Galet', version: '1.0.0' },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
    },
    // A route appears when it describes itself.
    transform: ({ url }) => ({ url, schema: { hide: true } }),
  });
}
