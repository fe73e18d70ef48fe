import type { Invitation } from '@galet/contract/api';
import { fillApplication, sampleIdentity } from '../../dev/actors/applicant';
import { Caller } from '../../dev/actors/Caller';
import { overHttp } from '../../dev/actors/transports';
import type { Bank } from './support/Bank';
import { test } from './support/desk';
import { expect } from './support/fixtures';
import { addVirtualAuthenticator } from './support/virtualAuthenticator';

async function apply(bank: Bank, firstName: string) {
  const applicant = new Caller(overHttp(bank.url), {
    create: options => bank.sandbox.post('/passkeys', { options }),
    sign: request => bank.sandbox.post('/passkeys/assertion', request),
  });
  const identity = sampleIdentity({ firstName, phone: '06 12 34 77 01' });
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
  const applicant = await apply(bank, 'Maëlle');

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

  await desk.tap('Reconciliation');
  await desk.sees('Stuck transfers');
  await desk.isAccessible();

  await desk.tap('Staff log');
  await expect(desk.page.getByRole('row')).toContainText([
    /Reopened Support for a day/,
    /Closed Support for a day/,
    /Removed a colleague.*Côme Vidal/,
    /Invited a colleague.*Côme Vidal/,
  ]);
  await desk.isAccessible();
});
