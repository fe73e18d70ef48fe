import { z } from 'zod';
import { LANGUAGES } from '../language';
import { Card } from './cards';
import { AssistantMessage, SupportMessage } from './chat';
import {
  ById,
  Day,
  Empty,
  Id,
  line,
  listOf,
  MessageText,
  type RouteTable,
} from './common';
import { User } from './profile';
import { Home, Transaction } from './transactions';

export const ThreadQueue = z.enum(['waiting', 'mine', 'closed']);
export type ThreadQueue = z.infer<typeof ThreadQueue>;

export const ThreadSummary = z.object({
  id: Id,
  customerId: Id,
  customerName: z.string(),
  language: z.enum(LANGUAGES),
  status: z.enum(['waiting', 'claimed', 'closed']),
  agentId: Id.nullable(),
  agentName: z.string().nullable(),
  preview: z.string(),
  /** Private notes included. */
  messageCount: z.int(),
  /** How long the customer has waited for a reply; null once answered. */
  waitingMinutes: z.int().nullable(),
});
export type ThreadSummary = z.infer<typeof ThreadSummary>;

export const ThreadMessage = SupportMessage.extend({
  privateNote: z.boolean(),
});
export type ThreadMessage = z.infer<typeof ThreadMessage>;

export const Thread = ThreadSummary.extend({
  /** Oldest first. */
  messages: z.array(ThreadMessage),
});
export type Thread = z.infer<typeof Thread>;

export const AgentMessage = z.object({
  text: MessageText,
  privateNote: z.boolean().default(false),
});
export type AgentMessage = z.infer<typeof AgentMessage>;

export const CustomerFile = z.object({
  profile: User,
  account: Home.pick({
    iban: true,
    planCode: true,
    status: true,
    balanceCents: true,
    availableCents: true,
    savingsCents: true,
  }),
  cards: z.array(Card),
  transactions: z.array(Transaction),
  /** Newest first. */
  assistantMessages: z.array(AssistantMessage),
});
export type CustomerFile = z.infer<typeof CustomerFile>;

export const NewSavedReply = z.object({
  title: line(70).min(1),
  language: z.enum(LANGUAGES),
  text: MessageText,
});
export const SavedReply = NewSavedReply.extend({ id: Id });
export type SavedReply = z.infer<typeof SavedReply>;

export const Closure = z.object({ day: Day, reason: line(140).min(1) });
export type Closure = z.infer<typeof Closure>;

export const deskRoutes = {
  'GET /staff/threads': {
    summary: 'A queue of support threads, longest wait first',
    query: z.object({ queue: ThreadQueue.default('waiting') }),
    response: listOf(ThreadSummary).extend({
      counts: z.object({ waiting: z.int(), mine: z.int() }),
    }),
  },
  'GET /staff/threads/:id': {
    summary: 'One thread',
    params: ById,
    response: Thread,
  },
  'POST /staff/threads/:id/claim': {
    summary: 'Take a waiting thread',
    params: ById,
    body: Empty,
  },
  'POST /staff/threads/:id/messages': {
    summary: 'Reply, which claims a waiting thread, or add a private note',
    params: ById,
    body: AgentMessage,
  },
  'POST /staff/threads/:id/close': {
    summary: 'Close a thread',
    params: ById,
    body: Empty,
  },
  'GET /staff/customers/:id': {
    summary: "A customer's file",
    params: ById,
    response: CustomerFile,
  },
  'POST /staff/cards/:id/block': {
    summary: "Block a customer's card",
    params: ById,
    body: Empty,
  },
  'GET /staff/saved-replies': {
    summary: "The team's saved replies",
    response: listOf(SavedReply),
  },
  'POST /staff/saved-replies': {
    summary: 'Save a reply',
    body: NewSavedReply,
    response: SavedReply,
  },
  'DELETE /staff/saved-replies/:id': {
    summary: 'Remove a saved reply',
    params: ById,
  },
  'GET /staff/closures': {
    summary: 'Coming days when Support is closed, beyond public holidays',
    response: listOf(Closure),
  },
  'POST /staff/closures': { summary: 'Close Support for a day', body: Closure },
  'DELETE /staff/closures/:day': {
    summary: 'Reopen that day',
    params: z.object({ day: Day }),
  },
} as const satisfies RouteTable;
