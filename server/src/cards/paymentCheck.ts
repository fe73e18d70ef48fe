import type {
  DeclineReason,
  PaymentCheck,
  PaymentQuestion,
} from '@galet/contract/api';
import type { Language } from '@galet/contract/language';
import { basisPointsOf, sumOf } from '@galet/contract/money';
import { ceilingCents } from '@galet/contract/plans';
import type { Reader } from '../bank';
import { freshRates, toEuroCents } from '../exchange/rates';
import { found } from '../http/refusals';
import { currentAccount } from '../ledger/accounts';
import { latest } from '../time/clock';
import { monthOf } from '../time/days';
import { dayOf } from '../time/paris';
import {
  declineReason,
  feeBpsFor,
  type Attempt,
  type Standing,
} from './authorize';
import { explainFailure } from './failures';
import { refuse } from './refusals';
import { cardStatesOf, whenFreed } from './usage';

const CLEARED_BY_TIME: DeclineReason[] = [
  'payment_limit',
  'withdrawal_limit',
  'plan_ceiling',
];

/** Both the card's limit and the plan's ceiling must have room. */
async function whenItFits(
  reader: Reader,
  { account, card, cards }: Standing,
  { kind, euroCents }: Attempt,
): Promise<Date | null> {
  const used = `${kind}UsedCents` as const;
  const onCard = await whenFreed(
    reader,
    [card],
    kind,
    card[used] + euroCents - card[`${kind}LimitCents`],
  );
  const onPlan = await whenFreed(
    reader,
    cards,
    kind,
    sumOf(cards, each => each[used]) +
      euroCents -
      ceilingCents(account.planCode, kind),
  );
  return onCard && onPlan && latest(onCard, onPlan);
}

export async function checkPayment(
  reader: Reader,
  customerId: string,
  cardId: string,
  { amount, currency, kind, channel }: PaymentQuestion,
  language: Language,
): Promise<PaymentCheck> {
  const [account, cards, rates] = await Promise.all([
    currentAccount(reader, customerId),
    cardStatesOf(reader, customerId),
    freshRates(reader.now).execute(reader.db),
  ]);
  const abroad = currency !== 'EUR';
  const rate = rates.rows.find(candidate => candidate.currency === currency);
  if (abroad && !rate) {
    throw refuse('no_rate', currency);
  }
  const euroCents = rate ? toEuroCents(amount, rate) : amount;
  const feeCents = basisPointsOf(
    euroCents,
    feeBpsFor(account.planCode, currency),
  );

  const standing = {
    account,
    cards,
    card: found(cards.find(({ id }) => id === cardId)),
    month: monthOf(dayOf(reader.now)),
  };
  const attempt = { kind, channel, abroad, euroCents, feeCents };
  const reason = declineReason(standing, attempt);
  const clearsAt =
    reason && CLEARED_BY_TIME.includes(reason)
      ? await whenItFits(reader, standing, attempt)
      : null;
  return {
    approved: !reason,
    euroCents,
    feeCents,
    totalCents: euroCents + feeCents,
    fxRate: rate ? Number(rate.rate) : null,
    obstacle: reason && {
      ...explainFailure(reason, cardId, language),
      clearsAt: clearsAt?.toISOString() ?? null,
    },
  };
}
