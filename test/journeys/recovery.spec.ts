import type { List, ReviewSummary } from '@galet/contract/api';
import type { Bank } from './support/Bank';
import { expect, test } from './support/fixtures';
import { CAMILLE, openFromMore, submitPayee } from './support/payments';
import type { Phone } from './support/Phone';

async function proveNumber(
  bank: Bank,
  phone: Phone,
  way: RegExp,
  number: string,
) {
  await phone.open();
  await phone.tap('Lost your passkey?');
  await phone.isAccessible();
  await phone.tap(way);
  await phone.fill({ 'Mobile number': number });
  await phone.tap('Text me a code');
  await phone.sees('Check your texts');
  await phone.fill({ 'Code from the text': await bank.lastSmsCode() });
}

async function addCamille(phone: Phone) {
  await openFromMore(phone, 'Payees');
  await phone.tap('Add a payee');
  await submitPayee(phone, CAMILLE.name, CAMILLE.iban);
}

test('a text and the recovery code give a new passkey, and new payees wait 72 hours', async ({
  bank,
  phone,
}) => {
  const alex = await bank.openCustomer({ balanceCents: 75_00 });
  const { code } = await bank.call(alex, 'POST /security/recovery-code');
  await proveNumber(
    bank,
    phone,
    /^With my recovery code/,
    (await bank.call(alex, 'GET /me')).phone,
  );
  await phone.fill({ 'Recovery code': 'AAAA-AAAA' });
  await phone.tap('Continue');
  await phone.sees(/^This recovery code does not go with this number/);
  await phone.isAccessible();
  await phone.fill({ 'Recovery code': code });
  await phone.tap('Continue');
  await phone.sees('For 72 hours, to protect you');
  await phone.isAccessible();
  await phone.tap('Create my passkey');
  await expect(phone.balance).toHaveText('€75.00');

  await addCamille(phone);
  await phone.sees(/^Your account was just recovered/);
  await bank.moveClockTo((await bank.now()).plus({ hours: 72 }));
  await phone.signIn(alex);
  await addCamille(phone);
  await phone.tap('Confirm with passkey');
  await phone.sees('Camille Durand is now a payee.');
});

test('without the code, photos that staff approve recover the account under a new number', async ({
  bank,
  phone,
  request,
}) => {
  const noor = await bank.openCustomer({
    firstName: 'Noor',
    lastName: 'Haddad',
  });
  const { birthDate } = await bank.call(noor, 'GET /me');
  await proveNumber(bank, phone, /^With my ID/, '07 81 99 00 11');
  await phone.fill({
    'First name': 'Noor',
    'Last name': 'Haddad',
    'Date of birth': birthDate,
  });
  await phone.tap('Continue');
  await phone.tap('Take photo, Your ID');
  await phone.tap('Take photo, A selfie');
  await phone.isAccessible();
  await phone.tap('Send the photos');
  await phone.sees('We’re checking your documents');

  await phone.open();
  await phone.tap('Lost your passkey?');
  await phone.sees('We’re checking your documents');
  await phone.isAccessible();
  const { token } = await bank.sandbox.post<{ token: string }>('/staff');
  const queue = await request.get('/staff/reviews', {
    headers: { Authorization: `Bearer ${token}` },
  });
  const { items }: List<ReviewSummary> = await queue.json();
  const review = items.find(({ name }) => name === 'Noor Haddad')!;
  await bank.sandbox.post(`/reviews/${review.id}/decision`, {
    outcome: 'approve',
    customerId: noor.id,
  });

  await phone.tap('Create my passkey');
  await phone.sees('Hello, Noor');
  await openFromMore(phone, 'Security');
  await phone.sees('Your account was just recovered');
  expect((await bank.call(noor, 'GET /me')).phone).toBe('+33781990011');
});

test('Recovery leads to the emergency page', async ({ bank, phone, page }) => {
  await phone.open();
  await phone.tap('Lost your passkey?');
  const opened = page.waitForEvent('popup');
  await phone.tap('Open the emergency page');
  await expect(await opened).toHaveURL(`${bank.url}/emergency`);
});
