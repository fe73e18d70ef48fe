import moment from 'moment';
import type { SupportMessage } from '@galet/contract/api';
import { LOCALES } from '@galet/contract/language';
import { TERMS } from '@galet/contract/terms';

export interface Written {
  text: string;
}

export type Message = Pick<
  SupportMessage,
  'id' | 'sender' | 'text' | 'createdAt'
>;

/** A message that has left the composer and is not yet in the conversation. */
export interface Outgoing<Body extends Written> {
  id: string;
  sender: Message['sender'];
  body: Body;
  /** The conversation's last message when this one was written. */
  afterId: string | undefined;
  /** The server has answered that it has it. */
  accepted?: boolean;
}

/** The conversation can show a message before its request is answered, or though the answer was lost. */
export function hasArrived(
  { sender, body, afterId }: Outgoing<Written>,
  oldestFirst: readonly Message[],
): boolean {
  return oldestFirst
    .slice(oldestFirst.findIndex(({ id }) => id === afterId) + 1)
    .some(message => message.sender === sender && message.text === body.text);
}

export function parisDayOf(instant: string): string {
  const day = new Date(instant).toLocaleDateString(LOCALES.fr, {
    timeZone: TERMS.timeZone,
  });
  return moment.utc(day, 'DD/MM/YYYY').format('YYYY-MM-DD');
}

/** The day that each day's first message opens, by that message's id. */
export function dayOpeners(
  oldestFirst: readonly Message[],
): Map<string, string> {
  const openers = new Map<string, string>();
  let current: string | undefined;
  for (const { id, createdAt } of oldestFirst) {
    const day = parisDayOf(createdAt);
    if (day !== current) {
      openers.set(id, day);
      current = day;
    }
  }
  return openers;
}
