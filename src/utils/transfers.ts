import type { Transfer } from '@galet/contract/api';

/** A standing order is `active` or `ended`; each of its runs has a status of its own. */
type TransferStage = Exclude<Transfer['status'], 'draft'> | 'active' | 'ended';

export function stageOf({ status, mode, orderId }: Transfer): TransferStage {
  const isOrder = mode === 'recurring' && orderId === null;
  if (status === 'draft' || status === 'scheduled') {
    return isOrder ? 'active' : 'scheduled';
  }
  return isOrder && status === 'done' ? 'ended' : status;
}

export type ScheduleChange = 'skip' | 'stop' | 'cancel';

export function changesOpenTo({
  cancellable,
  mode,
}: Transfer): ScheduleChange[] {
  if (!cancellable) {
    return [];
  }
  return mode === 'recurring' ? ['skip', 'stop'] : ['cancel'];
}
