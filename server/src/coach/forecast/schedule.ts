import { median } from 'simple-statistics';
import { addDays, addMonths, daysBetween, weekdayOf } from '../../time/days';
import type { Series } from './evidence';
import { dayGaps, type Movement } from './movements';

const RECENT_PAYMENTS = 5;
const GRACE_DAYS = 2;
const FRIDAY = 5;
const MONDAY = 1;

/** The days a series is due, from today to `until` and once beyond. None when it has stopped. */
export function dueDays(
  series: Series,
  today: string,
  until: string,
): string[] {
  const { last, rhythm } = series;
  const lateDays = rhythm.slackDays + GRACE_DAYS;
  const missed = Math.floor(Math.max(0, last.daysAgo - lateDays) / rhythm.days);
  if (missed > (hasSkippedBefore(series) ? 1 : 0)) {
    return [];
  }
  const days: string[] = [];
  while ((days.at(-1) ?? today) <= until) {
    const due = dueDay(series, missed + days.length + 1);
    days.push(due < today ? addDays(today, 1) : due);
  }
  return days;
}

function hasSkippedBefore({ movements, rhythm }: Series): boolean {
  return dayGaps(movements).some(gap => Math.round(gap / rhythm.days) > 1);
}

/** Each recent payment points to a day; the median sets aside those that came early or late. */
function dueDay(series: Series, beatsAhead: number): string {
  const { movements, last, rhythm } = series;
  const votes = movements.slice(-RECENT_PAYMENTS).map(({ day, daysAgo }) => {
    const beats =
      beatsAhead + Math.round((daysAgo - last.daysAgo) / rhythm.days);
    const due = rhythm.months
      ? addMonths(day, beats * rhythm.months)
      : addDays(day, beats * rhythm.days);
    return daysBetween(last.day, due);
  });
  const due = addDays(last.day, Math.round(median(votes)));
  return isWeekend(due) && avoidsWeekends(series) ? workingDay(due, last) : due;
}

function avoidsWeekends({ movements, last }: Series): boolean {
  return last.kind !== 'card' && !movements.some(({ day }) => isWeekend(day));
}

/** Employers pay before the weekend, and creditors collect after it. */
function workingDay(weekendDay: string, { amountCents }: Movement): string {
  const weekday = amountCents > 0 ? FRIDAY : MONDAY + 7;
  return addDays(weekendDay, weekday - weekdayOf(weekendDay));
}

function isWeekend(day: string): boolean {
  return weekdayOf(day) > FRIDAY;
}
