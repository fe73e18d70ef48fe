import { TERMS } from '@galet/contract/terms';
import type { Bank } from './support/Bank';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

const CONFIRM = 'Confirm with passkey';

async function openAssistant(phone: Phone, customer: { id: string }) {
  await phone.signIn(customer);
  await phone.tap('Assistant');
}

async function ask(phone: Phone, question: string) {
  await phone.fill({ 'Your question': question });
  await phone.tap('Send');
}

async function cardStatus(bank: Bank, customer: { id: string }) {
  return (await bank.call(customer, 'GET /home')).card?.status;
}

test('Check 8: "block my card" shows an action card, and the card stays active until the passkey', async ({
  bank,
  phone,
}) => {
  const alex = await bank.openCustomer();
  await openAssistant(phone, alex);
  await phone.sees('How can I help?');
  await phone.isAccessible();

  await ask(phone, 'block my card');
  await phone.set({ passkey: 'cancel' });
  await phone.tap(CONFIRM);
  await expect(phone.button(CONFIRM)).toBeEnabled();
  await phone.isAccessible();
  await phone.tap('Close');
  expect(await cardStatus(bank, alex)).toBe('active');

  await phone.set({ passkey: 'approve' });
  await phone.tap(/Waiting for confirmation/);
  await phone.tap(CONFIRM);
  await phone.sees('Confirmed');
  expect(await cardStatus(bank, alex)).toBe('blocked');
  await phone.isAccessible();
});

test('a card that is turned down, or left to expire, does nothing', async ({
  bank,
  phone,
}) => {
  const alex = await bank.openCustomer();
  await openAssistant(phone, alex);
  await phone.tap('Block my card');
  await phone.tap('No, don’t do this');
  await phone.sees('Cancelled, nothing was done');

  await ask(phone, 'freeze my card');
  await expect(phone.button(CONFIRM)).toBeVisible();
  await bank.moveClockTo(
    (await bank.now()).plus({ minutes: TERMS.actionCardMinutes + 1 }),
  );
  await openAssistant(phone, alex);
  await phone.sees('Expired, nothing was done');
  await expect(phone.button(/nothing was done/)).toBeHidden();
  expect(await cardStatus(bank, alex)).toBe('active');
});

test('a question is dictated, or typed when the microphone is denied, and outlives a failed send', async ({
  bank,
  phone,
  page,
}) => {
  const alex = await bank.openCustomer({ balanceCents: 123_45 });
  await openAssistant(phone, alex);
  await phone.set({ dictated: 'what is my balance' });
  await phone.tap('Dictate');
  await expect(phone.field('Your question')).toHaveValue('what is my balance');
  await phone.tap('Send');
  const messages = page.getByRole('group', { name: 'Messages' });
  await expect(messages).toContainText('€123.45');

  await phone.set({ microphone: 'denied' });
  await phone.tap('Dictate');
  await phone.sees(/can’t use the microphone/);
  await expect(phone.button('Dictate')).toBeHidden();

  await page.route('/assistant/messages', route => route.abort(), { times: 1 });
  await ask(phone, 'what is my IBAN?');
  await phone.sees('Not sent');
  await expect(phone.button('Try again')).toBeEnabled();
  await phone.isAccessible();
  await openAssistant(phone, alex);
  await phone.tap('Try again');
  await expect(messages).toContainText('FR76');
  await expect(phone.text('what is my IBAN?')).toHaveCount(1);
});
