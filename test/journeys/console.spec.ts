import type { Invitation } from '@galet/contract/api';
import { TERMS } from '@galet/contract/terms';
import {
  fillApplication,
  SAMPLE_PHOTOS,
  sampleIdentity,
} from '../../dev/actors/applicant';
import { Caller } from '../../dev/actors/Caller';
import { overHttp } from '../../dev/actors/transports';
import type { Bank } from './support/Bank';
import { test } from './support/desk';
import { expect } from './support/fixtures';
import { WITH_500 } from './support/payments';
import { addVirtualAuthenticator } from './support/virtualAuthenticator';

function stranger(bank: Bank) {
  return new Caller(overHttp(bank.url), {
    create: options => bank.sandbox.post('/passkeys', { options }),
    sign: request => bank.sandbox.post('/passkeys/assertion', request),
  });
}

async function apply(bank: Bank, firstName: string, phone: string) {
  const applicant = stranger(bank);
  const identity = sampleIdentity({ firstName, phone });
  await fillApplication(applicant, 'basic', identity, () => bank.lastSmsCode());
  await applicant.call('POST /application/submit');
  return applicant;
}

test('a reviewer approves an application by keyboard alone', async ({
  bank,
  desk,
}) => {
  await desk.signInAs('reviewer');
  await expect(desk.button(/^Support/)).toBeHidden();
  const applicant = await apply(bank, 'Maëlle', '06 12 34 77 01');

  await desk.pressByKeyboard(desk.button(/Maëlle/));
  await expect(desk.page.locator('img[src^="blob:"]')).toHaveCount(2);
  await desk.sees('17 April 1991');
  await desk.isAccessible();
  await desk.pressByKeyboard(desk.button('Approve'));
  await desk.sees(/^Approve Maëlle/);
  await desk.pressByKeyboard(desk.button('Approve'));

  await expect(desk.button(/Maëlle/)).toBeHidden();
  await expect(desk.pane('To review')).toBeFocused();
  expect(await applicant.call('GET /application')).toMatchObject({
    kycStatus: 'approved',
  });
});

test('a reviewer refuses an application, and approves a recovery beside the photos on file', async ({
  bank,
  desk,
}) => {
  const applicant = await apply(bank, 'Titouan', '06 12 34 77 02');
  const { firstName, lastName, birthDate, phone } = sampleIdentity({
    firstName: 'Soizic',
    phone: '06 12 34 77 03',
  });
  await bank.openCustomer({ firstName, lastName });
  const lockedOut = stranger(bank);
  await lockedOut.call('POST /recovery/phone-code', { body: { phone } });
  const code = await bank.lastSmsCode();
  const { token } = await lockedOut.call('POST /recovery/by-identity', {
    body: { firstName, lastName, birthDate, phone, code },
  });
  lockedOut.token = token;
  await lockedOut.call('POST /kyc/documents', { files: SAMPLE_PHOTOS });
  await desk.signInAs('reviewer');

  await desk.tap(/Titouan/);
  await desk.tap('Refuse');
  await desk.sees(/^This is final/);
  await desk.tap('Refuse');
  await desk.sees('Refused: Titouan Martin.');
  expect(await applicant.call('GET /application')).toMatchObject({
    kycStatus: 'rejected',
  });

  await desk.tap(/Soizic/);
  await expect(desk.page.locator('img[src^="blob:"]')).toHaveCount(4);
  await desk.isAccessible();
  await desk.tap('Approve');
  await desk.sees(/^This person gets into/);
  await desk.tap('Approve');
  await desk.sees('Approved: Soizic Martin.');
  expect(await lockedOut.call('GET /recovery')).toMatchObject({
    status: 'approved',
  });
});

test('in a narrow window, a colleague takes over a conversation that was left waiting', async ({
  bank,
  desk,
}) => {
  const gwen = await bank.openCustomer({ firstName: 'Gwen' });
  await bank.call(gwen, 'POST /support/messages', { body: { text: 'Hello?' } });
  await desk.page.setViewportSize({ width: 800, height: 700 });
  await desk.signInAs('agent');
  await desk.tap(/Gwen/);
  await desk.tap('Claim');
  await desk.sees(/^Yours/);
  await bank.moveClockTo(
    (await bank.now()).plus({ minutes: TERMS.staffIdleMinutes + 1 }),
  );

  await desk.signInAs('supervisor');
  await desk.tap(/Gwen/);
  await desk.sees(/^Left waiting by Inès Moreau/);
  await expect(desk.pane('Conversations')).toBeHidden();
  await expect(desk.pane('Customer')).toBeInViewport({ ratio: 1 });
  await desk.isAccessible();
  await desk.tap('Claim');
  await desk.sees(/^Yours/);
  await desk.pressByKeyboard(desk.button('Back'));
  await expect(desk.pane('Conversations')).toBeFocused();
  await expect(desk.button(/Gwen/)).toBeVisible();
});

test('an agent’s own customer counts as waiting until answered, and an unsent reply is not lost unasked', async ({
  bank,
  desk,
}) => {
  const { page } = desk;
  const ewen = await bank.openCustomer({ firstName: 'Ewen' });
  await bank.call(ewen, 'POST /support/messages', { body: { text: 'Hello?' } });
  await desk.signInAs('agent');
  await expect(page).toHaveTitle(/^\(\d+\) Support/);
  const withEwenWaiting = await page.title();
  await desk.tap(/Ewen/);
  await desk.tap('Claim');
  await desk.sees(/^Yours/);
  await expect(page).toHaveTitle(withEwenWaiting);

  await desk.fill({ 'Reply to the customer': 'Here I am' });
  const question = page.waitForEvent('dialog');
  await page.evaluate('void setTimeout(() => location.reload())');
  await (await question).dismiss();
  await desk.tap('Send');
  await expect(desk.button(/Ewen/)).toContainText('Here I am');
  await expect(page).not.toHaveTitle(withEwenWaiting);
});

test('a transfer that the processor leaves unanswered shows to a supervisor', async ({
  bank,
  desk,
}) => {
  const alex = await bank.openCustomer(WITH_500);
  const { items } = await bank.call(alex, 'GET /payees');
  await bank.sandbox.post('/processor', { payouts: 'silent' });
  const { id } = await bank.call(alex, 'POST /transfers', {
    body: { payeeId: items[0]!.id, amountCents: 120_50, mode: 'instant' },
  });
  await bank.moveClockTo((await bank.now()).plus({ days: 1 }));
  await bank.sandbox.post('/processor', { payouts: 'accept' });

  await desk.signInAs('supervisor');
  await desk.tap('Reconciliation');
  const stuck = desk.page.getByRole('table', { name: 'Stuck transfers' });
  await expect(stuck.getByRole('row', { name: id })).toContainText('€120.50');
  await desk.isAccessible();
});

test("an invitation is accepted once, with Chromium's own authenticator", async ({
  bank,
  desk,
}) => {
  const { url } = await bank.sandbox.post<Invitation>('/staff/invitation', {
    role: 'agent',
    name: 'Yanis Perrin',
  });
  const authenticator = await addVirtualAuthenticator(desk.page);
  await desk.page.goto(url);
  await desk.page.getByLabel('Use this browser’s own passkeys').check();
  await desk.sees('Welcome, Yanis Perrin');
  await desk.isAccessible();
  await desk.tap('Create my passkey');
  await desk.sees('Conversations');
  expect(desk.page.url()).not.toContain('invitation');
  expect(await authenticator.countPasskeys()).toBe(1);

  await desk.tap('Sign out');
  await desk.page.goto(url);
  await desk.sees('This invitation no longer works');
  await desk.tap('Go to sign-in');
  await desk.sees('Sign in');
  await desk.isAccessible();
  await desk.tap('Sign in with a passkey');
  await desk.sees('Yanis Perrin');
});

test('a supervisor runs the team and the closures, and finds it all in the log', async ({
  desk,
}) => {
  await desk.signInAs('supervisor');
  await desk.tap('Team');
  await desk.fill({ 'Full name': 'Côme Vidal' });
  await desk.tap('Create the invitation');
  await expect(desk.field('Invitation link')).toHaveValue(/#invitation=./);
  await desk.sees('Invited');
  await desk.isAccessible();
  await desk.tap('Remove Côme Vidal');
  await desk.tap('Remove');
  await expect(desk.text('Côme Vidal')).toHaveCount(0);

  await desk.tap('Closures');
  await desk.fill({ Day: '24.12.2040', Reason: 'Christmas Eve' });
  await desk.tap('Add the closure');
  await desk.sees('24 December 2040');
  await desk.isAccessible();
  await desk.tap('Reopen 24 December 2040');
  await desk.sees('No closure planned');

  await desk.tap('Staff log');
  await expect(desk.page.getByRole('row')).toContainText([
    /Reopened Support for a day/,
    /Closed Support for a day/,
    /Removed a colleague.*Côme Vidal/,
    /Invited a colleague.*Côme Vidal/,
  ]);
  await desk.isAccessible();
});
