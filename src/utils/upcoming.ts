import type {
  DirectDebit,
  SavingsAccount,
  Transfer,
  Upcoming,
} from '@galet/contract/api';

export interface UpcomingDay {
  day: string;
  transfers: Transfer[];
  debits: DirectDebit[];
  planFeeCents: number | null;
  savingCents: number | null;
}

/** Soonest first. */
export function daysOf(
  { transfers, debits, planFee }: Upcoming,
  saving: SavingsAccount['auto'] = null,
): UpcomingDay[] {
  const days = new Set([
    ...transfers.map(({ executeOn }) => executeOn),
    ...debits.map(({ dueOn }) => dueOn),
    ...(planFee ? [planFee.on] : []),
    ...(saving ? [saving.nextOn] : []),
  ]);
  return [...days].sort().map(day => ({
    day,
    transfers: transfers.filter(({ executeOn }) => executeOn === day),
    debits: debits.filter(({ dueOn }) => dueOn === day),
    planFeeCents: planFee?.on === day ? planFee.amountCents : null,
    savingCents: saving?.nextOn === day ? saving.amountCents : null,
  }));
}
