import type { SpendingCategory } from '@galet/contract/categories';
import { anyOf, keysFound, without } from '../text';
import { isFiller } from './fillers';
import { readPeriod, type Period } from './periods';

/** The part of the history that a question is about. */
export interface Focus {
  period?: Period;
  category?: SpendingCategory;
  /** Folded words to look for in names and labels. */
  merchant?: string;
}

const CATEGORY_WORDS: Record<Exclude<SpendingCategory, 'other'>, RegExp> = {
  restaurants: anyOf(`restaurants?, restos?, restaus?, eat(?:ing)? out, dining,
    takeaways?, takeout, fast food, coffees?, cafes?, bars?, lunch*, dinners?`),
  groceries: anyOf(`grocer*, food, supermarkets?, courses, alimenta*,
    supermarches?, bouffe, nourriture`),
  transport:
    anyOf(`transport*, fuel, petrol, gas, taxis?, car, parking, trains?,
    essence, carburant, voiture, peages?`),
  travel: anyOf(
    'travel*, holidays?, vacations?, hotels?, flights?, voyages?, vacances',
  ),
  shopping: anyOf('shopping, cloth*, shoes, vetements?, fringues'),
  housing: anyOf('housing, rent, logement, loyers?'),
  bills: anyOf(
    'bills, utilities, electricity, energy, factures, electricite, energie',
  ),
  subscriptions: anyOf('subscriptions?, streaming, abonnements?'),
  health: anyOf('health*, pharmac*, doctors?, medic*, sante, medecins?'),
  leisure: anyOf(
    'leisure, entertainment, fun, going out, sports?, cinema, loisirs?, sorties',
  ),
  education: anyOf('education, school, tuition, ecole, scolarite, etudes'),
  services: anyOf('services'),
  taxes_fees: anyOf('tax(?:es)?, fees, impots?, frais'),
  cash: anyOf('cash, withdrawals?, especes, liquide, retraits?'),
  transfers: anyOf('transfers?, virements?'),
};

const BEFORE_A_NAME = anyOf(
  `(?:at|on|(?<!want |like |need |wish |able |how )to|from|with|for|pay|paid|chez|(?<=paye |envoye |verse |depense )a|de|pour|en|paye|cherche) (?:(?:the|my|le|la|l|mon|ma) )?(?=([a-z]{2,})(?: ([a-z]+))?)`,
  'g',
);
const NO_NAME =
  anyOf(`cards?, cartes?, visa, mastercard, total, all, tout, average,
  spen*, depens*, pay*, paid, see, know, look, go, check, view, show, find, list,
  review, hear, get, voir, savoir, combien, quoi, quand, what, how, transactions?,
  operations?, purchases?, achats?, history, historique, recent*, late*, last, past,
  derni*, far, categor*, amex, money, out, lot, dollars?, 
 ete, coute, verse, credit, debit*, current, checking,
  savings, galet, things, stuff, everything, anything, each, than, these, during,
  between, was, were, has, have, are, did, cette, ces, mois, month, week`);

function isName(word: string | undefined): word is string {
  return word !== undefined && !isFiller(word) && !NO_NAME.test(word);
}

function merchantIn(phrase: string): string | undefined {
  const [, first, second] =
    [...phrase.matchAll(BEFORE_A_NAME)].find(([, word]) => isName(word)) ?? [];
  return isName(second) ? `${first} ${second}` : first;
}

export function readFocus(
  phrase: string,
  today: string,
): { focus: Focus; rest: string } {
  const { period, rest } = readPeriod(phrase, today);
  const [category] = keysFound(CATEGORY_WORDS, rest);
  if (category) {
    return {
      focus: { period, category },
      rest: without(rest, CATEGORY_WORDS[category]),
    };
  }
  const merchant = merchantIn(rest);
  return {
    focus: { period, merchant },
    rest: merchant ? without(rest, anyOf(merchant)) : rest,
  };
}
