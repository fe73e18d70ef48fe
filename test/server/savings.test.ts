import { expect, test } from 'vitest';
import { addDays } from '@galet/server/time/days';
import { instantOf } from '@galet/server/time/paris';
import { Dice } from '../../dev/Dice';
import { fakeBackend } from '../support/fakeBackend';

const backend = fakeBackend({ start: '2027-01-01' });

async function saver(balanceCents: number, savedCents = 0) {
  const customer = await backend.customer({ balanceCents });
  await customer.call('POST /savings');
  if (savedCents) {
    await customer.save(savedCents);
  }
  return customer;
}

test('money moves in and out with no passkey, within the balances and the cap', async () => {
  const customer = await backend.customer({ balanceCents: 30_000_00 });
  await expect(customer.save(1)).rejects.toMatchObject({ code: 'no_savings' });
  await Promise.all([
    customer.call('POST /savings'),
    customer.call('POST /savings'),
  ]);
  const moved = await customer.send('POST /savings/move', {
    body: { direction: 'in', amountCents: 100_00 },
    headers: { 'idempotency-key': 'k' },
  });
  expect(moved.body).toMatchObject({
    kind: 'savings',
    balanceCents: 100_00,
    rateBps: 300,
    roomCents: 22_850_00,
  });
  expect(await customer.balances()).toEqual([29_900_00, 29_900_00]);
  await expect(customer.save(22_850_01)).rejects.toMatchObject({
    code: 'savings_cap',
  });
  await expect(customer.save(-100_01)).rejects.toMatchObject({
    code: 'insufficient_funds',
  });
  expect(await customer.save(-100_00)).toMatchObject({ balanceCents: 0 });
  expect((await customer.call('GET /coach')).categories).toEqual([]);
});

test('a year at 3% earns exactly 3%, paid at the end of 31 December, past the cap too', async () => {
  const savers = [
    await saver(100_00, 100_00),
    await saver(50_00, 50_00),
    await saver(22_950_00, 22_950_00),
  ];
  await backend.goTo('2027-12-31', 23, 58);
  expect(await savers[0].call('GET /savings')).toMatchObject({
    balanceCents: 100_00,
    accruedCents: 2_99,
  });
  await backend.goTo('2028-01-01', 0);
  const accounts = await Promise.all(
    savers.map(customer => customer.call('GET /savings')),
  );
  expect(
    accounts.map(account => [account.balanceCents, account.accruedCents]),
  ).toEqual([
    [103_00, 0],
    [51_50, 0],
    [23_638_50, 0],
  ]);
  expect((await savers[0].rows({ account: 'savings' }))[0]).toMatchObject({
    kind: 'interest',
    day: '2027-12-31',
  });
});

test('interest on a moving balance equals a day-by-day sum, and fractions carry over', async () => {
  const dice = new Dice(7);
  const customer = await saver(20_000_00);
  let [balance, units] = [0, 0];
  for (let day = backend.today(); day < '2030-02-01'; day = addDays(day, 1)) {
    if (dice.chance(0.03)) {
      await backend.goTo(day, 23);
      const cents = dice.int(-balance, 900_00) || 1;
      balance += cents;
      await customer.save(cents);
    }
    units += balance * 300;
    if (day.endsWith('12-31')) {
      balance += Math.floor(units / 3_650_000);
      units %= 3_650_000;
    }
  }
  await backend.goTo('2030-02-01');
  const accruedCents = Math.floor(units / 3_650_000);
  expect(await customer.call('GET /savings')).toMatchObject({
    balanceCents: balance,
    accruedCents,
  });

  const [before] = await customer.balances();
  await customer.call('DELETE /savings');
  expect((await customer.balances())[0]).toBe(before + balance + accruedCents);
  expect(await customer.call('POST /savings')).toMatchObject({
    balanceCents: 0,
    accruedCents: 0,
  });
});

test('automatic saving keeps its day and moves what fits', async () => {
  const customer = await saver(150_00);
  const { auto } = await customer.call('PUT /savings/auto', {
    body: { amountCents: 100_00, dayOfMonth: 31 },
  });
  expect(auto?.nextOn).toBe('2030-02-28');
  await backend.goTo('2030-05-01');
  expect(await customer.rows({ account: 'savings' })).toMatchObject([
    { day: '2030-03-31', amountCents: 50_00 },
    { day: '2030-02-28', amountCents: 100_00 },
  ]);
  expect(await customer.alerts('auto_saving_short')).toHaveLength(2);
});

test('round-up saves the change of a booked purchase, not of cash or a round sum', async () => {
  const customer = await saver(100_00);
  expect(
    (
      await customer.send('PUT /options/:code', {
        params: { code: 'round_up' },
        body: { active: true },
      })
    ).status,
  ).toBe(200);
  await customer.buy(3_20);
  await customer.buy(5_00);
  await customer.buy(10_50, { mcc: '6011' });
  await customer.card('authorization', 1_10);
  expect(await customer.call('GET /savings')).toMatchObject({
    balanceCents: 80,
  });
});

test("interest paid late ignores the new year's movements", async () => {
  await backend.goTo('2031-01-01');
  const customer = await saver(10_100_00, 100_00);
  await backend.clock.advanceTo(instantOf('2032-01-20'));
  await customer.save(10_000_00);
  await backend.wait({ minutes: 1 });
  expect(await customer.call('GET /savings')).toMatchObject({
    balanceCents: 10_103_00,
    accruedCents: 16,
  });
});
