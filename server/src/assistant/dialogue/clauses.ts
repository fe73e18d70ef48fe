import type { Situation, Slots } from '../errands/errand';
import { readAmount } from '../slots/amounts';
import { readPayee, SENDING } from '../slots/payees';
import { EVERY, isForLater } from '../slots/schedule';
import { UNCLEAR } from '../slots/dates';
import { anyOf, either, without } from '../text';
import { POLITE, withoutPast } from './mood';
import { amend, draftsIn, type Draft } from './requests';

/** What a message asks for, apart from what it only tells. */
export interface Parts {
  request: string;
  story: string;
}

export const PUNCTUATION =
  /(?<!\b(?:mrs?|ms|m|dr|mme))[.!?…;:]+\s|,(?!\s?\d{2,3}\b)|(?<!\d),|\s[-–—]\s|[()\n]/i;

const SO = either('so(?! kind| good| much), donc, du coup');
const BECAUSE =
  either(`because, since(?= i| it| my), as(?= i| it| my| she| he), so(?= that| i| nobody| no one| she| he),
  before(?= some| any| i| they), just in case, parce qu[e]?, (?<!(?:the|my|a|for) )car, puisqu[e]?, vu qu[e]?,
  avant qu[e]?, pour qu[e]?, au cas ou, le temps (?:de|qu[e]?)`);
const SUBJECT =
  either(`i, she, he, we, they, someone, somebody, it s, there (?:s|is|are),
  je, j, elle, on (?:m|a|part|va|est), il (?:y a|m|a|en|attend), (?<!^[a-z]+ )c (?:est|etait), quelqu un`);
const EMBEDDING =
  either(`${BECAUSE}, that, if, when, what, where, how, why, until, think, know, can, could, may,
  should, shall, do, did, have, am, will, would, once, unless, que?, si, s, quand, comment, ou, ai, puis, dois, t, est`);
/** Dictation has no punctuation: a clause also opens at a conjunction, a subject or a "can you". */
const CLAUSE_START = new RegExp(
  ` (?=(?:${SO}|${BECAUSE})\\b)|(?<!\\b${EMBEDDING}) (?=(?:${SUBJECT}|(?:can|could|would) (?:you|u)|tu peux|(?:peux|pourrais) tu|(?:pouvez|pourriez) vous|please (?!$)[a-z]+|merci de)\\b)`,
);
const CONJUNCTION = anyOf(BECAUSE);
const OPENS_WITH_SO = new RegExp(`^${SO}\\b`);

const TELLING =
  anyOf(`^${BECAUSE}, ${SUBJECT}, is, are, was, were, has, needs, owes, got, found, lost, stolen, paid, lent, bought, came, went, broke, took, left, keeps?,
  ^(?:just )?[a-z]{2,}(?:ing|[^e]ed), ^[a-z]+ [a-z]{2,}[^e]ed, est, sont, etait, m a, a [a-z]+e (?:le|la|les|mon|ma|pour), a besoin`);
const PAYING_SOMEONE = anyOf(
  `${SENDING.source} (?:[\\d.,]+ (?:eur )?to )?(?:her|him|lui), (?:rembourse|pa[iy]e)z? l[ea](?! [a-z]{4}), lui ${SENDING.source}`,
);
const WISH =
  anyOf(`(?:i|we) (?:[a-z]+ ){0,2}(?:want(?:ed)?|like|love|wish|need(?! (?:more |some )?(?:cash|money|it$))|have to|must|rather|prefer), should,
  veux, voudrais, voulais, voulu, aimerais, aime, souhait*, prefere, faut, faudrait, besoin de? (?:\\d+|[a-z]+(?:er|ir|re))`);
/** What bears on a request: a condition, a question, a report, a second thought, its terms. */
const BEARING =
  anyOf(`if, unless, when, once, si, quand, des qu[e]?, ^(?:and |but |so |et |mais )?(?:how|what|why|is|are|was|can|could|do|did|will|comment|pourquoi|combien|est ce),
  says?, said, told, tells?, asked, asking, wants, typed, wrote, dit, demande, veut, ecrit, text, message, sms, e?mail,
  not (?:sure|certain)(?! wh), pas sure?, wonder*, thinking, hesit*, meant?, kidding, joking, mind, actually, instead, blague, rigole, plaisante, avis, plutot,
  mistake(?<!by mistake), cancel, take (?:it|that) back, trompee?, annule, (?:not|non)$,
  assuming, provid(?:ed|ing), start(?:s|ing), beginning, end(?:s|ing), stop(?:s|ping), arrete, ${EVERY}, standing order, permanent, monthly, weekly, mensuel, dollars?, pounds?`);

const ABOUT_ONESELF = anyOf('^(?:i|my|our|je|j|mon|ma|mes|notre)');

function isStatement(
  clause: string,
  next: string,
  leadsToRequest: boolean,
): boolean {
  if (
    BEARING.test(clause) ||
    POLITE.test(clause) ||
    PAYING_SOMEONE.test(withoutPast(clause))
  ) {
    return false;
  }
  return (
    (leadsToRequest && ABOUT_ONESELF.test(clause)) ||
    PAYING_SOMEONE.test(next) ||
    (!WISH.test(clause) &&
      (TELLING.test(clause) ||
        (clause.includes(' ') && OPENS_WITH_SO.test(next))))
  );
}

/** "I'm off skiing next week, so add the insurance": the story's words must not be read as the request's. */
export function partsOf(sentences: string[], situation: Situation): Parts {
  const clauses = sentences
    .flatMap(text => text.split(CLAUSE_START))
    .filter(Boolean);
  const isPlain = clauses.map(
    clause => draftsIn(clause, undefined, situation).plain,
  );
  const waits = clauses.some(clause =>
    / then$|^(?:c est pour|it s for) /.test(clause),
  );
  const asked: string[] = [];
  const told: string[] = [];
  clauses.forEach((clause, at) => {
    const tells =
      !isPlain[at] &&
      isStatement(clause, clauses[at + 1] ?? '', isPlain.includes(true, at)) &&
      !(waits && isForLater(clause, situation.today)) &&
      // A second figure may correct the first.
      !(/\d/.test(clause) && asked.some(earlier => /\d/.test(earlier)));
    (tells ? told : asked).push(clause);
  });
  return { request: asked.join(' '), story: told.join(' ') };
}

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
    '(?:(?:my|mon|ma) (?:[a-z]+ )?)?(?:_ )*_(?! _| (?:and|et) (?!i |j)| s (?!birthday|bday|been|[a-z]+ing))',
);
const PRONOUN = anyOf('her, him, it, lui, le, la, les');
const OWED = anyOf(
  '(?:owed?|promised|promis|share is|part (?:c )?est(?: de)?|needs|lent me|dois(?: encore| toujours)?|a besoin de|m a (?:prete|avance)) (?:_ )*(?:a _ )?((?:eur )?\\d.*)',
);
const BYGONE = anyOf(
  'earlier, owe .* from, was, were, last, lent, bought, covered, etait, dernier, hier, m a',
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
    const isAhead =
      isForLater(without(rest, CONJUNCTION), situation.today) &&
      !BYGONE.test(withoutPast(story));
    implied.day = isAhead ? UNCLEAR : undefined;
  }
  return { type, slots: { ...implied, ...slots } };
}
