import { formatIban } from '@galet/contract/format';
import { expect, test } from './support/fixtures';
import { openFromMore, sharedBy } from './support/payments';

test('bank details are shared as text, as a RIB and as a QR code with an amount', async ({
  bank,
  phone,
  page,
}) => {
  const alex = await bank.openCustomer();
  await phone.signIn(alex);
  await openFromMore(phone, 'Receive money');
  expect(await sharedBy(phone, 'Share my details')).toContain(
    `Alex Martin\nIBAN ${formatIban(alex.iban)}`,
  );
  expect(await sharedBy(phone, /^RIB/)).toMatch(/^%PDF/);

  await phone.tap('Ask for an amount');
  await phone.fill({ Amount: '12,50', Label: 'Pizza' });
  const answer = page.waitForResponse(/\/receive\?/);
  await phone.tap('Show the QR code');
  const { qr } = await (await answer).json();
  expect(qr.payload).toContain(`${alex.iban}\nEUR12.5`);
  await expect(
    page.getByRole('img', { name: 'QR code' }).locator('path'),
  ).toHaveAttribute('d', qr.path);
  await phone.isAccessible();
});

test('a month’s statement leaves as PDF, CSV and OFX', async ({
  bank,
  phone,
}) => {
  const alex = await bank.openCustomer({ balanceCents: 200_00 });
  await bank.pay(alex, { amount: 42_50, merchant: 'Librairie du Port' });
  const now = await bank.now();
  await bank.moveClockTo(now.plus({ months: 1 }).set({ day: 1, hour: 10 }));
  await phone.signIn(alex);
  await openFromMore(phone, 'Statements');
  await phone.choose('Savings');
  await phone.sees('No statements yet');
  await phone.choose('Current account');
  await phone.sees('Closing balance €157.50');
  await phone.isAccessible();

  await phone.tap(/Closing balance/);
  expect(await sharedBy(phone, /^PDF/)).toMatch(/^%PDF/);
  expect(await sharedBy(phone, /^CSV/)).toMatch(/Librairie du Port.*-42\.50/);
  expect(await sharedBy(phone, /^OFX/)).toContain('<TRNAMT>-42.50');
  await phone.isAccessible();
});
