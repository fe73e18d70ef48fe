import { Webhook } from 'standardwebhooks';
import { expect, test } from 'vitest';
import { paymentEvent } from '../../dev/processor/scenarios';
import { REQUEST_SECRET } from '../../dev/sandbox/standInParts';
import { fakeBackend } from '../support/fakeBackend';

const backend = fakeBackend();

async function post(
  event: object,
  { secret = backend.bank.settings.processorEventSecret, headers = {} } = {},
) {
  const now = new Date();
  const body = JSON.stringify(event);
  const response = await fetch(`${backend.url}/processor/events`, {
    method: 'POST',
    body,
    headers: {
      'content-type': 'application/json',
      'webhook-id': 'id',
      'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
      'webhook-signature': `v1,older ${new Webhook(secret).sign('id', now, body)}`,
      ...headers,
    },
  });
  return { status: response.status, ...((await response.json()) as object) };
}

test('a malformed or badly signed event is refused with its cause, and the others go through', async () => {
  const customer = await backend.customer({ balanceCents: 100_00 });
  const event = (more = {}) =>
    paymentEvent('card.authorization', customer.cardId, 10_00, more);
  const answers = await Promise.all([
    post(event()),
    post(event({ amount: -1 })),
    post(event(), { secret: REQUEST_SECRET }),
    post(event(), { headers: { 'webhook-signature': '' } }),
    post(event(), { headers: { 'webhook-timestamp': '1000' } }),
    post(event({ cardToken: 'unknown' })),
    post(event({ merchant: 'Caf\u0000é' })),
  ]);
  expect(answers).toMatchObject([
    { status: 200, approved: true },
    {
      status: 400,
      code: 'malformed_event',
      message: expect.stringContaining('amount'),
    },
    { status: 401, message: 'No signature matches' },
    { status: 401, message: 'A signature header is missing' },
    { status: 401, message: 'The timestamp is too far from now' },
    { status: 200, approved: false, reason: 'unknown_card' },
    { status: 200, approved: true },
  ]);
  expect(await customer.balances()).toEqual([100_00, 80_00]);
});

test('an event that the database refuses fails alone', async () => {
  const customer = await backend.customer({ balanceCents: 100_00 });
  await backend.sql(
    `alter table transactions add constraint jammed check (merchant <> 'Jam')`,
  );
  const answers = await Promise.all(
    Array.from({ length: 12 }, (_, index) =>
      post(
        paymentEvent('card.authorization', customer.cardId, 1_00, {
          merchant: index === 8 ? 'Jam' : 'Shop',
        }),
      ),
    ),
  );
  expect(answers.map(answer => answer.status)).toEqual(
    Array(12).fill(200).with(8, 500),
  );
  expect(backend.takeErrors()).toEqual(['request failed']);
  expect(await customer.balances()).toEqual([100_00, 89_00]);
});

test('a repeated event gets its first answer, even when the rule would now say otherwise', async () => {
  const customer = await backend.customer();
  const declined = paymentEvent('card.authorization', customer.cardId, 10_00);
  const credit = {
    id: 'salary',
    type: 'credit',
    iban: customer.iban,
    amountCents: 50_00,
    name: 'Employer',
    label: '',
  };
  await post(declined);
  await Promise.all([post(credit), post(credit), post(credit)]);
  expect(await post(declined)).toMatchObject({
    approved: false,
    reason: 'insufficient_funds',
  });
  expect(await customer.balances()).toEqual([50_00, 50_00]);
});

test("one customer's card cannot touch another's payment", async () => {
  const [one, other] = [
    await backend.customer({ balanceCents: 10_00 }),
    await backend.customer(),
  ];
  const { paymentId } = await one.card('authorization', 10_00);
  expect(await other.card('capture', 10_00, { paymentId })).toMatchObject({
    reason: 'payment_mismatch',
  });
});

test('the database itself refuses unbalanced postings, a reused key and edits', async () => {
  const entry = (key: string, cents: number[]) =>
    backend.sql(`insert into entries values ('${key}');
      insert into postings (entry_key, house, amount_cents, fee_cents, value_day, posted_on)
      select '${key}', 'fees', unnest(array[${cents}]), 0, '2027-01-12', '2027-01-12'`);
  await expect(entry('a', [5, -4])).rejects.toThrow('add up to zero');
  await entry('a', [5, -5]);
  await expect(entry('a', [5, -5])).rejects.toThrow('duplicate key');
  for (const edit of [
    'update postings set amount_cents = 1',
    'delete from postings',
    'truncate postings',
    'delete from entries',
  ]) {
    await expect(backend.sql(edit)).rejects.toThrow('append-only');
  }
});

test('the audit finds a balance that is a cent out', async () => {
  const { id } = await backend.customer({ balanceCents: 10_00 });
  await backend.sql(
    'update accounts set balance_cents = balance_cents + 1 where customer_id = $1',
    [id],
  );
  expect(await backend.brokenClaims()).toContain(
    'each balance equals its postings',
  );
  await backend.sql(
    'update accounts set balance_cents = balance_cents - 1 where customer_id = $1',
    [id],
  );
});
