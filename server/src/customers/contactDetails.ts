import type { Identity, Residence, User } from '@galet/contract/api';
import { raiseAlerts } from '../alerts/raise';
import type { Reader, Tx } from '../bank';
import { openBooks } from '../ledger/Books';
import { requireCountry } from '../onboarding/identity';
import { spendCode, type Proof } from '../sms/codes';
import { readPhone } from '../sms/phoneNumbers';
import { warnBySms } from '../sms/texts';
import { addressOf, customerOf, profileOf, updateCustomer } from './customers';
import { requireNoHold } from './holds';

export async function amendIdentity(
  tx: Tx,
  customerId: string,
  change: Partial<Identity>,
): Promise<User> {
  await openBooks(tx, [customerId]);
  const { identity } = await customerOf(tx, customerId);
  await updateCustomer(tx, customerId, {
    identity: { ...identity, ...change },
  });
  tx.announce(customerId, 'profile');
  return profileOf(tx, customerId);
}

export async function changeAddress(
  tx: Tx,
  customerId: string,
  residence: Residence,
): Promise<User> {
  requireCountry(residence.country, 'country');
  const user = await amendIdentity(tx, customerId, { residence });
  const address = addressOf({ residence });
  await raiseAlerts(tx, {
    customerId,
    type: 'address_changed',
    link: { to: 'profile' },
    en: `Your address is now ${address}. If this was not you, contact Support.`,
    fr: `Votre adresse est désormais ${address}. Si ce n’était pas vous, contactez le service client.`,
  });
  return user;
}

export async function newPhoneProof(
  reader: Reader,
  customerId: string,
  typedPhone: string,
): Promise<Proof> {
  const { identity } = await requireNoHold(
    reader,
    customerId,
    'recovery',
    'emergency',
  );
  return {
    purpose: `new-phone ${customerId}`,
    phone: readPhone(typedPhone, identity.residence.country),
  };
}

export async function changePhone(
  tx: Tx,
  customerId: string,
  proof: Proof,
): Promise<User> {
  await spendCode(tx, proof);
  await warnBySms(tx, customerId, {
    en: 'Your Galet account now uses another number. If this was not you, contact Support in the app.',
    fr: 'Votre compte Galet utilise désormais un autre numéro. Si ce n’était pas vous, contactez le service client dans l’application.',
  });
  const user = await amendIdentity(tx, customerId, { phone: proof.phone });
  await raiseAlerts(tx, {
    customerId,
    type: 'phone_changed',
    link: { to: 'profile' },
    en: `Your number is now ${proof.phone}. If this was not you, contact Support.`,
    fr: `Votre numéro est désormais le ${proof.phone}. Si ce n’était pas vous, contactez le service client.`,
  });
  return user;
}
