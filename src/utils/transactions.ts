import type { Transaction } from '@galet/contract/api';

/** What the row did to the balance: a fee is paid on top of a debit, and returned on top of a refund. */
export function totalCentsOf({ amountCents, feeCents }: Transaction): number {
  return amountCents < 0 ? amountCents - feeCents : amountCents + feeCents;
}
