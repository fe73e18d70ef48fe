import Fastify, {
  LogController,
  type FastifyInstance,
  type FastifyPluginAsync,
  type FastifyServerOptions,
} from 'fastify';
import helmet from 'helmet';
import { warmUp } from './assistant/dialogue/understand';
import { serveWellKnown } from './auth/wellKnown';
import { EVENT_HANDLERS } from './background';
import type { Bank } from './bank';
import { answerError } from './http/errors';
import { describedAs, collectDescriptions } from './http/openApi';
import { refuseRequest } from './http/refusals';
import { serveRoutes } from './http/serveRoutes';
import { LIMITS } from './limits';
import { Streams } from './live/Streams';
import { openBank, type BankParts } from './openBank';
import { serveProcessorEvents } from './processor/serveEvents';
import { ALL_ROUTES } from './routes';

export interface Server {
  app: FastifyInstance;
  bank: Bank;
}

const SELF = "'self'";
const PAGE_POLICY = {
  defaultSrc: [SELF],
  styleSrc: [SELF, "'unsafe-inline'"],
  imgSrc: [SELF, 'blob:', 'data:'],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

/** Closing the app closes the bank. `pages` adds routes under the same security headers. */
export async function buildServer(
  parts: BankParts,
  http: FastifyServerOptions,
  pages?: FastifyPluginAsync,
): Promise<Server> {
  const app = Fastify({
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 120_000,
    return503OnClosing: false,
    frameworkErrors: answerError,
    // Fastify's request log holds the query string, and so what customers search for.
    logController: new LogController({ disableRequestLogging: true }),
    ...http,
  });
  const bank = await openBank(parts, app.log);
  warmUp(bank.classifier);
  app.decorate('streams', new Streams(bank));
  app.addHook('preClose', async () => app.streams.close());
  app.addHook('onClose', bank.close);
  app.setErrorHandler(answerError);
  await collectDescriptions(app);

  // The processor's route is the hot one, and needs none of the browser's headers or the app's hooks.
  await app.register(scope =>
    serveProcessorEvents(scope, bank, EVENT_HANDLERS),
  );
  await app.register(async web => {
    const secure = helmet({
      contentSecurityPolicy: { useDefaults: false, directives: PAGE_POLICY },
    });
    web.addHook('onRequest', (request, reply, done) =>
      secure(request.raw, reply.raw, error => done(error as Error | undefined)),
    );
    web.setNotFoundHandler(() => {
      throw refuseRequest('not_found');
    });
    web.get(
      '/health',
      {
        config: {
          swaggerTransform: describedAs({ summary: '204 when ready' }),
        },
      },
      async (_, reply) => {
        await bank.pool.query('select').catch(() => {
          throw refuseRequest('unavailable');
        });
        return reply.status(204).send();
      },
    );
    web.get(
      '/openapi.json',
      {
        config: {
          swaggerTransform: describedAs({ summary: 'This description' }),
        },
      },
      () => app.swagger(),
    );
    serveWellKnown(web, bank.settings);
    await web.register(scope => serveRoutes(scope, bank, ALL_ROUTES));
    if (pages) {
      await web.register(pages);
    }
  });
  return { app, bank };
}
