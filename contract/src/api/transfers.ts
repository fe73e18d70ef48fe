import { z } from 'zod';
import {
  Amount,
  ById,
  Cents,
  Day,
  Id,
  Instant,
  Label,
  line,
  type RouteTable,
} from './common';
import { DirectDebit } from './debits';

const Mode = z.enum(['instant', 'scheduled', 'recurring']);
const Recurrence = z.enum(['none', 'weekly', 'monthly']);

export const NewTransfer = z.object({
  payeeId: Id,
  amountCents: Amount,
  label: Label.default(''),
  mode: Mode,
  executeOn: Day.nullish(),
  recurrence: Recurrence.nullish(),
  endDate: Day.nullish(),
});
export type NewTransfer = z.infer<typeof NewTransfer>;

export const Transfer = z.object({
  id: Id,
  fromAccountId: Id,
  payeeId: Id,
  payeeName: z.string(),
  iban: z.string(),
  amountCents: Cents,
  feeCents: z.literal(0),
  label: z.string(),
  mode: Mode,
  /** For a standing order, its next run. */
  executeOn: Day,
  recurrence: Recurrence,
  endDate: Day.nullable(),
  status: z.enum(['draft', 'scheduled', 'sent', 'done', 'failed', 'cancelled']),
  failureMessage: z.string().nullable(),
  /** The standing order that this transfer is one run of. */
  orderId: Id.nullable(),
  cancellable: z.boolean(),
  createdAt: Instant,
});
export type Transfer = z.infer<typeof Transfer>;

export const Upcoming = z.object({
  today: Day,
  transfers: z.array(Transfer),
  debits: z.array(DirectDebit),
  planFee: z.object({ amountCents: Cents, on: Day }).nullable(),
});
export type Upcoming = z.infer<typeof Upcoming>;

export const transferRoutes = {
  'POST /transfers': {
    summary: 'Send or schedule a transfer',
    body: NewTransfer,
    response: Transfer,
  },
  'POST /transfers/outcome': {
    summary:
      'Learn what became of an unanswered idempotency key. If nothing did, the key is retired, so a late request cannot pay',
    body: z.object({ key: line(200).min(1) }),
    response: z.object({ transfer: Transfer.nullable() }),
  },
  'GET /transfers/:id': {
    summary: 'One transfer',
    params: ById,
    response: Transfer,
  },
  'DELETE /transfers/:id': {
    summary: 'Cancel a scheduled transfer or a standing order',
    params: ById,
    response: Transfer,
  },
  'POST /transfers/:id/skip': {
    summary: "Skip a standing order's next run, named by its day",
    params: ById,
    body: z.object({ executeOn: Day }),
    response: Transfer,
  },
  'GET /upcoming': {
    summary:
      'Scheduled transfers, direct debits and the plan fee, each soonest first',
    response: Upcoming,
  },
} as const satisfies RouteTable;
