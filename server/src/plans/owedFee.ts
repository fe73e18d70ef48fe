import { availableCents, type Account } from '../ledger/accounts';
import type { Books } from '../ledger/Books';

export function chargeFee(
  books: Books,
  account: Account,
  cents: number,
  key: string,
): void {
  books.book(key, account, 'fees', {
    kind: 'fee',
    category: 'taxes_fees',
    title: 'plan_fee',
    amountCents: -cents,
  });
}

/** Called after each credit, with that credit's key. */
export function collectOwedFee(
  books: Books,
  account: Account,
  creditKey: string,
): void {
  const cents = Math.min(account.owedCents, availableCents(account));
  if (cents > 0) {
    books.add(account, 'owedCents', -cents);
    chargeFee(books, account, cents, `owed-fee:${creditKey}`);
    books.tx.announce(account.customerId, 'plan');
  }
}
