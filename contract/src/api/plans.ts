import { z } from 'zod';
import { LIMIT_KINDS, OPTION_CODES } from '../plans';
import { Cents, Day, Id, Instant, Tier, type RouteTable } from './common';

export const Option = z.object({
  id: z.string(),
  userId: Id,
  code: z.enum(OPTION_CODES),
  /** True too when the tier includes it. */
  active: z.boolean(),
  included: z.boolean(),
  monthlyFeeCents: Cents,
  changedAt: Instant.nullable(),
});
export type Option = z.infer<typeof Option>;

export const LoweredLimit = z.object({
  last4: z.string(),
  limit: z.enum(LIMIT_KINDS),
  fromCents: Cents,
  toCents: Cents,
});
export type LoweredLimit = z.infer<typeof LoweredLimit>;

export const PlanOverview = z.object({
  plan: Tier,
  pendingPlan: Tier.nullable(),
  /** The next 1st: a change applies, and the fee is charged, that day. */
  renewsOn: Day,
  nextFeeCents: Cents,
  owedCents: Cents,
  hasSavings: z.boolean(),
  options: z.array(Option),
  otherPlans: z.array(
    z.object({ plan: Tier, loweredLimits: z.array(LoweredLimit) }),
  ),
});
export type PlanOverview = z.infer<typeof PlanOverview>;

export const PlanCost = z.object({
  planFeesCents: Cents,
  optionFeesCents: Cents,
  foreignFeesCents: Cents,
  totalCents: Cents,
});
export type PlanCost = z.infer<typeof PlanCost>;

export const PlanWorth = z.object({
  plan: Tier,
  since: Day,
  billedMonths: z.int(),
  foreignSpendCents: Cents,
  paid: PlanCost,
  tiers: z.array(PlanCost.extend({ plan: Tier })),
  cheapest: Tier,
  /** How much less the cheapest tier would have cost; 0 when it is the current one. */
  savingCents: Cents,
  verdict: z.string(),
});
export type PlanWorth = z.infer<typeof PlanWorth>;

export const planRoutes = {
  'GET /plan': {
    summary: 'The tier, its add-ons and its fee',
    response: PlanOverview,
  },
  'PUT /plan': {
    summary: 'Change tier from the next 1st',
    body: z.object({ plan: Tier }),
    response: PlanOverview,
  },
  'DELETE /plan/pending': {
    summary: 'Withdraw a change of tier',
    response: PlanOverview,
  },
  'GET /plan/worth': {
    summary: 'The last 12 months, priced on each tier',
    response: PlanWorth,
  },
  'PUT /options/:code': {
    summary: 'Switch an add-on. Round-up needs a savings account',
    params: z.object({ code: Option.shape.code }),
    body: z.object({ active: z.boolean() }),
    response: Option,
  },
} as const satisfies RouteTable;
