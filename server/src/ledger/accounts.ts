import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Reader } from '../bank';
import { anyOf } from '../db/bulk';
import { found } from '../http/refusals';
import type { AccountKind, LedgerTables } from './tables';

export type AccountRow = Selectable<LedgerTables['accounts']> & {
  iban: string;
};
export type Account = Omit<AccountRow, 'openedOn' | 'closedOn' | 'sealAt'>;

export function availableCents(
  account: Pick<Account, 'balanceCents' | 'heldCents'>,
): number {
  return account.balanceCents - account.heldCents;
}

/** Customer ids, given or as a query that selects them. */
export type Customers = readonly string[] | RawBuilder<unknown>;

export function amongCustomers(customers: Customers): RawBuilder<string> {
  return Array.isArray(customers)
    ? anyOf<string>(customers)
    : sql`any(array(${customers}))`;
}

/**
 * Whatever changes a customer's money, cards or payees holds this lock. The rows it gives are
 * fresh; anything else must be read by a later statement. One order for all prevents deadlocks.
 */
export function lockAccounts(customers: Customers): RawBuilder<Account> {
  return sql`
    select id, customer_id, kind, status, iban, plan_code, balance_cents, held_cents, owed_cents,
           interest_basis, kept_categories, unsealed_from
    from accounts where customer_id = ${amongCustomers(customers)}
    order by customer_id, kind for no key update`;
}

export function findAccount(
  { db }: Reader,
  customerId: string,
  kind: AccountKind,
): Promise<AccountRow | undefined> {
  return db
    .selectFrom('accounts')
    .selectAll()
    .where('customerId', '=', customerId)
    .where('kind', '=', kind)
    .$narrowType<{ iban: string }>()
    .executeTakeFirst();
}

export async function currentAccount(
  reader: Reader,
  customerId: string,
): Promise<AccountRow> {
  return found(await findAccount(reader, customerId, 'current'));
}
