import { expect, test } from 'vitest';
import { fakeBackend } from '../support/fakeBackend';

const QUOTES = { USD: '1.10', JPY: '163.36', KWD: '0.3352' };
let feedIsUp = true;

const backend = fakeBackend({
  parts: {
    rates: {
      async latest() {
        if (!feedIsUp) {
          throw new Error('The feed is down');
        }
        return Object.entries(QUOTES).map(([currency, rate]) => ({
          currency,
          rate,
          day: backend.today?.() ?? '2027-01-12',
        }));
      },
    },
  },
});

test('a purchase is one row from pending to booked', async () => {
  const customer = await backend.customer({ balanceCents: 200_00 });
  const { paymentId } = await customer.card('authorization', 50_00);
  const [pending] = await customer.rows();
  expect([
    pending.status,
    pending.amountCents,
    await customer.balances(),
  ]).toEqual(['pending', -50_00, [200_00, 150_00]]);
  await customer.card('capture', 42_00, { paymentId });
  expect(await customer.rows()).toMatchObject([
    { id: pending.id, status: 'booked', amountCents: -42_00 },
    { kind: 'transfer_in' },
  ]);
  expect(await customer.balances()).toEqual([158_00, 158_00]);
});

test('a hotel stay, then a forced capture on the blocked card', async () => {
  const customer = await backend.customer({ balanceCents: 500_00 });
  const { paymentId } = await customer.card('authorization', 300_00);
  expect(await customer.balances()).toEqual([500_00, 200_00]);
  await customer.card('increment', 100_00, { paymentId });
  expect(await customer.card('increment', 101_00, { paymentId })).toMatchObject(
    { approved: false, reason: 'insufficient_funds' },
  );
  expect(await customer.balances()).toEqual([500_00, 100_00]);
  await customer.card('capture', 350_00, { paymentId });
  expect(await customer.balances()).toEqual([150_00, 150_00]);

  await customer.changeCard({ status: 'blocked' });
  await customer.card('capture', 180_00);
  expect(await customer.balances()).toEqual([-30_00, -30_00]);
  expect(await customer.alerts('negative_balance')).toHaveLength(1);
  await customer.changeCard({ status: 'active' });
  expect(await customer.buy(1)).toMatchObject({ reason: 'insufficient_funds' });
  expect((await customer.call('GET /home')).tip.kind).toBe('overdrawn');
});

test('partial reversals and captures free their share, and the last frees the rest', async () => {
  const customer = await backend.customer({ balanceCents: 100_00 });
  const { paymentId } = await customer.card('authorization', 100_00);
  await customer.card('reversal', 20_00, { paymentId });
  await customer.card('capture', 30_00, { paymentId, final: false });
  expect(await customer.balances()).toEqual([70_00, 20_00]);
  await customer.card('reversal', undefined, { paymentId });
  expect(await customer.balances()).toEqual([70_00, 70_00]);
  expect((await customer.cards())[0].usage.payment.usedCents).toBe(30_00);
});

test('a finished payment cannot be raised, and its late authorisation is no decline', async () => {
  const customer = await backend.customer({ balanceCents: 100_00 });
  const { paymentId } = await customer.card('capture', 80_00);
  expect(
    await customer.card('authorization', 80_00, { paymentId }),
  ).toMatchObject({ approved: true });
  expect(await customer.card('increment', 10_00, { paymentId })).toMatchObject({
    reason: 'payment_closed',
  });
  expect([await customer.balances(), await customer.alerts()]).toEqual([
    [20_00, 20_00],
    [],
  ]);
});

test('a refund that names no payment finds its purchase by merchant', async () => {
  const customer = await backend.customer({ balanceCents: 102_00 });
  await customer.buy(110_00, { currency: 'USD' });
  await customer.card('refund', 110_00, { currency: 'USD' });
  expect(await customer.balances()).toEqual([102_00, 102_00]);
});

test('a zero-amount check leaves no row, and still obeys a block', async () => {
  const customer = await backend.customer();
  expect(await customer.card('authorization', 0)).toMatchObject({
    approved: true,
  });
  expect(await customer.rows()).toEqual([]);
  await customer.changeCard({ status: 'blocked' });
  expect(await customer.card('authorization', 0)).toMatchObject({
    reason: 'card_blocked',
  });
});

test.each([
  ['basic', 10_000, 'JPY', 61_21, 1_22, 10_000, 163.36],
  ['basic', 12_345, 'KWD', 36_83, 74, 12.345, 0.3352],
  ['middle', 12_50, 'USD', 11_36, 23, 12.5, 1.1],
  ['top', 110_00, 'USD', 100_00, 0, 110, 1.1],
  ['basic', 500_00, 'MAD', 46_30, 93, 500, null],
] as const)(
  'on %s, %i minor units of %s cost %i cents and a fee of %i',
  async (plan, amount, currency, cents, feeCents, originalAmount, fxRate) => {
    const customer = await backend.customer({ plan, balanceCents: 200_00 });
    await customer.buy(amount, { currency, euroCents: 46_30 });
    expect((await customer.rows())[0]).toMatchObject({
      amountCents: -cents,
      feeCents,
      originalAmount,
      originalCurrency: currency,
      fxRate,
      fxSource: fxRate ? 'reference' : 'processor',
    });
    expect((await customer.balances())[0]).toBe(200_00 - cents - feeCents);
  },
);

test('the hold includes the fee, and the rate is the one at booking', async () => {
  const customer = await backend.customer({ balanceCents: 101_99 });
  expect(
    await customer.card('authorization', 110_00, { currency: 'USD' }),
  ).toMatchObject({ reason: 'insufficient_funds' });
  await customer.receive(1);
  const { paymentId } = await customer.card('authorization', 110_00, {
    currency: 'USD',
  });
  expect(await customer.balances()).toEqual([102_00, 0]);

  QUOTES.USD = '1.25';
  await backend.wait({ days: 1 });
  await customer.card('capture', 110_00, { currency: 'USD', paymentId });
  expect((await customer.rows())[0]).toMatchObject({
    amountCents: -88_00,
    feeCents: 1_76,
    fxRate: 1.25,
    fxRateDate: '2027-01-13',
    day: '2027-01-12',
  });
});

test('refunds are rows of their own, and return the fee share by share, never more', async () => {
  const customer = await backend.customer({ balanceCents: 100_00 });
  const abroad = { currency: 'USD', mcc: '5411' };
  const { paymentId } = await customer.buy(62_50, abroad);
  const [purchase] = await customer.rows();
  for (const amount of [20_83, 20_83, 20_84, 10_00]) {
    await customer.card('refund', amount, { ...abroad, paymentId });
  }
  const refunds = (await customer.rows()).slice(0, 4).reverse();
  expect(refunds.map(row => row.feeCents)).toEqual([33, 34, 33, 0]);
  expect(
    await customer.call('GET /transactions/:id', { params: refunds[0] }),
  ).toMatchObject({
    kind: 'refund',
    refundOfId: purchase.id,
    category: 'groceries',
  });
  expect((await customer.cards())[0].usage.payment.usedCents).toBe(50_00);
});

test('a hold ends after 10 days, a pre-authorisation after 30, and a late capture still books', async () => {
  const customer = await backend.customer({ balanceCents: 100_00 });
  await customer.card('authorization', 30_00, { preauthorization: true });
  const { paymentId } = await customer.card('authorization', 10_00);
  await backend.wait({ days: 10 });
  expect([
    await customer.balances(),
    (await customer.rows())[0].failure?.reason,
  ]).toEqual([[100_00, 70_00], 'expired']);
  await backend.wait({ days: 20 });
  await customer.card('capture', 12_34, { paymentId });
  expect(await customer.balances()).toEqual([87_66, 87_66]);
  expect(await customer.rows({ q: '12,34' })).toMatchObject([
    { status: 'booked', failure: null },
  ]);
});

test("a dead feed leaves the last good rates for 7 days, then the processor's amount is used", async () => {
  const customer = await backend.customer({ balanceCents: 100_00 });
  feedIsUp = false;
  for (const days of [7, 1]) {
    await backend.wait({ days });
    await customer.buy(12_50, { currency: 'USD', euroCents: 11_11 });
  }
  expect((await customer.rows()).slice(0, 2)).toMatchObject([
    { amountCents: -11_11, fxSource: 'processor' },
    { amountCents: -10_00, fxSource: 'reference' },
  ]);
});
