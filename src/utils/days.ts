import moment from 'moment';
import 'moment/locale/fr';

const DAY = 'YYYY-MM-DD';
const MONTH = 'YYYY-MM';

/** Days are the server's Paris days, so they are counted without any time zone. */
export function shiftDay(
  day: string,
  amount: number,
  unit: 'days' | 'months' | 'years' = 'days',
): string {
  return moment.utc(day).add(amount, unit).format(DAY);
}

function shiftMonth(month: string, amount: number): string {
  return moment.utc(month, MONTH).add(amount, 'months').format(MONTH);
}

export function monthOf(day: string): string {
  return day.slice(0, MONTH.length);
}

/** Newest first, both ends included. */
export function monthsBetween(first: string, last: string): string[] {
  const count = moment.utc(last).diff(moment.utc(first), 'months') + 1;
  return Array.from({ length: count }, (_, back) => shiftMonth(last, -back));
}

const TYPED_DAYS = [
  'D M YYYY',
  'DDMMYYYY',
  'YYYY M D',
  'D MMMM YYYY',
  'D MMM YYYY',
];

/** Reads 31/01/1990, 31.1.1990, 31011990, 1990-01-31 or 1er janvier 1990. */
export function parseDay(typed: string): string | null {
  const words = typed
    .normalize('NFKC')
    .replace(/(\d)(?:er|st|nd|rd|th|\.)/gi, '$1 ')
    .replace(/[\s/,-]+/g, ' ')
    .replace(/\b0(\d)\b/g, '$1')
    .trim();
  const reading = ['fr', 'en']
    .map(language => moment.utc(words, TYPED_DAYS, language, true))
    .find(day => day.isValid() && day.year() >= 1900);
  return reading?.format(DAY) ?? null;
}
