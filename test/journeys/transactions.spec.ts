import { expect, test } from './support/fixtures';

test('the list pages, searches whatever the accents, and filters by category', async ({
  bank,
  phone,
}) => {
  const alex = await bank.openCustomer({ balanceCents: 500_00 });
  await bank.pay(alex, {
    amount: 17_40,
    merchant: 'Crêperie Éloïse',
    mcc: 5812,
  });
  for (let visit = 0; visit < 30; visit++) {
    await bank.pay(alex, { amount: 2_00, merchant: 'Supérette', mcc: 5411 });
  }
  await phone.signIn(alex);
  await phone.tap('See all');
  await phone.tap('Load more');
  await phone.sees('Crêperie Éloïse');
  await phone.isAccessible();

  for (const typed of ['CREPERIE eloise', '17,40']) {
    await phone.fill({ 'Name, label or amount': typed });
    await expect(phone.text('Supérette')).toHaveCount(0);
    await phone.sees('Crêperie Éloïse');
  }
  await phone.tap('Category');
  await phone.choose('Groceries');
  await phone.sees('Nothing matches');
  await phone.tap('Clear the filters');
  await phone.sees('Supérette');
});

test('a category is corrected, and kept for that merchant', async ({
  bank,
  phone,
}) => {
  const alex = await bank.openCustomer({ balanceCents: 100_00 });
  const purchase = { amount: 9_00, merchant: 'Le Comptoir', mcc: 5411 };
  await bank.pay(alex, purchase);
  await phone.signIn(alex);
  await phone.tap(/Le Comptoir/);
  await phone.tap(/Change category/);
  await phone.choose('Leisure');
  await phone.switch(/Always/).click();
  await phone.isAccessible();
  await phone.tap('Save');
  await phone.sees('Category changed.');

  await phone.tap('Back');
  await bank.pay(alex, { ...purchase, amount: 11_00 });
  await expect(phone.button(/Le Comptoir.*11\.00/)).toContainText('Leisure');
});

test('"Something wrong?" blocks the card on the way to Support', async ({
  bank,
  phone,
}) => {
  const alex = await bank.openCustomer({ balanceCents: 100_00 });
  await bank.pay(alex, { amount: 60_00, merchant: 'Unknown Shop' });
  await phone.signIn(alex);
  await phone.tap(/Unknown Shop/);
  await phone.tap('Something wrong?');
  await phone.tap('Block the card and write to us');

  await expect(
    phone.page.getByRole('heading', { level: 1, name: 'Support' }),
  ).toBeVisible();
  const { items } = await bank.call(alex, 'GET /cards');
  expect(items).toMatchObject([{ status: 'blocked' }]);
});
