import { expect, test } from './support/fixtures';

const LEAVER = {
  balanceCents: 120_00,
  payees: [{ name: 'Alex Martin', iban: 'DE89370400440532013000' }],
};

test('Check 12: deletion is refused while money is left, and confirmed once the account is closed', async ({
  bank,
  phone,
  page,
}) => {
  await phone.signIn(await bank.openCustomer(LEAVER));
  await phone.openProfile();
  await phone.tap('Request data deletion');
  await phone.tap('Request deletion');
  await expect(page.getByRole('alert')).toContainText(/empty and close/i);
  await phone.sees(/Your current account holds €120/);
  await phone.isAccessible();

  await phone.tap(/Your current account is open/);
  await phone.sees('Send the €120.00 left to');
  await phone.choose(/^Alex Martin/);
  await phone.isAccessible();
  await phone.tap('Close my account');
  await phone.tap('Confirm with passkey');
  await phone.sees('Your account is closed');

  await phone.tap('Request data deletion');
  await phone.sees('What we erase');
  await expect(phone.text('To do first')).toHaveCount(0);
  await phone.tap('Request deletion');
  await phone.tap('Confirm with passkey');
  await phone.sees('Deletion confirmed');
  await phone.sees(
    (await bank.now()).plus({ years: 5 }).toFormat('d MMMM yyyy'),
  );
  await phone.isAccessible();

  await phone.open();
  await phone.sees(/^Your account is closed/);
  await expect(phone.button(/^Copy IBAN/)).toHaveCount(0);
  await phone.tab('More');
  await expect(phone.button('Statements')).toBeVisible();
  await expect(phone.button('Receive money')).toHaveCount(0);
});

test('a closing waits for a card hold, and can be withdrawn meanwhile', async ({
  bank,
  phone,
}) => {
  const alex = await bank.openCustomer(LEAVER);
  await bank.pay(alex, { type: 'authorization', amount: 20_00 });
  await phone.signIn(alex);
  await phone.openProfile();
  await phone.tap('Close my account');
  await phone.sees(/^€20 is held/);
  await phone.choose(/^Alex Martin/);
  await phone.tap('Close my account');
  await phone.tap('Confirm with passkey');
  await phone.sees('Your closing is under way');
  await phone.tap('Keep my account');
  await phone.sees('What closing does');
  expect(await bank.call(alex, 'GET /home')).toMatchObject({
    status: 'open',
    availableCents: 100_00,
  });
});
