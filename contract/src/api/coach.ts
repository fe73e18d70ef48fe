import { z } from 'zod';
import {
  Amount,
  AnyCategory,
  ById,
  Cents,
  Day,
  Id,
  listOf,
  Month,
  SpendCategory,
  namesAField,
  type RouteTable,
} from './common';

export const CategorySpend = z.object({
  category: SpendCategory,
  spentCents: Cents,
});
export type CategorySpend = z.infer<typeof CategorySpend>;

export const MonthTotals = z.object({
  month: Month,
  spentCents: Cents,
  incomeCents: Cents,
});
export type MonthTotals = z.infer<typeof MonthTotals>;

export const CoachMonth = MonthTotals.extend({
  firstMonth: Month,
  currentMonth: Month,
  /** Largest first. A category is negative when its refunds passed its purchases. */
  categories: z.array(CategorySpend),
  /** Six months, ending with this one. */
  trend: z.array(MonthTotals),
});
export type CoachMonth = z.infer<typeof CoachMonth>;

export const NewGoal = z.object({
  kind: z.enum(['spend_cap', 'save_target']),
  /** A cap without a category binds all spending. */
  category: SpendCategory.nullish(),
  amountCents: Amount,
  /** With a date, a target is a savings balance to reach; without, a sum to save each month. */
  targetDate: Day.nullish(),
});
export type NewGoal = z.infer<typeof NewGoal>;

export const GoalChange = NewGoal.omit({ kind: true })
  .partial()
  .refine(namesAField);
export type GoalChange = z.infer<typeof GoalChange>;

export const BudgetGoal = z.object({
  id: Id,
  userId: Id,
  kind: NewGoal.shape.kind,
  category: SpendCategory.nullable(),
  amountCents: Cents,
  period: z.literal('month'),
  targetDate: Day.nullable(),
  /** Spent this month for a cap; saved for a target. */
  progressCents: Cents,
  /** How far a target trails an even pace. */
  behindCents: Cents,
});
export type BudgetGoal = z.infer<typeof BudgetGoal>;

export const CapSuggestion = z.object({
  category: SpendCategory,
  averageCents: Cents,
  amountCents: Cents,
});
export type CapSuggestion = z.infer<typeof CapSuggestion>;

export const Subscription = z.object({
  name: z.string(),
  category: AnyCategory,
  cadence: z.enum(['weekly', 'monthly', 'quarterly', 'yearly']),
  amountCents: Cents,
  yearlyCents: Cents,
  nextOn: Day,
  /** Set after a recent price rise. */
  previousAmountCents: Cents.nullable(),
});
export type Subscription = z.infer<typeof Subscription>;

export const ExpectedMovement = z.object({
  day: Day,
  name: z.string(),
  amountCents: Cents,
  source: z.enum([
    'salary',
    'income',
    'rent',
    'subscription',
    'bill',
    'transfer',
    'direct_debit',
    'saving',
    'plan_fee',
  ]),
});
export type ExpectedMovement = z.infer<typeof ExpectedMovement>;

export const Outlook = z.object({
  /** Null when no salary was found: the figures then run to the month's end. */
  payday: Day.nullable(),
  leftToSpendCents: Cents,
  perDayCents: Cents,
  monthEndBalanceCents: Cents,
  /** Today and the next 30 days, everyday spending included. */
  line: z.array(z.object({ day: Day, balanceCents: Cents })),
});
export type Outlook = z.infer<typeof Outlook>;

export const Forecast = z.object({
  today: Day,
  /** Null while there is too little history to say. */
  outlook: Outlook.nullable(),
  expected: z.array(ExpectedMovement),
  subscriptions: z.array(Subscription),
});
export type Forecast = z.infer<typeof Forecast>;

export const coachRoutes = {
  'GET /coach': {
    summary: "A month's spending; the current one by default",
    query: z.object({ month: Month.optional() }),
    response: CoachMonth,
  },
  'GET /coach/forecast': { summary: 'The month ahead', response: Forecast },
  'GET /goals': {
    summary:
      'Goals with their progress, and caps suggested from the last three months',
    response: listOf(BudgetGoal).extend({
      suggestions: z.array(CapSuggestion),
    }),
  },
  'POST /goals': { summary: 'Set a goal', body: NewGoal, response: BudgetGoal },
  'PATCH /goals/:id': {
    summary: 'Edit a goal',
    params: ById,
    body: GoalChange,
    response: BudgetGoal,
  },
  'DELETE /goals/:id': { summary: 'Delete a goal', params: ById },
} as const satisfies RouteTable;
