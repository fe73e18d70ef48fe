import { isDeepStrictEqual } from 'node:util';
import type { Situation, Slots } from '../errands/errand';
import { readAmount } from '../slots/amounts';
import { onlyFillers } from '../slots/fillers';
import { UNCLEAR } from '../slots/dates';
import { anyOf, keysFound, sole, without } from '../text';
import { amend, ERRANDS, type Draft } from './requests';

const ADJUSTING = {
  up: anyOf(`add, plus, more, extra, increase(?=.* by), raise(?=.* by),
    r?ajoute[rsz]?, augmente[rz]?(?=.* de)`),
  down: anyOf(`remove, subtract, deduct, minus, less, (?:take|knock)(?=.* (?:off|away)), off,
    (?:lower|reduce|decrease)(?=.* by), enleve[rsz]?, retire[rsz]?, ote[rz]?, deduis, moins,
    (?:baisse[rz]?|diminue[rz]?|reduis)(?=.* de)`),
};

const DENYING =
  anyOf(`(?<!do )not(?: the right)?, wrong, incorrect, mistake, (?:n est )?pas(?: l[ea] bon(?:ne)?)?,
  mauvaise?, faux, fausse, erreur, (?:me suis |t es )?trompee?, too(?= much| little), trop`);
const SLOT_NAMES = {
  amount: anyOf(
    'amount, sum, much, little, enough, montant, somme, trop, peu, assez',
  ),
  payee: anyOf(
    'person, payee, recipient, name, him, her, personne, beneficiaire, destinataire, nom, lui, elle',
  ),
  day: anyOf('day, date, jour'),
  direction: anyOf('way, direction, sens'),
};
const BLANKS: Record<string, Slots> = {
  amount: { amount: undefined, change: undefined },
  day: { day: UNCLEAR },
};

const CONTRAST =
  / (?:(?:and |but )?(?<!do )not|(?:et |mais )?(?:non )?pas|et non|instead of|rather than|au lieu de?) /;
const NOT_A_NAME =
  /\b(?:not|pas|non) (?:to |[aà] )?(?:\p{Lu}\p{Ll}+[ .!-]*)+$/u;

/** "Add 10", "10 de moins": the draft with its amount moved. */
export function adjusted(
  { type, slots }: Draft,
  phrase: string,
  { language }: Situation,
): Draft | undefined {
  const way = sole(keysFound(ADJUSTING, phrase));
  const { amount: step, rest } = readAmount(
    without(phrase, ADJUSTING.down, ADJUSTING.up),
    language,
  );
  if (!way || !step || typeof slots.amount !== 'number' || !onlyFillers(rest)) {
    return undefined;
  }
  // After a savings move "retire 10" may be a withdrawal, and after "lower it by 50" "10 more" may go either way.
  const ambiguous =
    slots.change === 'down' ||
    (type === 'move_savings' && ERRANDS[type].verbs.test(phrase));
  if (ambiguous || typeof step !== 'number') {
    return { type, slots: { ...slots, ...BLANKS.amount, amount: 'unclear' } };
  }
  const amount = slots.amount + (way === 'up' ? step : -step);
  return {
    type,
    slots: { ...slots, ...(amount > 0 ? { amount } : BLANKS.amount) },
  };
}

/** "Not Paul", "wrong amount": the draft without what is denied, when nothing is offered in its place. */
export function retracted(
  { type, slots }: Draft,
  phrase: string,
  situation: Situation,
): Draft | undefined {
  if (!DENYING.test(phrase)) {
    return undefined;
  }
  const text = without(phrase, DENYING, ...Object.values(SLOT_NAMES));
  const { draft, unknown } = amend({ type, slots: {} }, text, situation);
  const denied = [
    ...keysFound(SLOT_NAMES, phrase),
    ...Object.keys(draft.slots),
  ];
  if (unknown.length > 0 || ERRANDS[type].verbs.test(text)) {
    return undefined;
  }
  const blanks = denied.map(slot => BLANKS[slot] ?? { [slot]: undefined });
  return { type, slots: Object.assign({}, slots, ...blanks) };
}

/** "To Paul, not Pauline" asks for Paul, where "to Paul, not now" asks for nothing. */
export function withoutContrast(
  { type }: Draft,
  phrase: string,
  typed: string,
  situation: Situation,
): string {
  const [wanted = '', unwanted, ...others] = phrase.split(CONTRAST);
  if (!unwanted || others.length > 0) {
    return phrase;
  }
  const blank = { type, slots: {} };
  const kept = amend(blank, wanted, situation).draft.slots;
  const { draft, adds, unknown } = amend(blank, unwanted, situation);
  const replaced = (Object.keys(draft.slots) as (keyof Slots)[]).every(
    slot => slot in kept && !isDeepStrictEqual(kept[slot], draft.slots[slot]),
  );
  const isValue = adds
    ? unknown.length === 0
    : kept.payee && NOT_A_NAME.test(typed);
  return replaced && isValue ? wanted : phrase;
}
