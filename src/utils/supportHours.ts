import moment, { type Moment } from 'moment';
import type { DetailRow, SupportStatus } from '@galet/contract/api';
import type { Language } from '@galet/contract/language';
import { i18n } from '../i18n';
import { shiftDay } from './days';
import { capitalize, type Format } from './format';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const CLOCKS: Record<Language, string> = {
  en: 'H:mm',
  fr: 'H[\u00a0h\u00a0]mm',
};

interface Change {
  inParis: string;
  /** Null when the phone's clock reads as Paris's does. */
  onPhone: string | null;
}

/** When Support next opens ("Monday 8:30") or, while it is open, closes ("19:00"). */
export function describeNextChange(
  status: SupportStatus,
  today: string | undefined,
  format: Format,
): Change {
  const onPhone = moment(status.nextOpeningAt ?? status.closesAt);
  const inParis = onPhone.clone().utcOffset(status.parisOffsetMinutes);

  function describe(instant: Moment): string {
    const time = instant.format(CLOCKS[format.language]);
    const date = instant.format('YYYY-MM-DD');
    const day =
      today && date >= shiftDay(today, WEEKDAYS.length)
        ? format.day(date, 'weekday')
        : instant.locale(format.language).format('dddd');
    return status.open ? time : i18n.t('support.dayAndTime', { day, time });
  }

  const differs = onPhone.utcOffset() !== inParis.utcOffset();
  return {
    inParis: describe(inParis),
    onPhone: differs ? describe(onPhone) : null,
  };
}

/** The week's hours, with the days that follow each other on the same hours in one row. */
export function describeWeek(
  hours: SupportStatus['hours'],
  language: Language,
): DetailRow[] {
  const nameOf = (weekday: number): string =>
    moment().locale(language).isoWeekday(weekday).format('dddd');
  const clock = (time: string): string =>
    moment.utc(time, 'HH:mm').format(CLOCKS[language]);

  const runs: { first: number; last: number; value: string }[] = [];
  for (const weekday of WEEKDAYS) {
    const day = hours.find(candidate => candidate.weekday === weekday);
    const value = day
      ? `${clock(day.opens)} – ${clock(day.closes)}`
      : i18n.t('support.closed');
    const run = runs.at(-1);
    if (run?.value === value) {
      run.last = weekday;
    } else {
      runs.push({ first: weekday, last: weekday, value });
    }
  }

  return runs.map(({ first, last, value }) => ({
    label: capitalize(
      first === last
        ? nameOf(first)
        : i18n.t('support.days', { first: nameOf(first), last: nameOf(last) }),
    ),
    value,
  }));
}
