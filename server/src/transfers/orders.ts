import type { Reader, Tx } from '../bank';
import { updateRows } from '../db/bulk';
import { found } from '../http/refusals';
import { openBooks } from '../ledger/Books';
import { refuse } from './refusals';
import {
  isCancellable,
  isHeldBack,
  pastNextRun,
  UNSCHEDULED,
} from './schedule';
import type { TransferRow } from './tables';

export function findTransfer(
  { db }: Reader,
  id: string,
): Promise<TransferRow | undefined> {
  return db
    .selectFrom('transfers')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function transferOf(
  reader: Reader,
  id: string,
): Promise<TransferRow> {
  return found(await findTransfer(reader, id));
}

export function scheduledTransfersOf(
  { db }: Reader,
  customerId: string,
): Promise<TransferRow[]> {
  return db
    .selectFrom('transfers')
    .selectAll()
    .where('customerId', '=', customerId)
    .where('status', '=', 'scheduled')
    .orderBy('executeOn')
    .orderBy('id')
    .execute();
}

async function reschedule(
  tx: Tx,
  customerId: string,
  id: string,
  change: (transfer: TransferRow) => TransferRow,
): Promise<TransferRow> {
  await openBooks(tx, [customerId]);
  const transfer = await transferOf(tx, id);
  if (transfer.status === 'cancelled') {
    return transfer;
  }
  if (!isCancellable(transfer, tx.now)) {
    throw refuse('too_late_to_cancel');
  }
  const changed = change(transfer);
  tx.write(...updateRows('transfers', [changed]));
  tx.announce(customerId, 'transfers', 'account', 'coach');
  return changed;
}

export function cancelTransfer(
  tx: Tx,
  customerId: string,
  id: string,
): Promise<TransferRow> {
  return reschedule(tx, customerId, id, transfer => ({
    ...transfer,
    ...UNSCHEDULED,
    status: 'cancelled',
  }));
}

/** The run is named by its day, so that a repeated request cannot skip two. */
export function skipRun(
  tx: Tx,
  customerId: string,
  id: string,
  executeOn: string,
): Promise<TransferRow> {
  return reschedule(tx, customerId, id, order => {
    if (order.mode !== 'recurring' || order.executeOn !== executeOn) {
      throw refuse('not_next_run');
    }
    return pastNextRun(order, tx.now);
  });
}

/** Lets go of the transfers that an emergency block held back. */
export async function releaseHeldTransfers(
  tx: Tx,
  customerId: string,
): Promise<void> {
  const held = (await scheduledTransfersOf(tx, customerId)).filter(isHeldBack);
  tx.write(
    ...updateRows(
      'transfers',
      held.map(({ id }) => ({ id, runAt: tx.now })),
    ),
  );
}
