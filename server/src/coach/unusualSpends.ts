import { sql, type RawBuilder } from 'kysely';
import type { SpendingCategory } from '@galet/contract/categories';
import { TERMS } from '@galet/contract/terms';
import { anyOf } from '../db/bulk';

export interface UnusualSpend {
  id: string;
  customerId: string;
  merchant: string;
  category: SpendingCategory;
  amountCents: number;
  month: string;
  earlierCents: number;
  earlierCount: number;
}

const WINDOW_START = sql`(spend.occurred_at - make_interval(hours => ${sql.lit(TERMS.unusualSpendDays * 24)}))`;
/** A 1st before the window starts. It is found by days, with one to spare, because time zones are slow. */
const FIRST_DAY = sql`date_trunc('month', (spend.day - ${sql.lit(TERMS.unusualSpendDays + 1)})::timestamp)`;
const DEBITS = sql`
  select coalesce(-sum(amount_cents), 0) as cents, count(*) from transactions
  where account_id = spend.account_id and category = spend.category and amount_cents < 0 and status <> 'failed'`;

function isAboveAverage(cents: string, count: string): RawBuilder<boolean> {
  return sql.raw(
    `${count} > 0 and -amount_cents * ${count}::numeric > ${cents} * ${TERMS.unusualSpendFactor}`,
  );
}

/**
 * The earlier debits are the monthly totals since FIRST_DAY, less the rows on either side of the window.
 * Those before it are many, so they are read only for a spend that the first month could make unusual.
 */
export function unusualAmong(
  transactionIds: string[],
): RawBuilder<UnusualSpend> {
  return sql`
    select id, customer_id, merchant, category, -amount_cents as amount_cents, to_char(day, 'YYYY-MM') as month, earlier.*
    from (
      select spend.*, since.* from transactions spend, to_char(${FIRST_DAY}, 'YYYY-MM') as first_month, lateral (
        select totals.cents - later.cents as since_cents, totals.count - later.count as since_count,
          totals.cents - later.cents - first_month_cents as least_cents
        from (
          select sum(debit_cents) as cents, sum(debit_count) as count,
            coalesce(sum(debit_cents) filter (where month = first_month), 0) as first_month_cents
          from month_totals where account_id = spend.account_id and category = spend.category and month >= first_month
        ) totals, (${DEBITS} and (occurred_at, id) >= (spend.occurred_at, spend.id)) later
      ) since
      where id = ${anyOf(transactionIds)} and status <> 'failed' and kind <> 'fee'
        and ${isAboveAverage('least_cents', 'since_count')}
      offset 0
    ) spend, lateral (
      select since_cents - cents as earlier_cents, since_count - count as earlier_count
      from (${DEBITS} and day >= ${FIRST_DAY} and occurred_at >= (${FIRST_DAY} - interval '1 day')::timestamptz
        and occurred_at < ${WINDOW_START}) before
    ) earlier
    where ${isAboveAverage('earlier_cents', 'earlier_count')}`;
}
