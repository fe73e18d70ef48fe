import { basisPointsOf, shareOf } from '@galet/contract/money';
import type { Books } from '../../ledger/Books';
import type { TransactionRow } from '../../ledger/tables';
import type { Payment } from '../tables';
import type { PaymentCase } from './Workbench';

/** What is authorised and neither captured nor reversed, in the payment's currency. */
function outstandingAmount(payment: Payment): number {
  return payment.closed
    ? 0
    : Math.max(
        payment.authorizedAmount -
          payment.reversedAmount -
          payment.capturedAmount,
        0,
      );
}

export function capturedFeeCents(payment: Payment): number {
  return basisPointsOf(payment.capturedCents, payment.feeBps);
}

/** Brings the hold, the limit's usage and the customer's row into line with the payment's totals. */
export function settle(
  books: Books,
  { payment, account, card, row }: PaymentCase,
  ifNothingLeft: TransactionRow['failure'],
): void {
  const outstanding = outstandingAmount(payment);
  const outstandingCents =
    outstanding > 0
      ? shareOf(payment.authorizedCents, outstanding, payment.authorizedAmount)
      : 0;
  const totalCents = payment.capturedCents + outstandingCents;
  const feeCents = basisPointsOf(totalCents, payment.feeBps);
  const heldCents = outstandingCents + feeCents - capturedFeeCents(payment);

  books.add(account, 'heldCents', heldCents - payment.heldCents);
  if (payment.countsUntil > card.usageAt) {
    card[`${payment.limitKind}UsedCents`] += totalCents - payment.countedCents;
  }
  payment.heldCents = heldCents;
  payment.countedCents = totalCents;
  payment.expiresAt = outstanding > 0 ? payment.expiresAt : null;

  const amount = payment.capturedAmount + outstanding;
  if (row && amount > 0) {
    books.journal.revise(row, {
      status: outstanding > 0 ? 'pending' : 'booked',
      bookedAt: outstanding > 0 ? null : (row.bookedAt ?? books.tx.now),
      amountCents: 0 - totalCents,
      feeCents,
      conversion: row.conversion && { ...row.conversion, amount },
      failure: null,
    });
  } else if (row && row.status !== 'failed') {
    books.journal.revise(row, {
      status: 'failed',
      bookedAt: null,
      feeCents: 0,
      failure: ifNothingLeft,
    });
  }
}
