import { fold, foldedWords } from '../../text/fold';
import { groupBy, type Movement } from './movements';

const FILLER = new Set(
  `achat carte cb paiement prelevement prlv sepa vir virement inst ech echeance
  facture ref com www fr eu sa sas sarl bv ltd inc gmbh`.split(/\s+/),
);
const MONTHS = new Set(
  `janvier fevrier mars avril mai juin juillet aout septembre octobre novembre
  decembre janv fev fevr avr juil sept january february march april may june
  july august september october november december jan feb mar apr jun jul aug
  sep oct nov dec`.split(/\s+/),
);
const REFERENCE = /\d/;
const WORD_BREAK = /[ *]+/;

/** What stays the same in a descriptor from one payment to the next. */
export function counterpartyKey(name: string): string {
  const words = foldedWords(name)
    .filter(word => !FILLER.has(word))
    .filter((word, index) => !changesEachTime(word, index));
  return words.join(' ') || fold(name);
}

/** The latest descriptor, less the date or reference that the one before did not have. */
export function displayName(movements: Movement[]): string {
  const [before = '', latest = ''] = movements
    .slice(-2)
    .map(({ name }) => name);
  const earlierWords = before.split(WORD_BREAK);
  const words = latest.split(WORD_BREAK);
  const kept = words.filter(
    (written, index) =>
      earlierWords.includes(written) ||
      !foldedWords(written).every(word => changesEachTime(word, index)),
  );
  return kept.length > 0 && kept.length < words.length
    ? kept.join(' ')
    : latest;
}

/** A creditor may give a longer name than its descriptor: Netflix International for Netflix. */
export function isSameCounterparty(key: string, otherKey: string): boolean {
  return `${key} `.startsWith(`${otherKey} `) || otherKey.startsWith(`${key} `);
}

export function byCounterparty(movements: Movement[]): Movement[][] {
  const names = new Set(movements.map(({ name }) => name));
  const keys = new Map([...names].map(name => [name, counterpartyKey(name)]));
  return [...groupBy(movements, ({ name }) => keys.get(name)).values()];
}

/** An opening word is the name itself, as in 1Password or Jan Novak, unless it is a number. */
function changesEachTime(word: string, index: number): boolean {
  return index === 0
    ? /^\d+$|\d{4}/.test(word)
    : REFERENCE.test(word) || MONTHS.has(word);
}
