import { daysBetween } from '../../time/days';
import { counterpartyKey } from './counterparties';
import { everydaySpending } from './everyday';
import { isPurchase, type Series } from './evidence';
import type { Movement, PastMovement } from './movements';
import { findSeries } from './series';

/** Long enough to see a yearly payment twice. */
export const HISTORY_DAYS = 400;

/** All that the forecast needs of the history, as of one day. */
export interface Habits {
  series: Series[];
  /** What is usually spent outside any series on today's weekday, then on each of the next six. */
  everydayCents: number[];
  movementCount: number;
  daysSinceFirst: number;
}

/** `past` is oldest first. */
export function learnHabits(past: PastMovement[], today: string): Habits {
  const history = withAges(past, today);
  const series = findSeries(history);
  return {
    series,
    everydayCents: everydaySpending(history, series),
    movementCount: history.length,
    daysSinceFirst: history[0]?.daysAgo ?? 0,
  };
}

/** Of today's movements, those that leave the habits as they are: purchases where nothing recurs. */
export function unremarkable(
  todays: PastMovement[],
  { series }: Habits,
): PastMovement[] {
  const regulars = new Set(
    series.map(({ last }) => counterpartyKey(last.name)),
  );
  return todays.filter(
    movement =>
      isPurchase(movement) && !regulars.has(counterpartyKey(movement.name)),
  );
}

function withAges(history: PastMovement[], today: string): Movement[] {
  let day = today;
  let daysAgo = 0;
  return history
    .filter(({ amountCents }) => amountCents !== 0)
    .map(movement => {
      if (movement.day !== day) {
        day = movement.day;
        daysAgo = daysBetween(day, today);
      }
      const { name, amountCents, category, kind, planned } = movement;
      return { day, daysAgo, name, amountCents, category, kind, planned };
    });
}
