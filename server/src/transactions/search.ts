import { sql } from 'kysely';
import type { List, Transaction, TransactionFilter } from '@galet/contract/api';
import type { Language } from '@galet/contract/language';
import type { Reader } from '../bank';
import { pageOf, wholeList } from '../db/paging';
import { findAccount } from '../ledger/accounts';
import type { TransactionRow } from '../ledger/tables';
import { ROW_AMOUNTS } from './digests';
import { presentTransaction } from './present';
import { matching, readSought } from './sought';
import { stretches } from './stretches';

export async function searchTransactions(
  reader: Reader,
  customerId: string,
  filter: TransactionFilter,
  language: Language,
): Promise<List<Transaction>> {
  const account = await findAccount(reader, customerId, filter.account);
  if (!account) {
    return wholeList([]);
  }
  const { q, category, cursor, limit } = filter;
  const sought = q ? readSought(q, language) : undefined;
  const cursorAt = sql`(select occurred_at from transactions where id = ${cursor} and customer_id = ${customerId})`;
  const conditions = [
    sql`account_id = ${account.id} and occurred_at >= starts_at`,
    // One upper bound, so that the index starts at the cursor however deep the page.
    cursor
      ? sql`occurred_at <= least(ends_at - interval '1 microsecond', ${cursorAt}) and (occurred_at < ${cursorAt} or id < ${cursor})`
      : sql`occurred_at < ends_at`,
    ...(category ? [sql`category = ${category}`] : []),
    ...(sought ? [matching(sought, sql`in (${ROW_AMOUNTS})`)] : []),
  ];
  const { rows } = await sql<TransactionRow>`
    select page.* from (${stretches(account, filter, sought, cursorAt)}) stretch, lateral (
      select * from transactions where ${sql.join(conditions, sql` and `)}
      order by occurred_at desc, id desc limit ${limit + 1}
    ) page limit ${limit + 1}`.execute(reader.db);
  return pageOf(rows, limit, row => presentTransaction(row, language));
}

export async function latestTransactions(
  { db }: Reader,
  accountId: string,
  language: Language,
): Promise<Transaction[]> {
  const { rows } = await sql<TransactionRow>`
    select * from transactions where account_id = ${accountId} order by occurred_at desc, id desc limit 20`.execute(
    db,
  );
  return rows.map(row => presentTransaction(row, language));
}
