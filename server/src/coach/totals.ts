import { sql } from 'kysely';
import type {
  CapSuggestion,
  CategorySpend,
  CoachMonth,
  MonthTotals,
} from '@galet/contract/api';
import {
  isSpending,
  SPENDING_CATEGORIES,
  type Category,
} from '@galet/contract/categories';
import { shareOf, sumOf } from '@galet/contract/money';
import type { Reader } from '../bank';
import { currentAccount } from '../ledger/accounts';
import type { MonthTotal } from '../ledger/tables';
import { monthOf, shiftMonth } from '../time/days';
import { dayOf } from '../time/paris';

const TREND_MONTHS = 6;
export const SUGGESTION_MONTHS = 3;

export type CategoryTotal = Pick<MonthTotal, 'month' | 'category' | 'netCents'>;

export async function categoryTotals(
  { db }: Reader,
  accountId: string,
  firstMonth: string,
  lastMonth: string,
): Promise<CategoryTotal[]> {
  const { rows } = await sql<CategoryTotal>`
    select month, category, net_cents from month_totals
    where account_id = ${accountId} and month between ${firstMonth} and ${lastMonth}`.execute(
    db,
  );
  return rows;
}

/** What left the account in a category, or in all spending: fees included, refunds deducted. */
export function spentIn(
  totals: CategoryTotal[],
  month: string,
  category?: Category | null,
): number {
  const counts = (total: CategoryTotal): boolean =>
    total.month === month &&
    (category ? total.category === category : isSpending(total.category));
  return sumOf(totals.filter(counts), total => -total.netCents);
}

function monthsEndingWith(last: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) =>
    shiftMonth(last, index + 1 - count),
  );
}

export async function coachMonthOf(
  reader: Reader,
  customerId: string,
  askedMonth?: string,
): Promise<CoachMonth> {
  const currentMonth = monthOf(dayOf(reader.now));
  const shown = askedMonth ?? currentMonth;
  const account = await currentAccount(reader, customerId);
  const totals = await categoryTotals(
    reader,
    account.id,
    shiftMonth(shown, 1 - TREND_MONTHS),
    shown,
  );
  const totalsOf = (month: string): MonthTotals => ({
    month,
    spentCents: spentIn(totals, month),
    incomeCents: 0 - spentIn(totals, month, 'income'),
  });
  return {
    ...totalsOf(shown),
    firstMonth: monthOf(account.openedOn),
    currentMonth,
    categories: SPENDING_CATEGORIES.map((category): CategorySpend => ({
      category,
      spentCents: spentIn(totals, shown, category),
    }))
      .filter(({ spentCents }) => spentCents !== 0)
      .sort((one, other) => other.spentCents - one.spentCents),
    trend: monthsEndingWith(shown, TREND_MONTHS).map(totalsOf),
  };
}

/** The average of the last full months, rounded up to €10. */
export function suggestCaps(
  totals: CategoryTotal[],
  today: string,
  openedOn: string,
): CapSuggestion[] {
  const months = monthsEndingWith(
    shiftMonth(monthOf(today), -1),
    SUGGESTION_MONTHS,
  ).filter(month => month >= monthOf(openedOn));
  return SPENDING_CATEGORIES.map(category => {
    const averageCents = shareOf(
      sumOf(months, month => spentIn(totals, month, category)),
      1,
      months.length || 1,
    );
    return {
      category,
      averageCents,
      amountCents: Math.ceil(averageCents / 10_00) * 10_00,
    };
  })
    .filter(({ averageCents }) => averageCents > 0)
    .sort((one, other) => other.averageCents - one.averageCents);
}
