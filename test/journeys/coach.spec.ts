import { expect, test } from './support/fixtures';

const GROCER = { mcc: 5411, merchant: 'Marché Frais' };

test('Check 7: a €200 groceries cap alerts once at €160, and not again at €170', async ({
  bank,
  phone,
}) => {
  const alex = await bank.openCustomer({ balanceCents: 500_00 });
  async function warningsAfter(amount: number) {
    await bank.pay(alex, { ...GROCER, amount });
    await bank.moveClockTo((await bank.now()).plus({ seconds: 30 }));
    const { items } = await bank.call(alex, 'GET /alerts');
    return items.filter(({ type }) => type === 'cap_80').length;
  }
  await phone.signIn(alex);
  await phone.tab('Coach');
  await phone.tap(/^Goals/);
  await phone.tap('New goal');
  await phone.tap('Category, All spending');
  await phone.choose('Groceries');
  await phone.fill({ 'Monthly cap': '200' });
  await phone.isAccessible();
  await phone.tap('Save goal');
  await phone.sees('€0 of €200');

  expect(await warningsAfter(100_00)).toBe(0);
  expect(await warningsAfter(60_00)).toBe(1);
  expect(await warningsAfter(10_00)).toBe(1);
  await phone.sees('€170 of €200');
  await phone.isAccessible();

  await phone.tap('Back');
  await phone.sees('1 goal to watch');
  await phone.isAccessible();
  await phone.tap(/^Groceries.*€170\.00/);
  await expect(phone.text(GROCER.merchant)).toHaveCount(3);
});

test('a saving target is set, edited and deleted, and an alert is switched off', async ({
  bank,
  phone,
}) => {
  const alex = await bank.openCustomer();
  const day = (await bank.now()).plus({ months: 6 });
  await phone.signIn(alex);
  await phone.tab('Coach');
  await phone.tap(/^Alert settings/);
  await phone.switch('Unusual spending').click();
  await expect
    .poll(() => bank.call(alex, 'GET /alerts/settings'))
    .toMatchObject({ coach: { unusual_spend: false, cap_80: true } });
  await phone.isAccessible();
  await phone.tap('Back');

  await phone.tap(/^Goals/);
  await phone.tap('New goal');
  await phone.choose('Saving target');
  await phone.fill({ 'Amount to save': '100' });
  await phone.tap('Save goal');
  await phone.tap(/^Every month/);
  await phone.fill({ 'Amount to save': '1 200' });
  await phone.pickDay('By when', day.toISODate()!);
  await phone.tap('Save goal');
  await phone.sees(`By ${day.toFormat('d MMM yyyy')}`);
  await phone.tap(/€0 of €1,200/);
  await phone.tap('Delete this goal');
  await phone.tap('Delete');
  await phone.sees('No goals yet');
});

test('the month ahead waits for history, then finds the salary and a subscription’s price rise', async ({
  bank,
  phone,
  page,
}) => {
  const alex = await bank.openCustomer();
  async function openForecast() {
    await phone.signIn(alex);
    await phone.tab('Coach');
    await phone.tap(/^The month ahead/);
  }
  await openForecast();
  await phone.sees('Too little history to forecast yet');

  for (const amount of [10_00, 10_00, 10_00, 12_00]) {
    await bank.moveClockTo(
      (await bank.now()).plus({ months: 1 }).set({ day: 10 }),
    );
    await bank.sandbox.post('/credits', {
      iban: alex.iban,
      amountCents: 2000_00,
      name: 'Atelier Brume',
      label: 'Salaire',
    });
    await bank.pay(alex, {
      amount,
      merchant: 'Cinéflux',
      mcc: 4899,
      channel: 'online',
    });
  }
  await openForecast();
  await phone.sees('Left to spend until payday');
  await phone.sees('Price rise: it was €10');
  await phone.sees('€144.00/yr');
  await phone.isAccessible();

  await phone.tap('Back');
  await phone.tap('Previous month');
  await expect(
    page.getByRole('img', { name: /income €2,000, spending €10\.$/ }),
  ).toBeVisible();
  await phone.tap('Figures');
  await expect(phone.text('€2,000.00')).toHaveCount(4);
});
