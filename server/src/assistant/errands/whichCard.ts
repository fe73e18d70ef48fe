import { cardName } from '../../cards/list';
import { anyOf, keysFound, sole, without } from '../text';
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
