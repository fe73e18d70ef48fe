import { expect, test } from './support/fixtures';

test('Check 11: savings open, and three taps from Home move €100 in', async ({
  bank,
  phone,
  page,
}) => {
  const saved = page.getByTestId('savings-balance');
  await phone.signIn(await bank.openCustomer({ balanceCents: 500_00 }));
  await phone.tap('Save');
  await phone.sees('3% a year');
  await phone.isAccessible();
  await phone.tap('Open my savings account');
  await expect(saved).toHaveText('€0.00');
  await phone.tap('Back');

  await phone.tap('Save');
  await phone.tap('€100');
  await phone.tap('Add €100');
  await expect(saved).toHaveText('€100.00');
  await phone.sees('You can still add €22,850.');
  await phone.isAccessible();
  await phone.tap('Back');
  await expect(phone.balance).toHaveText('€400.00');
});

test('savings give back no more than they hold, fill by themselves, and close into the current account', async ({
  bank,
  phone,
  page,
}) => {
  const alex = await bank.openCustomer({ balanceCents: 500_00 });
  await bank.call(alex, 'POST /savings');
  await bank.call(alex, 'POST /savings/move', {
    body: { direction: 'in', amountCents: 80_00 },
  });
  await phone.signIn(alex);
  await phone.tap('Save');
  await phone.choose('Take out');
  await phone.fill({ Amount: '80,01' });
  await phone.tap('Take out €80.01');
  await expect(page.getByRole('alert')).toContainText('Only €80 can be moved');
  await phone.fill({ Amount: '19,99' });
  await phone.tap('Take out €19.99');
  await expect(page.getByTestId('savings-balance')).toHaveText('€60.01');

  await phone.tap(/^Automatic saving/);
  await phone.fill({ 'Amount each month': '25', 'Day of the month': '32' });
  await phone.tap('Save every month');
  await phone.sees('Enter a day from 1 to 31.');
  await phone.isAccessible();
  await phone.fill({ 'Day of the month': '28' });
  await phone.tap('Save every month');
  await phone.tap(/€25 a month, next on 28/);
  await phone.tap('Stop automatic saving');
  await phone.sees('Set a monthly transfer');

  await phone.tap('Close my savings account');
  await phone.tap('Close and move the money');
  await expect(phone.button('Open my savings account')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.balance).toHaveText('€500.00');
});
