import { expect, test } from 'vitest';
import { fakeBackend, ZOE } from '../support/fakeBackend';

const backend = fakeBackend({ start: '2027-10-04' });
const GROCERIES = { mcc: '5411', merchant: 'Épicerie Léon' };

async function withGroceriesCap() {
  const customer = await backend.customer({ balanceCents: 2000_00 });
  const goal = await customer.call('POST /goals', {
    body: { kind: 'spend_cap', category: 'groceries', amountCents: 200_00 },
  });
  const capAlerts = async () =>
    (await customer.alerts())
      .filter(alert => alert.goalId === goal.id)
      .map(alert => alert.type);
  return Object.assign(customer, { goal, capAlerts });
}

test('each cap alert fires at its threshold, once, even when payments race', async () => {
  const customer = await withGroceriesCap();
  await customer.buy(159_99, GROCERIES);
  expect(await customer.capAlerts()).toEqual([]);
  await Promise.all(
    Array.from({ length: 10 }, () =>
      customer.card('authorization', 1, GROCERIES),
    ),
  );
  expect(await customer.capAlerts()).toEqual(['cap_80']);
  await customer.buy(39_91, GROCERIES);
  await customer.buy(10_00, GROCERIES);
  expect(await customer.capAlerts()).toEqual(['cap_exceeded', 'cap_80']);
  expect((await customer.call('GET /home')).tip.message).toBe(
    'You are €10 over your Groceries budget this month.',
  );
});

test('a jump past both thresholds records both alerts and notifies once', async () => {
  const customer = await withGroceriesCap();
  const phone = backend.visitor();
  phone.token = (
    await customer.call('PUT /push/device', {
      body: { installationId: 'an-android-phone-1' },
    })
  ).token;
  await customer.buy(250_00, GROCERIES);
  expect(await customer.capAlerts()).toEqual(['cap_exceeded', 'cap_80']);
  expect((await phone.call('GET /push/notifications')).items).toMatchObject([
    { title: 'Budget used up' },
  ]);
});

test('a refund gives the budget back, and an alert that is off is not raised', async () => {
  const customer = await withGroceriesCap();
  const settings = await customer.call('GET /alerts/settings');
  await customer.call('PUT /alerts/settings', {
    body: { ...settings, coach: { ...settings.coach, cap_80: false } },
  });
  const { paymentId } = await customer.buy(170_00, GROCERIES);
  await customer.card('refund', 30_00, { ...GROCERIES, paymentId });
  expect((await customer.call('GET /coach')).categories).toEqual([
    { category: 'groceries', spentCents: 140_00 },
  ]);
  expect(await customer.capAlerts()).toEqual([]);
});

test('a corrected category is weighed against the caps, and can be kept for the merchant', async () => {
  const customer = await withGroceriesCap();
  await customer.buy(160_00, { merchant: 'Chez Léon', mcc: '5812' });
  await customer.call('PATCH /transactions/:id', {
    params: (await customer.rows())[0],
    body: { category: 'groceries', keepForMerchant: true },
  });
  await backend.settle();
  expect(await customer.capAlerts()).toEqual(['cap_80']);
  await customer.buy(5_00, { merchant: 'CHEZ LEON', mcc: '5812' });
  expect((await customer.call('GET /coach')).categories).toEqual([
    { category: 'groceries', spentCents: 165_00 },
  ]);
});

test('goals are edited and deleted, and a category has one cap', async () => {
  const customer = await withGroceriesCap();
  expect(await customer.refusal('POST /goals', { body: customer.goal })).toBe(
    '409 cap_exists',
  );
  expect(
    await customer.call('PATCH /goals/:id', {
      params: customer.goal,
      body: { amountCents: 50_00 },
    }),
  ).toMatchObject({ category: 'groceries', amountCents: 50_00 });
  await customer.call('DELETE /goals/:id', { params: customer.goal });
  expect((await customer.call('GET /goals')).items).toEqual([]);
});

test("23:30 in Paris on the 31st is still that month's, and the next month starts afresh", async () => {
  const customer = await withGroceriesCap();
  await customer.buy(150_00, GROCERIES);
  await backend.goTo('2027-10-31', 23, 30);
  await customer.buy(10_00, GROCERIES);
  expect(await customer.capAlerts()).toEqual(['cap_80']);
  await backend.goTo('2027-11-01', 0, 30);
  await customer.buy(20_00, GROCERIES);
  expect((await customer.call('GET /coach')).trend.slice(-2)).toMatchObject([
    { month: '2027-10', spentCents: 160_00, incomeCents: 2000_00 },
    { spentCents: 20_00 },
  ]);
  expect((await customer.call('GET /home')).tip.kind).toBe('idle_money');
  await backend.goTo('2027-11-05');
  expect((await customer.call('GET /home')).tip.message).toBe(
    'You have spent €20 so far this month, against €160 in all of last month.',
  );
  expect((await customer.call('GET /goals')).suggestions).toEqual([
    { category: 'groceries', averageCents: 160_00, amountCents: 160_00 },
  ]);
});

test('unusual spending is over 3× the earlier debits of the last 90 days, once a category a month', async () => {
  const customer = await backend.customer({ balanceCents: 3000_00 });
  const unusual = async (cents: number) => {
    await customer.buy(cents, GROCERIES);
    return (await customer.alerts('unusual_spend')).length;
  };
  expect(await unusual(900_00)).toBe(0);
  await backend.wait({ days: 89 });
  await unusual(10_00);
  await backend.wait({ days: 1, minutes: 1 });
  expect([
    await unusual(30_00),
    await unusual(60_01),
    await unusual(500_00),
  ]).toEqual([0, 1, 1]);
});

test('the month ahead finds the salary and a price rise, counts the rent once, and nudges a late target', async () => {
  await backend.goTo('2028-02-01');
  const customer = await backend.customer({
    balanceCents: 1500_00,
    payees: [ZOE],
  });
  expect(await customer.call('GET /coach/forecast')).toMatchObject({
    outlook: null,
  });
  await customer.transfer(700_00, {
    mode: 'recurring',
    recurrence: 'monthly',
    executeOn: '2028-02-20',
    label: 'Loyer',
  });
  for (const month of ['02', '03', '04', '05']) {
    await backend.goTo(`2028-${month}-06`);
    await customer.buy(month === '05' ? 14_99 : 13_49, {
      merchant: 'Netflix',
      mcc: '5815',
    });
    await backend.goTo(`2028-${month}-27`);
    await customer.receive(2000_00, 'Atelier', 'Salaire');
  }
  const { outlook, expected, subscriptions } = await customer.call(
    'GET /coach/forecast',
  );
  expect(outlook).toMatchObject({
    payday: '2028-06-27',
    leftToSpendCents: (await customer.balances())[1] - 714_99,
  });
  expect(expected.filter(movement => movement.name === ZOE.name)).toHaveLength(
    1,
  );
  expect(subscriptions).toMatchObject([
    { name: 'Netflix', yearlyCents: 179_88, previousAmountCents: 13_49 },
  ]);

  await customer.call('POST /goals', {
    body: {
      kind: 'save_target',
      amountCents: 1000_00,
      targetDate: '2028-09-01',
    },
  });
  await backend.wait({ days: 1 });
  await backend.wait({ days: 1 });
  expect(await customer.alerts('saving_nudge')).toHaveLength(1);
});
