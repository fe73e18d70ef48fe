import { sql, type SelectQueryBuilder } from 'kysely';
import type {
  List,
  NewSupportMessage,
  SupportMessage,
} from '@galet/contract/api';
import type { Language } from '@galet/contract/language';
import { tidyLine } from '@galet/contract/names';
import type { Reader, Tx } from '../bank';
import { newId } from '../db/ids';
import { newestFirst, type Page } from '../db/paging';
import type { Tables } from '../db/schema';
import { requireOwnRow } from '../http/ownership';
import type { TransactionRow } from '../ledger/tables';
import { ALL_STAFF } from '../live/LiveBus';
import { nameOf } from '../transactions/present';
import type { SupportTables } from './tables';

const PREVIEW_LENGTH = 120;

type Attached = Pick<
  TransactionRow,
  'id' | 'merchant' | 'title' | 'amountCents' | 'day'
>;
type MessageRow = SupportTables['supportMessages'] & {
  agentName: string | null;
  attached: Attached | null;
};

export function supportMessages({
  db,
}: Reader): SelectQueryBuilder<Tables, 'supportMessages', MessageRow> {
  return db
    .selectFrom('supportMessages')
    .selectAll()
    .select(
      sql<string | null>`(select name from staff where id = agent_id)`.as(
        'agentName',
      ),
    )
    .select(
      sql<Attached | null>`(
        select json_build_object('id', id, 'merchant', merchant, 'title', title, 'amountCents', amount_cents, 'day', day)
        from transactions where id = transaction_id)`.as('attached'),
    );
}

export function presentSupportMessage(
  row: MessageRow,
  language: Language,
): SupportMessage {
  const { attached } = row;
  return {
    id: row.id,
    threadId: row.threadId,
    channel: 'support',
    sender: row.agentId ? 'agent' : 'user',
    text: row.text,
    proposedAction: null,
    actionStatus: 'none',
    createdAt: row.createdAt.toISOString(),
    // Customers get an agent's first name alone.
    agentName: row.agentName?.split(' ')[0] ?? null,
    transaction: attached && {
      id: attached.id,
      merchant: nameOf(attached, language),
      amountCents: attached.amountCents,
      day: attached.day,
    },
  };
}

export function previewOf(text: string): string {
  return [...tidyLine(text)].slice(0, PREVIEW_LENGTH).join('');
}

export function listSupportMessages(
  reader: Reader,
  customerId: string,
  page: Page,
  language: Language,
): Promise<List<SupportMessage>> {
  const visible = supportMessages(reader)
    .where('customerId', '=', customerId)
    .where('privateNote', '=', false);
  return newestFirst(visible, 'id', page, row =>
    presentSupportMessage(row, language),
  );
}

/** Joins the customer's open thread, or starts one. */
export async function writeToSupport(
  tx: Tx,
  customerId: string,
  { text, transactionId }: NewSupportMessage,
  language: Language,
): Promise<SupportMessage> {
  if (transactionId) {
    await requireOwnRow(tx, 'transactions', transactionId, customerId);
  }
  const preview = previewOf(text);
  const thread = await tx.db
    .insertInto('supportThreads')
    .values({
      id: newId(),
      customerId,
      status: 'waiting',
      preview,
      waitingSince: tx.now,
    })
    .onConflict(conflict =>
      conflict
        .column('customerId')
        .where('closedAt', 'is', null)
        .doUpdateSet({
          preview,
          waitingSince: sql`coalesce(support_threads.waiting_since, excluded.waiting_since)`,
        }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  const id = newId();
  await tx.db
    .insertInto('supportMessages')
    .values({
      id,
      threadId: thread.id,
      customerId,
      text,
      transactionId,
      privateNote: false,
      createdAt: tx.now,
    })
    .execute();
  tx.announce(customerId, 'support');
  tx.announce(ALL_STAFF, 'support');
  return presentSupportMessage(
    await supportMessages(tx).where('id', '=', id).executeTakeFirstOrThrow(),
    language,
  );
}
