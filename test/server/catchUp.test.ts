import { expect, test, vi } from 'vitest';
import { addDays } from '@galet/server/time/days';
import { startFakeBackend, ZOE } from '../support/fakeBackend';

const SALARY_DAYS = ['2027-04-20', '2027-11-05', '2028-03-15'];

async function booksAfterFourteenMonths(timeZone: string, everyDay: boolean) {
  vi.stubEnv('TZ', timeZone);
  const backend = await startFakeBackend({ start: '2027-01-15' });
  const landlord = await backend.customer({ firstName: 'Lou', plan: 'middle' });
  const tenant = await backend.customer({
    firstName: 'Tom',
    plan: 'top',
    balanceCents: 3000_00,
    payees: [{ name: 'Lou Martin', iban: landlord.iban }],
  });
  const saver = await backend.customer({
    firstName: 'Sam',
    balanceCents: 2500_00,
    payees: [ZOE],
  });

  await tenant.transfer(700_00, {
    mode: 'recurring',
    recurrence: 'monthly',
    executeOn: '2027-01-31',
  });
  await tenant.call('PUT /plan', { body: { plan: 'middle' } });
  await tenant.card('authorization', 2400_00, { preauthorization: true });
  await tenant.beBilled(60_00, { dueOn: '2027-03-28' });
  await saver.transfer(33_33, {
    mode: 'recurring',
    recurrence: 'weekly',
    executeOn: '2027-01-17',
  });
  await saver.call('POST /savings');
  await saver.call('PUT /savings/auto', {
    body: { amountCents: 400_00, dayOfMonth: 29 },
  });

  for (const payday of SALARY_DAYS) {
    while (everyDay && backend.today() < addDays(payday, -1)) {
      await backend.goTo(addDays(backend.today(), 1));
    }
    await backend.goTo(payday);
    await tenant.receive(3100_00);
    await saver.receive(1900_00);
  }

  const books = await backend.sql(`
    select identity ->> 'firstName' as name, accounts.kind as account, transactions.kind, value_day::text, postings.amount_cents
    from postings join accounts on accounts.id = postings.account_id
    join customers on customers.id = accounts.customer_id join transactions on transactions.id = transaction_id
    union all
    select holder ->> 'firstName', kind, 'statement', month, closing_cents from statements join accounts on id = account_id
    order by 1, 2, 3, 4, 5`);
  await backend.stop();
  vi.unstubAllEnvs();
  return books;
}

test('14 months give the same books run daily or caught up, in any time zone', async () => {
  const daily = await booksAfterFourteenMonths('Pacific/Kiritimati', true);
  expect(await booksAfterFourteenMonths('America/Los_Angeles', false)).toEqual(
    daily,
  );
  expect(new Set(daily.map(line => line.kind))).toEqual(
    new Set([
      'transfer_in',
      'transfer_out',
      'fee',
      'savings',
      'interest',
      'direct_debit',
      'statement',
    ]),
  );
  expect(daily).toContainEqual({
    name: 'Tom',
    account: 'current',
    kind: 'transfer_out',
    value_day: '2028-02-29',
    amount_cents: '-70000',
  });
}, 180_000);
