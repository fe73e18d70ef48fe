import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

async function openPlan(phone: Phone, customer: { id: string }) {
  await phone.signIn(customer);
  await phone.tab('More');
  await phone.tap('Services & options');
}

test('an add-on shows its price before the passkey, and an upgrade can be withdrawn', async ({
  bank,
  phone,
}) => {
  await openPlan(phone, await bank.openCustomer());
  await phone.switch('Insurance').click();
  await phone.sees('Charged from');
  await phone.tap('Confirm with passkey');
  await phone.sees(/^Next fee: €3 on/);

  await phone.tap(/^Upgrade to Top/);
  await phone.sees('Your ceilings go up');
  await phone.tap('Upgrade to Top');
  await phone.tap('Confirm with passkey');
  await phone.tap('Done');
  await phone.sees(/^Next fee: €16 on/);
  await phone.isAccessible();
  await phone.tap('Stay on Basic');
  await phone.sees(/^Next fee: €3 on/);
});

test('a plan that is not worth it says so, and the downgrade lowers the limits on the 1st', async ({
  bank,
  phone,
}) => {
  const nextMonth = async () =>
    bank.moveClockTo(
      (await bank.now()).plus({ months: 1 }).set({ day: 1, hour: 10 }),
    );
  const alex = await bank.openCustomer({ plan: 'top', balanceCents: 100_00 });
  await nextMonth();
  await openPlan(phone, alex);
  await phone.tap(/^Is my plan worth it/);
  await phone.sees(/^Basic would have cost you €16 less than Top/);
  await phone.isAccessible();

  await phone.tap('Look at Basic');
  await phone.sees('Payment limit lowered to €1,500');
  await phone.isAccessible();
  await phone.tap('Downgrade to Basic');
  await phone.tap('Confirm with passkey');
  await phone.sees(/^You move to Basic on 1 /);

  await nextMonth();
  await phone.signIn(alex);
  await expect(phone.balance).toHaveText('€84.00');
  await phone.tab('Cards');
  await phone.sees('€1,500 left to spend');
});
