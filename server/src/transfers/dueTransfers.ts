import { sql } from 'kysely';
import { raiseAlerts, type NewAlert } from '../alerts/raise';
import { fullName, type Customer } from '../customers/customers';
import { anyOf, insertRows, updateRows } from '../db/bulk';
import { newId } from '../db/ids';
import { dueWork } from '../due/dueWork';
import { openBooks } from '../ledger/Books';
import { pay } from './pay';
import { outcomeAlert } from './present';
import { pastNextRun } from './schedule';
import type { TransferRow } from './tables';

export const runScheduledTransfers = dueWork(
  'transfers',
  'runAt',
  async (tx, ids) => {
    const books = await openBooks(
      tx,
      sql`select unnest(array[customer_id, (select customer_id from accounts where iban = transfers.iban)])
        from transfers where id = ${anyOf(ids)}`,
    );
    const { rows } = await sql<
      TransferRow & Pick<Customer, 'identity' | 'emergencyHoldUntil'>
    >`
    select transfers.*, payer.* from transfers,
      lateral (select identity, emergency_hold_until from customers where id = customer_id limit 1) payer
    where id = ${anyOf(ids)} order by id`.execute(tx.db);

    const changed: TransferRow[] = [];
    const runs: TransferRow[] = [];
    const alerts: NewAlert[] = [];
    for (const { identity, emergencyHoldUntil, ...transfer } of rows.filter(
      ({ runAt }) => runAt && runAt <= tx.now,
    )) {
      tx.announce(transfer.customerId, 'transfers', 'account', 'coach');
      if (emergencyHoldUntil && emergencyHoldUntil > tx.now) {
        changed.push({ ...transfer, runAt: emergencyHoldUntil });
        continue;
      }
      const isOrder = transfer.mode === 'recurring';
      const run = isOrder
        ? { ...transfer, id: newId(), orderId: transfer.id, createdAt: tx.now }
        : transfer;
      const paid = pay(books, run, fullName(identity));
      alerts.push(outcomeAlert(paid));
      changed.push(isOrder ? pastNextRun(transfer, tx.now) : paid);
      runs.push(...(isOrder ? [paid] : []));
    }
    books.save(
      ...updateRows('transfers', changed),
      ...insertRows('transfers', runs),
    );
    await raiseAlerts(tx, ...alerts);
  },
);
