import { z } from 'zod';
import { LIMIT_KINDS, OPTION_CODES } from '../plans';
import {
  ById,
  Cents,
  Day,
  DetailRow,
  Empty,
  Id,
  Instant,
  listOf,
  MessageText,
  Paging,
  Shortcut,
  Tier,
  type RouteTable,
} from './common';
import { SavingsMove } from './savings';
import { Transfer } from './transfers';

export const ProposedAction = z.discriminatedUnion('type', [
  z.object({ type: z.literal('block_card'), cardId: Id }),
  z.object({ type: z.literal('unblock_card'), cardId: Id }),
  z.object({ type: z.literal('order_card') }),
  z.object({
    type: z.literal('set_limit'),
    cardId: Id,
    limit: z.enum(LIMIT_KINDS),
    amountCents: Cents,
  }),
  z.object({
    type: z.literal('transfer'),
    payeeId: Id,
    amountCents: Cents,
    mode: Transfer.shape.mode,
    executeOn: Day.optional(),
    recurrence: Transfer.shape.recurrence.optional(),
  }),
  SavingsMove.extend({ type: z.literal('move_savings') }),
  z.object({
    type: z.literal('set_option'),
    code: z.enum(OPTION_CODES),
    active: z.boolean(),
  }),
  z.object({ type: z.literal('change_plan'), plan: Tier }),
]);
export type ProposedAction = z.infer<typeof ProposedAction>;

const ChatMessage = z.object({
  id: Id,
  threadId: Id,
  channel: z.enum(['assistant', 'support']),
  sender: z.enum(['user', 'assistant', 'agent']),
  text: z.string(),
  proposedAction: ProposedAction.nullable(),
  actionStatus: z.enum(['none', 'proposed', 'confirmed', 'rejected']),
  createdAt: Instant,
});

export const ActionCard = z.object({
  title: z.string(),
  details: z.array(DetailRow),
  expired: z.boolean(),
});
export type ActionCard = z.infer<typeof ActionCard>;

export const AssistantMessage = ChatMessage.extend({
  topic: z.string().nullable(),
  offersSupport: z.boolean(),
  /** Chips: a tap sends the chip's text as the next message. */
  suggestions: z.array(z.string()),
  shortcut: Shortcut.nullable(),
  /** The proposed action in words. */
  card: ActionCard.nullable(),
});
export type AssistantMessage = z.infer<typeof AssistantMessage>;

export const SupportMessage = ChatMessage.extend({
  agentName: z.string().nullable(),
  transaction: z
    .object({ id: Id, merchant: z.string(), amountCents: Cents, day: Day })
    .nullable(),
});
export type SupportMessage = z.infer<typeof SupportMessage>;

export const NewSupportMessage = z.object({
  text: MessageText,
  transactionId: Id.optional(),
});
export type NewSupportMessage = z.infer<typeof NewSupportMessage>;

export const SupportStatus = z.object({
  open: z.boolean(),
  /** Null while open. */
  nextOpeningAt: Instant.nullable(),
  closesAt: Instant.nullable(),
  /** Paris's offset from UTC at that opening or closing. */
  parisOffsetMinutes: z.int(),
  /** Monday is 1. Times are HH:mm in Paris; a day that is absent is closed. */
  hours: z.array(
    z.object({ weekday: z.int(), opens: z.string(), closes: z.string() }),
  ),
});
export type SupportStatus = z.infer<typeof SupportStatus>;

export const chatRoutes = {
  'GET /assistant/messages': {
    summary: 'The conversation, newest first',
    query: Paging,
    response: listOf(AssistantMessage),
  },
  'POST /assistant/messages': {
    summary: 'Ask the assistant; the answer is its reply',
    body: z.object({ text: MessageText }),
    response: AssistantMessage,
  },
  'POST /assistant/messages/:id/confirm': {
    summary: 'Carry out a proposed action',
    params: ById,
    body: Empty,
    response: AssistantMessage,
  },
  'POST /assistant/messages/:id/reject': {
    summary: 'Turn down a proposed action',
    params: ById,
    body: Empty,
    response: AssistantMessage,
  },
  'POST /assistant/handover': {
    summary: 'Pass the last question to Support',
    body: Empty,
    response: SupportMessage,
  },
  'GET /support': {
    summary: 'Whether Support is open',
    response: SupportStatus,
  },
  'GET /support/messages': {
    summary: 'The conversation, newest first',
    query: Paging,
    response: listOf(SupportMessage),
  },
  'POST /support/messages': {
    summary: 'Write to Support, open or closed',
    body: NewSupportMessage,
    response: SupportMessage,
  },
} as const satisfies RouteTable;
