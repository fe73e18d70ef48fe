import { sql } from 'kysely';
import { anyOf } from '../db/bulk';
import type { Statement } from '../db/statements';
import { firstDayOf, shiftMonth } from '../time/days';
import { instantOf } from '../time/paris';

/** What a search by amount finds a row by: its amount, its total with the fee, and its original amount. */
export const ROW_AMOUNTS = sql`abs(amount_cents), abs(amount_cents) + fee_cents, (conversion ->> 'amount')::bigint`;

/** Writes the month's digest for those of these accounts that have sealed it. */
export function writeDigests(accountIds: string[], month: string): Statement {
  const nextMonth = firstDayOf(shiftMonth(month, 1));
  return sql`
    insert into search_digests (account_id, customer_id, month, search_text, amounts)
    select id, customer_id, ${month}, digest.*
    from accounts, lateral (
      select string_agg(distinct search_text, ' '), array_agg(distinct amount)
      from transactions, unnest(array[${ROW_AMOUNTS}]) amount
      where account_id = accounts.id and amount is not null
        and occurred_at >= ${instantOf(firstDayOf(month))} and occurred_at < ${instantOf(nextMonth)}
      having count(*) > 0
    ) digest
    where id = ${anyOf(accountIds)} and unsealed_from >= ${nextMonth}
    on conflict (account_id, month) do update set search_text = excluded.search_text, amounts = excluded.amounts`;
}
