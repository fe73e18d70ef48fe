import { basisPointsOf, shareOf } from '@galet/contract/money';
import { TERMS } from '@galet/contract/terms';
import type { Books, Leg } from '../../ledger/Books';
import { newRow } from '../../ledger/Journal';
import type { Conversion, TransactionRow } from '../../ledger/tables';
import { collectOwedFee } from '../../plans/owedFee';
import type { PaymentEvent, Verdict } from '../../processor/events';
import { after } from '../../time/clock';
import { monthOf } from '../../time/days';
import { dayOf } from '../../time/paris';
import { categoryFor } from '../../transactions/categories';
import { declineReason } from '../authorize';
import { declineAlert, negativeBalanceAlert } from './alerts';
import { capturedFeeCents, settle } from './settle';
import type { PaymentCase, Workbench } from './Workbench';

const HOME_COUNTRY = 'FR';

/** An event with its amount in euros, at the bank's rate when it has one. */
export interface PricedEvent {
  event: PaymentEvent;
  cents: number;
  conversion: Conversion | null;
}

type Effect = (
  bench: Workbench,
  subject: PaymentCase,
  priced: PricedEvent,
) => Verdict;

function addRow(
  books: Books,
  { account, card, payment, row }: PaymentCase,
  { event, cents, conversion }: PricedEvent,
  feeCents = 0,
): TransactionRow {
  const isRefund = event.type === 'card.refund';
  const purchaseKind =
    payment.limitKind === 'withdrawal' ? 'withdrawal' : 'card';
  return books.journal.add(
    newRow(account, books.tx.now, {
      kind: isRefund ? 'refund' : purchaseKind,
      amountCents: isRefund ? cents : 0 - cents,
      feeCents,
      conversion,
      merchant: event.merchant,
      category:
        row?.category ??
        categoryFor(account, { mcc: event.mcc, name: event.merchant }),
      sourceId: card.id,
      refundOfId: isRefund ? row?.id : null,
    }),
  );
}

/** One purchase is one row, whichever of its events comes first. */
function purchaseRow(
  books: Books,
  subject: PaymentCase,
  priced: PricedEvent,
): TransactionRow {
  subject.row ??= addRow(books, subject, priced);
  subject.payment.transactionId = subject.row.id;
  return subject.row;
}

/** The bank's side of a capture or, with a sign of -1, of a refund. */
function houseLegs(
  { event, cents }: PricedEvent,
  feeCents: number,
  sign: 1 | -1,
): Leg[] {
  return [
    { house: 'card_settlement', cents: sign * event.euroCents },
    { house: 'exchange', cents: sign * (cents - event.euroCents) },
    { house: 'fees', cents: sign * feeCents },
  ];
}

/** The refunded share of the fee that has not been given back yet. */
function takeFeeToReturn({ payment }: PaymentCase): number {
  const { refundedAmount, capturedAmount, refundedFeeCents } = payment;
  const refunded = Math.min(refundedAmount, capturedAmount);
  payment.refundedFeeCents =
    refunded > 0
      ? shareOf(capturedFeeCents(payment), refunded, capturedAmount)
      : 0;
  return payment.refundedFeeCents - refundedFeeCents;
}

const authorize: Effect = ({ books, alerts }, subject, priced) => {
  const { payment, account, card, cards } = subject;
  const { event, cents } = priced;
  const { now } = books.tx;
  const isFirst = event.type === 'card.authorization';
  if (isFirst && payment.decision) {
    return payment.decision === 'approved' ? null : payment.decision;
  }
  // Nothing more can be held. A late authorisation is of what was already captured.
  if (payment.closed) {
    return isFirst ? null : 'payment_closed';
  }
  const reason = declineReason(
    { account, card, cards, month: monthOf(dayOf(now)) },
    {
      kind: payment.limitKind,
      channel: event.channel,
      abroad: event.country !== HOME_COUNTRY,
      euroCents: cents,
      // The fee is rounded on the payment's total, so an increment may cost a cent more than alone.
      feeCents:
        basisPointsOf(payment.countedCents + cents, payment.feeBps) -
        basisPointsOf(payment.countedCents, payment.feeBps),
    },
  );
  if (isFirst) {
    payment.decision = reason ?? 'approved';
    payment.holdDays = event.preauthorization
      ? TERMS.preauthorizationDays
      : TERMS.holdDays;
  }
  // An approved zero-amount check leaves no trace.
  if (!reason && event.amount === 0) {
    return null;
  }
  if (reason && !isFirst) {
    const refused = addRow(books, subject, priced);
    books.journal.revise(refused, {
      status: 'failed',
      bookedAt: null,
      failure: reason,
    });
    alerts.push(declineAlert(refused, cents, reason));
    return reason;
  }
  const row = purchaseRow(books, subject, priced);
  if (reason) {
    alerts.push(declineAlert(row, cents, reason));
  } else {
    payment.authorizedAmount += event.amount;
    payment.authorizedCents += cents;
    payment.expiresAt ??= after(now, { days: payment.holdDays });
  }
  settle(books, subject, reason ?? 'reversed');
  return reason;
};

const reverse: Effect = ({ books }, subject, { event }) => {
  subject.payment.reversedAmount += event.amount;
  subject.payment.closed ||= event.final === true;
  settle(books, subject, 'reversed');
  return null;
};

const capture: Effect = ({ books, alerts }, subject, priced) => {
  const { payment, account } = subject;
  const { event, cents, conversion } = priced;
  const row = purchaseRow(books, subject, priced);
  const feeBefore = capturedFeeCents(payment);
  const wasNegative = account.balanceCents < 0;
  payment.capturedAmount += event.amount;
  payment.capturedCents += cents;
  payment.closed ||= event.final === true;

  const key = `card:${event.id}`;
  const feeCents = capturedFeeCents(payment) - feeBefore;
  books.post(key, [
    { account, cents: -cents - feeCents, feeCents, transactionId: row.id },
    ...houseLegs(priced, feeCents, 1),
  ]);
  books.journal.revise(row, { conversion });
  settle(books, subject, 'reversed');

  // Only when a refund came before this capture.
  const adjustment = takeFeeToReturn(subject);
  if (adjustment !== 0) {
    books.book(`fee-adjustment:${key}`, account, 'fees', {
      kind: 'fee',
      title: 'fee_adjustment',
      category: row.category,
      amountCents: adjustment,
      refundOfId: row.id,
    });
  }
  if (account.balanceCents < 0 && !wasNegative) {
    alerts.push(negativeBalanceAlert(row, account.balanceCents));
  }
  return null;
};

const refund: Effect = ({ books }, subject, priced) => {
  const { account } = subject;
  subject.payment.refundedAmount += priced.event.amount;
  const key = `card:${priced.event.id}`;
  const feeCents = priced.cents > 0 ? takeFeeToReturn(subject) : 0;
  const row = addRow(books, subject, priced, feeCents);
  books.post(key, [
    {
      account,
      cents: priced.cents + feeCents,
      feeCents,
      transactionId: row.id,
    },
    ...houseLegs(priced, feeCents, -1),
  ]);
  collectOwedFee(books, account, key);
  return null;
};

export const EFFECTS: Record<PaymentEvent['type'], Effect> = {
  'card.authorization': authorize,
  'card.increment': authorize,
  'card.reversal': reverse,
  'card.capture': capture,
  'card.refund': refund,
};
