import type { Situation } from '../errands/errand';
import { MONTH } from '../slots/calendar';
import { inFigures } from '../slots/numberWords';
import { isOneEditAway, isSlip, nameWords } from '../slots/payees';
import { anyOf, spelledOut } from '../text';
import { inPlainWords } from './shorthand';

/** The words that decide an action, and are long enough to be told from their neighbours. */
const KEYWORDS =
  `send transfer block unblock unlock freeze unfreeze card virtual
  physical order limit payment withdrawal withdraw increase decrease savings
  insurance assistance activate deactivate enable disable upgrade downgrade
  middle basic tomorrow monthly weekly every month monday tuesday wednesday
  thursday friday saturday sunday january february twenty thirty forty fifty
  sixty seventy eighty ninety trente quatre mille
  hundred thousand euros please switch change schedule suspend subscribe bascule deverrouille degele programme diminue deposit depose recupere cancel reduce reactive envoie rembourse reimburse transfere verrouille resilie virement bloque debloque carte virtuelle
  physique commande plafond paiement retrait augmente baisse epargne livret
  assurance arrondi active desactive formule demain semaine prochain mercredi
  vendredi samedi dimanche janvier fevrier vingt quarante cinquante
  soixante`.split(/\s+/);
/** Too short for any typo to be mended but swapped or doubled letters. */
const SHORT_KEYWORDS =
  'pay put lock wire move save take give cash raise lower vire paie paye mets verse monte retire'.split(
    ' ',
  );
/** Real words that are one letter from a keyword. */
const NOT_TYPOS =
  anyOf(`sent, spend, s[ae][ne]d, withdrew, older, basis, ever, black,
  car[else], car[nr]e, fifth, sixth, seventh, eighth?, ninth, mi(?:le|ll), t[er]nte, quart?e,
  fort[eh]?, thirsty, mouth, mont[ey]?, envoye, livre[rsz]?,
  depense*, charge, chance, chante, activite, saving`);

const TOKEN = /[a-z]+|(?:(?<=^| )-|(?<=^| )[.,])?\d+(?:[.,/-]\d+)*/g;
const SPACED_THOUSANDS = /(?<![\d.,/-])\d{1,3}(?:[ ']\d{3})+(?!\d)/g;
/** "Que vous bloquiez" is read as "bloquer". */
const SUBJUNCTIVE = /iez\b(?<=\bque vous (?:[a-z]{1,3} )?[a-z]{6,})/g;
const BEFORE_A_DAY = new RegExp(`\\b(?:le|the|du|${MONTH}) $`);

function respelled(word: string): string {
  const unswapped = SHORT_KEYWORDS.find(
    keyword =>
      keyword[0] === word[0] &&
      isOneEditAway(word, keyword) &&
      isSlip(word, keyword),
  );
  if (unswapped) {
    return unswapped;
  }
  if (
    word.length < 4 ||
    NOT_TYPOS.test(word) ||
    KEYWORDS.some(keyword => word.startsWith(keyword))
  ) {
    return word;
  }
  const near = KEYWORDS.filter(
    keyword => keyword[0] === word[0] && isOneEditAway(word, keyword),
  );
  // "Card" or "carte", it is the same word; "forty" or "fifty" is not.
  const stems = new Set(near.map(keyword => keyword.slice(0, 2)));
  return (stems.size === 1 && near[0]) || word;
}

/** "1 500" is one figure. "Le 5 200" may be a day and a sum, so it is made unreadable. */
function joinThousands(text: string): string {
  return text.replace(SPACED_THOUSANDS, (figure, at: number) =>
    figure.replace(/\D/g, BEFORE_A_DAY.test(text.slice(0, at)) ? '/' : ''),
  );
}

/**
 * A message as the slot readers take it: folded words and figures one space apart, typos in
 * keywords mended, numbers in figures, and each way of writing euros as `eur`.
 */
export function phraseOf(
  typed: string,
  { language, payees }: Situation,
): string {
  const names = new Set(payees.flatMap(nameWords).flat());
  const text = spelledOut(
    typed
      .replaceAll('€', ' eur ')
      .replace(/[-=]?>|→/g, ' to ')
      .replace(/([a-z])\1{2,}/gi, '$1$1')
      .replaceAll('%', ' percent ')
      .replace(/\p{Sc}/gu, ' currency ')
      .replace(/\p{No}|(?<=\d ?)[*×+]/gu, ' times ')
      .replace(/\/ ?(?=mois|semaine)/gi, ' par ')
      .replace(/\/ ?(?=month|week)/gi, ' per '),
  );
  const words = (joinThousands(text).match(TOKEN) ?? [])
    .map(word => (names.has(word) ? word : respelled(word)))
    .join(' ')
    .replace(SUBJUNCTIVE, 'er');
  return inFigures(inPlainWords(words), language);
}
