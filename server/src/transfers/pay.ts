import { sql } from 'kysely';
import { newId } from '../db/ids';
import type { Job } from '../jobs/job';
import {
  availableCents,
  type Account,
  type Customers,
} from '../ledger/accounts';
import type { Books } from '../ledger/Books';
import { isOurIban } from '../ledger/ibans';
import type { Movement } from '../ledger/Journal';
import { collectOwedFee } from '../plans/owedFee';
import { after } from '../time/clock';
import { dayOfMonthOf } from '../time/days';
import { categoryFor } from '../transactions/categories';
import { UNSCHEDULED, type Schedule } from './schedule';
import type { PayeeRow, TransferFailure, TransferRow } from './tables';

export const SEND_PAYOUT: Job<{ transferId: string }> = {
  name: 'send-payout',
  idOf: ({ transferId }) => transferId,
};
export const ASK_AGAIN_AFTER = { minutes: 2 };

/** The customer, and the payee too if they bank with Galet: both are locked at once. */
export function payerAndPayee(
  customerId: string,
  payeeId: string | null,
): Customers {
  return sql`select ${customerId}::uuid union all
    select accounts.customer_id from payees join accounts using (iban) where payees.id = ${payeeId}`;
}

export function draftTransfer(
  account: Account,
  payee: PayeeRow,
  terms: Schedule & Pick<TransferRow, 'amountCents' | 'label'>,
  now: Date,
): TransferRow {
  return {
    ...terms,
    ...UNSCHEDULED,
    id: newId(),
    customerId: account.customerId,
    accountId: account.id,
    payeeId: payee.id,
    payeeName: payee.name,
    iban: payee.iban,
    anchorDay: dayOfMonthOf(terms.executeOn),
    status: 'draft',
    orderId: null,
    transactionId: null,
    failure: null,
    acceptedWarnings: [],
    createdAt: now,
    sentAt: null,
    askAt: null,
  };
}

export function obstacleTo(
  books: Books,
  { customerId, amountCents, iban }: TransferRow,
): Exclude<TransferFailure, 'rejected'> | null {
  if (isOurIban(books.tx.settings, iban) && !books.payableAt(iban)) {
    return 'no_such_account';
  }
  return amountCents > availableCents(books.current(customerId))
    ? 'insufficient_funds'
    : null;
}

/** Moves the money, and gives the transfer as it then stands: done, sent or failed. */
export function pay(
  books: Books,
  transfer: TransferRow,
  payerName: string,
): TransferRow {
  const { id, customerId, amountCents, payeeName, label } = transfer;
  const failure = obstacleTo(books, transfer);
  if (failure) {
    return { ...transfer, ...UNSCHEDULED, status: 'failed', failure };
  }
  const { tx } = books;
  const account = books.current(customerId);
  const left = { ...transfer, ...UNSCHEDULED, sentAt: tx.now };
  const debit: Movement = {
    kind: 'transfer_out',
    amountCents: -amountCents,
    merchant: payeeName,
    label,
    category: categoryFor(account, { name: payeeName, label }, 'transfers'),
    sourceId: id,
  };

  const recipient = books.payableAt(transfer.iban);
  if (recipient) {
    const key = `transfer:${id}`;
    const row = books.bookBetween(key, account, debit, recipient, {
      kind: 'transfer_in',
      category: 'income',
      merchant: payerName,
      label,
    });
    collectOwedFee(books, recipient, key);
    return { ...left, status: 'done', transactionId: row.id };
  }
  const row = books.book(`payout:${id}`, account, 'sepa_settlement', debit);
  tx.enqueue(SEND_PAYOUT, { transferId: id });
  return {
    ...left,
    status: 'sent',
    transactionId: row.id,
    askAt: after(tx.clock.now(), ASK_AGAIN_AFTER),
  };
}
