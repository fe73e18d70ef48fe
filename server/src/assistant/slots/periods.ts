import {
  addDays,
  dayInMonth,
  firstDayOf,
  lastDayOf,
  monthOf,
  shiftMonth,
  weekdayOf,
} from '../../time/days';
import { anyOf, TAKEN } from '../text';
import {
  MONTH,
  monthNumber,
  shifted,
  SPAN,
  WEEKDAY,
  weekdayNumber,
} from './calendar';

/** Both days included. */
export interface Period {
  from: string;
  to: string;
}

export function wholeMonth(month: string): Period {
  return { from: firstDayOf(month), to: lastDayOf(month) };
}

function wholeYear(year: number | string): Period {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

function days(from: string, count = 1): Period {
  return { from, to: addDays(from, count - 1) };
}

function latestWeekday(today: string, weekday: number): string {
  return addDays(today, -((weekdayOf(today) - weekday + 7) % 7));
}

/** Without a year, the last month of that name that has begun. */
function latestMonth(today: string, name: string, year?: string): string {
  const number = String(monthNumber(name)).padStart(2, '0');
  const month = `${year ?? today.slice(0, 4)}-${number}`;
  return year || month <= monthOf(today) ? month : shiftMonth(month, -12);
}

type PeriodRule = [RegExp, (today: string, ...parts: string[]) => Period];

const PERIOD_RULES: PeriodRule[] = [
  [
    anyOf('day before yesterday, avant hier'),
    today => days(addDays(today, -2)),
  ],
  [anyOf('yesterday, last night, hier'), today => days(addDays(today, -1))],
  [anyOf('today, this morning, aujourd ?hui, ce matin'), today => days(today)],
  [
    anyOf(
      `(?:last|past|ces|les|depuis) ([1-9]\\d{0,2}) (?:derniere?s )?(${SPAN})`,
    ),
    (today, count, span = '') => ({
      from: addDays(shifted(today, -Number(count), span), 1),
      to: today,
    }),
  ],
  [
    anyOf(`([1-9]|[12]\\d|3[01])(?: th)?(?: of)? (${MONTH})(?: (20\\d\\d))?`),
    (today, day, name = '', year) =>
      days(dayInMonth(latestMonth(today, name, year), Number(day))),
  ],
  [
    anyOf(`(${MONTH}) (?:and|to|et|a) (${MONTH})(?: (20\\d\\d))?`),
    (today, first = '', last = '', year) => {
      const to = lastDayOf(latestMonth(today, last, year));
      return { from: firstDayOf(latestMonth(to, first)), to };
    },
  ],
  [
    anyOf(`(${MONTH}) (?:of )?(?:last year|(?:de )?l an(?:nee)? derniere?)`),
    (today, name = '') =>
      wholeMonth(latestMonth(today, name, String(parseInt(today, 10) - 1))),
  ],
  [
    anyOf(`(?!may (?:i|have|be)\\b)(${MONTH})(?: (20\\d\\d))?`),
    (today, name = '', year) => wholeMonth(latestMonth(today, name, year)),
  ],
  [
    anyOf('(?:this |last |ce )?week ?end(?: dernier)?'),
    today => days(latestWeekday(today, 6), 2),
  ],
  [
    anyOf('(?:last|past|previous) week, semaine (?:derniere|passee)'),
    today => days(addDays(latestWeekday(today, 1), -7), 7),
  ],
  [
    anyOf('this week, (?:cette|la) semaine'),
    today => days(latestWeekday(today, 1), 7),
  ],
  [anyOf('this month, ce mois(?: ci)?'), today => wholeMonth(monthOf(today))],
  [
    anyOf('(?:last|past|previous) month, mois (?:dernier|passe|precedent)'),
    today => wholeMonth(shiftMonth(monthOf(today), -1)),
  ],
  [
    anyOf('last year, an(?:nee)? (?:derniere?|passee?)'),
    today => wholeYear(parseInt(today, 10) - 1),
  ],
  [
    anyOf('this year, cette annee, debut de l annee'),
    today => wholeYear(today.slice(0, 4)),
  ],
  [
    anyOf('(?:in|en|for|since|depuis) (20\\d\\d)'),
    (_, year = '') => wholeYear(year),
  ],
  [
    anyOf(`(?:last )?(${WEEKDAY})(?: dernier)?`),
    (today, name = '') =>
      days(latestWeekday(addDays(today, -1), weekdayNumber(name))),
  ],
];
const SINCE = anyOf('since, depuis');

/** The stretch of the past that a question is about. */
export function readPeriod(
  phrase: string,
  today: string,
): { period?: Period; rest: string } {
  for (const [pattern, periodOf] of PERIOD_RULES) {
    const [words, ...parts] = pattern.exec(phrase) ?? [];
    if (words) {
      const { from, to } = periodOf(today, ...parts);
      return {
        period: { from, to: SINCE.test(phrase) ? today : to },
        rest: phrase.replace(pattern, TAKEN).replace(SINCE, TAKEN),
      };
    }
  }
  return { rest: phrase };
}
