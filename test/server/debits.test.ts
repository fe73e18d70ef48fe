import { expect, test } from 'vitest';
import { fakeBackend } from '../support/fakeBackend';

const backend = fakeBackend();
const debitsOf = async (customer: any) =>
  (await customer.call('GET /debits')).items.reverse();

test('a mandate appears with its first debit, which is seen ahead and can be refused', async () => {
  const customer = await backend.customer({ balanceCents: 50_00 });
  for (const cents of [10_00, 30_00, 25_00]) {
    await customer.beBilled(cents);
  }
  expect((await customer.call('GET /mandates')).items).toMatchObject([
    { creditorName: 'Gym Club' },
  ]);
  expect((await customer.call('GET /upcoming')).debits).toHaveLength(3);
  expect((await customer.call('GET /coach/forecast')).expected).toHaveLength(3);
  await customer.call('POST /debits/:id/refusal', {
    params: (await debitsOf(customer))[0],
  });

  await backend.wait({ days: 3 });
  expect((await debitsOf(customer)).map(debit => debit.status)).toEqual([
    'refused',
    'paid',
    'returned',
  ]);
  expect(await customer.alerts('debit_returned')).toHaveLength(1);
  expect(await customer.balances()).toEqual([20_00, 20_00]);
});

test.each([
  [{ blocked: true }, ['returned', 'returned']],
  [{ capCents: 10_00 }, ['paid', 'returned']],
])("%o binds the creditor's new mandates too", async (body, statuses) => {
  const customer = await backend.customer({ balanceCents: 50_00 });
  await customer.beBilled(10_00);
  await customer.call('PATCH /mandates/:id', {
    params: (await customer.call('GET /mandates')).items[0],
    body,
  });
  await customer.beBilled(10_01, { mandate: 'another' });
  await backend.wait({ days: 3 });
  expect((await debitsOf(customer)).map(debit => debit.status)).toEqual(
    statuses,
  );
});

test('a debit is refunded once, for 8 weeks', async () => {
  const customer = await backend.customer({ balanceCents: 50_00 });
  await customer.beBilled(10_00);
  await customer.beBilled(20_00);
  await backend.wait({ days: 3 + 56 });
  const [early, late] = await debitsOf(customer);
  const replies = await Promise.all(
    [1, 2].map(() =>
      customer.attempt('POST /debits/:id/refund', { params: early }),
    ),
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
  await backend.wait({ days: 1 });
  expect(
    await customer.refusal('POST /debits/:id/refund', { params: late }),
  ).toBe('409 debit_not_refundable');
  expect(await customer.balances()).toEqual([30_00, 30_00]);
});
