import { sql, type RawBuilder } from 'kysely';
import { parseAmount } from '@galet/contract/amounts';
import type { List, Transaction, TransactionFilter } from '@galet/contract/api';
import type { Language } from '@galet/contract/language';
import { TERMS } from '@galet/contract/terms';
import type { Reader } from '../bank';
import { pageOf, wholeList } from '../db/paging';
import { findAccount, type Account } from '../ledger/accounts';
import type { TransactionRow } from '../ledger/tables';
import { fold } from '../text/fold';
import { monthOf } from '../time/days';
import { ROW_AMOUNTS } from './digests';
import { presentTransaction } from './present';

/** Matches a row or a digest that has every word typed, or the amount typed. */
function matching(
  typed: string,
  language: Language,
  isAnAmount: RawBuilder<unknown>,
): RawBuilder<boolean> {
  const patterns = fold(typed)
    .split(' ')
    .map(word => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  const amount = parseAmount(typed.replace(/^[-+−]/, ''), language);
  const hasWords = sql<boolean>`search_text like all(${patterns})`;
  return amount.ok
    ? sql`(${hasWords} or ${amount.minorUnits}::bigint ${isAnAmount})`
    : hasWords;
}

/** The stretches of time that can hold a match, newest first. Only they are read. */
function stretches(
  account: Account,
  { q, month, category }: TransactionFilter,
  language: Language,
): RawBuilder<unknown> {
  const zone = sql.lit(TERMS.timeZone);
  const firstDay = sql`(month || '-01')::timestamp`;
  const startsAt = sql`${firstDay} at time zone ${zone} as starts_at`;
  const bounds = sql`select ${startsAt}, (${firstDay} + interval '1 month') at time zone ${zone} as ends_at`;
  if (month) {
    return sql`${bounds} from cast(${month} as text) as month`;
  }
  if (q) {
    return sql`
      select ${startsAt}, 'infinity' as ends_at from cast(${monthOf(account.unsealedFrom)} as text) as month
      union all
      ${bounds} from search_digests where account_id = ${account.id} and ${matching(q, language, sql`= any(amounts)`)}
      order by starts_at desc`;
  }
  return category
    ? sql`${bounds} from month_totals where account_id = ${account.id} and category = ${category} order by month desc`
    : sql`select '-infinity'::timestamptz as starts_at, 'infinity'::timestamptz as ends_at`;
}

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
  const cursorAt = sql`(select occurred_at from transactions where id = ${cursor} and customer_id = ${customerId})`;
  const conditions = [
    sql`account_id = ${account.id} and occurred_at >= starts_at`,
    // One upper bound, so that the index starts at the cursor however deep the page.
    cursor
      ? sql`occurred_at <= least(ends_at - interval '1 microsecond', ${cursorAt}) and (occurred_at < ${cursorAt} or id < ${cursor})`
      : sql`occurred_at < ends_at`,
    ...(category ? [sql`category = ${category}`] : []),
    ...(q ? [matching(q, language, sql`in (${ROW_AMOUNTS})`)] : []),
  ];
  const { rows } = await sql<TransactionRow>`
    select page.* from (${stretches(account, filter, language)}) stretch, lateral (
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
