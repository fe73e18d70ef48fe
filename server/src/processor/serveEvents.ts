import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { RefusalBody } from '@galet/contract/api';
import type { Bank } from '../bank';
import { describedAs } from '../http/openApi';
import { refusals } from '../http/Refusal';
import { parseJson } from '../http/validation';
import { endOfTurn } from '../time/turns';
import { EventAnswer, ProcessorEvent } from './events';
import { createInbox, type EventHandlers } from './inbox';
import { createSigner } from './signing';

const refuse = refusals({
  bad_signature: (cause: string) => ({ status: 401, en: cause, fr: cause }),
  malformed_event: (cause: string) => ({ status: 400, en: cause, fr: cause }),
});

const swaggerTransform = describedAs({
  summary: "The processor's events, signed as Standard Webhooks",
  body: ProcessorEvent,
  response: { 200: EventAnswer, default: RefusalBody },
});

export async function serveProcessorEvents(
  app: FastifyInstance,
  bank: Bank,
  handlers: EventHandlers,
): Promise<void> {
  const signer = createSigner(bank.settings.processorEventSecret);
  const schema = z.compile(ProcessorEvent);
  const receive = createInbox(bank, handlers);

  // The signature is over the text as sent.
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (_, text, done) => done(null, text),
  );

  app.post<{ Body?: string }>(
    '/processor/events',
    { config: { swaggerTransform }, childLoggerFactory: logger => logger },
    async ({ body = '', headers }): Promise<EventAnswer> => {
      // Events cost less when they are checked back to back than between socket reads.
      await endOfTurn();
      const fault = signer.faultOf(body, headers);
      if (fault) {
        throw refuse('bad_signature', fault);
      }
      const event = schema.safeParse(parseJson(body));
      if (!event.success) {
        throw refuse('malformed_event', z.prettifyError(event.error));
      }
      const reason = await receive(event.data);
      return reason === null ? { approved: true } : { approved: false, reason };
    },
  );
}
