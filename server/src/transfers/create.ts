import type { NewTransfer } from '@galet/contract/api';
import { sumOf } from '@galet/contract/money';
import { TERMS } from '@galet/contract/terms';
import type { Prompt, Warning } from '../auth/confirmation';
import type { Bank, Tx } from '../bank';
import { fullName } from '../customers/customers';
import { requireNoHold } from '../customers/holds';
import { insertRows, updateRows } from '../db/bulk';
import { availableCents } from '../ledger/accounts';
import { openBooks, requireNotClosed, type Books } from '../ledger/Books';
import { checkName, nameWarnings } from '../payees/nameCheck';
import { capLeftCents, payeeOf, updatePayee } from '../payees/payees';
import { dayOf, instantOf } from '../time/paris';
import { scheduledTransfersOf } from './orders';
import { draftTransfer, obstacleTo, pay, payerAndPayee } from './pay';
import { transferPrompt } from './prompt';
import { refuse } from './refusals';
import { readSchedule, waitingFor } from './schedule';
import type { PayeeRow, TransferRow } from './tables';

export interface CheckedTransfer {
  books: Books;
  transfer: TransferRow;
  payee: PayeeRow;
  payerName: string;
  prompt: Prompt;
}

const SCAM_WARNING: Warning = {
  code: 'possible_scam',
  en: 'This is a large sum for a payee you have just added. If someone is urging you on, even in Galet’s name, stop: it may be a scam.',
  fr: 'C’est une somme importante pour un bénéficiaire tout juste ajouté. Si quelqu’un vous presse, même au nom de Galet, arrêtez : c’est peut-être une arnaque.',
};

/** Scheduling is how a scammer would have a victim step round the new-payee cap. */
async function looksLikeAScam(
  tx: Tx,
  transfer: TransferRow,
  { id, cappedUntil }: PayeeRow,
): Promise<boolean> {
  const isEarly = ({ payeeId, executeOn }: TransferRow): boolean =>
    payeeId === id &&
    instantOf(executeOn, TERMS.scheduledRunHour) < cappedUntil;
  if (transfer.mode === 'instant' || !isEarly(transfer)) {
    return false;
  }
  const others = (await scheduledTransfersOf(tx, transfer.customerId)).filter(
    isEarly,
  );
  return (
    sumOf([transfer, ...others], each => each.amountCents) >
    TERMS.newPayeeCapCents
  );
}

function requirePayableNow(
  books: Books,
  transfer: TransferRow,
  payee: PayeeRow,
): void {
  const obstacle = obstacleTo(books, transfer);
  if (obstacle === 'no_such_account') {
    throw refuse(obstacle);
  }
  if (obstacle) {
    throw refuse(obstacle, availableCents(books.current(transfer.customerId)));
  }
  const capLeft = capLeftCents(payee, books.tx.now);
  if (capLeft !== null && transfer.amountCents > capLeft) {
    throw refuse('new_payee_cap', capLeft, payee.cappedUntil);
  }
}

/** Asks again whose the account is, so that the warning to sign is today's. */
export async function refreshNameCheck(
  bank: Bank,
  customerId: string,
  payeeId: string,
): Promise<void> {
  const payee = await payeeOf(bank, customerId, payeeId);
  const nameCheck = await checkName(bank, payee);
  if (
    nameCheck.result !== payee.nameCheck.result ||
    nameCheck.name !== payee.nameCheck.name
  ) {
    await updatePayee(bank, payee.id, { nameCheck });
  }
}

export async function checkTransfer(
  tx: Tx,
  customerId: string,
  request: NewTransfer,
): Promise<CheckedTransfer> {
  const { payeeId, amountCents, label } = request;
  // The lock is sent first, so the two reads see what it waited for.
  const [books, payee, { identity }] = await Promise.all([
    openBooks(tx, payerAndPayee(customerId, payeeId)),
    payeeOf(tx, customerId, payeeId),
    requireNoHold(tx, customerId, 'emergency'),
  ]);
  const account = books.current(customerId);
  requireNotClosed(account);

  const transfer = draftTransfer(
    account,
    payee,
    { ...readSchedule(request, dayOf(tx.now)), amountCents, label },
    tx.now,
  );
  if (transfer.mode === 'instant') {
    requirePayableNow(books, transfer, payee);
  }
  const warnings = [
    ...nameWarnings(payee.nameCheck),
    ...((await looksLikeAScam(tx, transfer, payee)) ? [SCAM_WARNING] : []),
  ];
  transfer.acceptedWarnings = warnings.map(warning => warning.code);
  return {
    books,
    transfer,
    payee,
    payerName: fullName(identity),
    prompt: transferPrompt(transfer, availableCents(account), warnings),
  };
}

export async function createTransfer(
  tx: Tx,
  { books, transfer, payee, payerName }: CheckedTransfer,
): Promise<TransferRow> {
  const isInstant = transfer.mode === 'instant';
  const created = isInstant
    ? pay(books, transfer, payerName)
    : { ...transfer, ...waitingFor(transfer.executeOn, tx.now) };
  const counted =
    isInstant && capLeftCents(payee, tx.now) !== null
      ? transfer.amountCents
      : 0;
  books.save(
    ...insertRows('transfers', [created]),
    ...updateRows('payees', [
      {
        id: payee.id,
        usedAt: tx.now,
        capUsedCents: payee.capUsedCents + counted,
      },
    ]),
  );
  tx.announce(transfer.customerId, 'transfers', 'payees', 'account', 'coach');
  return created;
}
