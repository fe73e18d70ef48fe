import type { BudgetGoal } from '@galet/contract/api';

export interface GoalRow extends Pick<
  BudgetGoal,
  'id' | 'kind' | 'category' | 'amountCents' | 'targetDate'
> {
  customerId: string;
  startedOn: string;
  /** The savings balance when the goal was set: a target's pace starts there. */
  startCents: number;
  nudgeAt: Date | null;
}

export interface CoachTables {
  goals: GoalRow;
}
