import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { Id } from '@galet/contract/api';
import { formatMoney } from '@galet/contract/format';
import { found } from '@galet/server/http/refusals';
import { validated } from '@galet/server/http/validation';
import {
  PROCESSOR_REQUESTS,
  type RequestType,
} from '@galet/server/processor/requests';
import { createSigner } from '@galet/server/processor/signing';
import type { Simulator } from './Simulator';

const DepositChoice = z.object({
  reference: Id,
  status: z.enum(['authorized', 'declined']).optional(),
});

function page(content: string): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<title>Simulated card payment</title>
<style>body{font:16px system-ui;max-width:340px;margin:15vh auto;padding:16px}button{font:inherit;padding:12px 24px;margin-right:8px}</style>
<main><h1>Simulated card payment</h1>${content}</main></html>`;
}

/** The simulator over HTTP: the signed requests, and the page where a deposit's card would be typed. */
export async function serveSimulator(
  app: FastifyInstance,
  simulator: Simulator,
  requestSecret: string,
): Promise<void> {
  const signer = createSigner(requestSecret);
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, (_, text, done) =>
    done(null, text),
  );

  app.post<{ Body: string }>('/requests', async ({ body, headers }, reply) => {
    const fault = signer.faultOf(body, headers);
    if (fault) {
      return reply.status(401).send({ message: fault });
    }
    const { type, ...request } = JSON.parse(body) as { type: RequestType };
    return simulator.desk[type](
      PROCESSOR_REQUESTS[type].request.parse(request) as never,
    ).catch((error: Error) =>
      reply.status(503).send({ message: error.message }),
    );
  });

  app.get('/deposits/:reference', async ({ params }, reply) => {
    const { reference } = validated(DepositChoice, params);
    const deposit = await simulator.store
      .selectFrom('claims')
      .selectAll()
      .where('reference', '=', reference)
      .executeTakeFirst();
    return reply.type('text/html').send(
      page(`<p>Deposit ${formatMoney(found(deposit).amountCents, 'en')} into your new Galet account.</p>
        <form method="post"><button formaction="${reference}/authorized">Pay</button><button formaction="${reference}/declined">Decline</button></form>`),
    );
  });

  app.post('/deposits/:reference/:status', async ({ params }, reply) => {
    const { reference, status } = validated(DepositChoice.required(), params);
    if (await simulator.moveClaim(reference, ['open'], status)) {
      await simulator.emit({ type: 'deposit.status', reference, status });
    }
    return reply
      .type('text/html')
      .send(
        page(
          `<p>The payment was ${status}.</p><a href="galet://deposit" onclick="if (window.opener) { window.close(); return false; }">Back to Galet</a>`,
        ),
      );
  });
}
