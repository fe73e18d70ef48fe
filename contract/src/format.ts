import { decimalsOf, wholeUnits } from './currencies';
import { LOCALES, type Language } from './language';

const formats = new Map<string, Intl.NumberFormat>();

function currencyFormat(
  language: Language,
  currency: string,
  decimals: number,
): Intl.NumberFormat {
  const key = `${language}${currency}${decimals}`;
  let format = formats.get(key);
  if (!format) {
    format = new Intl.NumberFormat(LOCALES[language], {
      style: 'currency',
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    formats.set(key, format);
  }
  return format;
}

/** An amount in whole units, such as a transaction's `originalAmount`. */
export function formatUnits(
  units: number,
  currency: string,
  language: Language,
): string {
  // Adding zero turns -0 into 0, which would otherwise print a minus sign.
  return currencyFormat(language, currency, decimalsOf(currency)).format(
    units + 0,
  );
}

/** €1,234.50 or 1 234,50 €. */
export function formatMoney(
  minorUnits: number,
  language: Language,
  currency = 'EUR',
): string {
  return formatUnits(wholeUnits(minorUnits, currency), currency, language);
}

/** Euros inside a sentence: €400 rather than €400.00. */
export function formatEuros(cents: number, language: Language): string {
  const decimals = cents % 100 === 0 ? 0 : 2;
  return currencyFormat(language, 'EUR', decimals).format(cents / 100 + 0);
}

export function formatPercent(bps: number, language: Language): string {
  const figure = String(bps / 100);
  return language === 'fr'
    ? `${figure.replace('.', ',')}\u00a0%`
    : `${figure}%`;
}

/** Cents as a bare decimal, for fields and files: -1234.50. */
export function formatDecimal(cents: number, mark: '.' | ',' = '.'): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}${mark}${digits.slice(-2)}`;
}

export function formatIban(iban: string): string {
  return iban.replace(/(.{4})(?=.)/g, '$1 ');
}
