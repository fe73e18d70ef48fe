import { expect, test } from './support/fixtures';

test('Check 5: on Basic, the payment limit stops at €1,500', async ({
  bank,
  phone,
  page,
}) => {
  const alex = await bank.openCustomer({ balanceCents: 900_00 });
  const slider = page.getByRole('slider', { name: 'Payment limit' });
  await bank.pay(alex, { amount: 120_00 });
  await phone.signIn(alex);
  await phone.tab('Cards');
  await phone.tap(/^Limits/);
  await phone.sees('€120 of €1,500');
  await phone.sees(/^€120 comes back on/);

  await phone.fill({ 'Payment limit': '2 000' });
  await phone.sees('On Basic, this limit stops at €1,500.');
  await expect(slider).toHaveAttribute('aria-valuetext', '€1,500');
  await phone.isAccessible();

  await phone.fill({ 'Payment limit': '150' });
  await phone.tap('Save limit');
  await phone.sees('€120 of €150');
  expect(await bank.pay(alex, { amount: 30_01 })).toMatchObject({
    reason: 'payment_limit',
  });

  await slider.press('ArrowRight');
  await expect(phone.field('Payment limit')).toHaveValue('160');
  await slider.hover();
  await page.mouse.down();
  await page.mouse.move(
    page.viewportSize()!.width - 1,
    (await slider.boundingBox())!.y,
    { steps: 4 },
  );
  await page.mouse.up();
  await expect(phone.field('Payment limit')).toHaveValue('1500');
  await phone.tap('Save limit');
  await phone.sees('€120 of €1,500');

  await phone.set({ network: 'offline' });
  await expect(slider).toBeDisabled();
  await expect(phone.field('Payment limit')).not.toBeEditable();
});

test('Check 6: on Top, a purchase in dollars has no fee and shows the source’s rate', async ({
  bank,
  phone,
}) => {
  const alex = await bank.openCustomer({ plan: 'top', balanceCents: 500_00 });
  await bank.pay(alex, {
    amount: 110_00,
    currency: 'USD',
    merchant: 'Hudson Books',
  });
  await phone.signIn(alex);
  await expect(phone.balance).toHaveText('€400.00');
  await phone.tap(/^Hudson Books/);
  await phone.sees('€1 = 1.10 USD');
  await expect(phone.text('Fee').locator('..')).toContainText('€0.00');
});

test('“Will it go through?” prices a payment abroad, and says when a full limit clears', async ({
  bank,
  phone,
}) => {
  const alex = await bank.openCustomer({ balanceCents: 900_00 });
  await bank.pay(alex, { amount: 250_00, mcc: 6011 });
  await phone.signIn(alex);
  await phone.tab('Cards');
  await phone.tap(/^Will it go through/);
  await phone.fill({ Amount: '110' });
  await phone.tap('Currency, EUR');
  await phone.choose(/^USD/);
  await phone.sees('€102.00');
  await phone.sees('Yes, it would go through');

  await phone.choose('Cash');
  await phone.sees('No, it would be declined');
  await phone.sees(/there is room again on/);
  await phone.isAccessible();

  await phone.fill({ Amount: '10,1234' });
  await phone.sees(/too many digits/);
  await expect(phone.text('Total cost')).toHaveCount(0);
});
