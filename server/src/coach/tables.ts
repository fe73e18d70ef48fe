import type { BudgetGoal } from '@galet/contract/api';
import type { Habits } from './forecast/habits';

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
  habits: { id: string; basis: string; learned: Habits };
}
