import type { Tx } from '../bank';
import type { Job } from '../jobs/job';

/** Spending that is new or has changed, for the coach to weigh after the payment is answered. */
export const SPENDING_CHANGED: Job<{ transactionIds: string[] }> = {
  name: 'spending-changed',
};

export const MONEY_RECEIVED: Job<{ transactionIds: string[] }> = {
  name: 'money-received',
};

/** Money moved on an account that is closing or closed. */
export const CLOSING_CHANGED: Job<{ customerId: string }> = {
  name: 'closing-changed',
};

/** In due work the closing falls due too, at that same instant; a job would run at today's date. */
export function nudgeClosing(tx: Tx, customerId: string): void {
  if (tx.backdated) {
    tx.write(
      tx.db
        .updateTable('closings')
        .set({ retryAt: tx.now })
        .where('id', '=', customerId),
    );
  } else {
    tx.enqueue(CLOSING_CHANGED, { customerId });
  }
}
