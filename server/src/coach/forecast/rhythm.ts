import type { Subscription } from '@galet/contract/api';
import { sum } from 'simple-statistics';
import { dayGaps, type Movement } from './movements';

export interface Rhythm {
  cadence: Subscription['cadence'];
  days: number;
  /** Set when it follows the calendar rather than a count of days. */
  months?: number;
  /** How far a gap may stray, for weekends, holidays and short months. */
  slackDays: number;
}

const YEAR_DAYS = 365.25;
const MIN_REGULAR_SHARE = 0.6;

const RHYTHMS: (Rhythm & { minGaps: number })[] = [
  { cadence: 'weekly', days: 7, slackDays: 1, minGaps: 3 },
  // Every four weeks, as gyms like to bill. It takes three gaps to tell from a month.
  { cadence: 'monthly', days: 28, slackDays: 0, minGaps: 3 },
  { ...everyMonths(1), cadence: 'monthly', slackDays: 6, minGaps: 1 },
  { ...everyMonths(3), cadence: 'quarterly', slackDays: 8, minGaps: 1 },
  { ...everyMonths(12), cadence: 'yearly', slackDays: 8, minGaps: 1 },
];

/** The rhythm that these movements keep, give or take a late or a missed one. */
export function rhythmOf(movements: Movement[]): Rhythm | undefined {
  const gaps = dayGaps(movements);
  return RHYTHMS.find(
    rhythm => gaps.length >= rhythm.minGaps && keeps(rhythm, gaps),
  );
}

export function isOneBeat(rhythm: Rhythm, gap: number): boolean {
  return Math.abs(gap - rhythm.days) <= rhythm.slackDays;
}

export function timesPerYear(rhythm: Rhythm): number {
  return Math.round(YEAR_DAYS / rhythm.days);
}

function keeps(rhythm: Rhythm, gaps: number[]): boolean {
  if (gaps.some(gap => gap < rhythm.days / 2)) {
    return false;
  }
  const regular = gaps.filter(gap => isOneBeat(rhythm, gap)).length;
  const missed = sum(gaps) / rhythm.days - gaps.length;
  return regular >= gaps.length * MIN_REGULAR_SHARE && missed < regular;
}

function everyMonths(months: number): Pick<Rhythm, 'days' | 'months'> {
  return { months, days: (YEAR_DAYS * months) / 12 };
}
