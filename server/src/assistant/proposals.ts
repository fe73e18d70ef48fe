import type { AssistantMessage } from '@galet/contract/api';
import type { Bank, Tx } from '../bank';
import { found } from '../http/refusals';
import { refreshNameCheck } from '../transfers/create';
import { checkAction, type CheckedAction } from './actions';
import { hasLapsed, presentMessage } from './history';
import { refuse } from './refusals';
import type { MessageRow } from './tables';

/** Whoever holds this lock alone decides what becomes of the proposal. */
async function lockMessage({ db }: Tx, id: string): Promise<MessageRow> {
  return found(
    await db
      .selectFrom('assistantMessages')
      .selectAll()
      .where('id', '=', id)
      .forUpdate()
      .executeTakeFirst(),
  );
}

async function settle(
  tx: Tx,
  message: MessageRow,
  actionStatus: 'confirmed' | 'rejected',
): Promise<AssistantMessage> {
  await tx.db
    .updateTable('assistantMessages')
    .set({ actionStatus })
    .where('id', '=', message.id)
    .execute();
  tx.announce(message.customerId, 'assistant');
  return presentMessage({ ...message, actionStatus }, tx.now);
}

/** As on the Transfer screen, the warning to sign comes from today's name check. */
export async function recheckPayee(bank: Bank, id: string): Promise<void> {
  const message = await bank.db
    .selectFrom('assistantMessages')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (
    message?.actionStatus === 'proposed' &&
    message.proposedAction?.type === 'transfer'
  ) {
    await refreshNameCheck(
      bank,
      message.customerId,
      message.proposedAction.payeeId,
    );
  }
}

interface CheckedProposal extends CheckedAction {
  message: MessageRow;
}

export async function checkProposal(
  tx: Tx,
  id: string,
): Promise<CheckedProposal> {
  const message = await lockMessage(tx, id);
  const { customerId, proposedAction, actionStatus } = message;
  if (!proposedAction || actionStatus === 'none') {
    throw refuse('no_action');
  }
  if (actionStatus !== 'proposed') {
    throw refuse(`action_${actionStatus}`);
  }
  if (hasLapsed(message, tx.now)) {
    throw refuse('action_expired');
  }
  return { message, ...(await checkAction(tx, customerId, proposedAction)) };
}

export async function confirmProposal(
  tx: Tx,
  { message, run }: CheckedProposal,
): Promise<AssistantMessage> {
  await run();
  return settle(tx, message, 'confirmed');
}

export async function rejectProposal(
  tx: Tx,
  id: string,
): Promise<AssistantMessage> {
  const message = await lockMessage(tx, id);
  if (message.actionStatus === 'none') {
    throw refuse('no_action');
  }
  if (message.actionStatus === 'confirmed') {
    throw refuse('action_confirmed');
  }
  return settle(tx, message, 'rejected');
}
