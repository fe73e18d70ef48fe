import type { ExpectedMovement, Forecast, Outlook } from '@galet/contract/api';
import { sum } from 'simple-statistics';
import { addDays, daysBetween, lastDayOf, monthOf } from '../../time/days';
import { commitmentsOf, subscriptionsOf, type Commitment } from './commitments';
import { everydaySpending } from './everyday';
import type { Movement, PastMovement } from './movements';
import { findSeries } from './series';

export type { PastMovement };

/** Long enough to see a yearly payment twice. */
export const HISTORY_DAYS = 400;

const LINE_DAYS = 30;
const MIN_MOVEMENTS = 4;
const MIN_DAYS_WITH_SALARY = 28;
/** By then, whatever is monthly has come twice. */
const MIN_DAYS = 60;

interface ForecastInput {
  today: string;
  openedOn: string;
  availableCents: number;
  /** Oldest first. */
  history: PastMovement[];
  /** Scheduled transfers, announced direct debits, automatic saving and the plan fee. */
  known: ExpectedMovement[];
}

export function forecastMonth(input: ForecastInput): Forecast {
  const { today, openedOn, known } = input;
  const history = withAges(input.history, today);
  const series = findSeries(history);
  const lineEnd = addDays(today, LINE_DAYS);
  const commitments = commitmentsOf(series, known, today, lineEnd);
  const payday = paydayOf(commitments);
  const expected = [
    ...new Set([...known, ...commitments.flatMap(({ ahead }) => ahead)]),
  ]
    .filter(({ day }) => day <= lineEnd || (payday !== null && day <= payday))
    .sort((a, b) => daysBetween(b.day, a.day));

  const daysInUse = Math.min(
    daysBetween(openedOn, today),
    history[0]?.daysAgo ?? 0,
  );
  const knowsEnough =
    history.length >= MIN_MOVEMENTS &&
    daysInUse >= (payday ? MIN_DAYS_WITH_SALARY : MIN_DAYS);
  return {
    today,
    outlook: knowsEnough
      ? outlookOf(input, payday, expected, everydaySpending(history, series))
      : null,
    expected,
    subscriptions: subscriptionsOf(commitments),
  };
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

function paydayOf(commitments: Commitment[]): string | null {
  const [mainSalary] = commitments
    .map(({ next }) => next)
    .filter(({ source }) => source === 'salary')
    .sort((a, b) => b.amountCents - a.amountCents);
  return mainSalary?.day ?? null;
}

function outlookOf(
  { today, availableCents }: ForecastInput,
  payday: string | null,
  expected: ExpectedMovement[],
  spendingOn: (daysAhead: number) => number,
): Outlook {
  const leftAfter = (last: string): number =>
    availableCents +
    sum(expected.filter(({ day }) => day <= last).map(m => m.amountCents));

  let spent = 0;
  const line = Array.from({ length: LINE_DAYS + 1 }, (_, daysAhead) => {
    const day = addDays(today, daysAhead);
    spent += daysAhead === 0 ? 0 : spendingOn(daysAhead);
    return { day, balanceCents: leftAfter(day) - Math.round(spent) };
  });

  const monthEnd = lastDayOf(monthOf(today));
  const lastToCover = payday ? addDays(payday, -1) : monthEnd;
  const leftToSpendCents = leftAfter(lastToCover);
  const daysToCover = Math.max(1, daysBetween(today, lastToCover) + 1);
  return {
    payday,
    leftToSpendCents,
    perDayCents: Math.max(0, Math.floor(leftToSpendCents / daysToCover)),
    monthEndBalanceCents:
      line.find(({ day }) => day === monthEnd)?.balanceCents ?? availableCents,
    line,
  };
}
