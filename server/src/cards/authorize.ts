import type { DeclineReason, PaymentQuestion } from '@galet/contract/api';
import { PLANS, type PlanCode } from '@galet/contract/plans';
import { availableCents, type Account } from '../ledger/accounts';
import { roomOnCard, roomOnPlan, type CardState } from './usage';

export interface Standing {
  account: Account;
  card: CardState;
  /** Every card of the customer: the tier's ceiling binds their sum. */
  cards: CardState[];
  month: string;
}

export interface Attempt extends Pick<PaymentQuestion, 'kind' | 'channel'> {
  euroCents: number;
  feeCents: number;
  abroad: boolean;
}

const STATUS_DECLINES = {
  active: null,
  blocked: 'card_blocked',
  cancelled: 'card_cancelled',
  ordered: 'card_not_activated',
} as const;

export function feeBpsFor(plan: PlanCode, currency: string): number {
  return currency === 'EUR' ? 0 : PLANS[plan].foreignFeeBps;
}

/** The one rule behind real authorisations and dry runs. Null means approved. */
export function declineReason(
  { account, card, cards, month }: Standing,
  attempt: Attempt,
): DeclineReason | null {
  const { kind, channel, euroCents, feeCents } = attempt;
  if (card.status !== 'active') {
    return STATUS_DECLINES[card.status];
  }
  if (card.expiresMonth && card.expiresMonth < month) {
    return 'card_expired';
  }
  if (channel !== 'chip' && !card[channel]) {
    return `${channel}_disabled`;
  }
  if (attempt.abroad && !card.abroad) {
    return 'abroad_disabled';
  }
  if (euroCents > 0 && euroCents + feeCents > availableCents(account)) {
    return 'insufficient_funds';
  }
  if (euroCents > roomOnCard(card, kind)) {
    return `${kind}_limit`;
  }
  return euroCents > roomOnPlan(account.planCode, cards, kind)
    ? 'plan_ceiling'
    : null;
}
