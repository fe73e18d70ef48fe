import { addDays, addMonths } from '../../time/days';
import { anyOf, either } from '../text';

const MONTHS = [
  'january, jan, janvier, janv',
  'february, feb, fevrier, fev',
  'march, mars',
  'april, apr, avril, avr',
  'may, mai',
  'june, juin',
  'july, juillet',
  'august, aug, aout',
  'september, sep, septembre',
  'october, oct, octobre',
  'november, nov, novembre',
  'december, dec, decembre',
];
const WEEKDAYS = [
  'mondays?, lundis?',
  'tuesdays?, tues, mardis?',
  'wednesdays?, wed, mercredis?',
  'thursdays?, thurs, jeudis?',
  'fridays?, fri, vendredis?',
  'saturdays?, samedis?',
  'sundays?, dimanches?',
];

export const MONTH = either(MONTHS.join(', '));
export const WEEKDAY = either(WEEKDAYS.join(', '));
const DAYS = either('days?, jours?');
const WEEKS = either('weeks?, semaines?');
export const SPAN = either(`${DAYS}, ${WEEKS}, months?, mois`);

function numbering(names: string[]): (name: string) => number {
  const patterns = names.map(spellings => anyOf(spellings));
  return name => patterns.findIndex(pattern => pattern.test(name)) + 1;
}

/** January is 1. */
export const monthNumber = numbering(MONTHS);
/** Monday is 1. */
export const weekdayNumber = numbering(WEEKDAYS);
const spanNumber = numbering([DAYS, WEEKS]);

/** `count` days, weeks or months from a day, as `span` says. */
export function shifted(day: string, count: number, span: string): string {
  const days = [0, 1, 7][spanNumber(span)];
  return days ? addDays(day, count * days) : addMonths(day, count);
}
