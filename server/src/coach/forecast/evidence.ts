import type { Category } from '@galet/contract/categories';
import {
  amountGap,
  steps,
  type Movement,
  type PastMovement,
} from './movements';
import type { Rhythm } from './rhythm';

export interface Series {
  rhythm: Rhythm;
  /** Oldest first. */
  movements: Movement[];
  last: Movement;
}

type Pricing = 'fixed' | 'steady' | 'varying';
type Nature = 'contract' | 'transfer' | 'purchase' | 'habit';

const CONTRACTS: Category[] = ['housing', 'bills', 'subscriptions'];
const HABITS: Category[] = ['groceries', 'restaurants', 'transport'];
const STEADY_GAP = 0.15;
const PRICE_SHARE = 0.5;
export const WAGE_MIN_CENTS = 400_00;

/** The payments it takes to rule out chance. No number of them makes the weekly shop a bill. */
const PAYMENTS_NEEDED: Record<Nature, Record<Pricing, number>> = {
  contract: { fixed: 2, steady: 2, varying: 3 },
  transfer: { fixed: 2, steady: 3, varying: 5 },
  purchase: { fixed: 3, steady: 6, varying: Infinity },
  habit: { fixed: 5, steady: Infinity, varying: Infinity },
};

/** Whether a regular run of payments is a commitment, among those to the same counterparty. */
export function isCommitment(series: Series, paymentsInAll: number): boolean {
  const { movements, last } = series;
  const needed = PAYMENTS_NEEDED[natureOf(last)][pricingOf(movements)];
  // The more payments there are to pick from, the more easily a few line up by chance.
  const margin = Math.ceil(Math.log(paymentsInAll / movements.length));
  return movements.length >= needed + margin;
}

export function pricingOf(movements: Movement[]): Pricing {
  const gaps = steps(movements, amountGap);
  const mostlyWithin = (limit: number): boolean =>
    gaps.filter(gap => gap <= limit).length >= gaps.length * PRICE_SHARE;
  if (mostlyWithin(0)) {
    return 'fixed';
  }
  return mostlyWithin(STEADY_GAP) ? 'steady' : 'varying';
}

/** A card payment of a kind that seldom recurs. */
export function isPurchase(movement: PastMovement): boolean {
  return ['purchase', 'habit'].includes(natureOf(movement));
}

function natureOf({ kind, category, amountCents }: PastMovement): Nature {
  if (
    kind === 'direct_debit' ||
    CONTRACTS.includes(category) ||
    amountCents >= WAGE_MIN_CENTS
  ) {
    return 'contract';
  }
  if (kind !== 'card') {
    return 'transfer';
  }
  return HABITS.includes(category) ? 'habit' : 'purchase';
}
