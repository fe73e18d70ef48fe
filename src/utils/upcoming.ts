import type { DirectDebit, Transfer, Upcoming } from '@galet/contract/api';

export interface UpcomingDay {
  day: string;
  transfers: Transfer[];
  debits: DirectDebit[];
  planFeeCents: number | null;
}

/** Soonest first. */
export function daysOf({
  transfers,
  debits,
  planFee,
}: Upcoming): UpcomingDay[] {
  const days = new Set([
    ...transfers.map(({ executeOn }) => executeOn),
    ...debits.map(({ dueOn }) => dueOn),
    ...(planFee ? [planFee.on] : []),
  ]);
  return [...days].sort().map(day => ({
    day,
    transfers: transfers.filter(({ executeOn }) => executeOn === day),
    debits: debits.filter(({ dueOn }) => dueOn === day),
    planFeeCents: planFee?.on === day ? planFee.amountCents : null,
  }));
}
