import { cardName } from '../../cards/list';
import { onlyFillers, PLEASE, unexplained } from '../slots/fillers';
import { anyOf, keysFound, matchesOf, sole, without } from '../text';
import type { KnownCard, Question } from './errand';

export const CARD = '(?:cards?|cartes?|cb|visa|mastercard)';

export const CARD_KINDS = {
  virtual: anyOf('virtual, digital, virtuel(?:le)?'),
  physical: anyOf('physical, plastic, real, physique, plastique, vraie'),
};
const ENDING = anyOf(
  `(?:ending|(?:that )?ends|(?:qui )?(?:se )?(?:finit|finissant|termine|terminant))(?: in| with| par| en)? (\\d{4})`,
);
const CARD_WORDS = anyOf(`${CARD}, debit, credit, bleue, galet`);

/** Someone else's card, another kind of card, or ours at one merchant only. */
const NOT_OURS =
  anyOf(`(?:(?<!let |it |that )s|his|her|their|sa|ses|leurs?|sim|gift|loyalty|travel|library) (?:(?:bank|debit|credit|virtual|physical) )?${CARD},
  ${CARD} (?:bancaire |bleue |physique |virtuelle )?(?:of|belonging to|de|du|d) (?!credit|debit|paiement|retrait|suite|nouveau|toute|urgence|facon|maniere|coup|mine)[a-z]+,
  ${CARD} (?:at|chez|for|pour) (?!once|now|me|moi|good|safety|security|fraud|theft|vol|perte)[a-z]+(?: only| ${PLEASE})?$,
  carte (?:sim|vitale|navigo|cadeau|grise)`);
const OURS = anyOf(
  `${CARD}, ${CARD_KINDS.virtual.source}, ${CARD_KINDS.physical.source}, accounts, everything, tout`,
);
const AROUND_A_CARD =
  anyOf(`account, wallet, purse, bag, (?:lost|stole|found) it, it (?:[a-z]+ ){1,2}stolen,
  mugged, robbed, pickpocketed, compte, portefeuille, sac,
  (?:^|l ai? |elle (?:[a-z]+ ){1,2})(?:perdue?|volee?|retrouvee?)`);
const QUALIFIER =
  anyOf(`[a-z]+ly, both, all, any, old, other, main, own, lost, stolen, missing, blocked,
  frozen, locked, debit, credit, galet, checking, current, damn, bloody, right, asap, fast,
  urgent, \\d{4}, ending, (?:immediat|temporair|provisoir|definitiv)ement, tou(?:te)?s,
  temporaire, provisoire, immediat, ancienne, autre, foutue, putain, courant, maintenant, urgence,
  direct`);
const EVERY_PAYMENT = anyOf(
  `(?:all|any|tou(?:te)?s) (?:[a-z]+ ){0,2}?(?:payments|transactions|spending|activity|paiements|operations)`,
);
const ONE_PAYMENT = /^ (?:[a-z]+ )?(?:payment|paiement)\b/;
const NEXT_CLAUSE =
  anyOf(`it, them, i, je, j, elle, on m, because, and, for, until, before, while,
  someone, car, parce, et, pour, avant, le temps, jusqu, en attendant, quelqu`);

/** Whether the first thing named after one of the verbs is the customer's card, said or implied. */
export function bearsOnOwnCard(verbs: RegExp, phrase: string): boolean {
  return (
    !NOT_OURS.test(phrase) &&
    (OURS.test(phrase) ||
      AROUND_A_CARD.test(phrase) ||
      EVERY_PAYMENT.test(phrase) ||
      onlyFillers(without(phrase, verbs, QUALIFIER))) &&
    matchesOf(verbs, phrase).some(({ 0: verb, index }) => {
      const [clause = ''] = phrase
        .slice(index + verb.length)
        .split(NEXT_CLAUSE, 1);
      const [object] = unexplained(without(clause, EVERY_PAYMENT, QUALIFIER));
      return (
        OURS.test(verb) ||
        (!ONE_PAYMENT.test(clause) && (!object || OURS.test(object)))
      );
    })
  );
}

export function readCard(phrase: string): { card?: string; rest: string } {
  return {
    card: ENDING.exec(phrase)?.[1] ?? sole(keysFound(CARD_KINDS, phrase)),
    rest: without(phrase, ENDING, CARD_WORDS, ...Object.values(CARD_KINDS)),
  };
}

export function isNamed(
  { kind, last4 }: KnownCard,
  named: string | undefined,
): boolean {
  return named === undefined || named === kind || named === last4;
}

/** The card that was named, or the only one; else the question to ask. */
export function pickCard(
  cards: KnownCard[],
  named: string | undefined,
): KnownCard | Question {
  return (
    sole(cards.filter(card => isNamed(card, named))) ?? {
      ask: { en: 'Which card?', fr: 'Quelle carte ?' },
      choices: cards.map(card => ({
        label: cardName(card),
        slots: { card: card.kind },
      })),
    }
  );
}
