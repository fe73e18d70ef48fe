import { sql } from 'kysely';
import { TERMS } from '@galet/contract/terms';
import { anyOf } from '../../db/bulk';
import { freshRates, toEuroCents } from '../../exchange/rates';
import type { Rate } from '../../exchange/rateSource';
import { customersWithOption } from '../../plans/optionRows';
import type { PaymentEvent } from '../../processor/events';
import type { EventHandler } from '../../processor/inbox';
import { moveWhatFits } from '../../savings/moves';
import { after } from '../../time/clock';
import { feeBpsFor } from '../authorize';
import type { Payment } from '../tables';
import type { CardState } from '../usage';
import { EFFECTS, type PricedEvent } from './effects';
import { Workbench, type PaymentCase } from './Workbench';
import { withItsPurchase } from './refundMatching';

const CASH_CODES = ['6010', '6011'];

function newPayment(
  { books }: Workbench,
  card: CardState,
  event: PaymentEvent,
): Payment {
  const limitKind = CASH_CODES.includes(event.mcc) ? 'withdrawal' : 'payment';
  return {
    id: event.paymentId,
    cardId: card.id,
    customerId: card.customerId,
    transactionId: null,
    countsUntil: after(books.tx.now, {
      hours: TERMS[`${limitKind}WindowHours`],
    }),
    expiresAt: null,
    authorizedAmount: 0,
    authorizedCents: 0,
    reversedAmount: 0,
    capturedAmount: 0,
    capturedCents: 0,
    refundedAmount: 0,
    refundedFeeCents: 0,
    roundedCents: 0,
    heldCents: 0,
    countedCents: 0,
    feeBps: feeBpsFor(books.current(card.customerId).planCode, event.currency),
    holdDays: TERMS.holdDays,
    closed: false,
    limitKind,
    currency: event.currency,
    decision: null,
  };
}

function price(event: PaymentEvent, rates: Rate[]): PricedEvent {
  const { amount, currency } = event;
  if (currency === 'EUR') {
    return { event, cents: amount, conversion: null };
  }
  const rate = rates.find(candidate => candidate.currency === currency);
  const unratedCents = amount > 0 ? event.euroCents : 0;
  return {
    event,
    cents: rate ? toEuroCents(amount, rate) : unratedCents,
    conversion: {
      amount,
      currency,
      rate: rate?.rate ?? null,
      rateDay: rate?.day ?? null,
    },
  };
}

function mayBook({ type }: PaymentEvent): boolean {
  return type === 'card.capture' || type === 'card.reversal';
}

function roundUp(
  { books }: Workbench,
  { payment, row }: PaymentCase,
  event: PaymentEvent,
): void {
  if (row?.kind === 'card' && row.status === 'booked') {
    const missing =
      ((100 - (payment.capturedCents % 100)) % 100) - payment.roundedCents;
    payment.roundedCents += moveWhatFits(
      books,
      payment.customerId,
      missing,
      `round-up:${event.id}`,
      'round_up',
    );
  }
}

export const applyPaymentEvents: EventHandler<PaymentEvent> = async (
  tx,
  given,
) => {
  const events = await Promise.all(
    given.map(event => withItsPurchase(tx, event)),
  );
  const paymentIds = events
    .filter(event => !tx.firstTry || event.type !== 'card.authorization')
    .map(event => event.paymentId);
  const bench = await Workbench.open(
    tx,
    sql`select customer_id from cards where token = ${anyOf(events.map(event => event.cardToken))}`,
    paymentIds,
  );
  const rates = events.some(event => event.currency !== 'EUR')
    ? (await freshRates(tx.now).execute(tx.db)).rows
    : [];
  const roundingUp = events.some(mayBook)
    ? await customersWithOption(
        tx,
        'round_up',
        bench.books.accounts.map(account => account.customerId),
      )
    : [];

  const verdicts = events.map(event => {
    const card = bench.cardWithToken(event.cardToken);
    if (!card) {
      return 'unknown_card';
    }
    if (bench.isSomeoneElses(event.paymentId)) {
      return 'payment_mismatch';
    }
    const subject =
      bench.find(event.paymentId) ??
      bench.start(newPayment(bench, card, event), card);
    if (
      subject.payment.customerId !== card.customerId ||
      subject.payment.currency !== event.currency
    ) {
      return 'payment_mismatch';
    }
    const verdict = EFFECTS[event.type](bench, subject, price(event, rates));
    if (mayBook(event) && roundingUp.includes(card.customerId)) {
      roundUp(bench, subject, event);
    }
    return verdict;
  });
  await bench.save();
  return verdicts;
};
