import type { Situation, Slots } from '../errands/errand';
import { readAmount } from '../slots/amounts';
import { UNCLEAR } from '../slots/dates';
import { readPayee } from '../slots/payees';
import { readSchedule } from '../slots/schedule';
import { anyOf, either, without } from '../text';
import { PAYING_SOMEONE, type Parts } from './clauses';
import { POLITE, withoutPast } from './mood';
import { amend, type Draft } from './requests';

/** "Mum bought it, refund her" is a transfer, whatever topic its words suggest. */
export function paysSomeoneNamed(
  { request, story }: Parts,
  { payees }: Situation,
): boolean {
  return (
    PAYING_SOMEONE.test(request) && readPayee(story, payees).payee !== undefined
  );
}

/** The payee is whom the story is about: not so in "Marie's brother" or "Zoltan lives with Marie". */
const ABOUT_THE_PAYEE = new RegExp(
  `(?:^|\\b${either('owe, promised, pay, help, it s, payer, aider, rembourser, (?:dois|promis) .{0,20}a, (?:anniv*|fete) de?')} )` +
    '(?:(?:my|mon|ma) (?:[a-z]+ )?)?(?:_ )*_(?! _| (?:and|et) (?!i |j)| s (?!birthday|est|en|occupe|impatiente|bday|been|[a-z]+ing))',
);
const PRONOUN = anyOf('her, him, it, lui, le, la, les');
const OWED = anyOf(
  '(?:owed?|promised|promis|share is|part (?:c )?est(?: de)?|needs|lent me|dois(?: encore| toujours)?|a besoin de|m a (?:prete|avance)) (?:_ )*(?:a _ )?((?:eur )?\\d.*)',
);
const BYGONE = anyOf(
  'earlier, was, were, last, lent, bought, covered, etait, dernier, hier, m a',
);

/** The draft with what "her", "it" or "lui" stands for taken from the story. */
export function withStory(
  { type, slots }: Draft,
  { request, story }: Parts,
  situation: Situation,
): Draft {
  const blank = { type, slots: {} };
  const { card, limit, option, payee } = amend(blank, story, situation).draft
    .slots;
  const implied: Slots = { card, limit, option };
  if (type === 'transfer') {
    const { rest } = readPayee(story, situation.payees);
    const asked = without(request, POLITE, /\b(?:for|pour) .*/);
    const addsNothing = amend(blank, asked, situation).unknown.length === 0;
    const refersBack =
      PAYING_SOMEONE.test(asked) || (addsNothing && PRONOUN.test(asked));
    implied.payee = payee && {
      ...payee,
      sure: payee.exact === true && refersBack && ABOUT_THE_PAYEE.test(rest),
    };
    const owed = addsNothing ? OWED.exec(rest)?.[1] : undefined;
    implied.amount = readAmount(
      without(owed ?? '', BYGONE),
      situation.language,
    ).amount;
    // "Her birthday is on Friday" may or may not be the day to send it.
    const { day = situation.today } = readSchedule(rest, situation.today);
    const isAhead = day !== situation.today && !BYGONE.test(withoutPast(story));
    implied.day = isAhead ? UNCLEAR : undefined;
  }
  return { type, slots: { ...implied, ...slots } };
}
