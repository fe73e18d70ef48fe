import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnreachable } from '../db/pool';
import { ProcessorUnavailable } from '../processor/client';
import { languageOf } from './headers';
import { Refusal } from './Refusal';
import { refuseRequest } from './refusals';

function asRefusal(error: Error, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  const status = (error as FastifyError).statusCode ?? 500;
  if (status < 500) {
    return refuseRequest(status === 413 ? 'too_large' : 'unreadable_request');
  }
  request.log.error(
    { err: error, route: request.routeOptions.url },
    'request failed',
  );
  return refuseRequest(
    error instanceof ProcessorUnavailable || isDatabaseUnreachable(error)
      ? 'unavailable'
      : 'server_error',
  );
}

export function answerError(
  error: Error,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const refusal = asRefusal(error, request);
  const { status, retryAfterSeconds } = refusal.grounds;
  if (retryAfterSeconds) {
    reply.header('retry-after', retryAfterSeconds);
  }
  return reply
    .status(status)
    .type('application/json')
    .removeHeader('content-disposition')
    .send(refusal.body(languageOf(request)));
}
