import { expect, test } from './support/fixtures';
import {
  CAMILLE,
  openFromMore,
  reviewTransfer,
  sharedBy,
} from './support/payments';
import { Phone } from './support/Phone';

test('a friend’s browser blocks the account, and the recovery code ends the wait', async ({
  bank,
  phone,
  page,
  browser,
}) => {
  const alex = await bank.openCustomer({
    balanceCents: 100_00,
    payees: [CAMILLE],
  });
  await phone.signIn(alex);
  await openFromMore(phone, 'Security');
  await phone.tap(/^Recovery code/);
  await phone.isAccessible();
  await phone.tap('Create my code');
  const recoveryCode = await page.getByTestId('code').innerText();
  await phone.tap('Back');
  await phone.sees('Is your code saved?');
  await phone.tap('I’ve saved it');
  await phone.tap(/^Emergency code/);
  await phone.tap('Create my code');
  expect(await sharedBy(phone, /^Print/)).toMatch(/^%PDF/);
  const [, code, url] = /code (\S+) at (\S+)/.exec(
    await sharedBy(phone, 'Send to someone I trust'),
  )!;
  await phone.isAccessible();

  const friend = new Phone(await browser.newPage());
  await friend.page.goto(url!);
  await friend.fill({ 'Emergency code': code! });
  await friend.tap('Block the cards now');
  await friend.sees(/^Done/);
  await friend.page.close();
  expect((await bank.call(alex, 'GET /home')).card?.status).toBe('blocked');

  await phone.tap('Sign in');
  await reviewTransfer(phone, '10');
  await phone.sees(/^Your emergency code was used/);
  await phone.open();
  await openFromMore(phone, 'Security');
  await phone.tap('End the wait');
  await phone.fill({ 'Recovery code': recoveryCode.toLowerCase() });
  await phone.tap('End the wait');
  await phone.sees(/^The wait is over/);
  await expect(phone.text('Emergency block')).toBeHidden();
});

test('passkeys, devices, the number and the address are managed in Security', async ({
  bank,
  phone,
}) => {
  const alex = await bank.openCustomer();
  await phone.signIn(alex);
  await bank.sandbox.post(`/customers/${alex.id}/session`);
  await openFromMore(phone, 'Security');
  await phone.tap(/^Sign this device out, /);
  await phone.tap('Sign this device out');
  await phone.sees('Device signed out.');
  await phone.tap('Add a passkey');
  await phone.sees('Passkey added.');
  await phone.isAccessible();
  await phone.tap(/^Revoke this passkey, (?!Browser preview)/);
  await phone.tap('Revoke this passkey');
  await phone.sees('Passkey revoked.');

  await phone.tap('Mobile number');
  await phone.fill({ 'New mobile number': '07.81.23.45.67' });
  await phone.isAccessible();
  await phone.tap('Text me a code');
  await phone.sees('Check your texts');
  await phone.fill({ 'Code from the text': await bank.lastSmsCode() });
  await phone.tap('Confirm with passkey');

  await phone.tap('Address');
  await phone.fill({
    'Street address': '4 quai des Galets',
    Postcode: '76790',
    City: 'Étretat',
  });
  await phone.isAccessible();
  await phone.tap('Save');
  await phone.sees('Your address is changed.');
  expect(await bank.call(alex, 'GET /me')).toMatchObject({
    phone: '+33781234567',
    residence: { city: 'Étretat' },
  });
});
