import type { BudgetGoal } from '@galet/contract/api';
import { shareOf } from '@galet/contract/money';
import type { Reader } from '../bank';
import { dayOfMonthOf, daysBetween, lastDayOf, monthOf } from '../time/days';
import type { GoalRow } from './tables';
import { spentIn, type CategoryTotal } from './totals';

export interface Progress {
  today: string;
  totals: CategoryTotal[];
  savingsCents: number;
}

export function goalRowsOf(
  { db }: Reader,
  customerId: string,
): Promise<GoalRow[]> {
  return db
    .selectFrom('goals')
    .selectAll()
    .where('customerId', '=', customerId)
    .orderBy('id')
    .execute();
}

/** Where an even pace would have brought a target by today. */
function evenPaceCents(
  { amountCents, targetDate, startedOn, startCents }: GoalRow,
  today: string,
): number {
  if (!targetDate) {
    return shareOf(
      amountCents,
      dayOfMonthOf(today),
      dayOfMonthOf(lastDayOf(monthOf(today))),
    );
  }
  const days = Math.max(daysBetween(startedOn, targetDate), 1);
  const from = Math.min(startCents, amountCents);
  return (
    from +
    shareOf(
      amountCents - from,
      Math.min(daysBetween(startedOn, today), days),
      days,
    )
  );
}

export function presentGoal(
  goal: GoalRow,
  { today, totals, savingsCents }: Progress,
): BudgetGoal {
  const { id, kind, category, amountCents, targetDate } = goal;
  const isCap = kind === 'spend_cap';
  const thisMonth = Math.max(
    spentIn(totals, monthOf(today), isCap ? category : 'savings'),
    0,
  );
  const progressCents = targetDate ? savingsCents : thisMonth;
  return {
    id,
    userId: goal.customerId,
    kind,
    category,
    amountCents,
    period: 'month',
    targetDate,
    progressCents,
    behindCents: isCap
      ? 0
      : Math.max(evenPaceCents(goal, today) - progressCents, 0),
  };
}

/** Behind by more than a trifle, with time left to catch up. */
export function deservesANudge(
  { behindCents, amountCents, targetDate }: BudgetGoal,
  today: string,
): boolean {
  return (
    behindCents > Math.min(amountCents / 50, 20_00) &&
    (targetDate ?? today) >= today
  );
}
