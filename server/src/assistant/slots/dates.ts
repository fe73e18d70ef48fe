import {
  addDays,
  firstOfNextMonth,
  lastDayOf,
  monthOf,
  weekdayOf,
} from '../../time/days';
import { anyOf, sole, TAKEN } from '../text';
import {
  MONTH,
  monthNumber,
  shifted,
  SPAN,
  WEEKDAY,
  weekdayNumber,
} from './calendar';

export const UNCLEAR = 'unclear';

export const NOW = anyOf(`today, (?:right )?now, (?:right|straight) away, asap,
  instant*, immediat*, aujourd ?hui, maintenant, (?:tout )?de suite`);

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
  [anyOf('tomorrow, demain'), ({ today }) => addDays(today, 1)],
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
  [
    anyOf(
      `(?:in|en|by|from|of|on|this|next|during|early|late|mid|mi|courant|debut|fin|ici|partir de?) ${MONTH}`,
    ),
    () => UNCLEAR,
  ],
];
const A_WEEKDAY = anyOf(
  `(?:(?:this coming|this|next|ce) )?(${WEEKDAY})(?: prochain)?`,
);

export function readDay(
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
