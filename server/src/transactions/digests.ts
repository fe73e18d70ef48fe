import { sql } from 'kysely';
import { anyOf } from '../db/bulk';
import type { Statement } from '../db/statements';
import { firstDayOf, shiftMonth } from '../time/days';
import { instantOf } from '../time/paris';

/** What a search by amount finds a row by: its amount, its total with the fee, and its original amount. */
export const ROW_AMOUNTS = sql`abs(amount_cents), abs(amount_cents) + fee_cents, (conversion ->> 'amount')::bigint`;

/** Writes the month's digest for those of these accounts that have sealed it. */
export function writeDigests(accountIds: string[], month: string): Statement {
  const firstDay = firstDayOf(month);
  const nextMonth = firstDayOf(shiftMonth(month, 1));
  return sql`
    insert into search_digests (account_id, customer_id, month, search_text, text_days, amounts, amount_days)
    select id, customer_id, ${month}, digest.*
    from accounts, lateral (
      with seen as (
        select search_text, array[${ROW_AMOUNTS}] as amounts, 1 << (day - ${firstDay}::date) as day_bit from transactions
        where account_id = accounts.id and occurred_at >= ${instantOf(firstDay)} and occurred_at < ${instantOf(nextMonth)}
      )
      select * from (
        select string_agg(search_text, chr(10)), array_agg(days)
        from (select search_text, bit_or(day_bit) as days from seen group by 1) texts having count(*) > 0
      ) texts, (
        select array_agg(amount), array_agg(days)
        from (select amount, bit_or(day_bit) as days from seen, unnest(amounts) amount where amount is not null group by 1) amounts
      ) amounts
    ) digest
    where id = ${anyOf(accountIds)} and unsealed_from >= ${nextMonth}
    on conflict (account_id, month) do update set search_text = excluded.search_text, text_days = excluded.text_days,
      amounts = excluded.amounts, amount_days = excluded.amount_days`;
}
