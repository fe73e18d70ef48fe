import type { FastifyInstance, FastifyRequest } from 'fastify';
import { findSession, keepAlive } from '../auth/sessions';
import type { Bank } from '../bank';
import { LIMITS } from '../limits';
import { bearerTokenOf, headerOf } from './headers';
import { countUse } from './rates';
import { refuseRequest } from './refusals';
import type { Route } from './route';

type Hook = (request: FastifyRequest) => Promise<void>;

/** Admits or refuses a request before its body is read. */
export function createDoor(
  app: FastifyInstance,
  bank: Bank,
): (route: Route) => Hook {
  const countRequest = app.createRateLimit({
    max: bank.settings.requestsPerMinute,
    timeWindow: 60_000,
    keyGenerator: request => request.session?.loginId ?? request.ip,
  });

  return ({ name, guard }) =>
    async request => {
      if (bank.pool.waitingCount > LIMITS.waitingForDatabase) {
        throw refuseRequest('unavailable');
      }
      const token = guard === 'public' ? undefined : bearerTokenOf(request);
      const session = token ? await findSession(bank, token) : undefined;
      if (session) {
        request.session = session;
      }
      const rate = await countRequest(request);
      if (!rate.isAllowed && rate.isExceeded) {
        throw refuseRequest('too_often', rate.ttlInSeconds);
      }
      if (guard === 'public') {
        return request.method === 'POST'
          ? countUse(bank, 'publicRequestsByAddress', request.ip)
          : undefined;
      }
      if (!session || !guard.access.includes(session.role)) {
        throw refuseRequest('no_session');
      }
      if (name !== 'GET /events' && headerOf(request, 'background') !== '1') {
        await keepAlive(bank, session);
      }
    };
}
