import { z } from 'zod';
import { TERMS } from '../terms';
import {
  ById,
  Cents,
  Id,
  Instant,
  line,
  listOf,
  Name,
  type RouteTable,
} from './common';

export const NameCheck = z.object({
  result: z.enum(['match', 'close_match', 'no_match', 'not_possible']),
  /** The holder's name, given for a close match alone. */
  name: line(140).optional(),
});
export type NameCheck = z.infer<typeof NameCheck>;

export const NewPayee = z.object({ name: Name, iban: line(100) });
export type NewPayee = z.infer<typeof NewPayee>;

export const Payee = z.object({
  id: Id,
  userId: Id,
  name: z.string(),
  nickname: z.string().nullable(),
  iban: z.string(),
  /** Confirmed with the passkey. */
  verified: z.boolean(),
  nameCheck: NameCheck.shape.result,
  /** Set while the payee is new. */
  cap: z.object({ leftCents: Cents, until: Instant }).nullable(),
});
export type Payee = z.infer<typeof Payee>;

export const payeeRoutes = {
  'GET /payees': {
    summary: 'Payees, the last paid or added first',
    response: listOf(Payee),
  },
  'POST /payees/check': {
    summary: "Compare a name with the IBAN's holder",
    body: NewPayee,
    response: NameCheck,
  },
  'POST /payees': { summary: 'Add a payee', body: NewPayee, response: Payee },
  'PATCH /payees/:id': {
    summary: 'Set the nickname; an empty one removes it',
    params: ById,
    body: z.object({ nickname: line(TERMS.nameMaxLength) }),
    response: Payee,
  },
  'DELETE /payees/:id': {
    summary: 'Delete a payee that has no transfer scheduled',
    params: ById,
  },
} as const satisfies RouteTable;
