import { z } from 'zod';
import { Amount, Cents, Day, Empty, Id, Tier, type RouteTable } from './common';

export const AutoSaving = z.object({
  amountCents: Amount,
  dayOfMonth: z.int().min(1).max(31),
});
export type AutoSaving = z.infer<typeof AutoSaving>;

export const SavingsAccount = z.object({
  id: Id,
  userId: Id,
  iban: z.string(),
  kind: z.literal('savings'),
  balanceCents: Cents,
  currency: z.literal('EUR'),
  planCode: Tier,
  rateBps: z.int(),
  status: z.enum(['open', 'closed']),
  /** Interest earned so far and not yet paid. */
  accruedCents: Cents,
  /** What can still be deposited under the cap. */
  roomCents: Cents,
  auto: AutoSaving.extend({ nextOn: Day }).nullable(),
});
export type SavingsAccount = z.infer<typeof SavingsAccount>;

export const SavingsMove = z.object({
  direction: z.enum(['in', 'out']),
  amountCents: Amount,
});
export type SavingsMove = z.infer<typeof SavingsMove>;

export const savingsRoutes = {
  'GET /savings/offer': {
    summary: "Today's rate",
    response: z.object({ rateBps: z.int() }),
  },
  'GET /savings': {
    summary: 'The savings account; 404 while there is none',
    response: SavingsAccount,
  },
  'POST /savings': {
    summary: 'Open the savings account',
    body: Empty,
    response: SavingsAccount,
  },
  'DELETE /savings': {
    summary:
      'Pay the interest, move everything to the current account and close',
  },
  'POST /savings/move': {
    summary: 'Move money in or out',
    body: SavingsMove,
    response: SavingsAccount,
  },
  'PUT /savings/auto': {
    summary: 'Set the automatic monthly transfer',
    body: AutoSaving,
    response: SavingsAccount,
  },
  'DELETE /savings/auto': {
    summary: 'Stop the automatic monthly transfer',
    response: SavingsAccount,
  },
} as const satisfies RouteTable;
