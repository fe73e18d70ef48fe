import { describe, expect, it } from 'vitest';
import { TERMS } from '@galet/contract/terms';
import { fakeBackend, ZOE } from '../../support/fakeBackend';
import type { TestCustomer } from '../../support/TestCustomer';
import { say } from './chat';

const CONFIRM = 'POST /assistant/messages/:id/confirm';
const REJECT = 'POST /assistant/messages/:id/reject';

const backend = fakeBackend();
const funded = () => backend.customer({ balanceCents: 500_00, payees: [ZOE] });
const on = ({ id }: { id: string }) => ({ params: { id }, body: {} });

async function carryOut(customer: TestCustomer, text: string) {
  const confirmed = await customer.call(CONFIRM, on(await say(customer, text)));
  expect(confirmed.actionStatus).toBe('confirmed');
}

describe('an action card', () => {
  it('changes nothing until it is confirmed with the passkey', async () => {
    const customer = await funded();
    const reply = await say(customer, 'block my card');
    expect(reply).toMatchObject({
      topic: 'block_card',
      actionStatus: 'proposed',
      proposedAction: { type: 'block_card', cardId: customer.cardId },
      card: { title: 'Block your card', expired: false },
    });
    await say(customer, 'what is my balance');
    expect((await customer.send(CONFIRM, on(reply))).status).toBe(428);
    expect(await customer.cards()).toMatchObject([{ status: 'active' }]);

    await customer.call(CONFIRM, on(reply));
    expect(await customer.cards()).toMatchObject([{ status: 'blocked' }]);
  });

  it('is not confirmed by saying yes', async () => {
    const customer = await funded();
    await say(customer, 'send 50 to Zoé');
    expect((await say(customer, 'yes')).actionStatus).toBe('proposed');
    expect(await customer.balances()).toEqual([500_00, 500_00]);
  });

  it('pays once, however many confirmations race', async () => {
    const customer = await funded();
    const reply = await say(customer, 'send 50 to Zoé');
    const attempts = await Promise.all(
      [1, 2, 3, 4].map(() => customer.attempt(CONFIRM, on(reply))),
    );
    expect(attempts.map(({ status }) => status).sort()).toEqual([
      200, 409, 409, 409,
    ]);
    expect(await customer.balances()).toEqual([450_00, 450_00]);
    expect(await customer.refusal(REJECT, on(reply))).toBe(
      '409 action_confirmed',
    );
    expect((await say(customer, 'no, 60')).proposedAction).toBeNull();
  });

  it('is checked again when confirmed', async () => {
    const customer = await funded();
    const reply = await say(customer, 'send 400 to Zoé');
    await customer.buy(200_00);
    expect(await customer.refusal(CONFIRM, on(reply))).toBe(
      '422 insufficient_funds',
    );
    expect(await customer.balances()).toEqual([300_00, 300_00]);
  });

  it('is replaced by a correction, and withdrawn by a no', async () => {
    const customer = await funded();
    expect((await say(customer, 'send money to Zoé')).text).toContain(
      'How much',
    );
    const first = await say(customer, '50');
    const second = await say(customer, 'no, 60');
    expect(second.proposedAction).toEqual({
      type: 'transfer',
      payeeId: customer.payeeId,
      amountCents: 60_00,
      mode: 'instant',
    });
    expect(await customer.refusal(CONFIRM, on(first))).toBe(
      '409 action_rejected',
    );
    await say(customer, 'never mind');
    expect(await customer.refusal(CONFIRM, on(second))).toBe(
      '409 action_rejected',
    );
  });

  it.each([
    'not Zoé',
    'wrong amount',
    'every two weeks',
    'what is my balance | cancel that',
  ])('is withdrawn by: %s', async messages => {
    const customer = await funded();
    const card = await say(customer, 'send 50 to Zoé');
    let reply = card;
    for (const text of messages.split(' | ')) {
      reply = await say(customer, text);
    }
    expect(reply.text).toContain('can no longer be confirmed');
    expect(await customer.refusal(CONFIRM, on(card))).toBe(
      '409 action_rejected',
    );
  });

  it('outlasts another request that is called off', async () => {
    const customer = await funded();
    const card = await say(customer, 'send 50 to Zoé');
    await say(customer, 'change a limit');
    await say(customer, 'never mind');
    await customer.call(CONFIRM, on(card));
    expect((await say(customer, 'did I send 50 to Zoé?')).text).toMatch(
      /for “zoe.*\n.*€50/,
    );
  });

  it('can be rejected, and only by its customer', async () => {
    const [customer, stranger] = [await funded(), await funded()];
    const reply = await say(customer, 'block my card');
    expect((await stranger.attempt(CONFIRM, on(reply))).status).toBe(404);
    expect((await stranger.attempt(REJECT, on(reply))).status).toBe(404);
    expect((await customer.call(REJECT, on(reply))).actionStatus).toBe(
      'rejected',
    );
    expect(await customer.refusal(CONFIRM, on(reply))).toBe(
      '409 action_rejected',
    );
    expect(
      await customer.refusal(CONFIRM, on(await say(customer, 'hello'))),
    ).toBe('409 no_action');
  });

  it('expires, and so does the question before it', async () => {
    const customer = await funded();
    const reply = await say(customer, 'block my card');
    await say(customer, 'send money to Zoé');
    await backend.wait({ minutes: TERMS.actionCardMinutes });
    expect(await customer.refusal(CONFIRM, on(reply))).toBe(
      '409 action_expired',
    );
    expect((await say(customer, '50')).proposedAction).toBeNull();
    const { items } = await customer.call('GET /assistant/messages');
    expect(items.find(({ id }) => id === reply.id)?.card?.expired).toBe(true);
  });

  it.each([
    ['send 900 to Zoé', 'You have €500 available', 'new_transfer'],
    ['send 9 to Zoé on 1 March 2030', 'Choose a day from', 'new_transfer'],
    ['raise my payment limit to 2000', '€1,500 at most', 'limits'],
    ['put 50 in savings', 'Open your savings account first', 'savings'],
    ['turn off the insurance', 'already off', 'plan'],
    ['switch to Basic', 'already on Basic', 'plan'],
  ])('gives way to the service’s refusal: %s', async (text, reason, to) => {
    const reply = await say(await funded(), text);
    expect(reply).toMatchObject({
      proposedAction: null,
      card: null,
      shortcut: { link: { to } },
    });
    expect(reply.text).toContain(reason);
  });
});

describe('each action', () => {
  it('sets up scheduled and recurring transfers', async () => {
    const customer = await funded();
    await carryOut(customer, 'envoie douze euros cinquante à Zoé après-demain');
    await carryOut(customer, 'send Zoé 700 on the 31st of every month');
    expect((await customer.call('GET /upcoming')).transfers).toMatchObject([
      { amountCents: 12_50, mode: 'scheduled', executeOn: '2027-01-14' },
      {
        amountCents: 700_00,
        mode: 'recurring',
        recurrence: 'monthly',
        executeOn: '2027-01-31',
      },
    ]);
  });

  it('controls cards', async () => {
    const customer = await funded();
    await customer.changeCard({ status: 'blocked' });
    await carryOut(customer, 'unblock my card');
    await carryOut(customer, 'lower my cash limit by 100');
    await carryOut(customer, 'order a physical card');
    expect(await customer.cards()).toMatchObject([
      {
        status: 'active',
        withdrawalLimitCents: 200_00,
        paymentLimitCents: 1500_00,
      },
      { kind: 'physical', status: 'ordered' },
    ]);
  });

  it('moves savings either way', async () => {
    const customer = await funded();
    await customer.call('POST /savings', { body: {} });
    await carryOut(customer, 'put 100 in savings');
    await carryOut(customer, 'take 30 out of savings');
    expect((await customer.call('GET /savings')).balanceCents).toBe(70_00);
    expect(await customer.balances()).toEqual([430_00, 430_00]);
  });

  it('changes options and the plan', async () => {
    const customer = await funded();
    await carryOut(customer, 'add insurance');
    await carryOut(customer, 'upgrade me to Top');
    const { pendingPlan, options } = await customer.call('GET /plan');
    expect([
      pendingPlan,
      options.filter(({ active }) => active).map(({ code }) => code),
    ]).toEqual(['top', ['insurance']]);
  });
});
