import { sumOf } from '@galet/contract/money';
import type { Account } from '../ledger/accounts';
import { daysBetween } from '../time/days';

/** Gross yearly rates, oldest first. A new rate is a new row with a future day; past rows never change. */
const RATES = [{ from: '2020-01-01', bps: 300 }];

/** Interest is counted in cents × basis points × days, so nothing is rounded until it is paid. */
export const UNITS_PER_CENT = 10_000 * 365;

export function rateOn(day: string): number {
  return RATES.findLast(rate => rate.from <= day)?.bps ?? 0;
}

/** What one cent would have earned from the first rate until this day began. */
export function unitsPerCentUntil(day: string): number {
  const periods = RATES.map((rate, index) => ({
    ...rate,
    to: RATES[index + 1]?.from ?? day,
  }));
  return sumOf(
    periods,
    ({ from, to, bps }) =>
      bps * Math.max(daysBetween(from, to < day ? to : day), 0),
  );
}

/**
 * Whole cents earned on the closing balances before this day, and not yet paid. The balance is
 * priced as if it had always been there; the basis holds what each movement missed by coming
 * later, and what was paid. Fractions of a cent stay behind for next time.
 */
export function accruedCentsUntil(
  {
    balanceCents,
    interestBasis,
  }: Pick<Account, 'balanceCents' | 'interestBasis'>,
  day: string,
): number {
  return Math.max(
    Math.floor(
      (balanceCents * unitsPerCentUntil(day) - interestBasis) / UNITS_PER_CENT,
    ),
    0,
  );
}
