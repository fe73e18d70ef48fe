import { z } from 'zod';
import {
  AnyCategory,
  ById,
  Cents,
  Day,
  Id,
  Instant,
  line,
  Link,
  listOf,
  Month,
  Paging,
  Shortcut,
  SpendCategory,
  Tier,
  type RouteTable,
} from './common';

export const DeclineReason = z.enum([
  'card_blocked',
  'card_cancelled',
  'card_not_activated',
  'card_expired',
  'online_disabled',
  'contactless_disabled',
  'abroad_disabled',
  'payment_limit',
  'withdrawal_limit',
  'plan_ceiling',
  'insufficient_funds',
]);
export type DeclineReason = z.infer<typeof DeclineReason>;

/** Why a row moved no money: a decline, or a hold that was given back. */
export const Failure = z.object({
  reason: z.enum([...DeclineReason.options, 'reversed', 'expired']),
  /** Two or three words, for a list. */
  title: z.string(),
  message: z.string(),
  fix: Shortcut.nullable(),
});
export type Failure = z.infer<typeof Failure>;

export const Transaction = z.object({
  id: Id,
  accountId: Id,
  kind: z.enum([
    'card',
    'transfer_in',
    'transfer_out',
    'withdrawal',
    'savings',
    'deposit',
    'fee',
    'interest',
    'refund',
    'return',
    'direct_debit',
  ]),
  status: z.enum(['pending', 'booked', 'failed']),
  /** Negative for a debit. It leaves out the fee. */
  amountCents: Cents,
  /** Never negative. It is paid on top of a debit, and given back on top of a refund. */
  feeCents: Cents,
  currency: z.literal('EUR'),
  originalAmount: z.number().nullable(),
  originalCurrency: z.string().nullable(),
  fxRate: z.number().nullable(),
  fxRateDate: Day.nullable(),
  /** `processor` when there was no fresh rate and the card network's euro amount was used. */
  fxSource: z.enum(['reference', 'processor']).nullable(),
  merchant: z.string(),
  label: z.string(),
  category: AnyCategory,
  /** The Paris day that the row is listed under. */
  day: Day,
  occurredAt: Instant,
  /** Equal to `occurredAt` until the row is booked. */
  bookedAt: Instant,
  failure: Failure.nullable(),
});
export type Transaction = z.infer<typeof Transaction>;

export const TransactionDetail = Transaction.extend({
  card: z.object({ id: Id, last4: z.string(), active: z.boolean() }).nullable(),
  /** Set on an outgoing transfer, which has a receipt. */
  transferId: Id.nullable(),
  /** Set on a direct debit, which may be refunded. */
  debitId: Id.nullable(),
  /** The purchase that a refund pays back. */
  refundOfId: Id.nullable(),
});
export type TransactionDetail = z.infer<typeof TransactionDetail>;

export const Tip = z.object({
  kind: z.string(),
  message: z.string(),
  link: Link,
});
export type Tip = z.infer<typeof Tip>;

export const Home = z.object({
  firstName: z.string(),
  iban: z.string(),
  planCode: Tier,
  status: z.enum(['open', 'closing', 'closed']),
  today: Day,
  openedOn: Day,
  /** The booked balance. */
  balanceCents: Cents,
  availableCents: Cents,
  /** Null while there is no savings account. */
  savingsCents: Cents.nullable(),
  /** The virtual card. */
  card: z
    .object({
      id: Id,
      last4: z.string(),
      status: z.enum(['active', 'blocked']),
    })
    .nullable(),
  unreadAlerts: z.int(),
  firstSteps: z.object({
    funded: z.boolean(),
    recoveryCode: z.boolean(),
    paid: z.boolean(),
  }),
  transactions: z.array(Transaction),
  tip: Tip,
});
export type Home = z.infer<typeof Home>;

export const TransactionFilter = Paging.extend({
  q: line(100).optional(),
  month: Month.optional(),
  category: AnyCategory.optional(),
  account: z.enum(['current', 'savings']).default('current'),
});
export type TransactionFilter = z.infer<typeof TransactionFilter>;

export const CategoryCorrection = z.object({
  category: SpendCategory,
  keepForMerchant: z.boolean().default(false),
});
export type CategoryCorrection = z.infer<typeof CategoryCorrection>;

export const transactionRoutes = {
  'GET /home': { summary: 'Everything that Home shows', response: Home },
  'GET /transactions': {
    summary:
      'Transactions, newest first; `q` finds a name, a label or an amount',
    query: TransactionFilter,
    response: listOf(Transaction),
  },
  'GET /transactions/:id': {
    summary: 'One transaction',
    params: ById,
    response: TransactionDetail,
  },
  'PATCH /transactions/:id': {
    summary: 'Correct the category of spending',
    params: ById,
    body: CategoryCorrection,
    response: TransactionDetail,
  },
} as const satisfies RouteTable;
