import { parseAmount } from '@galet/contract/amounts';
import type { Language } from '@galet/contract/language';
import { anyOf, sole, TAKEN } from '../text';
import { isBoundary } from './fillers';

export type AmountDoubt = 'unclear' | 'several' | 'foreign';
/** Cents, or why the amount that was given cannot be trusted. */
export type AmountSlot = number | AmountDoubt;

const FIGURE = '[-.,]?\\d[\\d.,/-]*';
const AMOUNT = new RegExp(
  `(?<=^| )(?<before>eur )?(?<figure>${FIGURE})` +
    '(?:(?<change> centimes?)|(?<after> eur\\b)' +
    '(?:(?: and| et)? (?<cents>\\d\\d?) centimes?| (?<bareCents>\\d\\d)(?= |$)(?! eur))?)?',
  'g',
);
/** "for 2 pizzas", "facture 1042": figures that are no sum of money. */
const COUNT_OR_REFERENCE =
  /\b(?:(?:for|pour)(?: the| les| mes| nos)? \d\d? (?!eur|centimes|pounds|dollars|please|plutot|instead|vers|dans|depuis|thanks)[a-z]{3,}s|(?:invoice|facture|ref|reference|number|numero|room|flat) \d+(?![\d.,]| eur))\b/g;
const OTHER_CURRENCY = anyOf(`currency, dollars?, bucks?, usd, pounds?, quid,
  gbp, sterling, (?<=\\d )livres?, francs?, chf, yens?, jpy, dirhams?, mad, cad,
  aud, pesos?, rupees?, roupies?, yuans?, zlotys?, kron*, couronnes?, dinars?,
  bitcoins?, btc`);
const ARITHMETIC = anyOf(`half, quarter, third, double, twice, triple, times,
  percent, each, apiece, split, plus, minus, more, less, couple, few, several,
  dozen, millions?, billions?, hundreds, thousands, moitie, demie?, quart, tiers,
  fois, pourcents?, chacune?, moins, quelques, [a-z]{3,}(?<!proch|sem|cert)aines?(?= d),
  milliers?, milliards?, x, everything, except, keep, the rest, sauf, le reste, garde`);

/** "50 for my half of the hotel" asks for no sum to be worked out. */
const PURPOSE = /\b(?:for|pour) (?:my|his|her|our|the|ma|sa|la|notre) [a-z]+/;

/** "On 15" may be a day, "1m" a million, "50c" small change. */
const SUSPECT =
  /\b(?:(?:on|at|the|le) (?:[12]?\d|3[01])(?![\d.,]| eur)|\d+ (?:m|c(?! est))|(?<![.,]|eur )0\d+)\b/;

function centsOf(
  match: RegExpExecArray,
  language: Language,
): number | undefined {
  const {
    before,
    figure = '',
    change,
    after,
    cents,
    bareCents,
  } = match.groups ?? {};
  const [, next = TAKEN] = match.input
    .slice(match.index + match[0].length)
    .split(' ', 2);
  const reading = parseAmount(figure, language);
  // "50 baht", "3 coffees": a bare figure before an unknown word may count something else.
  if (!reading.ok || !(before || after || change || isBoundary(next))) {
    return undefined;
  }
  const extra = Number(cents ?? bareCents ?? 0);
  if ((change || extra) && (reading.minorUnits % 100 !== 0 || next === 'eur')) {
    return undefined;
  }
  return change ? reading.minorUnits / 100 : reading.minorUnits + extra;
}

/** The one sum in euros that a phrase names. It never picks among several. */
export function readAmount(
  phrase: string,
  language: Language,
): { amount?: AmountSlot; rest: string } {
  const text = phrase.replace(COUNT_OR_REFERENCE, TAKEN);
  const sums = new Set(
    Array.from(text.matchAll(AMOUNT), match => centsOf(match, language)),
  );
  const rest = text.replace(AMOUNT, TAKEN);
  if (sums.size === 0) {
    return { rest };
  }
  if (OTHER_CURRENCY.test(text)) {
    return {
      amount: 'foreign',
      rest: text.replace(OTHER_CURRENCY, TAKEN).replace(AMOUNT, TAKEN),
    };
  }
  if (
    sums.has(undefined) ||
    SUSPECT.test(text) ||
    ARITHMETIC.test(rest.replace(PURPOSE, ''))
  ) {
    return { amount: 'unclear', rest: rest.replace(ARITHMETIC, TAKEN) };
  }
  return { amount: sole([...sums]) ?? 'several', rest };
}
