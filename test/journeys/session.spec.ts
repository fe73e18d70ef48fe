import { TERMS } from '@galet/contract/terms';
import { expect, test } from './support/fixtures';

const PAST_IDLE = { minutes: TERMS.idleMinutes + 1 };

test('five wrong signatures lock sign-in for a while, and a cancelled prompt does not count', async ({
  bank,
  phone,
  page,
}) => {
  async function trySigningIn() {
    const answered = page.waitForResponse('/auth/passkey/assert');
    await phone.tap('Sign in');
    return (await answered).status();
  }
  await phone.signIn(await bank.openCustomer());
  await phone.signOut();
  await phone.set({ passkey: 'cancel' });
  await phone.tap('Sign in');
  await expect(phone.button('Sign in')).toBeEnabled();

  await phone.set({ passkey: 'sign_wrongly' });
  for (let tried = 1; tried < TERMS.signInTries; tried++) {
    expect(await trySigningIn()).toBe(401);
  }
  await trySigningIn();
  await phone.set({ passkey: 'approve' });
  expect(await trySigningIn()).toBe(429);
  await phone.sees(/locked/);

  await bank.moveClockTo(
    (await bank.now()).plus({ minutes: TERMS.lockMinutes }),
  );
  await phone.tap('Sign in');
  await expect(phone.balance).toBeVisible();
});

test('a session that the server has expired returns to Welcome', async ({
  bank,
  phone,
}) => {
  await phone.signIn(await bank.openCustomer({ balanceCents: 42_00 }));
  await bank.moveClockTo((await bank.now()).plus(PAST_IDLE));
  await phone.open();
  await phone.sees(/Your session has ended/);
  await expect(phone.balance).toHaveCount(0);

  await phone.tap('Sign in');
  await expect(phone.balance).toHaveText('€42.00');
});

test("offline, Home comes from the cache, and after five idle minutes from behind the phone's unlock", async ({
  bank,
  phone,
  page,
}) => {
  await page.clock.install();
  await phone.signIn(await bank.openCustomer({ balanceCents: 310_00 }));
  await phone.set({ network: 'offline' });
  await phone.open();
  await expect(phone.balance).toHaveText('€310.00');
  await expect(page.getByRole('alert')).toHaveText(
    /You're offline.*Last updated/,
  );
  await phone.isAccessible();

  await page.clock.fastForward(PAST_IDLE.minutes * 60_000);
  await phone.open();
  await phone.set({ unlock: 'denied' });
  await phone.tap('Unlock to see your account');
  await phone.sees(/stays hidden/);
  await expect(phone.balance).toHaveCount(0);

  await phone.set({ unlock: 'granted' });
  await phone.tap('Unlock to see your account');
  await expect(phone.balance).toHaveText('€310.00');

  await phone.set({ network: 'online' });
  await expect(phone.button('Sign in')).toBeEnabled();
});

test('an unreachable server counts as offline, and the app recovers by itself', async ({
  bank,
  phone,
  page,
}) => {
  const alex = await bank.openCustomer({ balanceCents: 100_00 });
  await phone.signIn(alex);
  await page.route(/\/(alerts|health)/, route => route.abort());
  await phone.tap(/^Alerts/);
  await phone.sees("You're offline");
  await phone.tap('Back');

  await bank.pay(alex, { amount: 30_00 });
  await page.unrouteAll();
  await expect(phone.balance).toHaveText('€70.00');
  await expect(phone.text("You're offline")).toHaveCount(0);
});

test('a command that meets an ended session shows no error of its own', async ({
  bank,
  phone,
  page,
}) => {
  // With the stream held back, the command is the first to hear of the end.
  await page.route('/events', () => {});
  await page.goto(`/?customer=${(await bank.openCustomer()).id}`);
  await phone.tab('Cards');
  await phone.sees('Block card');
  await bank.moveClockTo((await bank.now()).plus(PAST_IDLE));
  await phone.switch('Block card').click();
  await phone.sees(/Your session has ended/);
  expect(await phone.text(/went wrong/).count()).toBe(0);
});
