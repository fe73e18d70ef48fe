import { Applicant } from './support/Applicant';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 900 } });

test('the panel plays the world: a text, an approval, a salary, a card payment and the clock', async ({
  bank,
  phone,
  page,
}) => {
  const panel = page.getByRole('complementary');
  await phone.open();
  await new Applicant(bank, phone, 'Sacha').reachPending();
  await expect(panel).toContainText(await bank.lastSmsCode());

  await phone.tap('Approve');
  await expect(phone.balance).toHaveText('€0.00');
  await phone.tap('Receive a salary');
  await expect(phone.balance).toHaveText('€2,450.00');
  await phone.tap('Authorise only');
  await expect(phone.balance).toHaveText('€2,426.00');
  await phone.fill({ Price: '20' });
  await phone.tap('Capture the last');
  await expect(phone.balance).toHaveText('€2,430.00');

  await panel.getByText(/^Clock/).click();
  await phone.tap('+ 1 day');
  await phone.sees('Yesterday');
  await phone.isAccessible();
});
