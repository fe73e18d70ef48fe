import type { Language } from './language';
import { TERMS } from './terms';

export type AmountProblem =
  | 'empty'
  | 'unreadable'
  | 'negative'
  | 'ambiguous'
  | 'too_many_decimals'
  | 'too_large';

export type AmountReading =
  { ok: true; minorUnits: number } | { ok: false; problem: AmountProblem };

interface Digits {
  whole: string;
  fraction: string;
}

const EURO = '(?:€|euros?|eur)';
const EURO_AS_DECIMAL_MARK = new RegExp(`(\\d) ?${EURO} ?(\\d\\d)$`);
const EURO_AT_AN_END = new RegExp(`^${EURO} ?| ?${EURO}$`);
const PLAIN = /^(\d*)(?:[.,] ?(\d*))?$/;
const GROUPED =
  /^([1-9]\d{0,2}([ '’.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const ONE_MARK_THEN_THREE_DIGITS = /^[1-9]\d{0,2}([.,])\d{3}$/;

function splitDigits(
  figure: string,
  language: Language,
  decimals: number,
): Digits | AmountProblem {
  const loneMark = ONE_MARK_THEN_THREE_DIGITS.exec(figure)?.[1];
  if (loneMark && decimals > 0) {
    const decimalMark = language === 'fr' ? ',' : '.';
    if (loneMark === decimalMark && decimals >= 3) {
      return { whole: figure.slice(0, -4), fraction: figure.slice(-3) };
    }
    if (language === 'fr' || loneMark === decimalMark) {
      return 'ambiguous';
    }
  }
  const grouped = GROUPED.exec(figure);
  if (grouped?.[1]) {
    return { whole: grouped[1].replace(/\D/g, ''), fraction: grouped[3] ?? '' };
  }
  const [, whole = '', fraction = ''] = PLAIN.exec(figure) ?? [];
  return whole || fraction ? { whole, fraction } : 'unreadable';
}

/** Reads an amount as people type or paste it, and never guesses. Zero is an amount. */
export function parseAmount(
  typed: string,
  language: Language,
  decimals = 2,
): AmountReading {
  const figure = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\u200b-\u200f\u202a-\u202e]+/g, ' ')
    .trim()
    .replace(EURO_AS_DECIMAL_MARK, '$1,$2')
    .replace(EURO_AT_AN_END, '');
  if (figure === '') {
    return { ok: false, problem: 'empty' };
  }
  if (/^[-−–]/.test(figure)) {
    return { ok: false, problem: 'negative' };
  }
  const digits = splitDigits(figure, language, decimals);
  if (typeof digits === 'string') {
    return { ok: false, problem: digits };
  }
  if (digits.fraction.length > decimals) {
    return { ok: false, problem: 'too_many_decimals' };
  }
  const minorUnits = Number(
    digits.whole + digits.fraction.padEnd(decimals, '0'),
  );
  return minorUnits > TERMS.maxAmountCents
    ? { ok: false, problem: 'too_large' }
    : { ok: true, minorUnits };
}
