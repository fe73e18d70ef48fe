import { DateTime } from 'luxon';
import { TERMS } from '@galet/contract/terms';
import { addDays, firstOfNextMonth } from './days';

const HOUR_MS = 3_600_000;

export function inParis(instant: Date): DateTime {
  return DateTime.fromJSDate(instant, { zone: TERMS.timeZone });
}

// Zone look-ups are slow, and Paris changes day only on the hour.
let lastLookUp = { hour: NaN, day: '' };

export function dayOf(instant: Date): string {
  const hour = Math.floor(instant.getTime() / HOUR_MS);
  if (hour !== lastLookUp.hour) {
    lastLookUp = { hour, day: inParis(instant).toFormat('yyyy-MM-dd') };
  }
  return lastLookUp.day;
}

/** The instant when Paris clocks show this day and time. */
export function instantOf(day: string, hour = 0, minute = 0): Date {
  return DateTime.fromISO(day, { zone: TERMS.timeZone })
    .set({ hour, minute })
    .toJSDate();
}

/** The next time that Paris clocks show this hour. */
export function nextTime(now: Date, hour: number): Date {
  const today = instantOf(dayOf(now), hour);
  return today > now ? today : instantOf(addDays(dayOf(now), 1), hour);
}

/** Midnight at the start of the next month. */
export function nextMonthStart(now: Date): Date {
  return instantOf(firstOfNextMonth(dayOf(now)));
}
