import type { ListedCustomer } from '../../dev/sandbox/schemas';
import { expect, test } from './support/fixtures';

const FULL_NUMBER = /^\d{4} \d{4} \d{4} \d{4}$/;

test('Check 2: two taps from Home block the card, a payment is refused, and its fix unblocks with the passkey', async ({
  bank,
  phone,
}) => {
  const alex = await bank.openCustomer({ balanceCents: 100_00 });
  const block = phone.switch('Block card');
  await phone.signIn(alex);
  await phone.tap('Card');
  await block.click();
  await expect(block).toBeChecked();
  await phone.sees('Blocked');
  await phone.isAccessible();
  expect(
    await bank.pay(alex, {
      type: 'authorization',
      amount: 10_00,
      merchant: 'Kiosque',
    }),
  ).toMatchObject({ approved: false, reason: 'card_blocked' });

  await phone.tab('Home');
  await phone.tap(/^Kiosque/);
  await phone.tap(/^Unblock/);
  await phone.set({ passkey: 'sign_wrongly' });
  await block.click();
  await phone.sees(/passkey wasn’t accepted/);
  await expect(block).toBeChecked();

  await phone.set({ passkey: 'approve' });
  await block.click();
  await expect(block).not.toBeChecked();
  await phone.switch('Online payments').click();
  await expect(phone.switch('Online payments')).not.toBeChecked();
  expect(await bank.pay(alex, { amount: 10_00 })).toMatchObject({
    approved: true,
  });
  expect(
    await bank.pay(alex, { amount: 10_00, channel: 'online' }),
  ).toMatchObject({ reason: 'online_disabled' });

  await phone.set({ network: 'offline' });
  await expect(block).toBeDisabled();
});

test('card details are never stored, and hide on leaving the screen, on leaving the app and after 30 seconds', async ({
  bank,
  phone,
  page,
}) => {
  const number = page.getByText(FULL_NUMBER);
  async function reveal() {
    await phone.tap('Show card details');
    await expect(number).toBeVisible();
  }
  const setVisibility = (state: string) =>
    page.evaluate(`
      Object.defineProperty(document, 'visibilityState', { value: '${state}', configurable: true });
      document.dispatchEvent(new Event('visibilitychange'))`);

  await page.clock.install();
  await phone.signIn(await bank.openCustomer());
  await phone.tab('Cards');
  await reveal();
  await phone.isAccessible();
  await phone.tap(/^Limits/);
  await expect(number).toHaveCount(0);
  await phone.tap('Back');

  await reveal();
  await setVisibility('hidden');
  await expect(number).toHaveCount(0);
  await setVisibility('visible');

  await reveal();
  const digits = (await number.innerText()).replaceAll(' ', '');
  await page.clock.fastForward(11_000);
  await expect(page.getByRole('timer')).toHaveText(/hide in 1\d s/);
  const stored = await page.evaluate(
    'JSON.stringify([localStorage, sessionStorage])',
  );
  expect(stored).toContain('GET /cards');
  expect(stored).not.toContain(digits);
  await page.clock.fastForward(19_000);
  await expect(number).toHaveCount(0);
});

test('a card goes into the wallet, is replaced when stolen, and gets a physical twin', async ({
  bank,
  phone,
  page,
}) => {
  const alex = await bank.openCustomer({ balanceCents: 100_00 });
  await phone.signIn(alex);
  await phone.tab('Cards');
  await phone.set({ wallet: 'unavailable' });
  await phone.tap(/^Add to phone wallet/);
  await phone.sees(/This phone has no wallet/);
  await phone.set({ wallet: 'available' });
  await phone.tap(/^Add to phone wallet/);
  await phone.sees('In your phone wallet');

  await phone.tap(/^Lost, stolen or damaged/);
  await phone.choose('It was stolen or copied');
  await phone.isAccessible();
  await phone.tap('Cancel and replace the card');
  await phone.sees('Add to phone wallet');
  expect(await bank.pay(alex, { amount: 5_00 })).toMatchObject({
    reason: 'card_cancelled',
  });

  await phone.tap(/^Order physical card/);
  await phone.tap('Confirm with passkey');
  await phone.tap('Activate my card');
  let last4 = '';
  await expect(async () => {
    const { items } = await bank.sandbox.get<{ items: ListedCustomer[] }>(
      '/customers',
    );
    last4 = items
      .find(({ id }) => id === alex.id)!
      .cards.find(({ kind }) => kind === 'physical')!.last4;
    expect(last4).toHaveLength(4);
  }).toPass();
  await phone.fill({ 'Last four digits': last4 === '0000' ? '1111' : '0000' });
  await phone.tap('Activate');
  await expect(page.getByRole('alert')).toContainText('digits');
  await phone.isAccessible();
  await phone.fill({ 'Last four digits': last4 });
  await phone.tap('Activate');
  await expect(
    page.getByRole('img', {
      name: `Physical card, ending in ${last4}, Active`,
    }),
  ).toBeVisible();
});
