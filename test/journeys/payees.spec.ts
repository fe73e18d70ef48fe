import { expect, test } from './support/fixtures';
import { CAMILLE, openFromMore, submitPayee } from './support/payments';

const UNCHECKABLE = 'BE68539007547034';

test('a new payee’s name is checked before the passkey, and its first transfers are capped', async ({
  bank,
  phone,
}) => {
  const { iban } = await bank.openCustomer({
    firstName: 'Inès',
    lastName: 'Lefebvre',
  });
  await bank.sandbox.post('/processor', { holders: { [UNCHECKABLE]: null } });
  await phone.signIn(await bank.openCustomer({ balanceCents: 2000_00 }));
  await phone.tap('Transfer');
  await phone.fill({ Amount: '600' });
  await phone.tap('New IBAN');

  await submitPayee(phone, 'Paul Roux', iban.slice(0, -1));
  await phone.sees(/This IBAN is not valid/);
  await phone.isAccessible();
  await submitPayee(phone, 'Paul Roux', UNCHECKABLE);
  await phone.sees('The name couldn’t be checked');
  await phone.tap('Back');
  await submitPayee(phone, 'Paul Roux', iban);
  await phone.sees('The name doesn’t match');
  await expect(phone.text(/Lefebvre/)).toBeHidden();
  await phone.tap('Back');
  await submitPayee(
    phone,
    'Ines Lefevre',
    `IBAN: ${iban.toLowerCase().replace(/.{4}/g, '$&\u00a0')}`,
  );
  await phone.sees(/in the name of Inès Lefebvre/);
  await phone.isAccessible();
  await phone.tap('Use this name');
  await phone.sees('The name matches');
  await phone.tap('Confirm with passkey');

  await phone.sees('New · up to €1,000 for now');
  await phone.tap('Continue');
  await phone.sees('Send €600 to Inès Lefebvre');
  await phone.tap('Confirm with passkey');
  await phone.tap('Send again');
  await phone.sees('New · up to €400 for now');
  await phone.fill({ Amount: '500' });
  await phone.tap('Continue');
  await phone.sees(/^€400 left until/);

  await phone.fill({ Amount: '1 200' });
  await phone.choose('Scheduled');
  await phone.pickDay(
    'Date',
    (await bank.now()).plus({ days: 1 }).toISODate()!,
  );
  await phone.tap('Continue');
  await phone.sees(/it may be a scam/);
});

test('a payee is found, renamed and deleted', async ({ bank, phone }) => {
  const others = [
    'AT611904300234573201',
    'ES9121000418450200051332',
    'FI2112345600000785',
    'IE29AIBK93115212345678',
    'LU280019400644750000',
    'NL91ABNA0417164300',
  ].map(iban => ({ name: `Zoé Cœur & Fils ${iban.slice(0, 2)}`, iban }));
  await phone.signIn(await bank.openCustomer({ payees: [CAMILLE, ...others] }));
  await openFromMore(phone, 'Payees');
  await phone.sees('Zoé Cœur & Fils NL');
  await phone.isAccessible();
  await phone.fill({ 'Name or IBAN': 'de89 3704' });
  await expect(phone.text(/^Zoé/)).toHaveCount(0);

  await phone.tap(/^Camille Durand/);
  await phone.tap('Rename');
  await phone.fill({ Nickname: 'Landlady' });
  await phone.tap('Save');
  await expect(
    phone.page.getByRole('heading', { name: 'Landlady' }),
  ).toBeVisible();
  await phone.isAccessible();

  await phone.tap('Delete');
  await phone.sees('Delete Landlady?');
  await phone.tap('Delete');
  await phone.sees('Nothing matches. Try another spelling.');
});
