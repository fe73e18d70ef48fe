import type { BudgetGoal, Outlook } from '@galet/contract/api';
import { TERMS } from '@galet/contract/terms';

export const GOAL_KINDS = ['spend_cap', 'save_target'] as const;

interface GoalStanding {
  state: 'left' | 'over' | 'toGo' | 'behind' | 'late' | 'reached';
  cents: number;
}

export function standingOf(goal: BudgetGoal, today = ''): GoalStanding {
  const cents = goal.amountCents - goal.progressCents;
  if (goal.kind === 'spend_cap') {
    return { state: cents < 0 ? 'over' : 'left', cents: Math.abs(cents) };
  }
  if (cents > 0 && goal.targetDate && goal.targetDate < today) {
    return { state: 'late', cents };
  }
  if (goal.behindCents > 0) {
    return { state: 'behind', cents: goal.behindCents };
  }
  return { state: cents > 0 ? 'toGo' : 'reached', cents };
}

export function needsAttention(goal: BudgetGoal): boolean {
  return goal.kind === 'spend_cap'
    ? goal.progressCents * 100 >= goal.amountCents * TERMS.capWarningPercent
    : goal.behindCents > 0;
}

export function headlineOf({
  leftToSpendCents,
  payday,
}: Outlook): `${'left' | 'short'}.${'payday' | 'monthEnd'}` {
  return `${leftToSpendCents < 0 ? 'short' : 'left'}.${payday ? 'payday' : 'monthEnd'}`;
}
