import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';

test('French applies at once, is kept, and reaches the server', async ({
  bank,
  phone,
}) => {
  const alex = await bank.openCustomer({ balanceCents: 2450_10 });
  await phone.signIn(alex);
  await phone.openProfile();
  await phone.sees('Date of birth');
  await phone.isAccessible();
  await phone.tap(/^Language/);
  await phone.choose('Français');
  await phone.sees('Se déconnecter');
  await expect
    .poll(() => bank.call(alex, 'GET /me'))
    .toMatchObject({ language: 'fr' });

  await phone.open();
  await expect(phone.balance).toHaveText('2 450,10 €');
});

test('notifications are asked for, registered and chosen by group', async ({
  bank,
  phone,
  page,
}) => {
  const alex = await bank.openCustomer();
  await phone.signIn(alex);
  await phone.openProfile();
  await phone.tap('Notifications');
  const registered = page.waitForResponse('/push/device');
  await phone.tap('Turn on notifications');
  expect((await registered).ok()).toBe(true);

  await phone.isAccessible();
  const homeAgain = page.waitForResponse('/home');
  await phone.switch(/^Coach/).click();
  expect((await homeAgain).status()).toBe(304);
  await expect
    .poll(() => bank.call(alex, 'GET /alerts/settings'))
    .toMatchObject({ push: { coach: false, money: true } });
  await expect(phone.switch(/^Coach/)).not.toBeChecked();
});

test('my data downloads as a file', async ({ bank, phone, page }) => {
  const alex = await bank.openCustomer();
  await phone.signIn(alex);
  await phone.openProfile();
  const shared = page.waitForEvent('download');
  await phone.tap('Download my data');

  const file = await shared;
  expect(file.suggestedFilename()).toMatch(/\.json$/);
  expect(await readFile(await file.path(), 'utf8')).toContain(alex.iban);
});
