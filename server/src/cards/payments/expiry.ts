import { sql } from 'kysely';
import { anyOf } from '../../db/bulk';
import { dueWork } from '../../due/dueWork';
import { settle } from './settle';
import { Workbench } from './Workbench';

/** An expired hold cannot be raised, but the merchant may still capture it late. */
export const releaseExpiredHolds = dueWork(
  'cardPayments',
  'expiresAt',
  async (tx, ids) => {
    const bench = await Workbench.open(
      tx,
      sql`select customer_id from card_payments where id = ${anyOf(ids)}`,
      ids,
    );
    for (const id of ids) {
      const subject = bench.find(id);
      if (subject?.payment.expiresAt && subject.payment.expiresAt <= tx.now) {
        subject.payment.closed = true;
        settle(bench.books, subject, 'expired');
      }
    }
    await bench.save();
  },
);
