import { isSpending } from '@galet/contract/categories';
import { quantile, sum } from 'simple-statistics';
import type { Series } from './evidence';
import { groupBy, type Movement } from './movements';

const WEEK = 7;
const WINDOW_DAYS = 17 * WEEK;
const USUAL_QUANTILE = 0.9;
const ONE_OFF_FACTOR = 3;

/** What the customer usually spends outside any series, on each of seven days from today. */
export function everydaySpending(
  history: Movement[],
  series: Series[],
): number[] {
  const days = Math.min(WINDOW_DAYS, history[0]?.daysAgo ?? WINDOW_DAYS);
  const recurring = new Set(series.flatMap(({ movements }) => movements));
  const purchases = history.filter(
    movement =>
      movement.daysAgo > 0 &&
      movement.daysAgo <= days &&
      (movement.amountCents < 0 || movement.kind === 'refund') &&
      !movement.planned &&
      isSpending(movement.category) &&
      !recurring.has(movement),
  );
  if (purchases.length === 0) {
    return Array<number>(WEEK).fill(0);
  }
  // A sofa or a holiday says little about next week.
  const ceiling =
    ONE_OFF_FACTOR *
    quantile(
      purchases.map(({ amountCents }) => Math.abs(amountCents)),
      USUAL_QUANTILE,
    );
  const perDay = (movements: Movement[] = []): number =>
    sum(
      movements.map(m => Math.max(-ceiling, Math.min(-m.amountCents, ceiling))),
    ) / days;
  const anyDay = perDay(purchases);
  const byWeekday = groupBy(purchases, ({ daysAgo }) => daysAgo % WEEK);
  return Array.from({ length: WEEK }, (_, daysAhead) => {
    const sameWeekday = byWeekday.get((WEEK - daysAhead) % WEEK);
    // A few weeks are a small sample of one weekday, so it only counts for half.
    return Math.max(0, (anyDay + perDay(sameWeekday) * WEEK) / 2);
  });
}
