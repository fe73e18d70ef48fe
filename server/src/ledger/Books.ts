import type { Insertable } from 'kysely';
import type { Tx } from '../bank';
import { insertRows, updateRows } from '../db/bulk';
import { inOrder, type Statement } from '../db/statements';
import { refusals } from '../http/Refusal';
import { found } from '../http/refusals';
import { dayOf } from '../time/paris';
import { lockAccounts, type Account, type Customers } from './accounts';
import { nudgeClosing } from './followUps';
import { Journal, newRow, type Movement } from './Journal';
import type { House, LedgerTables, TransactionRow } from './tables';

export type Leg =
  | {
      account: Account;
      cents: number;
      transactionId: string;
      feeCents?: number;
    }
  | { house: House; cents: number };

/**
 * The ledger's one writer. It works in memory on locked accounts, so each rule sees the effect
 * of the last, and `save` then writes any number of entries in a fixed number of statements.
 */
export class Books {
  readonly journal = new Journal();
  private readonly byOwner = new Map<string, Account>();
  private readonly changed = new Set<Account>();
  private entries: LedgerTables['entries'][] = [];
  private postings: Insertable<LedgerTables['postings']>[] = [];

  constructor(
    readonly tx: Tx,
    readonly accounts: Account[],
  ) {
    accounts.forEach(account =>
      this.byOwner.set(account.kind + account.customerId, account),
    );
  }

  current(customerId: string): Account {
    return found(this.byOwner.get('current' + customerId));
  }

  openSavings(customerId: string): Account | undefined {
    const savings = this.byOwner.get('savings' + customerId);
    return savings?.status === 'open' ? savings : undefined;
  }

  /** The account that can take a payment to this IBAN. */
  payableAt(iban: string): Account | undefined {
    return this.accounts.find(
      account =>
        account.iban === iban &&
        account.kind === 'current' &&
        account.status !== 'closed',
    );
  }

  add(
    account: Account,
    field: 'heldCents' | 'owedCents' | 'interestBasis',
    amount: number,
  ): void {
    if (amount !== 0) {
      account[field] += amount;
      this.changed.add(account);
    }
  }

  /** `key` comes from the cause. The database refuses a key used twice, and legs that do not add up to zero. */
  post(key: string, legs: Leg[]): void {
    const today = dayOf(this.tx.now);
    const postedOn = dayOf(this.tx.clock.now());
    this.entries.push({ key });
    for (const leg of legs.filter(({ cents }) => cents !== 0)) {
      const own = 'account' in leg ? leg : undefined;
      if (own) {
        own.account.balanceCents += leg.cents;
        this.changed.add(own.account);
      }
      this.postings.push({
        entryKey: key,
        accountId: own?.account.id,
        customerId: own?.account.customerId,
        house: 'house' in leg ? leg.house : null,
        transactionId: own?.transactionId,
        amountCents: leg.cents,
        feeCents: own?.feeCents ?? 0,
        // A sealed statement never changes.
        valueDay:
          own && own.account.unsealedFrom > today
            ? own.account.unsealedFrom
            : today,
        postedOn,
      });
    }
  }

  /** Books a movement between a customer and the bank. */
  book(
    key: string,
    account: Account,
    house: House,
    movement: Movement,
  ): TransactionRow {
    const row = this.journal.add(newRow(account, this.tx.now, movement));
    this.post(key, [
      { account, cents: row.amountCents, transactionId: row.id },
      { house, cents: -row.amountCents },
    ]);
    return row;
  }

  /** Books a movement between two customer accounts, and gives the first one's row. */
  bookBetween(
    key: string,
    from: Account,
    debit: Movement,
    to: Account,
    credit: Omit<Movement, 'amountCents'>,
  ): TransactionRow {
    const paid = this.journal.add(newRow(from, this.tx.now, debit));
    const received = this.journal.add(
      newRow(to, this.tx.now, { ...credit, amountCents: -debit.amountCents }),
    );
    this.post(key, [
      { account: from, cents: paid.amountCents, transactionId: paid.id },
      { account: to, cents: received.amountCents, transactionId: received.id },
    ]);
    return paid;
  }

  /** Writes everything, then the caller's own rows. */
  save(...others: Statement[]): void {
    const { tx } = this;
    const balances = Array.from(this.changed, account => {
      const {
        id,
        customerId,
        balanceCents,
        heldCents,
        owedCents,
        interestBasis,
      } = account;
      tx.announce(
        customerId,
        'account',
        account.kind === 'savings' ? 'savings' : 'coach',
      );
      if (account.kind === 'current' && account.status !== 'open') {
        nudgeClosing(tx, customerId);
      }
      return { id, balanceCents, heldCents, owedCents, interestBasis };
    });
    tx.write(
      ...insertRows('entries', this.entries),
      ...insertRows('postings', this.postings),
      ...updateRows('accounts', balances),
      ...this.journal.takeWrites(tx),
      ...others,
    );
    this.changed.clear();
    this.entries = [];
    this.postings = [];
  }
}

export async function openBooks(tx: Tx, customers: Customers): Promise<Books> {
  const [accounts] = await inOrder(tx, [lockAccounts(customers)]);
  return new Books(tx, accounts);
}

const refuse = refusals({
  account_closed: {
    status: 409,
    en: 'Your account is closed.',
    fr: 'Votre compte est clôturé.',
  },
});

export function requireNotClosed(account: Account): void {
  if (account.status === 'closed') {
    throw refuse('account_closed');
  }
}

export interface CustomerBooks {
  books: Books;
  account: Account;
}

/** Locks one customer, whose account must not be closed. */
export async function openCustomerBooks(
  tx: Tx,
  customerId: string,
): Promise<CustomerBooks> {
  const books = await openBooks(tx, [customerId]);
  const account = books.current(customerId);
  requireNotClosed(account);
  return { books, account };
}
