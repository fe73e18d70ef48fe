import { beforeAll, expect, test } from 'vitest';
import { fakeBackend, ZOE } from '../support/fakeBackend';
import { pdfText } from '../support/pdfText';
import type { TestCustomer } from '../support/TestCustomer';

const backend = fakeBackend({ start: '2027-01-29' });
let customer: TestCustomer;
let transfer: { id: string };

const statement = (month: string, format: any, language = 'en') =>
  customer.attempt('GET /statements/:month', {
    params: { month },
    query: { format },
    headers: { 'accept-language': language },
  });

beforeAll(async () => {
  customer = await backend.customer({
    firstName: 'Łucja',
    lastName: "N'Diaye-Cœur",
    plan: 'middle',
    balanceCents: 2000_00,
    payees: [ZOE],
  });
  transfer = await customer.transfer(100_00, { label: '=SUM(A1)' });
  await Promise.all(
    Array.from({ length: 300 }, () =>
      customer.card('capture', 1_00, { merchant: '<b>&' }),
    ),
  );
  const { paymentId } = await customer.card('authorization', 110_00, {
    currency: 'USD',
  });
  await backend.goTo('2027-02-02');
  await customer.card('capture', 110_00, { currency: 'USD', paymentId });
  await backend.goTo('2027-03-01', 0);
});

test('statements chain, and a payment belongs to the month that booked it', async () => {
  expect((await customer.call('GET /statements')).items).toEqual([
    {
      month: '2027-02',
      openingCents: 1600_00,
      creditsCents: 0,
      debitsCents: 110_00,
      closingCents: 1490_00,
    },
    {
      month: '2027-01',
      openingCents: 0,
      creditsCents: 2000_00,
      debitsCents: 400_00,
      closingCents: 1600_00,
    },
  ]);
  expect(
    [
      await statement('2027-03', 'csv'),
      await statement('2026-12', 'csv'),
      await statement('2027-13', 'csv'),
      await statement('2027-01', 'xls'),
    ].map(reply => reply.status),
  ).toEqual([404, 404, 400, 400]);
});

test("each format holds every line, and users' text stays text", async () => {
  const csv = (await statement('2027-01', 'csv', 'fr')).bytes
    .toString()
    .trim()
    .split('\r\n');
  expect([csv.length, csv[2], csv.at(-1)]).toEqual([
    303,
    expect.stringContaining(`"'=SUM(A1)";-100,00`),
    expect.stringContaining(';1600,00;'),
  ]);
  const ofx = (await statement('2027-01', 'ofx')).bytes.toString();
  expect([
    new Set(ofx.match(/<FITID>[^<]+/g)).size,
    ofx.includes('<b>'),
  ]).toEqual([302, false]);
  expect(await pdfText((await statement('2027-01', 'pdf')).bytes)).toMatch(
    /Łucja N'Diaye-Cœur.*€1,600\.00.*<b>&/s,
  );
});

test('a sealed statement does not change when the customer moves', async () => {
  const before = await pdfText((await statement('2027-02', 'pdf')).bytes);
  await customer.call('PUT /me/address', {
    body: {
      street: '1 quai Neuf',
      postalCode: '69002',
      city: 'Lyon',
      country: 'FR',
    },
  });
  expect(await pdfText((await statement('2027-02', 'pdf')).bytes)).toBe(before);
  expect(await pdfText((await customer.attempt('GET /rib')).bytes)).toContain(
    '1 quai Neuf',
  );
});

test('a transfer has a receipt once it has left', async () => {
  expect(
    await pdfText(
      (
        await customer.attempt('GET /transfers/:id/receipt', {
          params: transfer,
        })
      ).bytes,
    ),
  ).toContain('€100.00');
  const params = await customer.transfer(1_00, {
    mode: 'scheduled',
    executeOn: '2027-04-01',
  });
  expect(await customer.refusal('GET /transfers/:id/receipt', { params })).toBe(
    '409 no_receipt',
  );
});

test('the payment QR code carries the IBAN and the amount', async () => {
  const { qr } = await customer.call('GET /receive', {
    query: { amountCents: 12_50 },
  });
  expect(qr.payload.split('\n').slice(5)).toEqual([
    "Łucja N'Diaye-Cœur",
    customer.iban,
    'EUR12.50',
  ]);
});

test('"Download my data" is one JSON file with every transaction and no secret', async () => {
  await customer.call('POST /security/recovery-code');
  const { body, bytes } = await customer.attempt('GET /me/export');
  expect(body).toMatchObject({
    profile: { firstName: 'Łucja' },
    payees: [ZOE],
    consent: { consentVersion: expect.any(String) },
  });
  expect(new Set((body as any).transactions.map(row => row.id)).size).toBe(305);
  expect(bytes.toString()).not.toMatch(/hash|tok_/i);
});
