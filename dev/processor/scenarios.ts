import { hash } from 'node:crypto';
import { newId } from '@galet/server/db/ids';
import { toEuroCents } from '@galet/server/exchange/rates';
import { refuseRequest } from '@galet/server/http/refusals';
import { validated } from '@galet/server/http/validation';
import type { EventAnswer, PaymentEvent } from '@galet/server/processor/events';
import { addDays } from '@galet/server/time/days';
import { dayOf } from '@galet/server/time/paris';
import {
  CardEvent,
  Credit,
  Debit,
  type CardEventAnswer,
} from '../sandbox/schemas';
import { cardTokenOf, type Simulator } from './Simulator';

export const USD_PER_EURO = '1.10';
const DEBIT_NOTICE_DAYS = 3;

/** The card network's own rates, for events that do not say what they settle for. */
const NETWORK_RATES: Record<string, string> = {
  EUR: '1',
  USD: USD_PER_EURO,
  GBP: '0.85',
  CHF: '0.95',
  CAD: '1.47',
  JPY: '163.36',
  MAD: '10.80',
  KWD: '0.335',
  TND: '3.38',
};

/** A payment event in euros at a French shop, unless `facts` says otherwise. */
export function paymentEvent(
  type: PaymentEvent['type'],
  cardId: string,
  amount: number,
  facts: Partial<PaymentEvent> = {},
): PaymentEvent {
  const id = newId();
  return {
    id,
    type,
    cardToken: cardTokenOf(cardId),
    paymentId: id,
    amount,
    currency: 'EUR',
    euroCents: amount,
    merchant: 'Shop',
    mcc: '5999',
    country: 'FR',
    channel: 'chip',
    ...facts,
  };
}

export async function sendCardEvent(
  simulator: Simulator,
  given: CardEvent,
): Promise<CardEventAnswer> {
  const {
    type,
    cardId,
    amount = 0,
    paymentId = newId(),
    ...facts
  } = validated(CardEvent, given);
  const { currency } = facts;
  const rate = NETWORK_RATES[currency];
  const euroCents =
    facts.euroCents ?? (rate && toEuroCents(amount, { currency, rate }));
  if (typeof euroCents !== 'number') {
    throw refuseRequest(
      'invalid_request',
      {
        en: `Give euroCents for ${currency}.`,
        fr: `Indiquez euroCents pour ${currency}.`,
      },
      'euroCents',
    );
  }
  const send = (step: PaymentEvent['type']): Promise<EventAnswer> =>
    simulator.emit(
      paymentEvent(step, cardId, amount, {
        ...facts,
        paymentId,
        euroCents,
        mcc: facts.mcc.padStart(4, '0'),
        country:
          facts.country ?? (currency === 'EUR' ? 'FR' : currency.slice(0, 2)),
        final:
          type === 'reversal'
            ? (given.final ?? given.amount === undefined)
            : facts.final,
      }),
    );

  const answer = await send(
    type === 'purchase' ? 'card.authorization' : `card.${type}`,
  );
  if (type === 'purchase' && answer.approved && amount > 0) {
    await send('card.capture');
  }
  return { paymentId, ...answer };
}

export function sendCredit(
  simulator: Simulator,
  credit: Credit,
): Promise<EventAnswer> {
  return simulator.emit({ type: 'credit', ...validated(Credit, credit) });
}

export function announceDebit(
  simulator: Simulator,
  given: Debit,
): Promise<EventAnswer> {
  const { name, dueOn, mandate, ...debit } = validated(Debit, given);
  const number = hash('sha256', name).slice(0, 6).toUpperCase();
  return simulator.emit({
    ...debit,
    type: 'debit.announced',
    dueOn: dueOn ?? addDays(dayOf(simulator.clock.now()), DEBIT_NOTICE_DAYS),
    creditorId: `FR00ZZZ${number}`,
    creditorName: name,
    mandate: mandate ?? `RUM-${number}`,
  });
}

/** A phone's wallet asks for a token, and gets one if the bank approves. */
export async function addToWallet(
  simulator: Simulator,
  cardId: string,
): Promise<EventAnswer> {
  const cardToken = cardTokenOf(cardId);
  const answer = await simulator.emit({ type: 'wallet.request', cardToken });
  if (answer.approved) {
    await simulator.emit({
      type: 'wallet.status',
      cardToken,
      tokenized: true,
      at: simulator.clock.now().toISOString(),
    });
  }
  return answer;
}
