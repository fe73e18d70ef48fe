export const PLAN_CODES = ['basic', 'middle', 'top'] as const;
export type PlanCode = (typeof PLAN_CODES)[number];

export interface Plan {
  code: PlanCode;
  monthlyFeeCents: number;
  paymentLimitMaxCents: number;
  withdrawalLimitMaxCents: number;
  foreignFeeBps: number;
  insurance: boolean;
  assistance: boolean;
}

export const PLANS: Record<PlanCode, Plan> = {
  basic: {
    code: 'basic',
    monthlyFeeCents: 0,
    paymentLimitMaxCents: 1500_00,
    withdrawalLimitMaxCents: 300_00,
    foreignFeeBps: 200,
    insurance: false,
    assistance: false,
  },
  middle: {
    code: 'middle',
    monthlyFeeCents: 8_00,
    paymentLimitMaxCents: 3000_00,
    withdrawalLimitMaxCents: 600_00,
    foreignFeeBps: 200,
    insurance: true,
    assistance: true,
  },
  top: {
    code: 'top',
    monthlyFeeCents: 16_00,
    paymentLimitMaxCents: 6000_00,
    withdrawalLimitMaxCents: 1000_00,
    foreignFeeBps: 0,
    insurance: true,
    assistance: true,
  },
};

/** Tier names are brand names: the same in every language. */
export const PLAN_NAMES: Record<PlanCode, string> = {
  basic: 'Basic',
  middle: 'Middle',
  top: 'Top',
};

export const OPTION_CODES = ['insurance', 'assistance', 'round_up'] as const;
export type OptionCode = (typeof OPTION_CODES)[number];

export const OPTION_FEES_CENTS: Record<OptionCode, number> = {
  insurance: 3_00,
  assistance: 2_00,
  round_up: 0,
};

export function isIncluded(option: OptionCode, plan: PlanCode): boolean {
  return option !== 'round_up' && PLANS[plan][option];
}

export const LIMIT_KINDS = ['payment', 'withdrawal'] as const;
export type LimitKind = (typeof LIMIT_KINDS)[number];

export function ceilingCents(plan: PlanCode, limit: LimitKind): number {
  return PLANS[plan][`${limit}LimitMaxCents`];
}
