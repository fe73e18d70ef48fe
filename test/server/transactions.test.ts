import { gunzipSync } from 'node:zlib';
import { beforeAll, expect, test } from 'vitest';
import { fakeBackend } from '../support/fakeBackend';
import type { TestCustomer } from '../support/TestCustomer';

const backend = fakeBackend();
let customer: TestCustomer;

beforeAll(async () => {
  customer = await backend.customer();
  await customer.receive(2450_10, 'Œuvre Sociale', 'Prime de Noël 100%');
  for (const month of ['01', '02', '03']) {
    await backend.goTo(`2027-${month}-20`);
    await customer.buy(19_99, { merchant: 'Café de l’Été', mcc: '5812' });
    await Promise.all(
      Array.from({ length: 9 }, (_, index) =>
        customer.buy(1_00 + index, {
          merchant: `Marché ${month}`,
          mcc: '5411',
        }),
      ),
    );
  }
});

test.each([
  [{ q: "CAFE l'ete" }, 3],
  [{ q: 'oeuvre' }, 1],
  [{ q: 'noel' }, 1],
  [{ q: '19,99' }, 3],
  [{ q: '-€19.99' }, 3],
  [{ q: '2 450,10' }, 1],
  [{ q: '%' }, 1],
  [{ q: '_' }, 0],
  [{ q: "'; drop table transactions; --" }, 0],
  [{ q: '  ' }, 31],
  [{ month: '2027-02' }, 10],
  [{ category: 'restaurants' }, 3],
  [{ q: 'arche', month: '2027-01', category: 'groceries' }, 9],
] as const)('%o finds %i', async (query, count) => {
  expect(await customer.rows({ ...query, limit: 100 })).toHaveLength(count);
});

test.each([{}, { q: 'marché' }, { category: 'groceries' }] as const)(
  'pages of %o join up, newest first',
  async filter => {
    const paged = [];
    let cursor = {};
    do {
      const { items, nextCursor } = await customer.call('GET /transactions', {
        query: { ...filter, ...cursor, limit: 4 },
      });
      paged.push(...items);
      cursor = nextCursor && { cursor: nextCursor };
    } while (cursor);
    expect(paged).toEqual(await customer.rows({ ...filter, limit: 100 }));
    expect(paged.map(row => row.occurredAt)).toEqual(
      paged
        .map(row => row.occurredAt)
        .sort()
        .reverse(),
    );
  },
);

test('Home is the last 20 in under 3 kB, and 304 until something changes', async () => {
  const { body, bytes, headers } = await customer.attempt('GET /home');
  expect((body as any).transactions).toEqual(
    await customer.rows({ limit: 20 }),
  );
  const compressed = await backend.sandbox.transport({
    method: 'GET',
    path: '/home',
    headers: {
      authorization: `Bearer ${customer.token}`,
      'accept-encoding': 'gzip',
    },
  });
  expect([
    compressed.bytes.length < 3000,
    gunzipSync(compressed.bytes),
  ]).toEqual([true, bytes]);

  const unchanged = { headers: { 'if-none-match': String(headers.etag) } };
  expect((await customer.send('GET /home', unchanged)).status).toBe(304);
  await customer.receive(1);
  expect((await customer.send('GET /home', unchanged)).status).toBe(200);
});

test('a sealed month finds each row once, on its first day, its last and the day the clocks change', async () => {
  const moments: [string, number, number][] = [
    ['2027-03-28', 0, 0],
    ['2027-03-28', 23, 59],
    ['2027-03-31', 23, 59],
    ['2027-04-01', 0, 0],
    ['2027-04-30', 23, 59],
    ['2027-05-01', 0, 0],
  ];
  for (const moment of moments) {
    await backend.goTo(...moment);
    await customer.buy(7_77, { merchant: 'Night "Owl" \\ {Bar}, NULL' });
  }
  await backend.goTo('2027-06-02');
  const days = moments.map(([day]) => day).reverse();
  const daysFound = () =>
    Promise.all(
      ['7,77', '{bar}, "owl" \\'].map(async q =>
        (await customer.rows({ q })).map(row => row.day),
      ),
    );
  expect(await daysFound()).toEqual([days, days]);

  // As 1.0.0 wrote them.
  await backend.sql(
    'update search_digests set text_days = null, amount_days = null',
  );
  expect(await daysFound()).toEqual([days, days]);
});
