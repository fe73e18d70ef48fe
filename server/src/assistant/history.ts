import type { Insertable, SelectQueryBuilder } from 'kysely';
import type { AssistantMessage, List } from '@galet/contract/api';
import { TERMS } from '@galet/contract/terms';
import type { Reader, Tx } from '../bank';
import { newId } from '../db/ids';
import { newestFirst, type Page } from '../db/paging';
import type { Tables } from '../db/schema';
import { after } from '../time/clock';
import { refuse } from './refusals';
import type { MessageRow } from './tables';
import type { Topic } from './topics';

type Messages = SelectQueryBuilder<Tables, 'assistantMessages', MessageRow>;

const SMALL_TALK: (Topic | null)[] = ['support', 'greeting', 'thanks'];

/** A card can no longer be confirmed, nor a question answered. */
export function hasLapsed({ createdAt }: MessageRow, now: Date): boolean {
  return now >= after(createdAt, { minutes: TERMS.actionCardMinutes });
}

export function presentMessage(row: MessageRow, now: Date): AssistantMessage {
  return {
    id: row.id,
    threadId: row.customerId,
    channel: 'assistant',
    sender: row.sender,
    text: row.text,
    proposedAction: row.proposedAction,
    actionStatus: row.actionStatus,
    createdAt: row.createdAt.toISOString(),
    topic: row.topic,
    offersSupport: row.offersSupport,
    suggestions: row.suggestions,
    shortcut: row.shortcut,
    card: row.card && {
      ...row.card,
      expired: row.actionStatus === 'proposed' && hasLapsed(row, now),
    },
  };
}

function messagesOf({ db }: Reader, customerId: string): Messages {
  return db
    .selectFrom('assistantMessages')
    .selectAll()
    .where('customerId', '=', customerId);
}

export function latestFrom(
  reader: Reader,
  customerId: string,
  sender: MessageRow['sender'],
  count: number,
): Messages {
  return messagesOf(reader, customerId)
    .where('sender', '=', sender)
    .orderBy('id', 'desc')
    .limit(count);
}

export function listAssistantMessages(
  reader: Reader,
  customerId: string,
  page: Page,
): Promise<List<AssistantMessage>> {
  return newestFirst(messagesOf(reader, customerId), 'id', page, row =>
    presentMessage(row, reader.now),
  );
}

export async function saveMessage(
  tx: Tx,
  message: Omit<Insertable<Tables['assistantMessages']>, 'id' | 'createdAt'>,
): Promise<AssistantMessage> {
  const row = await tx.db
    .insertInto('assistantMessages')
    .values({ ...message, id: newId(), createdAt: tx.now })
    .returningAll()
    .executeTakeFirstOrThrow();
  return presentMessage(row, tx.now);
}

/** What Support should read: the question itself, rather than the "get me a person" that followed it. */
export async function lastQuestion(
  reader: Reader,
  customerId: string,
): Promise<string> {
  const messages = await latestFrom(reader, customerId, 'user', 3).execute();
  const [last] = messages;
  if (!last) {
    throw refuse('nothing_to_hand_over');
  }
  const question = messages.find(
    message =>
      !SMALL_TALK.includes(message.topic) &&
      !hasLapsed(message, last.createdAt),
  );
  return (question ?? last).text;
}
