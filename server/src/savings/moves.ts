import { TERMS } from '@galet/contract/terms';
import { availableCents, type Account } from '../ledger/accounts';
import type { Books } from '../ledger/Books';
import { collectOwedFee } from '../plans/owedFee';
import { dayOf } from '../time/paris';
import type { Title } from '../transactions/titles';
import { UNITS_PER_CENT, unitsPerCentUntil } from './interest';

/** The cap binds deposits only: interest may pass it. */
export function roomCents({
  balanceCents,
}: Pick<Account, 'balanceCents'>): number {
  return Math.max(TERMS.savingsCapCents - balanceCents, 0);
}

/** Moves up to `cents` into savings, or out if negative, and gives what it moved. */
export function moveWhatFits(
  books: Books,
  customerId: string,
  cents: number,
  key: string,
  title: Title,
): number {
  const current = books.current(customerId);
  const savings = books.openSavings(customerId);
  if (!savings) {
    return 0;
  }
  const mostIn = Math.max(
    Math.min(availableCents(current), roomCents(savings)),
    0,
  );
  const moved = Math.max(Math.min(cents, mostIn), -savings.balanceCents);
  if (moved === 0) {
    return 0;
  }
  const movement = { kind: 'savings', category: 'savings', title } as const;
  books.bookBetween(
    key,
    current,
    { ...movement, amountCents: -moved },
    savings,
    movement,
  );
  books.add(
    savings,
    'interestBasis',
    moved * unitsPerCentUntil(dayOf(books.tx.now)),
  );
  if (moved < 0) {
    collectOwedFee(books, current, key);
  }
  return moved;
}

/** Pays interest that itself starts earning on `earningFrom`. */
export function payInterest(
  books: Books,
  savings: Account,
  cents: number,
  key: string,
  earningFrom: string,
): void {
  if (cents > 0) {
    books.book(key, savings, 'interest', {
      kind: 'interest',
      category: 'income',
      title: 'interest',
      amountCents: cents,
    });
    books.add(
      savings,
      'interestBasis',
      cents * (UNITS_PER_CENT + unitsPerCentUntil(earningFrom)),
    );
  }
}
