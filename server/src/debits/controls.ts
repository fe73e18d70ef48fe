import type { CreditorRule, Mandate } from '@galet/contract/api';
import { TERMS } from '@galet/contract/terms';
import type { Tx } from '../bank';
import { updateRows } from '../db/bulk';
import { refusals } from '../http/Refusal';
import { found } from '../http/refusals';
import { openBooks } from '../ledger/Books';
import { collectOwedFee } from '../plans/owedFee';
import { dayOf } from '../time/paris';
import { returnDebit, SETTLE_DEBIT } from './collection';
import { debitOf, listMandates } from './list';
import { refundableUntil, type Debit } from './rules';

const refuse = refusals({
  debit_not_upcoming: {
    status: 409,
    en: 'This debit is no longer ahead. If it was paid, you can take a refund.',
    fr: 'Ce prélèvement n’est plus à venir. S’il a été payé, vous pouvez vous faire rembourser.',
  },
  debit_not_refundable: {
    status: 409,
    en: `Only a paid debit can be refunded, within ${TERMS.debitRefundWeeks} weeks. No money moved.`,
    fr: `Seul un prélèvement payé est remboursable, pendant ${TERMS.debitRefundWeeks} semaines. Aucun argent n’a bougé.`,
  },
});

export async function setCreditorRule(
  tx: Tx,
  customerId: string,
  mandateId: string,
  rule: CreditorRule,
): Promise<Mandate> {
  await openBooks(tx, [customerId]);
  const mandate = {
    ...found(
      (await listMandates(tx, customerId)).find(({ id }) => id === mandateId),
    ),
    ...rule,
  };
  await tx.db
    .updateTable('mandates')
    .set({ blocked: mandate.blocked, capCents: mandate.capCents })
    .where('customerId', '=', customerId)
    .where('creditorId', '=', mandate.creditorId)
    .execute();
  tx.announce(customerId, 'debits', 'transfers', 'coach');
  return mandate;
}

export async function refuseDebit(
  tx: Tx,
  customerId: string,
  id: string,
): Promise<Debit> {
  await openBooks(tx, [customerId]);
  const debit = await debitOf(tx, id);
  if (debit.status !== 'upcoming') {
    throw refuse('debit_not_upcoming');
  }
  const ending = returnDebit(tx, debit, 'refused');
  tx.write(...updateRows('debits', [ending]));
  tx.announce(customerId, 'debits', 'transfers', 'coach');
  return { ...debit, ...ending };
}

export async function refundDebit(
  tx: Tx,
  customerId: string,
  id: string,
): Promise<Debit> {
  const books = await openBooks(tx, [customerId]);
  const account = books.current(customerId);
  const debit = await debitOf(tx, id);
  const { reference, amountCents, transactionId } = debit;
  if (!refundableUntil(debit, dayOf(tx.now))) {
    throw refuse('debit_not_refundable');
  }
  const paid = await tx.db
    .selectFrom('transactions')
    .select(['merchant', 'label', 'category'])
    .where('id', '=', transactionId)
    .executeTakeFirstOrThrow();
  const key = `debit-refund:${reference}`;
  books.book(key, account, 'sepa_settlement', {
    ...paid,
    kind: 'refund',
    amountCents,
    refundOfId: transactionId,
  });
  collectOwedFee(books, account, key);
  books.save(...updateRows('debits', [{ id, status: 'refunded' }]));
  tx.enqueue(SETTLE_DEBIT, { reference, outcome: 'refunded', reason: 'MD06' });
  tx.announce(customerId, 'debits');
  return { ...debit, status: 'refunded' };
}

export async function returnUpcomingDebits(
  tx: Tx,
  customerId: string,
): Promise<void> {
  const debits = await tx.db
    .selectFrom('debits')
    .selectAll()
    .where('customerId', '=', customerId)
    .where('runAt', 'is not', null)
    .execute();
  tx.write(
    ...updateRows(
      'debits',
      debits.map(debit => returnDebit(tx, debit, 'account_closed')),
    ),
  );
}
