import { expect, test } from './support/fixtures';
import {
  WITH_500,
  openFromMore,
  reviewTransfer,
  sharedBy,
} from './support/payments';

test.afterEach(({ bank }) =>
  bank.sandbox.post('/processor', { payouts: 'accept' }),
);

test('Check 3: €100 sent in four taps leaves €400, with no fee', async ({
  bank,
  phone,
}) => {
  await phone.signIn(await bank.openCustomer(WITH_500));
  await reviewTransfer(phone, '100');
  await phone.sees('Send €100 to Camille Durand');
  await phone.isAccessible();
  await phone.tap('Confirm with passkey');

  await phone.sees('Transfer complete');
  await phone.isAccessible();
  expect(await sharedBy(phone, 'Share the receipt')).toMatch(/^%PDF/);
  await phone.tap('Done');
  await expect(phone.balance).toHaveText('€400.00');
  await phone.tap(/^Camille Durand/);
  await expect(phone.text('Fee').locator('..')).toContainText('€0.00');
});

test('Check 4: a scheduled transfer that the balance cannot cover fails, with an alert', async ({
  bank,
  phone,
}) => {
  const alex = await bank.openCustomer({ ...WITH_500, balanceCents: 50_00 });
  const tomorrow = (await bank.now()).plus({ days: 1 });
  await phone.signIn(alex);
  await phone.tap('Transfer');
  await phone.choose('Scheduled');
  await phone.tap('Continue');
  await phone.sees('Choose who to pay.');
  await phone.sees('Choose a day.');
  await phone.isAccessible();
  await phone.tap(/^Camille Durand/);
  await phone.fill({ Amount: '80', Label: 'Concert' });
  await phone.pickDay('Date', tomorrow.toISODate()!);
  await phone.tap('Continue');
  await phone.tap('Confirm with passkey');
  await phone.sees('Transfer scheduled');

  await bank.moveClockTo(tomorrow.set({ hour: 10 }));
  await phone.signIn(alex);
  await expect(phone.balance).toHaveText('€50.00');
  await phone.tap(/^Alerts/);
  await phone.tap(/€80 to Camille Durand failed/);
  await phone.sees('Your balance was too low. No money moved.');
  await phone.sees('Transfer failed');
  await phone.isAccessible();

  await phone.tap('Send now');
  await expect(phone.field('Amount')).toHaveValue('80');
  await expect(phone.field('Label')).toHaveValue('Concert');
  await phone.tap('Continue');
  await phone.sees('You have €50 available. No money moved.');
  await phone.open();
  await phone.tap('Transfer');
  await expect(phone.field('Amount')).toHaveValue('');
});

test('Check 10: offline, Transfer shows the banner and its button is disabled', async ({
  bank,
  phone,
}) => {
  await phone.signIn(await bank.openCustomer(WITH_500));
  await phone.set({ network: 'offline' });
  await phone.tap('Transfer');
  await expect(phone.button('Continue')).toBeDisabled();
  await phone.sees("You're offline");
  await phone.isAccessible();

  await phone.set({ network: 'online' });
  await expect(phone.button('Continue')).toBeEnabled();
  await phone.sees('Camille Durand');
});

test('the result follows a transfer that the other bank refuses', async ({
  bank,
  phone,
}) => {
  await bank.sandbox.post('/processor', { payouts: 'reject' });
  await phone.signIn(await bank.openCustomer(WITH_500));
  await reviewTransfer(phone, '100');
  await phone.tap('Confirm with passkey');
  await phone.sees(/The money is back in your account/);
  await phone.tap('Done');
  await expect(phone.balance).toHaveText('€500.00');
});

test('amounts read as people type them, and the form survives signing in again', async ({
  bank,
  phone,
}) => {
  await phone.signIn(
    await bank.openCustomer({ ...WITH_500, balanceCents: 3000_00 }),
  );
  await reviewTransfer(phone, '1.234');
  await phone.sees(/could be read two ways/);
  for (const [typed, understood] of [
    ['19,99', '€19.99'],
    ['2\u202f450,10', '€2,450.10'],
    ['12€50', '€12.50'],
  ] as const) {
    await phone.fill({ Amount: typed });
    await phone.tap('Continue');
    await phone.sees(understood);
    await phone.tap('Back');
  }

  await bank.moveClockTo((await bank.now()).plus({ minutes: 6 }));
  await phone.open();
  await phone.tap('Sign in');
  await phone.tap('Transfer');
  await phone.tap('Continue');
  await phone.sees('Send €12.50 to Camille Durand');
});

test('a standing order skips one run, then is cancelled', async ({
  bank,
  phone,
}) => {
  const alex = await bank.openCustomer(WITH_500);
  const first = (await bank.now()).plus({ days: 2 });
  const endDate = first.plus({ weeks: 4 }).toISODate()!;
  await phone.signIn(alex);
  await openFromMore(phone, 'Upcoming');
  await phone.tap('Schedule a transfer');
  await phone.tap(/^Camille Durand/);
  await phone.fill({ Amount: '25' });
  await phone.choose('Recurring');
  await phone.choose('Every week');
  await phone.pickDay('First transfer', first.toISODate()!);
  await phone.pickDay('End date', endDate);
  await phone.tap('Continue');
  await phone.tap('Confirm with passkey');
  await phone.sees('Standing order in place');
  await phone.tap('Back');

  await phone.tap('Skip, Camille Durand');
  await phone.tap('Skip this one');
  await phone.sees(/^Skipped/);
  await phone.isAccessible();
  expect((await bank.call(alex, 'GET /upcoming')).transfers).toMatchObject([
    { executeOn: first.plus({ weeks: 1 }).toISODate(), endDate },
  ]);

  await phone.tap('Cancel, Camille Durand');
  await phone.tap('Cancel the standing order');
  await phone.sees('Nothing coming up');
});

test('an error leaves once it no longer applies', async ({ bank, phone }) => {
  await phone.signIn(await bank.openCustomer(WITH_500));
  await reviewTransfer(phone, '600');
  await phone.sees(/^You have €500 available/);
  await phone.choose('Scheduled');
  await expect(phone.text(/^You have €500 available/)).toHaveCount(0);

  await phone.choose('Instant');
  await phone.fill({ Amount: '20' });
  await phone.tap('Continue');
  await phone.set({ passkey: 'sign_wrongly' });
  await phone.tap('Confirm with passkey');
  await phone.sees(/wasn’t accepted/);
  await phone.set({ passkey: 'approve' });
  await phone.tap('Confirm with passkey');
  await phone.sees('Share the receipt');
  expect(await phone.text(/wasn’t accepted/).count()).toBe(0);
});
