import type { Reader, Settings } from '../bank';
import { addressOf, customerOf, fullName } from '../customers/customers';
import { currentAccount } from '../ledger/accounts';
import type { LedgerTables } from '../ledger/tables';
import type { Holder } from './formats/content';

export function holderWith(
  { bic }: Settings,
  identity: LedgerTables['statements']['holder'],
  iban: string,
): Holder {
  return { name: fullName(identity), address: addressOf(identity), iban, bic };
}

export async function holderOf(
  reader: Reader,
  customerId: string,
): Promise<Holder> {
  const [{ identity }, { iban }] = await Promise.all([
    customerOf(reader, customerId),
    currentAccount(reader, customerId),
  ]);
  return holderWith(reader.settings, identity, iban);
}
