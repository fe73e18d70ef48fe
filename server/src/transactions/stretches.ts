import { sql, type RawBuilder } from 'kysely';
import type { TransactionFilter } from '@galet/contract/api';
import { TERMS } from '@galet/contract/terms';
import type { Account } from '../ledger/accounts';
import { matching, type Sought } from './sought';

const ZONE = sql.lit(TERMS.timeZone);
const FIRST_DAY = sql`(month || '-01')::timestamp`;
const EVERY_DAY = sql.lit(-1);

function bounds(
  start: RawBuilder<unknown>,
  length: '1 day' | '1 month',
): RawBuilder<unknown> {
  return sql`select ${start} at time zone ${ZONE} as starts_at,
    (${start} + interval ${sql.lit(length)}) at time zone ${ZONE} as ends_at`;
}

/** The days of sealed months on which the digests have seen the words or the amount. */
function matchingDays(
  accountId: string,
  sought: Sought,
  cursorAt: RawBuilder<unknown>,
): RawBuilder<unknown> {
  const { hasWords, minorUnits } = sought;
  const byWords = sql`case when ${hasWords} then (
    select bit_or(coalesce(days, ${EVERY_DAY}))
    from (select unnest(string_to_array(search_text, chr(10))) as search_text, unnest(text_days) as days) texts
    where ${hasWords}) end`;
  const byAmount = sql`case when ${minorUnits}::bigint = any(amounts)
    then coalesce(amount_days[array_position(amounts, ${minorUnits}::bigint)], ${EVERY_DAY}) end`;
  return sql`
    ${bounds(sql`day`, '1 day')} from (
      select ${FIRST_DAY} as first_day, coalesce(${byWords}, 0) | coalesce(${byAmount}, 0) as days
      from search_digests
      where account_id = ${accountId} and ${matching(sought, sql`= any(amounts)`)}
        and month <= coalesce(to_char(${cursorAt} at time zone ${ZONE}, 'YYYY-MM'), '9999')
      order by month desc
    ) months, generate_series(first_day + interval '1 month - 1 day', first_day, '-1 day') as day
    where days >> (day::date - first_day::date) & 1 = 1`;
}

/** The stretches of time that can hold a match, newest first. Only they are read. */
export function stretches(
  account: Account,
  { month, category }: TransactionFilter,
  sought: Sought | undefined,
  cursorAt: RawBuilder<unknown>,
): RawBuilder<unknown> {
  const wholeMonth = bounds(FIRST_DAY, '1 month');
  if (month) {
    return sql`${wholeMonth} from cast(${month} as text) as month`;
  }
  if (sought) {
    return sql`
      select ${account.unsealedFrom}::timestamp at time zone ${ZONE} as starts_at, 'infinity' as ends_at
      union all ${matchingDays(account.id, sought, cursorAt)}`;
  }
  return category
    ? sql`${wholeMonth} from month_totals where account_id = ${account.id} and category = ${category} order by month desc`
    : sql`select '-infinity'::timestamptz as starts_at, 'infinity'::timestamptz as ends_at`;
}
