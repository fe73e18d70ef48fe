import { sql, type RawBuilder } from 'kysely';
import type {
  AgentMessage,
  Answer,
  Thread,
  ThreadQueue,
  ThreadSummary,
} from '@galet/contract/api';
import type { Language } from '@galet/contract/language';
import { TERMS } from '@galet/contract/terms';
import { raiseAlerts } from '../alerts/raise';
import type { Reader, Tx } from '../bank';
import { fullName, type Customer } from '../customers/customers';
import { newId } from '../db/ids';
import { wholeList } from '../db/paging';
import { refusals } from '../http/Refusal';
import { found } from '../http/refusals';
import { ALL_STAFF } from '../live/LiveBus';
import { logStaffAction } from '../staff/log';
import { after, minutesSince } from '../time/clock';
import { presentSupportMessage, previewOf, supportMessages } from './messages';
import type { SupportTables } from './tables';

type ThreadRow = SupportTables['supportThreads'];

const MOST_THREADS = 100;
const MOST_MESSAGES = 500;

const refuse = refusals({
  thread_taken: {
    status: 409,
    en: 'A colleague has this thread.',
    fr: 'Un collègue a pris cette conversation.',
  },
  thread_closed: {
    status: 409,
    en: 'This thread is closed.',
    fr: 'Cette conversation est fermée.',
  },
});

/** A thread whose agent has left the customer waiting this long is anyone's to take. */
function abandonedBefore(now: Date): Date {
  return after(now, { minutes: -TERMS.staffIdleMinutes });
}

function isAbandoned(
  { waitingSince, attendedAt }: ThreadRow,
  now: Date,
): boolean {
  return [waitingSince, attendedAt].every(
    instant => instant !== null && instant < abandonedBefore(now),
  );
}

async function summariesWhere(
  { db, now }: Reader,
  viewerId: string,
  clause: RawBuilder<unknown>,
): Promise<ThreadSummary[]> {
  const { rows } = await sql<
    ThreadRow &
      Pick<Customer, 'identity' | 'language'> &
      Pick<ThreadSummary, 'agentName' | 'messageCount'>
  >`
    select thread.*, identity, language, (select name from staff where id = agent_id) as agent_name,
      (select count(*) from support_messages where thread_id = thread.id) as message_count
    from support_threads thread join customers on customers.id = customer_id
    where ${clause} limit ${sql.lit(MOST_THREADS)}`.execute(db);
  return rows.map(row => ({
    id: row.id,
    customerId: row.customerId,
    customerName: fullName(row.identity),
    language: row.language,
    status:
      row.agentId !== viewerId && isAbandoned(row, now)
        ? 'waiting'
        : row.status,
    agentId: row.agentId,
    agentName: row.agentName,
    preview: row.preview,
    messageCount: row.messageCount,
    waitingMinutes: row.waitingSince && minutesSince(row.waitingSince, now),
  }));
}

export async function listThreads(
  reader: Reader,
  agentId: string,
  queue: ThreadQueue,
): Promise<Answer<'GET /staff/threads'>> {
  const waiting = sql`status in ('waiting', 'claimed')
    and (agent_id is null or (agent_id <> ${agentId} and waiting_since is not null
      and greatest(waiting_since, attended_at) < ${abandonedBefore(reader.now)}))`;
  const mine = sql`status = 'claimed' and agent_id = ${agentId}`;
  const clauses = {
    waiting: sql`${waiting} order by waiting_since`,
    mine: sql`${mine} order by waiting_since`,
    closed: sql`closed_at is not null order by closed_at desc`,
  };
  const [threads, counts] = await Promise.all([
    summariesWhere(reader, agentId, clauses[queue]),
    sql<{ waiting: number; mine: number }>`select
      (select count(*) from support_threads where ${waiting}) as waiting,
      (select count(*) from support_threads where ${mine}) as mine`.execute(
      reader.db,
    ),
  ]);
  return { ...wholeList(threads), counts: found(counts.rows[0]) };
}

export async function readThread(
  reader: Reader,
  agentId: string,
  id: string,
  language: Language,
): Promise<Thread> {
  const summary = found(
    (await summariesWhere(reader, agentId, sql`thread.id = ${id}`))[0],
  );
  const rows = await supportMessages(reader)
    .where('threadId', '=', id)
    .orderBy('id', 'desc')
    .limit(MOST_MESSAGES)
    .execute();
  await logStaffAction(reader, agentId, 'view_thread', summary.customerId);
  return {
    ...summary,
    messages: rows.toReversed().map(row => ({
      ...presentSupportMessage(row, language),
      privateNote: row.privateNote,
    })),
  };
}

async function lockThread(tx: Tx, id: string): Promise<ThreadRow> {
  tx.announce(ALL_STAFF, 'support');
  return found(
    await tx.db
      .selectFrom('supportThreads')
      .selectAll()
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirst(),
  );
}

/** Acting on a waiting thread claims it. */
async function actOn(
  tx: Tx,
  agentId: string,
  id: string,
  change: Partial<ThreadRow>,
): Promise<ThreadRow> {
  const thread = await lockThread(tx, id);
  if (thread.status === 'closed') {
    throw refuse('thread_closed');
  }
  if (
    thread.agentId &&
    thread.agentId !== agentId &&
    !isAbandoned(thread, tx.now)
  ) {
    throw refuse('thread_taken');
  }
  await tx.db
    .updateTable('supportThreads')
    .set({ status: 'claimed', agentId, attendedAt: tx.now, ...change })
    .where('id', '=', id)
    .execute();
  return thread;
}

export async function claimThread(
  tx: Tx,
  agentId: string,
  id: string,
): Promise<void> {
  const { customerId } = await actOn(tx, agentId, id, {});
  await logStaffAction(tx, agentId, 'claim_thread', customerId);
}

export async function closeThread(
  tx: Tx,
  agentId: string,
  id: string,
): Promise<void> {
  const { customerId } = await actOn(tx, agentId, id, {
    status: 'closed',
    closedAt: tx.now,
    waitingSince: null,
  });
  await logStaffAction(tx, agentId, 'close_thread', customerId);
}

export async function writeInThread(
  tx: Tx,
  agentId: string,
  threadId: string,
  { text, privateNote }: AgentMessage,
): Promise<void> {
  const { customerId } = await (privateNote
    ? lockThread(tx, threadId)
    : actOn(tx, agentId, threadId, {
        preview: previewOf(text),
        waitingSince: null,
      }));
  await tx.db
    .insertInto('supportMessages')
    .values({
      id: newId(),
      threadId,
      customerId,
      agentId,
      text,
      privateNote,
      createdAt: tx.now,
    })
    .execute();
  await logStaffAction(tx, agentId, privateNote ? 'note' : 'reply', customerId);
  if (!privateNote) {
    tx.announce(customerId, 'support');
    await raiseAlerts(tx, {
      customerId,
      type: 'support_reply',
      link: { to: 'support' },
      en: previewOf(text),
      fr: previewOf(text),
    });
  }
}
