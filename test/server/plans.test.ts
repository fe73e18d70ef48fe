import { expect, test } from 'vitest';
import { addDays, firstOfNextMonth } from '@galet/server/time/days';
import { instantOf } from '@galet/server/time/paris';
import { fakeBackend, ZOE } from '../support/fakeBackend';

const backend = fakeBackend();
const nextMonth = () => backend.goTo(firstOfNextMonth(backend.today()), 0);
const option = (code: any, active: boolean) => ({
  params: { code },
  body: { active },
});

test('an upgrade applies on the 1st: the fee, higher ceilings, the same limits and a physical card', async () => {
  const customer = await backend.customer({ balanceCents: 100_00 });
  expect(
    await customer.call('PUT /plan', { body: { plan: 'top' } }),
  ).toMatchObject({
    plan: 'basic',
    pendingPlan: 'top',
    renewsOn: '2027-02-01',
    nextFeeCents: 16_00,
  });
  await nextMonth();
  expect(await customer.cards()).toMatchObject([
    {
      tier: 'top',
      paymentLimitCents: 1500_00,
      usage: { payment: { ceilingCents: 6000_00 } },
    },
    { kind: 'physical', status: 'ordered' },
  ]);
  expect((await customer.rows())[0]).toMatchObject({
    kind: 'fee',
    amountCents: -16_00,
    day: '2027-02-01',
  });
});

test('a downgrade says which limits it lowers, can be withdrawn, and lowers only those', async () => {
  const customer = await backend.customer({
    plan: 'top',
    balanceCents: 100_00,
  });
  await customer.changeCard({ withdrawalLimitCents: 100_00 });
  const downgrade = { body: { plan: 'basic' } } as const;
  expect(
    (await customer.send('PUT /plan', downgrade)).body.warnings[0].message,
  ).toBe('Your payment limit will come down to €1,500.');
  await customer.call('PUT /plan', downgrade);
  await customer.call('DELETE /plan/pending');
  await nextMonth();
  expect(await customer.call('PUT /plan', downgrade)).toMatchObject({
    plan: 'top',
  });
  await nextMonth();
  expect((await customer.cards())[0]).toMatchObject({
    tier: 'basic',
    paymentLimitCents: 1500_00,
    withdrawalLimitCents: 100_00,
  });
  expect(await customer.balances()).toEqual([84_00, 84_00]);
});

test('paid add-ons need the passkey and join the fee; included ones cost nothing and stay on', async () => {
  const [basic, middle] = [
    await backend.customer({ balanceCents: 20_00 }),
    await backend.customer({ plan: 'middle', balanceCents: 20_00 }),
  ];
  expect(
    (await basic.send('PUT /options/:code', option('insurance', true))).status,
  ).toBe(428);
  expect(
    await basic.refusal('PUT /options/:code', option('round_up', true)),
  ).toBe('422 round_up_needs_savings');
  expect(
    await middle.refusal('PUT /options/:code', option('insurance', false)),
  ).toBe('422 option_included');
  for (const customer of [basic, middle]) {
    await customer.call('PUT /options/:code', option('insurance', true));
    await customer.call('PUT /options/:code', option('assistance', true));
  }
  await nextMonth();
  expect([(await basic.balances())[0], (await middle.balances())[0]]).toEqual([
    15_00, 12_00,
  ]);
});

test('an unpaid fee is taken from the next credit, and two unpaid months drop the plan, with notice', async () => {
  const customer = await backend.customer({
    plan: 'middle',
    balanceCents: 7_99,
  });
  await nextMonth();
  expect([
    await customer.balances(),
    (await customer.call('GET /plan')).owedCents,
  ]).toEqual([[7_99, 7_99], 8_00]);
  await customer.receive(2_01);
  expect(await customer.balances()).toEqual([2_00, 2_00]);

  await nextMonth();
  await nextMonth();
  expect((await customer.alerts('fee_owed'))[0].message).toContain(
    'your plan drops to Basic',
  );
  await nextMonth();
  expect(await customer.call('GET /plan')).toMatchObject({
    plan: 'basic',
    owedCents: 14_00,
    nextFeeCents: 0,
  });
});

test('"Is my plan worth it?" prices the same months on each tier', async () => {
  const [homebody, traveller] = [
    await backend.customer({ plan: 'top', balanceCents: 99_00 }),
    await backend.customer({ balanceCents: 2000_00 }),
  ];
  await traveller.buy(1100_00, { currency: 'USD' });
  await nextMonth();
  expect((await homebody.call('GET /plan/worth')).verdict).toMatch(
    /^Basic would have cost you €16 less than Top\./,
  );
  expect(await traveller.call('GET /plan/worth')).toMatchObject({
    paid: { totalCents: 20_00 },
    tiers: [
      { totalCents: 20_00 },
      { totalCents: 28_00 },
      { totalCents: 16_00 },
    ],
    cheapest: 'top',
    savingCents: 4_00,
  });
});

test('a change made just after midnight, before the renewal has run, waits for the next 1st', async () => {
  const customer = await backend.customer({ balanceCents: 100_00 });
  await backend.clock.advanceTo(instantOf(firstOfNextMonth(backend.today())));
  await customer.call('PUT /plan', { body: { plan: 'top' } });
  await backend.wait({ minutes: 1 });
  expect(await customer.call('GET /plan')).toMatchObject({
    plan: 'basic',
    pendingPlan: 'top',
  });
});

test('the warning before a transfer on the 1st counts the fee', async () => {
  const customer = await backend.customer({
    plan: 'middle',
    balanceCents: 700_00,
    payees: [ZOE],
  });
  const executeOn = firstOfNextMonth(backend.today());
  await customer.transfer(700_00, { mode: 'scheduled', executeOn });
  await backend.goTo(addDays(executeOn, -1));
  expect((await customer.alerts('transfer_at_risk'))[0].message).toContain(
    '€8 short',
  );
});
