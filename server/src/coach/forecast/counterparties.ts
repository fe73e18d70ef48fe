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

/** What stays the same in a descriptor from one payment to the next. */
export function counterpartyKey(name: string): string {
  const words = foldedWords(name)
    .filter(word => !FILLER.has(word))
    .filter((word, index) => !changesEachTime(word, index));
  return words.join(' ') || fold(name);
}

/** The descriptor without the last payment's date or reference. */
export function displayName(name: string): string {
  const kept = name.split(' ').filter((written, index) =>
    fold(written)
      .split(/\b\W+\b/)
      .some(word => !changesEachTime(word, index)),
  );
  return kept.join(' ') || name;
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
