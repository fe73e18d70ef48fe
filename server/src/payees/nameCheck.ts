import type { NameCheck, NewPayee } from '@galet/contract/api';
import { parseIban } from '@galet/contract/iban';
import { TERMS } from '@galet/contract/terms';
import type { Warning } from '../auth/confirmation';
import type { Bank } from '../bank';
import { fullName } from '../customers/customers';
import { countUse } from '../http/rates';
import { isOurIban } from '../ledger/ibans';
import { toSepaText } from '../transfers/sepaText';
import { matchName } from './nameMatch';
import { refuse } from './refusals';

export interface CheckedPayee extends NewPayee {
  nameCheck: NameCheck;
}

async function askOurselves(
  { db }: Bank,
  { name, iban }: NewPayee,
): Promise<NameCheck> {
  const account = await db
    .selectFrom('accounts')
    .innerJoin('customers', 'customers.id', 'accounts.customerId')
    .select(['identity', 'kind', 'status'])
    .where('iban', '=', iban)
    .executeTakeFirst();
  if (
    !account?.identity ||
    account.kind !== 'current' ||
    account.status === 'closed'
  ) {
    return { result: 'not_possible' };
  }
  const holder = fullName(account.identity);
  return { result: matchName(name, holder), name: holder };
}

function askProcessor(
  { processor }: Bank,
  { name, iban }: NewPayee,
): Promise<NameCheck> {
  return processor
    .ask('name.check', { name: toSepaText(name, TERMS.nameMaxLength), iban })
    .catch(() => ({ result: 'not_possible' }));
}

export async function checkName(
  bank: Bank,
  payee: NewPayee,
): Promise<NameCheck> {
  const ask = isOurIban(bank.settings, payee.iban)
    ? askOurselves
    : askProcessor;
  const { result, name } = await ask(bank, payee);
  return result === 'close_match' ? { result, name } : { result };
}

/** Checks a name and an IBAN as typed, at a rate that keeps anyone from fishing for our customers' names. */
export async function checkTypedPayee(
  bank: Bank,
  customerId: string,
  typed: NewPayee,
): Promise<CheckedPayee> {
  const reading = parseIban(typed.iban);
  if (!reading.ok) {
    throw refuse(reading.problem);
  }
  const payee = { name: typed.name, iban: reading.iban };
  if (isOurIban(bank.settings, payee.iban)) {
    await countUse(bank, 'nameChecksByCustomer', customerId);
  }
  return { ...payee, nameCheck: await checkName(bank, payee) };
}

export function nameWarnings({ result, name }: NameCheck): Warning[] {
  const words = {
    match: null,
    close_match: {
      en: `This account is in the name of ${name}, not quite the name you gave. Check that it is the right person.`,
      fr: `Ce compte est au nom de ${name}, pas tout à fait celui que vous avez indiqué. Vérifiez qu’il s’agit de la bonne personne.`,
    },
    no_match: {
      en: 'This name is not the account holder’s. Your money could go to someone else, and may not come back.',
      fr: 'Ce nom n’est pas celui du titulaire du compte. Votre argent pourrait aller à quelqu’un d’autre, sans retour possible.',
    },
    not_possible: {
      en: 'We could not check this name with the payee’s bank. Go on only if you are sure of the IBAN.',
      fr: 'Nous n’avons pas pu vérifier ce nom auprès de la banque du bénéficiaire. Ne continuez que si l’IBAN est certain.',
    },
  }[result];
  return words ? [{ code: result, ...words }] : [];
}
