import type {
  AutoSaving,
  SavingsAccount,
  SavingsMove,
} from '@galet/contract/api';
import type { Reader, Tx } from '../bank';
import { newId } from '../db/ids';
import { availableCents, findAccount, type Account } from '../ledger/accounts';
import {
  openCustomerBooks,
  type Books,
  type CustomerBooks,
} from '../ledger/Books';
import { newAccount } from '../ledger/newAccount';
import { saveOption } from '../plans/optionRows';
import { dayOf } from '../time/paris';
import { nextAutoSaving, nextYearEnd } from './calendar';
import { accruedCentsUntil, rateOn } from './interest';
import { moveWhatFits, payInterest, roomCents } from './moves';
import { refuse } from './refusals';

function presentSavings(
  savings: Account,
  auto: SavingsAccount['auto'],
  now: Date,
): SavingsAccount {
  const today = dayOf(now);
  return {
    id: savings.id,
    userId: savings.customerId,
    iban: savings.iban,
    kind: 'savings',
    balanceCents: savings.balanceCents,
    currency: 'EUR',
    planCode: savings.planCode,
    rateBps: rateOn(today),
    status: 'open',
    accruedCents: accruedCentsUntil(savings, today),
    roomCents: roomCents(savings),
    auto,
  };
}

async function autoSavingOf(
  { db }: Reader,
  customerId: string,
): Promise<SavingsAccount['auto']> {
  const { autoCents, autoDay, autoAt } =
    (await db
      .selectFrom('savings')
      .selectAll()
      .where('id', '=', customerId)
      .executeTakeFirst()) ?? {};
  return autoCents && autoDay && autoAt
    ? { amountCents: autoCents, dayOfMonth: autoDay, nextOn: dayOf(autoAt) }
    : null;
}

export async function findSavings(
  reader: Reader,
  customerId: string,
): Promise<SavingsAccount | null> {
  const [savings, auto] = await Promise.all([
    findAccount(reader, customerId, 'savings'),
    autoSavingOf(reader, customerId),
  ]);
  return savings?.status === 'open'
    ? presentSavings(savings, auto, reader.now)
    : null;
}

export async function savingsOf(
  reader: Reader,
  customerId: string,
): Promise<SavingsAccount> {
  const savings = await findSavings(reader, customerId);
  if (!savings) {
    throw refuse('no_savings');
  }
  return savings;
}

async function lockSavings(
  tx: Tx,
  customerId: string,
): Promise<CustomerBooks & { savings: Account }> {
  const locked = await openCustomerBooks(tx, customerId);
  const savings = locked.books.openSavings(customerId);
  if (!savings) {
    throw refuse('no_savings');
  }
  return { ...locked, savings };
}

export async function openSavings(
  tx: Tx,
  customerId: string,
): Promise<SavingsAccount> {
  const { books, account } = await openCustomerBooks(tx, customerId);
  if (!books.openSavings(customerId)) {
    tx.write(
      tx.db
        .insertInto('accounts')
        .values(newAccount(tx, customerId, 'savings', account.planCode))
        .onConflict(conflict =>
          conflict
            .columns(['customerId', 'kind'])
            .doUpdateSet({ status: 'open', closedOn: null }),
        ),
      tx.db
        .insertInto('savings')
        .values({ id: customerId, interestAt: nextYearEnd(tx.now) }),
    );
    tx.announce(customerId, 'savings', 'account', 'plan');
  }
  return savingsOf(tx, customerId);
}

export interface CheckedMove extends SavingsMove {
  books: Books;
  savings: Account;
  auto: SavingsAccount['auto'];
}

export async function checkMove(
  tx: Tx,
  customerId: string,
  move: SavingsMove,
): Promise<CheckedMove> {
  const [{ books, account, savings }, auto] = await Promise.all([
    lockSavings(tx, customerId),
    autoSavingOf(tx, customerId),
  ]);
  const movable = Math.max(
    availableCents(move.direction === 'in' ? account : savings),
    0,
  );
  if (move.amountCents > movable) {
    throw refuse('insufficient_funds', movable);
  }
  if (move.direction === 'in' && move.amountCents > roomCents(savings)) {
    throw refuse('savings_cap', roomCents(savings));
  }
  return { ...move, books, savings, auto };
}

export async function moveSavings(
  tx: Tx,
  { books, savings, auto, direction, amountCents }: CheckedMove,
): Promise<SavingsAccount> {
  const isIn = direction === 'in';
  moveWhatFits(
    books,
    savings.customerId,
    isIn ? amountCents : -amountCents,
    `savings:${newId()}`,
    isIn ? 'to_savings' : 'from_savings',
  );
  books.save();
  return presentSavings(savings, auto, tx.now);
}

export async function setAutoSaving(
  tx: Tx,
  customerId: string,
  auto: AutoSaving | null,
): Promise<SavingsAccount> {
  await lockSavings(tx, customerId);
  const before = await autoSavingOf(tx, customerId);
  // A new amount for the same day leaves that day's run in place.
  const keepsItsDay = before?.dayOfMonth === auto?.dayOfMonth;
  await tx.db
    .updateTable('savings')
    .set({
      autoCents: auto && auto.amountCents,
      autoDay: auto && auto.dayOfMonth,
      autoAt: keepsItsDay
        ? undefined
        : auto && nextAutoSaving(auto.dayOfMonth, tx.now),
    })
    .where('id', '=', customerId)
    .execute();
  tx.announce(customerId, 'savings', 'coach');
  return savingsOf(tx, customerId);
}

/** Pays the interest earned so far and moves everything to the current account. */
export async function windUpSavings(
  books: Books,
  savings: Account,
): Promise<void> {
  const { tx } = books;
  const { customerId } = savings;
  const today = dayOf(tx.now);
  const cause = newId();
  payInterest(
    books,
    savings,
    accruedCentsUntil(savings, today),
    `interest:${cause}`,
    today,
  );
  moveWhatFits(
    books,
    customerId,
    -savings.balanceCents,
    `savings:${cause}`,
    'from_savings',
  );
  books.save();
  tx.write(
    tx.db
      .updateTable('accounts')
      .set({ status: 'closed', closedOn: today })
      .where('id', '=', savings.id),
    tx.db.deleteFrom('savings').where('id', '=', customerId),
  );
  await saveOption(tx, customerId, 'round_up', false);
  tx.announce(customerId, 'savings', 'account', 'coach');
}

export async function closeSavings(tx: Tx, customerId: string): Promise<void> {
  const { books, savings } = await lockSavings(tx, customerId);
  await windUpSavings(books, savings);
}
