import { z } from 'zod';
import {
  Amount,
  ById,
  Cents,
  Day,
  Empty,
  Id,
  listOf,
  Paging,
  namesAField,
  type RouteTable,
} from './common';

export const Mandate = z.object({
  id: Id,
  creditorName: z.string(),
  creditorId: z.string(),
  reference: z.string(),
  firstSeenOn: Day,
  blocked: z.boolean(),
  /** The most that the creditor may take in one debit. */
  capCents: Cents.nullable(),
});
export type Mandate = z.infer<typeof Mandate>;

export const CreditorRule = z
  .object({ blocked: z.boolean(), capCents: Amount.nullable() })
  .partial()
  .refine(namesAField);
export type CreditorRule = z.infer<typeof CreditorRule>;

export const DirectDebit = z.object({
  id: Id,
  mandateId: Id,
  creditorName: z.string(),
  amountCents: Cents,
  label: z.string(),
  dueOn: Day,
  status: z.enum(['upcoming', 'paid', 'refused', 'returned', 'refunded']),
  /** Why it was returned or, while upcoming, why the creditor's rule will return it. */
  returnMessage: z.string().nullable(),
  /** Set while a refund can be taken. */
  refundableUntil: Day.nullable(),
});
export type DirectDebit = z.infer<typeof DirectDebit>;

export const debitRoutes = {
  'GET /mandates': {
    summary: 'Direct debit mandates',
    response: listOf(Mandate),
  },
  'PATCH /mandates/:id': {
    summary: "Block or cap the mandate's creditor, for all its mandates",
    params: ById,
    body: CreditorRule,
    response: Mandate,
  },
  'GET /debits': {
    summary: 'Direct debits, the last announced first',
    query: Paging.extend({ mandateId: Id.optional() }),
    response: listOf(DirectDebit),
  },
  'GET /debits/:id': {
    summary: 'One direct debit',
    params: ById,
    response: DirectDebit,
  },
  'POST /debits/:id/refusal': {
    summary: 'Refuse an upcoming debit',
    params: ById,
    body: Empty,
    response: DirectDebit,
  },
  'POST /debits/:id/refund': {
    summary: 'Take back a paid debit',
    params: ById,
    body: Empty,
    response: DirectDebit,
  },
} as const satisfies RouteTable;
