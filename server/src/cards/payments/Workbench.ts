import { sql } from 'kysely';
import { raiseAlerts, type NewAlert } from '../../alerts/raise';
import type { Tx } from '../../bank';
import { anyOf, insertRows, updateRows } from '../../db/bulk';
import { inOrder } from '../../db/statements';
import {
  lockAccounts,
  type Account,
  type Customers,
} from '../../ledger/accounts';
import { Books } from '../../ledger/Books';
import type { TransactionRow } from '../../ledger/tables';
import type { Payment } from '../tables';
import { cardStates, type CardState } from '../usage';

/** One payment, with everything that its events touch. */
export interface PaymentCase {
  payment: Payment;
  account: Account;
  card: CardState;
  cards: CardState[];
  row: TransactionRow | undefined;
}

/** A batch of payments in memory: read once under the customers' locks, and written once. */
export class Workbench {
  readonly alerts: NewAlert[] = [];
  private readonly byToken = new Map<string | null, CardState>();
  private readonly byCustomer = new Map<string, CardState[]>();
  private readonly stored = new Map<string, PaymentCase>();
  private readonly started = new Map<string, PaymentCase>();
  private readonly strangers = new Set<string>();

  private constructor(
    readonly books: Books,
    cards: CardState[],
  ) {
    for (const card of cards) {
      this.byToken.set(card.token, card);
      this.byCustomer.set(card.customerId, [
        ...(this.byCustomer.get(card.customerId) ?? []),
        card,
      ]);
    }
  }

  static async open(
    tx: Tx,
    customers: Customers,
    paymentIds: string[],
  ): Promise<Workbench> {
    const known = sql<Payment>`select * from card_payments where id = ${anyOf(paymentIds)}`;
    const [accounts, cards, payments = []] = await inOrder(tx, [
      lockAccounts(customers),
      cardStates(customers, tx.now),
      ...(paymentIds.length > 0 ? [known] : []),
    ]);
    const rowIds = payments.flatMap(payment => payment.transactionId ?? []);
    const rows =
      rowIds.length > 0
        ? await tx.db
            .selectFrom('transactions')
            .selectAll()
            .where('id', '=', anyOf(rowIds))
            .execute()
        : [];

    const bench = new Workbench(new Books(tx, accounts), cards);
    for (const payment of payments) {
      const card = cards.find(({ id }) => id === payment.cardId);
      if (card) {
        bench.stored.set(
          payment.id,
          bench.caseFor(
            payment,
            card,
            rows.find(row => row.id === payment.transactionId),
          ),
        );
      } else {
        bench.strangers.add(payment.id);
      }
    }
    return bench;
  }

  cardWithToken(token: string): CardState | undefined {
    return this.byToken.get(token);
  }

  find(paymentId: string): PaymentCase | undefined {
    return this.stored.get(paymentId) ?? this.started.get(paymentId);
  }

  /** The payment exists, on a card of none of these customers. */
  isSomeoneElses(paymentId: string): boolean {
    return this.strangers.has(paymentId);
  }

  start(payment: Payment, card: CardState): PaymentCase {
    const started = this.caseFor(payment, card, undefined);
    this.started.set(payment.id, started);
    return started;
  }

  async save(): Promise<void> {
    const { tx } = this.books;
    const stored = [...this.stored.values()];
    const started = [...this.started.values()];
    const usage = Array.from(
      new Set([...stored, ...started].map(({ card }) => card)),
      card => {
        const { id, paymentUsedCents, withdrawalUsedCents, usageAt } = card;
        tx.announce(card.customerId, 'cards');
        return { id, paymentUsedCents, withdrawalUsedCents, usageAt };
      },
    );
    this.books.save(
      ...insertRows(
        'cardPayments',
        started.map(({ payment }) => payment),
      ),
      ...updateRows(
        'cardPayments',
        stored.map(({ payment }) => payment),
      ),
      ...updateRows('cards', usage),
    );
    await raiseAlerts(tx, ...this.alerts);
  }

  private caseFor(
    payment: Payment,
    card: CardState,
    row: TransactionRow | undefined,
  ): PaymentCase {
    const cards = this.byCustomer.get(payment.customerId) ?? [];
    return {
      payment,
      card,
      cards,
      row,
      account: this.books.current(payment.customerId),
    };
  }
}
