import moment from 'moment';
import 'moment/locale/fr';
import {
  formatDecimal,
  formatEuros,
  formatMoney,
  formatPercent,
  formatUnits,
} from '@galet/contract/format';
import { LOCALES, type Language } from '@galet/contract/language';
import { TERMS } from '@galet/contract/terms';

const DAY_PATTERNS = {
  short: 'D MMM',
  medium: 'D MMM YYYY',
  long: 'D MMMM YYYY',
  weekday: 'dddd D MMMM',
  numeric: 'DD/MM/YYYY',
};
const MONTH_PATTERNS = { short: 'MMM', name: 'MMMM', long: 'MMMM YYYY' };
const RATE_DIGITS = { minimumFractionDigits: 2, maximumFractionDigits: 6 };

export interface Format {
  language: Language;
  /** €1,234.50 */
  money(minorUnits: number, currency?: string): string;
  /** €400, for a sentence. */
  euros(cents: number): string;
  units(wholeUnits: number, currency: string): string;
  /** 19,99 or 20, to fill an amount field. */
  typed(cents: number): string;
  percent(bps: number): string;
  /** €1 = 1.10 USD */
  rate(unitsPerEuro: number, currency: string): string;
  day(day: string, style?: keyof typeof DAY_PATTERNS): string;
  month(month: string, style?: keyof typeof MONTH_PATTERNS): string;
  /** 14:05, in Paris. */
  time(instant: string): string;
  /** 8 January 2027 at 14:05, in Paris. */
  instant(instant: string): string;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** A French number in the pairs that it is read in. Any other stays as it is. */
export function spacedPhone(phone: string): string {
  const groups = /^(\+33)(\d)(\d\d)(\d\d)(\d\d)(\d\d)$/.exec(phone);
  return groups?.slice(1).join('\u00a0') ?? phone;
}

export function createFormat(language: Language): Format {
  const mark = language === 'fr' ? ',' : '.';
  const inParis = (instant: string, day?: Intl.DateTimeFormatOptions): string =>
    new Date(instant).toLocaleString(LOCALES[language], {
      ...day,
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
      timeZone: TERMS.timeZone,
    });

  return {
    language,
    money: (minorUnits, currency) =>
      formatMoney(minorUnits, language, currency),
    euros: cents => formatEuros(cents, language),
    units: (wholeUnits, currency) =>
      formatUnits(wholeUnits, currency, language),
    typed: cents => formatDecimal(cents, mark).replace(/[.,]00$/, ''),
    percent: bps => formatPercent(bps, language),
    rate: (unitsPerEuro, currency) =>
      `${formatEuros(100, language)} = ${unitsPerEuro.toLocaleString(LOCALES[language], RATE_DIGITS)}\u00a0${currency}`,
    day(day, style = 'long') {
      // French writes "1er mars" but "2 mars", which is what its ordinal does.
      const pattern = DAY_PATTERNS[style].replace(
        /\bD\b/,
        language === 'fr' ? 'Do' : 'D',
      );
      return moment.utc(day).locale(language).format(pattern);
    },
    month: (month, style = 'long') =>
      moment.utc(month).locale(language).format(MONTH_PATTERNS[style]),
    time: instant => inParis(instant),
    instant: instant =>
      inParis(instant, { day: 'numeric', month: 'long', year: 'numeric' }),
  };
}
