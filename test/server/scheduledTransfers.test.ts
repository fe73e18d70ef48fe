import { expect, test } from 'vitest';
import { runDue } from '@galet/server/background';
import { addDays } from '@galet/server/time/days';
import { instantOf } from '@galet/server/time/paris';
import { fakeBackend, ZOE } from '../support/fakeBackend';

const backend = fakeBackend({ start: '2027-01-04' });
const payer = (balanceCents: number) =>
  backend.customer({ balanceCents, payees: [ZOE] });
const inDays = (days: number) =>
  ({ mode: 'scheduled', executeOn: addDays(backend.today(), days) }) as const;

test('a date is from tomorrow to a year ahead, and must fit the mode', async () => {
  const customer = await payer(0);
  const refusal = (terms: object) =>
    customer.refusal('POST /transfers', customer.transferOf(1_00, terms));
  expect(await refusal(inDays(0))).toBe('422 date_out_of_range');
  expect(await refusal(inDays(366))).toBe('422 date_out_of_range');
  expect(await refusal({ ...inDays(1), mode: 'instant' })).toBe(
    '422 schedule_mismatch',
  );
  expect(await refusal({ ...inDays(1), mode: 'recurring' })).toBe(
    '422 recurrence_required',
  );
  expect(
    await refusal({
      ...inDays(2),
      mode: 'recurring',
      recurrence: 'weekly',
      endDate: '2027-01-05',
    }),
  ).toBe('422 ends_before_start');
  expect(await customer.transfer(1_00, inDays(365))).toMatchObject({
    status: 'scheduled',
    executeOn: '2028-01-04',
  });
});

test('a short balance is warned of the day before, then fails at 07:00 with an alert', async () => {
  const customer = await payer(50_00);
  const params = await customer.transfer(80_00, inDays(1));
  await backend.wait({ minutes: 1 });
  expect(await customer.alerts()).toMatchObject([
    { type: 'transfer_at_risk', message: expect.stringContaining('€30 short') },
  ]);
  await backend.goTo(params.executeOn, 6, 59);
  expect(await customer.call('GET /transfers/:id', { params })).toMatchObject({
    status: 'scheduled',
  });
  await backend.goTo(params.executeOn, 7);
  expect(await customer.call('GET /transfers/:id', { params })).toMatchObject({
    status: 'failed',
  });
  expect(await customer.alerts('transfer_failed')).toMatchObject([
    { link: { to: 'transfer', id: params.id } },
  ]);
  expect(await customer.balances()).toEqual([50_00, 50_00]);
});

test('due work that runs twice at once makes one debit and one alert, oldest transfer first', async () => {
  const customer = await payer(100_00);
  const { executeOn } = await customer.transfer(70_00, inDays(1));
  await customer.transfer(40_00, inDays(1));
  await backend.clock.advanceTo(instantOf(executeOn, 7));
  await Promise.all(
    [1, 2, 3].map(() => runDue(backend.bank, backend.bank.now)),
  );
  expect(await customer.balances()).toEqual([30_00, 30_00]);
  expect((await customer.alerts()).map(alert => alert.type)).toEqual([
    'transfer_failed',
    'transfer_sent',
  ]);
});

test('cancelling is open until 23:59 the day before', async () => {
  const customer = await payer(100_00);
  const [early, late] = [
    await customer.transfer(1_00, inDays(1)),
    await customer.transfer(2_00, inDays(1)),
  ];
  expect(
    await customer.refusal('DELETE /payees/:id', {
      params: { id: customer.payeeId },
    }),
  ).toBe('409 payee_has_transfers');
  await backend.goTo(backend.today(), 23, 59);
  expect(
    await customer.call('DELETE /transfers/:id', { params: early }),
  ).toMatchObject({ status: 'cancelled' });
  await backend.goTo(late.executeOn, 0);
  expect(
    await customer.refusal('DELETE /transfers/:id', { params: late }),
  ).toBe('409 too_late_to_cancel');
  await backend.goTo(late.executeOn);
  expect(await customer.balances()).toEqual([98_00, 98_00]);
});

test("a large transfer scheduled within a new payee's 72 hours carries a scam warning", async () => {
  const customer = await backend.customer();
  customer.payeeId = (await customer.call('POST /payees', { body: ZOE })).id;
  const warnings = async (cents: number, days: number) =>
    (
      await customer.send('POST /transfers', {
        ...customer.transferOf(cents, inDays(days)),
        headers: { 'idempotency-key': 'k' },
      })
    ).body.warnings;
  expect(await warnings(1000_01, 2)).toMatchObject([{ code: 'possible_scam' }]);
  expect([await warnings(1000_00, 2), await warnings(1000_01, 4)]).toEqual([
    [],
    [],
  ]);
});

test('one order that throws holds up no other, and runs once it is mended', async () => {
  const [broken, sound] = [await payer(10_00), await payer(10_00)];
  const { id, executeOn } = await broken.transfer(1_00, inDays(1));
  await sound.transfer(1_00, inDays(1));
  await backend.sql(
    `alter table transfers add constraint jammed check (id <> '${id}' or status = 'scheduled')`,
  );
  await backend.goTo(executeOn);
  expect([await broken.balances(), await sound.balances()]).toEqual([
    [10_00, 10_00],
    [9_00, 9_00],
  ]);
  expect(backend.takeErrors()).toEqual(['due work failed']);
  await backend.sql('alter table transfers drop constraint jammed');
  await backend.wait({ minutes: 1 });
  expect(await broken.balances()).toEqual([9_00, 9_00]);
});

test('a monthly order keeps its anchor day through short months, to an inclusive end', async () => {
  const customer = await payer(5000_00);
  const params = await customer.transfer(700_00, {
    mode: 'recurring',
    recurrence: 'monthly',
    executeOn: '2027-01-31',
    endDate: '2027-04-30',
  });
  await backend.goTo('2027-06-01');
  expect((await customer.rows({ q: 'zoe' })).map(row => row.day)).toEqual([
    '2027-04-30',
    '2027-03-31',
    '2027-02-28',
    '2027-01-31',
  ]);
  expect(await customer.call('GET /transfers/:id', { params })).toMatchObject({
    status: 'done',
  });
});

test('a weekly order outlives a skipped run and a failed one', async () => {
  const customer = await payer(0);
  const params = await customer.transfer(10_00, {
    mode: 'recurring',
    recurrence: 'weekly',
    executeOn: '2027-06-02',
  });
  const skip = { params, body: { executeOn: '2027-06-02' } };
  expect(await customer.call('POST /transfers/:id/skip', skip)).toMatchObject({
    executeOn: '2027-06-09',
  });
  expect(await customer.refusal('POST /transfers/:id/skip', skip)).toBe(
    '409 not_next_run',
  );
  await backend.goTo('2027-06-10');
  await customer.receive(15_00);
  await backend.goTo('2027-06-17');
  expect(await customer.alerts('transfer_failed')).toHaveLength(1);
  expect(await customer.balances()).toEqual([5_00, 5_00]);
  expect((await customer.call('GET /upcoming')).transfers).toMatchObject([
    { id: params.id, executeOn: '2027-06-23' },
  ]);
});
