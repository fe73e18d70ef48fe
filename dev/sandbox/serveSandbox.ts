import type { FastifyInstance } from 'fastify';
import { ById, Decision } from '@galet/contract/api';
import { wholeList } from '@galet/server/db/paging';
import { parseJson, validated } from '@galet/server/http/validation';
import {
  addToWallet,
  announceDebit,
  sendCardEvent,
  sendCredit,
} from '../processor/scenarios';
import type { Sandbox } from './Sandbox';
import {
  Behaviour,
  CardEvent,
  ClockMove,
  PasskeyToMake,
  PasskeyToUse,
  StaffToSignIn,
  type Credit,
  type Debit,
  type NewCustomer,
} from './schemas';

export async function serveSandbox(
  app: FastifyInstance,
  sandbox: Sandbox,
): Promise<void> {
  const { clock, simulator, passkeys, sms } = sandbox.standIns;
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    async (_: unknown, text: string) => parseJson(text),
  );
  app.addHook('preHandler', async request => {
    request.body ??= {};
  });

  app.get('/customers', async () => wholeList(await sandbox.listCustomers()));
  app.post<{ Body: NewCustomer }>('/customers', ({ body }) =>
    sandbox.openCustomer(body),
  );
  app.post('/customers/:id/session', ({ params }) =>
    sandbox.newCaller().signIn(validated(ById, params).id),
  );
  app.post('/customers/:id/assertion', async ({ params, body }) => {
    const { options } = validated(PasskeyToUse, body);
    return passkeys.sign({
      options: { ...options, allowCredentials: [] },
      userId: validated(ById, params).id,
    });
  });
  app.post('/passkeys', ({ body }) =>
    passkeys.create(validated(PasskeyToMake, body).options),
  );
  app.post('/passkeys/assertion', ({ body }) =>
    passkeys.sign(validated(PasskeyToUse, body)),
  );

  app.post('/staff', ({ body }) => {
    const { role, name } = validated(StaffToSignIn, body);
    return sandbox.signInStaff(sandbox.newCaller(), role, name);
  });
  app.post('/staff/invitation', ({ body }) => {
    const { role, name } = validated(StaffToSignIn, body);
    return sandbox.invite(role, name);
  });
  app.post('/reviews/:id/decision', async ({ params, body }) => {
    const decision = {
      params: validated(ById, params),
      body: validated(Decision, body),
    };
    await sandbox.settled(
      (await sandbox.reviewer()).call(
        'POST /staff/reviews/:id/decision',
        decision,
      ),
    );
    return {};
  });

  app.post<{ Body: CardEvent }>('/card-events', ({ body }) =>
    sandbox.settled(sendCardEvent(simulator, body)),
  );
  app.post<{ Body: Credit }>('/credits', ({ body }) =>
    sandbox.settled(sendCredit(simulator, body)),
  );
  app.post<{ Body: Debit }>('/debits', ({ body }) =>
    sandbox.settled(announceDebit(simulator, body)),
  );
  app.post('/wallet', ({ body }) =>
    addToWallet(
      simulator,
      validated(CardEvent.pick({ cardId: true }), body).cardId,
    ),
  );
  app.post('/processor', async ({ body }) =>
    Object.assign(simulator.behaviour, validated(Behaviour, body)),
  );
  app.get('/payouts', async () =>
    wholeList(
      await simulator.store
        .selectFrom('payouts')
        .select(['reference', 'iban', 'amountCents'])
        .where('status', '<>', 'rejected')
        .orderBy('reference')
        .execute(),
    ),
  );

  app.get('/sms', async () => {
    await sandbox.bank.jobs.flush();
    return wholeList(await sms.latest());
  });
  app.get('/clock', async () => ({ now: clock.now() }));
  app.post('/clock', async ({ body }) => {
    await sandbox.moveClock(new Date(validated(ClockMove, body).now));
    return { now: clock.now() };
  });
}
