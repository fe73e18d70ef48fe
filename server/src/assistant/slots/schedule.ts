import {
  addDays,
  firstOfNextMonth,
  lastDayOf,
  monthOf,
  weekdayOf,
} from '../../time/days';
import { anyOf, either, keysFound, sole, TAKEN, without } from '../text';
import {
  MONTH,
  monthNumber,
  shifted,
  SPAN,
  WEEKDAY,
  weekdayNumber,
} from './calendar';

export interface Schedule {
  /** YYYY-MM-DD, or `unclear` when the words name a time that is not one day. */
  day?: string;
  recurrence?: 'none' | 'weekly' | 'monthly';
}

export const UNCLEAR = 'unclear';

export const NOW = anyOf(`today, (?:right )?now, (?:right|straight) away, asap,
  instant*, immediat*, aujourd ?hui, maintenant, (?:tout )?de suite`);

const EVERY = either('every, each, chaque, tou(?:te)?s? les');
const RECURRENCES = {
  none: anyOf(
    '(?:just|only) once, one off, one time, une seule fois, ponctuel*',
  ),
  weekly: anyOf(`weekly, hebdo*, ${EVERY} (?:week|semaines?),
    (?<!in )(?:once )?(?:a|per) week, (?:une fois )?par semaine,
    ${EVERY}(?= ${WEEKDAY}), on(?= [a-z]{3,6}days)`),
  monthly: anyOf(`monthly, mensuel*, (?:of |de )?${EVERY} (?:month|mois),
    (?<!in )(?:once )?(?:a|per) month, (?:une fois )?par mois,
    ${EVERY}(?= \\d\\d? (?:th(?! ${SPAN}| ${WEEKDAY}| ${MONTH})|du mois))`),
};

const STARTING = anyOf(`(?:starting|beginning|start)(?: from| on)?, as of,
  a (?:partir|compter) d[eu]?, en commencant`);
const PART_OF_DAY = /(?<=_ )(?:morning|matin)\b/;
const TIME_WORDS =
  anyOf(`${SPAN}, ${WEEKDAY}, ${EVERY}, years?, ans?(?= prochain),
  annees?, daily, yearly, annual*, annuel*, quotidien*, quarterly, trimestr*,
  fortnight*, bi ?(?:weekly|monthly), quinzaine, weekend, next, prochaine?, later,
  tard, soon, bientot, tonight, soir, noon, midi, minuit, midnight, until, till,
  jusqu (?:en|au|a(?! \\d| eur)), pendant, before, avant, after, apres, payday,
  tomorrow, demain, th, \\d+ (?:am|pm|h|heures?|hours?|minutes?|o clock),
  (?:at|a|on|by) (?:christmas|noel|easter|paques), on (?:mon|tue|thu|sat|sun),
  (?:in|en|by|from|of|on|early|late|mid|mi|debut|fin|ici) ${MONTH}`);
/** "for last night", "le loyer de ce mois": the reason for a payment is not its date. */
const TIME_AS_REASON = anyOf(
  `(?:for|pour|de|du|d) (?:the |le |la |this |ce |last )?(?:week ?end|week|month|mois(?! prochain)|hier soir)`,
);

/** The first real date from `from` on with this day and, if given, this month and year. */
function nextDate(
  from: string,
  day: string,
  month?: number | string,
  year?: string,
): string {
  const pad = (part: number | string): string => String(part).padStart(2, '0');
  const ending = month === undefined ? pad(day) : `${pad(month)}-${pad(day)}`;
  let first = year ? `20${year.slice(-2)}-01-01` : `${monthOf(from)}-01`;
  for (let months = 0; months < (year ? 12 : 13); months++) {
    const date = `${monthOf(first)}-${pad(day)}`;
    const exists = date >= first && date <= lastDayOf(monthOf(first));
    if (exists && date.endsWith(ending) && (year || date >= from)) {
      return date;
    }
    first = firstOfNextMonth(first);
  }
  return UNCLEAR;
}

interface Horizon {
  today: string;
  /** A standing order cannot start today. */
  earliest: string;
}
type DateRule = [RegExp, (horizon: Horizon, ...parts: string[]) => string];

const THE = '(?:(?:the|le|du) )?';
const NOT_A_SUM = '(?![.,/\\d]| eur| centimes)';
const YEAR = `(?: (20\\d\\d)${NOT_A_SUM})?`;
const NEXT_MONTH = '(?:next month|(?:le )?mois prochain)';
const NEXT_WEEK = '(?:next week|la semaine prochaine)';

function inNextWeek({ today }: Horizon, weekday = ''): string {
  return addDays(today, 7 - weekdayOf(today) + weekdayNumber(weekday));
}

/** The longest wordings first: each rule takes its words away from those that follow. */
const DATE_RULES: DateRule[] = [
  [
    anyOf('(?:the )?day after tomorrow, apres demain'),
    ({ today }) => addDays(today, 2),
  ],
  [anyOf('tomorrow, tmrw?, demain'), ({ today }) => addDays(today, 1)],
  [NOW, ({ today }) => today],
  [
    anyOf(`(?:in|dans) (\\d{1,3}|a|one|une?) (${SPAN})(?: s)?(?: time)?`),
    ({ today }, count, span = '') =>
      shifted(today, /\d/.test(count) ? Number(count) : 1, span),
  ],
  [
    anyOf('(20\\d\\d)-(\\d\\d)-(\\d\\d)'),
    ({ earliest }, year, month, day = '') =>
      nextDate(earliest, day, month, year),
  ],
  [
    anyOf(`${THE}(\\d\\d?)/(\\d\\d?)(?:/((?:20)?\\d\\d))?(?!/)`),
    ({ earliest }, day = '', month, year) =>
      nextDate(earliest, day, month, year),
  ],
  [
    anyOf(
      `${THE}(?<![.,\\d])([0-2]?\\d|3[01])(?: th)?(?: of)? (${MONTH})(?! \\d\\d? th)${YEAR}`,
    ),
    ({ earliest }, day = '', month = '', year) =>
      nextDate(earliest, day, monthNumber(month), year),
  ],
  [
    anyOf(`(${MONTH}) (?:the )?(\\d\\d?)${NOT_A_SUM}(?: th)?${YEAR}`),
    ({ earliest }, month = '', day = '', year) =>
      nextDate(earliest, day, monthNumber(month), year),
  ],
  [
    anyOf(`(?:the|le|du) (\\d\\d?)(?: th)?(?: of| du)? ${NEXT_MONTH}`),
    ({ today }, day = '') => {
      const first = firstOfNextMonth(today);
      return nextDate(first, day, first.slice(5, 7), first.slice(0, 4));
    },
  ],
  [
    anyOf(
      '(?:end|last day) of (?:the |this )?month, (?:fin|dernier jour) d[ue] mois',
    ),
    ({ earliest }) => lastDayOf(monthOf(earliest)),
  ],
  [anyOf(`(${WEEKDAY})(?: of| de)? ${NEXT_WEEK}`), inNextWeek],
  [anyOf(`${NEXT_WEEK}(?: on)? (${WEEKDAY})`), inNextWeek],
  [
    anyOf(
      `(?:(?:on the|le|du) |(?=\\d\\d? (?:th\\b|du mois)))(\\d\\d?)${NOT_A_SUM}(?: th)?(?: of the month| du mois| de ce mois(?: ci)?| of this month)?`,
    ),
    ({ earliest }, day = '') => nextDate(earliest, day),
  ],
];
const A_WEEKDAY = anyOf(
  `(?:(?:this coming|this|next|ce) )?(${WEEKDAY})(?: prochain)?`,
);

function readDay(
  text: string,
  horizon: Horizon,
): { day?: string; rest: string } {
  let rest = text;
  const days = new Set<string>();
  for (const [pattern, dayOf] of DATE_RULES) {
    const [words, ...parts] = pattern.exec(rest) ?? [];
    if (words) {
      days.add(dayOf(horizon, ...parts));
      rest = rest.replace(pattern, TAKEN);
    }
  }
  const weekday = weekdayNumber(A_WEEKDAY.exec(rest)?.[1] ?? '');
  if (
    weekday &&
    ![...days].some(day => day !== UNCLEAR && weekdayOf(day) === weekday)
  ) {
    const { today } = horizon;
    days.add(addDays(today, ((weekday - weekdayOf(today) + 6) % 7) + 1));
  }
  return {
    day: days.size > 1 ? UNCLEAR : sole([...days]),
    rest: rest.replace(A_WEEKDAY, TAKEN),
  };
}

/** When a transfer should leave, and how often. What is left may still `mentionsTime`. */
export function readSchedule(
  phrase: string,
  today: string,
): Schedule & { rest: string } {
  const recurrences = keysFound(RECURRENCES, phrase);
  const recurrence = sole(recurrences);
  const repeats = recurrence === 'weekly' || recurrence === 'monthly';
  const { day, rest } = readDay(
    without(phrase, ...Object.values(RECURRENCES)),
    {
      today,
      earliest: repeats ? addDays(today, 1) : today,
    },
  );
  return {
    day: recurrences.length > 1 ? UNCLEAR : day,
    recurrence,
    rest: without(rest, STARTING, PART_OF_DAY),
  };
}

export function mentionsTime(phrase: string): boolean {
  return TIME_WORDS.test(without(phrase, TIME_AS_REASON));
}

/** For what can only be done at once: does the phrase put it off, or repeat it? */
export function isForLater(phrase: string, today: string): boolean {
  const {
    day = today,
    recurrence = 'none',
    rest,
  } = readSchedule(phrase, today);
  return day !== today || recurrence !== 'none' || mentionsTime(rest);
}
