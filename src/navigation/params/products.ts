import type { BudgetGoal } from '@galet/contract/api';
import type { PlanCode } from '@galet/contract/plans';

export type ProductsParams = {
  Cards: { cardId?: string } | undefined;
  Limits: { cardId?: string } | undefined;
  PaymentCheck: { cardId?: string } | undefined;
  Savings: undefined;
  Plan: undefined;
  PlanChange: { plan: PlanCode };
  PlanWorth: undefined;
  Closing: undefined;
  Deletion: undefined;
  Coach: undefined;
  CoachAlerts: undefined;
  Goals: undefined;
  Goal: Partial<BudgetGoal>;
  Forecast: undefined;
};
