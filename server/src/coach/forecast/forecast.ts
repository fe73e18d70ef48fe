import type { ExpectedMovement, Forecast, Outlook } from '@galet/contract/api';
import { sum } from 'simple-statistics';
import { addDays, daysBetween, lastDayOf, monthOf } from '../../time/days';
import { commitmentsOf, subscriptionsOf, type Commitment } from './commitments';
import type { Habits } from './habits';

const LINE_DAYS = 30;
const MIN_MOVEMENTS = 4;
const MIN_DAYS_WITH_SALARY = 28;
/** By then, whatever is monthly has come twice. */
const MIN_DAYS = 60;

interface ForecastInput {
  today: string;
  openedOn: string;
  availableCents: number;
  habits: Habits;
  /** Scheduled transfers, announced direct debits, automatic saving and the plan fee. */
  known: ExpectedMovement[];
}

export function forecastMonth(input: ForecastInput): Forecast {
  const { today, openedOn, known, habits } = input;
  const lineEnd = addDays(today, LINE_DAYS);
  const commitments = commitmentsOf(habits.series, known, today, lineEnd);
  const payday = paydayOf(commitments);
  const expected = [
    ...new Set([...known, ...commitments.flatMap(({ ahead }) => ahead)]),
  ]
    .filter(({ day }) => day <= lineEnd || (payday !== null && day <= payday))
    .sort((a, b) => daysBetween(b.day, a.day));

  const daysInUse = Math.min(
    daysBetween(openedOn, today),
    habits.daysSinceFirst,
  );
  const knowsEnough =
    habits.movementCount >= MIN_MOVEMENTS &&
    daysInUse >= (payday ? MIN_DAYS_WITH_SALARY : MIN_DAYS);
  return {
    today,
    outlook: knowsEnough ? outlookOf(input, payday, expected) : null,
    expected,
    subscriptions: subscriptionsOf(commitments),
  };
}

function paydayOf(commitments: Commitment[]): string | null {
  const [mainSalary] = commitments
    .map(({ next }) => next)
    .filter(({ source }) => source === 'salary')
    .sort((a, b) => b.amountCents - a.amountCents);
  return mainSalary?.day ?? null;
}

function outlookOf(
  { today, availableCents, habits: { everydayCents } }: ForecastInput,
  payday: string | null,
  expected: ExpectedMovement[],
): Outlook {
  const leftAfter = (last: string): number =>
    availableCents +
    sum(expected.filter(({ day }) => day <= last).map(m => m.amountCents));

  let spent = 0;
  const line = Array.from({ length: LINE_DAYS + 1 }, (_, daysAhead) => {
    const day = addDays(today, daysAhead);
    spent +=
      daysAhead === 0
        ? 0
        : (everydayCents[daysAhead % everydayCents.length] ?? 0);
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
