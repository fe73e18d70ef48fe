import { expect, test } from './support/fixtures';
import { WITH_500, reviewTransfer } from './support/payments';
import type { Phone } from './support/Phone';

/** Signs a €100 transfer over a link that drops the request, or only its answer. */
async function sendAndLose(phone: Phone, lost: 'request' | 'answer') {
  await phone.page.route('/transfers', async route => {
    if (!route.request().headers()['passkey-assertion']) {
      return route.continue();
    }
    if (lost === 'answer') {
      await route.fetch();
    }
    return route.abort();
  });
  await reviewTransfer(phone, '100');
  await phone.tap('Confirm with passkey');
  await phone.sees('No answer yet');
  await phone.page.unroute('/transfers');
}

test('trying again after a lost answer pays once', async ({ bank, phone }) => {
  const alex = await bank.openCustomer(WITH_500);
  await phone.signIn(alex);
  await sendAndLose(phone, 'answer');
  await phone.tap('Try again');
  await phone.sees('Transfer complete');
  expect((await bank.call(alex, 'GET /home')).balanceCents).toBe(400_00);
});

test('a lost answer is settled at its own customer’s next sign-in', async ({
  bank,
  phone,
}) => {
  const alex = await bank.openCustomer(WITH_500);
  await phone.signIn(alex);
  await sendAndLose(phone, 'answer');

  await phone.signIn(await bank.openCustomer({ firstName: 'Sam' }));
  await phone.tap('Transfer');
  await expect(phone.button('Continue')).toBeEnabled();

  await phone.signIn(alex);
  await phone.sees(/we did receive it/);
  await phone.sees('To Camille Durand');
  await phone.isAccessible();
  await phone.tap('Got it');
  await expect(phone.balance).toHaveText('€400.00');
  await phone.tap('Transfer');
  await expect(phone.field('Amount')).toHaveValue('');
});

test('leaving a transfer that went through empties the form', async ({
  bank,
  phone,
}) => {
  await phone.signIn(await bank.openCustomer(WITH_500));
  await sendAndLose(phone, 'answer');
  await phone.tap('Back');
  await phone.sees(/we did receive it/);
  await phone.tap('Got it');
  await expect(phone.field('Amount')).toHaveValue('');
});

test('no other transfer leaves until a lost request is known not to have paid', async ({
  bank,
  phone,
}) => {
  const alex = await bank.openCustomer(WITH_500);
  await phone.signIn(alex);
  await sendAndLose(phone, 'request');
  await phone.set({ network: 'offline' });
  await phone.tap('Back');
  await phone.sees('Checking your last transfer');
  await expect(phone.button('Continue')).toBeHidden();

  await phone.set({ network: 'online' });
  await phone.sees('It wasn’t sent');
  await phone.tap('Got it');
  await phone.tap('Continue');
  await phone.tap('Confirm with passkey');
  await phone.sees('Transfer complete');
  expect((await bank.call(alex, 'GET /home')).balanceCents).toBe(400_00);
});

test('the assistant’s transfer waits for the same verdict', async ({
  bank,
  phone,
  page,
}) => {
  await phone.signIn(await bank.openCustomer(WITH_500));
  await sendAndLose(phone, 'request');
  await page.route('/transfers/outcome', route =>
    route.fulfill({ status: 500 }),
  );
  await phone.tap('Back');
  await expect(phone.button('Check again')).toBeEnabled();
  await phone.tap('Back');
  await phone.tap('Assistant');
  await phone.fill({ 'Your question': 'send 100 euros to Camille' });
  await phone.tap('Send');
  await phone.sees(/Its answer never reached this phone/);
  await expect(phone.button('Confirm with passkey')).toBeHidden();

  await page.unroute('/transfers/outcome');
  await phone.tap('Close');
  await phone.tap('Got it');
  await phone.tap(/Waiting for confirmation/);
  await expect(phone.button('Confirm with passkey')).toBeEnabled();
});
