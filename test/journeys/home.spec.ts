import { expect, test } from './support/fixtures';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('a payment shows live, once from pending to booked', async ({
  bank,
  phone,
}) => {
  const alex = await bank.openCustomer({ balanceCents: 200_00 });
  await phone.signIn(alex);

  const merchant = 'Chez Odette';
  const { paymentId } = await bank.pay(alex, {
    type: 'authorization',
    amount: 50_00,
    merchant,
  });
  await expect(phone.balance).toHaveText('€150.00');
  await phone.sees('€200.00');
  await expect(phone.button(/Chez Odette/)).toContainText('Pending');

  await bank.pay(alex, { type: 'capture', amount: 42_00, merchant, paymentId });
  await expect(phone.balance).toHaveText('€158.00');
  await expect(phone.text(merchant)).toHaveCount(1);
  await phone.isAccessible();
});

test('the eye hides every amount until it is opened again, and the IBAN copies', async ({
  bank,
  phone,
  page,
}) => {
  const alex = await bank.openCustomer({ balanceCents: 200_00 });
  await bank.pay(alex, { amount: 12_50 });
  await phone.signIn(alex);
  await phone.tap(/^Copy IBAN/);
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe(alex.iban);

  await phone.tap('Hide amounts');
  await phone.open();
  await expect(phone.balance).toHaveText('••••');
  await expect(phone.text(/€/)).toHaveCount(0);
  await phone.tap('Show amounts');
  await expect(phone.balance).toHaveText('€187.50');
});

test('a decline rings the bell, and its alert leads to the reason and the fix', async ({
  bank,
  phone,
}) => {
  const alex = await bank.openCustomer();
  await bank.call(alex, 'PATCH /cards/:id', {
    params: { id: alex.cardId },
    body: { status: 'blocked' },
  });
  await phone.signIn(alex);
  await bank.pay(alex, { amount: 18_00, merchant: 'Maison Lin' });

  await phone.tap(/^Alerts, \d+ unread/);
  await phone.sees(/Maison Lin/);
  await phone.isAccessible();
  await phone.tap(/Unread.*Maison Lin/);
  await phone.sees('No money moved');
  await phone.isAccessible();
  await phone.tap(/Unblock/);
  await expect(
    phone.page.getByRole('heading', { level: 1, name: 'Cards' }),
  ).toBeVisible();
});
