import { expect, test } from 'vitest';
import { addToWallet } from '../../dev/processor/scenarios';
import { fakeBackend } from '../support/fakeBackend';

const backend = fakeBackend();
const CASH = { mcc: '6011' };

async function activatePhysicalCard(customer: any) {
  const params = (await customer.cards())[1];
  const [{ last4 }] = await backend.sql(
    'select last4 from cards where id = $1',
    [params.id],
  );
  return customer.call('POST /cards/:id/activation', {
    params,
    body: { last4 },
  });
}

test('tightening a card needs no passkey, and loosening it does', async () => {
  const customer = await backend.customer();
  const patch = async (body: object) =>
    (
      await customer.send('PATCH /cards/:id', {
        params: { id: customer.cardId },
        body,
      })
    ).status;
  expect(
    await patch({
      status: 'blocked',
      paymentLimitCents: 0,
      withdrawalLimitCents: 0,
      online: false,
    }),
  ).toBe(200);
  for (const change of [
    { status: 'active' },
    { paymentLimitCents: 1500_00 },
    { withdrawalLimitCents: 1 },
    { online: true },
  ]) {
    expect(await patch(change)).toBe(428);
  }
  expect([
    await patch({ paymentLimitCents: 1500_01 }),
    await patch({ paymentLimitCents: -1 }),
    await patch({ blocked: true }),
  ]).toEqual([422, 422, 400]);
});

test.each([
  [{ status: 'blocked' }, {}, 'card_blocked', 'cards'],
  [{ online: false }, { channel: 'online' }, 'online_disabled', 'cards'],
  [
    { contactless: false },
    { channel: 'contactless' },
    'contactless_disabled',
    'cards',
  ],
  [{ abroad: false }, { country: 'ES' }, 'abroad_disabled', 'cards'],
  [{ paymentLimitCents: 19_99 }, {}, 'payment_limit', 'limits'],
  [{ withdrawalLimitCents: 19_99 }, CASH, 'withdrawal_limit', 'limits'],
] as const)(
  'with %o, %o is declined as %s, with its fix',
  async (change, event, reason, to) => {
    const customer = await backend.customer({ balanceCents: 100_00 });
    await customer.changeCard(change);
    expect(await customer.buy(20_00, event)).toMatchObject({
      approved: false,
      reason,
    });
    expect((await customer.rows())[0]).toMatchObject({
      status: 'failed',
      amountCents: -20_00,
      failure: { reason, fix: { link: { to } } },
    });
    expect(await customer.balances()).toEqual([100_00, 100_00]);
  },
);

test('limits roll from each authorisation, and the dry run says when a payment will fit', async () => {
  const customer = await backend.customer({ balanceCents: 1000_00 });
  const check = (amount: number) =>
    customer.call('GET /cards/:id/payment-check', {
      params: { id: customer.cardId },
      query: { amount, kind: 'withdrawal' },
    });
  await customer.buy(100_00, CASH);
  await backend.wait({ hours: 24 });
  await customer.buy(200_00, CASH);
  const [second, first] = (await customer.rows()).map(row =>
    new Date(Date.parse(row.occurredAt) + 168 * 3600_000).toISOString(),
  );

  expect((await customer.cards())[0].usage).toMatchObject({
    payment: { usedCents: 0 },
    withdrawal: {
      usedCents: 300_00,
      roomCents: 0,
      nextRelease: { amountCents: 100_00, at: first },
    },
  });
  expect(
    [await check(100_00), await check(100_01), await check(300_01)].map(
      answer => answer.obstacle?.clearsAt,
    ),
  ).toEqual([first, second, null]);

  await backend.wait({ hours: 143, minutes: 58 });
  expect(await customer.buy(1, CASH)).toMatchObject({
    reason: 'withdrawal_limit',
  });
  await backend.wait({ minutes: 2 });
  expect([
    (await check(100_00)).approved,
    (await customer.buy(100_01, CASH)).approved,
    (await customer.buy(100_00, CASH)).approved,
  ]).toEqual([true, false, true]);
});

test('the dry run prices a foreign payment and moves nothing', async () => {
  const customer = await backend.customer({ balanceCents: 200_00 });
  const input = (currency: string) => ({
    params: { id: customer.cardId },
    query: { amount: 110_00, currency },
  });
  expect(
    await customer.call('GET /cards/:id/payment-check', input('usd')),
  ).toEqual({
    approved: true,
    euroCents: 100_00,
    feeCents: 2_00,
    totalCents: 102_00,
    fxRate: 1.1,
    obstacle: null,
  });
  expect(
    await customer.refusal('GET /cards/:id/payment-check', input('MAD')),
  ).toBe('422 no_rate');
  expect(await customer.balances()).toEqual([200_00, 200_00]);
});

test('the physical card is ordered once, and works after its last four digits are typed', async () => {
  const customer = await backend.customer({ balanceCents: 10_00 });
  const params = await customer.call('POST /cards');
  await backend.settle();
  expect((await customer.cards())[1]).toMatchObject({
    kind: 'physical',
    status: 'ordered',
    last4: '',
  });
  expect(await customer.refusal('POST /cards')).toBe(
    '409 physical_card_exists',
  );
  expect(
    await customer.refusal('PATCH /cards/:id', {
      params,
      body: { status: 'active' },
    }),
  ).toBe('409 card_not_activated');
  expect(
    await customer.refusal('POST /cards/:id/activation', {
      params,
      body: { last4: 'x' },
    }),
  ).toBe('422 wrong_last_digits');
  expect(await customer.buy(1_00, { cardId: params.id })).toMatchObject({
    reason: 'card_not_activated',
  });
  await activatePhysicalCard(customer);
  expect(await customer.buy(1_00, { cardId: params.id })).toMatchObject({
    approved: true,
  });
});

test("the tier's ceiling binds all cards together, a replaced one included", async () => {
  const customer = await backend.customer({
    plan: 'middle',
    balanceCents: 9000_00,
  });
  const physical = await activatePhysicalCard(customer);
  await customer.buy(2000_00);
  await customer.buy(500_00, { cardId: physical.id });
  const params = { id: customer.cardId };
  const fresh = await backend.sandbox.settled(
    customer.call('POST /cards/:id/replacement', {
      params,
      body: { reason: 'stolen' },
    }),
  );

  expect(fresh).toMatchObject({
    kind: 'virtual',
    status: 'active',
    paymentLimitCents: 3000_00,
    usage: { payment: { roomCents: 500_00 } },
  });
  expect(await customer.buy(500_01, { cardId: fresh.id })).toMatchObject({
    reason: 'plan_ceiling',
  });
  expect(await customer.buy(1_00)).toMatchObject({ reason: 'card_cancelled' });
  expect(
    await customer.refusal('PATCH /cards/:id', {
      params,
      body: { status: 'active' },
    }),
  ).toBe('409 card_cancelled');
});

test('card details need the passkey every time, and are stored nowhere', async () => {
  const customer = await backend.customer();
  const input = {
    params: { id: customer.cardId },
    headers: { 'idempotency-key': 'same' },
  };
  const { number } = await customer.call('POST /cards/:id/details', input);
  expect(number).toMatch(
    new RegExp(`^\\d{12}${(await customer.cards())[0].last4}$`),
  );
  expect((await customer.send('POST /cards/:id/details', input)).status).toBe(
    428,
  );
  expect(await backend.tablesHolding(number)).toEqual([]);
});

test("a wallet gets in once after the passkey, and counts only on the processor's word", async () => {
  const customer = await backend.customer();
  const params = { id: customer.cardId };
  const pass = {
    params,
    body: { certificates: ['AAAA'], nonce: 'AAAA', nonceSignature: 'AAAA' },
  };
  expect(await addToWallet(backend.simulator, customer.cardId)).toMatchObject({
    approved: false,
  });
  expect(await customer.refusal('POST /cards/:id/wallet/pass', pass)).toBe(
    '409 wallet_not_allowed',
  );

  expect(
    await customer.call('POST /cards/:id/wallet', { params }),
  ).toMatchObject({ walletTokenized: false });
  expect(
    await customer.call('POST /cards/:id/wallet/pass', pass),
  ).toHaveProperty('encryptedPassData');
  expect(await addToWallet(backend.simulator, customer.cardId)).toEqual({
    approved: true,
  });
  expect(await addToWallet(backend.simulator, customer.cardId)).toMatchObject({
    approved: false,
  });
  expect((await customer.cards())[0].walletTokenized).toBe(true);
});
