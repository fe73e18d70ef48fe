import type {
  CategoryCorrection,
  TransactionDetail,
} from '@galet/contract/api';
import { isSpending } from '@galet/contract/categories';
import type { Language } from '@galet/contract/language';
import type { Reader, Tx } from '../bank';
import { shownDigits } from '../cards/list';
import { updateRows } from '../db/bulk';
import { refusals } from '../http/Refusal';
import { openBooks } from '../ledger/Books';
import type { TransactionRow } from '../ledger/tables';
import { keepCategory } from './categories';
import { presentTransaction } from './present';

const refuse = refusals({
  not_spending: {
    status: 422,
    en: 'Only spending has a category that you can change.',
    fr: 'Seules les dépenses ont une catégorie modifiable.',
  },
});

function rowOf({ db }: Reader, id: string): Promise<TransactionRow> {
  return db
    .selectFrom('transactions')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

export async function transactionDetail(
  reader: Reader,
  id: string,
  language: Language,
): Promise<TransactionDetail> {
  const row = await rowOf(reader, id);
  const card = await reader.db
    .selectFrom('cards')
    .select(['id', 'last4', 'status'])
    .where('id', '=', row.sourceId)
    .executeTakeFirst();
  return {
    ...presentTransaction(row, language),
    card: card
      ? {
          id: card.id,
          last4: shownDigits(card),
          active: card.status === 'active',
        }
      : null,
    transferId: row.kind === 'transfer_out' ? row.sourceId : null,
    debitId: row.kind === 'direct_debit' ? row.sourceId : null,
    refundOfId: row.refundOfId,
  };
}

export async function correctCategory(
  tx: Tx,
  customerId: string,
  id: string,
  { category, keepForMerchant }: CategoryCorrection,
): Promise<void> {
  const books = await openBooks(tx, [customerId]);
  const account = books.current(customerId);
  const row = await rowOf(tx, id);
  if (!isSpending(row.category)) {
    throw refuse('not_spending');
  }
  const refunds = await tx.db
    .selectFrom('transactions')
    .selectAll()
    .where('refundOfId', '=', id)
    .execute();
  [row, ...refunds].forEach(each => books.journal.revise(each, { category }));
  const kept =
    keepForMerchant && row.merchant
      ? [
          {
            id: account.id,
            keptCategories: keepCategory(account, row.merchant, category),
          },
        ]
      : [];
  books.save(...updateRows('accounts', kept));
}
