import { Applicant } from './support/Applicant';
import { expect, test } from './support/fixtures';
import { addVirtualAuthenticator } from './support/virtualAuthenticator';

test.beforeEach(({ phone }) => phone.open());

test('Check 1: onboarding on Basic ends on Home with €0 and an active virtual card', async ({
  bank,
  phone,
}) => {
  const zoe = new Applicant(bank, phone, 'Zoé');
  const steps: [string, () => Promise<unknown>][] = [
    ['Open account', () => phone.tap('Open account')],
    ['Step 1 of 6', () => phone.tap('Continue with Basic')],
    ['Postcode', () => zoe.typeIdentity().then(() => phone.tap('Continue'))],
    ['Check your texts', () => zoe.provePhone()],
    ['Step 3 of 6', () => zoe.sendPhotos()],
    ['I have read and accept these terms', () => zoe.agree()],
    ['Step 5 of 6', () => phone.tap('Create my passkey')],
    ['Step 6 of 6', () => phone.tap('Finish without a deposit')],
    ['Pending', () => zoe.receive({ outcome: 'approve' })],
  ];
  for (const [landmark, goOn] of steps) {
    await phone.sees(landmark);
    await phone.isAccessible();
    await goOn();
  }

  await expect(phone.balance).toHaveText('€0.00');
  await phone.sees('Hello, Zoé');
  await expect(phone.button(/Virtual card/)).toContainText('Active');
  await phone.sees('0 of 3');
  await phone.isAccessible();
});

test('mistakes are named beside their field, and closing the app loses nothing', async ({
  bank,
  phone,
  page,
}) => {
  const ines = new Applicant(bank, phone, 'Inès');
  await ines.chooseBasic();
  await ines.typeIdentity();
  await phone.tap('Nationality, France');
  await phone.fill({ Search: 'cote d ivoire' });
  await phone.choose(/Ivoire/);
  await phone.fill({ 'Date of birth': '31/02/1994' });
  await phone.tap('Continue');
  await phone.sees(/Enter a real date/);

  await phone.open();
  await phone.tap('Resume my application');
  await expect(phone.field('City')).toHaveValue('Le Havre');
  await expect(phone.button(/^Nationality/)).toContainText('Ivoire');

  const tooYoung = (await bank.now()).minus({ years: 17 });
  await phone.fill({ 'Date of birth': tooYoung.toFormat('ddMMyyyy') });
  await phone.tap('Continue');
  await expect(page.getByRole('alert')).toContainText('18');

  await phone.fill({ 'Date of birth': '7 mars 1994' });
  await phone.tap('Continue');
  await phone.sees('Check your texts');
  const wrong = (await bank.lastSmsCode()) === '000000' ? '111 111' : '000 000';
  await phone.fill({ 'Code from the text': wrong });
  await expect(page.getByRole('alert')).toContainText(/code/i);
  await ines.provePhone();
  await phone.sees('Step 3 of 6');

  await phone.tap('Back');
  await expect(phone.field('Date of birth')).toHaveValue('07/03/1994');
});

test('with the camera denied the gallery serves, and a lost upload is sent again', async ({
  bank,
  phone,
  page,
}) => {
  await new Applicant(bank, phone, 'Malo').reachPhotos();
  await phone.set({ camera: 'denied' });
  await phone.tap('Take photo, Your ID');
  await phone.sees(/can’t use the camera/);

  const photo = {
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: await page.screenshot(),
  };
  page.on('filechooser', chooser => chooser.setFiles(photo));
  await page.route('/kyc/documents', route => route.abort(), { times: 1 });
  await phone.tap('Gallery, Your ID');
  await phone.tap('Gallery, A selfie');
  await phone.tap('Send the photos');

  await phone.sees('Step 4 of 6');
});

test('a rejection returns to step 3 with its reason, and a refusal ends the application', async ({
  bank,
  phone,
}) => {
  const yann = new Applicant(bank, phone, 'Yann');
  await yann.reachPending();
  await yann.receive({ outcome: 'ask_again', reason: 'expired' });
  await phone.sees('Step 3 of 6');
  await phone.sees(/expired/);

  await yann.sendPhotos();
  await phone.sees('Pending');
  await yann.receive({ outcome: 'refuse' });
  await phone.sees('We can’t open your account');
  await phone.tap('Close');
  await expect(phone.button('Open account')).toBeVisible();
});

test('a first deposit is declined, then paid, and credited on approval', async ({
  bank,
  phone,
  page,
}) => {
  async function deposit(answer: string) {
    const opening = page.waitForEvent('popup');
    await phone.tap('Deposit by card');
    const outside = await opening;
    await outside.getByRole('button', { name: answer }).click();
    await expect(
      outside.getByRole('link', { name: 'Back to Galet' }),
    ).toBeVisible();
    await outside.close();
  }
  const lou = new Applicant(bank, phone, 'Lou');
  await lou.reachDeposit();
  await phone.fill({ Amount: '5' });
  await phone.tap('Deposit by card');
  await phone.sees('Enter €10 or more.');

  await phone.fill({ Amount: '150,50' });
  await deposit('Decline');
  await phone.sees(/That card was declined/);
  await deposit('Pay');
  await phone.sees('€150.50 is set aside');
  await phone.tap('Send my application');
  await phone.sees('Pending');

  await phone.open();
  await lou.receive({ outcome: 'approve' });
  await phone.tap('Resume my application');
  await phone.sees('Your account is open');
  await phone.tap('Sign in');
  await expect(phone.balance).toHaveText('€150.50');
});

test("Chromium's own authenticator registers, then signs in", async ({
  bank,
  phone,
  page,
}) => {
  const authenticator = await addVirtualAuthenticator(page);
  await phone.set({ passkey: 'browser' });
  const noor = new Applicant(bank, phone, 'Noor');
  await noor.reachPending();
  await noor.receive({ outcome: 'approve' });

  await phone.signOut();
  await phone.tap('Sign in');
  await phone.sees('Hello, Noor');
  expect(await authenticator.countPasskeys()).toBe(1);
});
