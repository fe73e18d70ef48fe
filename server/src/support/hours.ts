import type { Closure, SupportStatus } from '@galet/contract/api';
import type { Reader } from '../bank';
import { addDays, weekdayOf } from '../time/days';
import { dayOf, inParis, instantOf } from '../time/paris';
import { publicHolidays } from './holidays';

const SUPPORT_HOURS: SupportStatus['hours'] = [
  ...[1, 2, 3, 4, 5].map(weekday => ({
    weekday,
    opens: '08:30',
    closes: '19:00',
  })),
  { weekday: 6, opens: '09:00', closes: '18:00' },
];

function at(day: string, time: string): Date {
  return instantOf(day, Number(time.slice(0, 2)), Number(time.slice(3)));
}

export function supportStatusAt(
  now: Date,
  closedDays: string[],
): SupportStatus {
  for (let day = dayOf(now); ; day = addDays(day, 1)) {
    const hours = SUPPORT_HOURS.find(
      ({ weekday }) => weekday === weekdayOf(day),
    );
    const isDayOff =
      closedDays.includes(day) ||
      publicHolidays(Number(day.slice(0, 4))).includes(day);
    if (hours && !isDayOff && now < at(day, hours.closes)) {
      const open = now >= at(day, hours.opens);
      const nextChange = at(day, open ? hours.closes : hours.opens);
      return {
        open,
        nextOpeningAt: open ? null : nextChange.toISOString(),
        closesAt: open ? nextChange.toISOString() : null,
        parisOffsetMinutes: inParis(nextChange).offset,
        hours: SUPPORT_HOURS,
      };
    }
  }
}

export function comingClosures({ db, now }: Reader): Promise<Closure[]> {
  return db
    .selectFrom('supportClosures')
    .selectAll()
    .where('day', '>=', dayOf(now))
    .orderBy('day')
    .execute();
}

export async function supportStatusOf(reader: Reader): Promise<SupportStatus> {
  const closures = await comingClosures(reader);
  return supportStatusAt(
    reader.now,
    closures.map(closure => closure.day),
  );
}
