import { expect, test } from './support/fixtures';
import { openFromMore } from './support/payments';

test('one direct debit is refused, one stopped by a cap, and one paid then refunded', async ({
  bank,
  phone,
}) => {
  const alex = await bank.openCustomer({ balanceCents: 300_00 });
  const due = (await bank.now()).plus({ days: 2 });
  for (const [name, amountCents] of [
    ['Club Forme', 30_00],
    ['Fibre Ouest', 45_00],
    ['Énergie du Sud', 62_40],
  ]) {
    await bank.sandbox.post('/debits', {
      iban: alex.iban,
      name,
      amountCents,
      dueOn: due.toISODate(),
    });
  }
  await phone.signIn(alex);
  await openFromMore(phone, 'Upcoming');
  await phone.tap(/^Club Forme/);
  await phone.tap('Refuse this debit');
  await phone.sees('Refuse this debit?');
  await phone.tap('Refuse this debit');
  await phone.sees('Refused');
  await phone.tap('Back');

  await phone.tap(/^Fibre Ouest/);
  await phone.tap('Block or cap this creditor');
  await phone.tap(/^Cap/);
  await phone.fill({ 'Most per debit': '40' });
  await phone.tap('Save');
  await phone.sees('Up to €40 per debit');
  await phone.sees('It won’t be paid');
  await phone.isAccessible();

  await bank.moveClockTo(due.set({ hour: 12 }));
  await phone.signIn(alex);
  await expect(phone.balance).toHaveText('€237.60');
  await openFromMore(phone, 'Direct debits');
  await phone.sees(/^Returned/);
  await phone.isAccessible();
  await phone.tap(/^Énergie du Sud.*Paid/);
  await phone.tap('Take a refund');
  await phone.sees('Take this debit back?');
  await phone.tap('Take a refund');
  await phone.sees('Refunded');
  await phone.isAccessible();
  expect((await bank.call(alex, 'GET /home')).balanceCents).toBe(300_00);

  await phone.tap('Block or cap this creditor');
  await phone.switch('Block this creditor').click();
  await expect(phone.switch('Block this creditor')).toBeChecked();
});
