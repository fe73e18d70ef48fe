import type { Situation } from '../errands/errand';
import { SENDING } from '../slots/payees';
import { EVERY, isForLater } from '../slots/schedule';
import { anyOf, either } from '../text';
import { POLITE, withoutPast } from './mood';
import { phraseOf } from './phrase';
import { draftsIn } from './requests';

/** What a message asks for, apart from what it only tells. */
export interface Parts {
  request: string;
  story: string;
}

/** Each clause is read on its own, so their number bounds the time of a reply. */
const MOST_CLAUSES = 16;

const PUNCTUATION =
  /(?<!\b(?:mrs?|ms|m|dr|mme))[.!?…;:]+\s|,(?!\d)|(?<!\d),|\s[-–—]\s|[()\n]/i;

const SO = either('so(?! kind| good| much), donc, du coup');
const BECAUSE = either(`because, since(?= i| it| my), as(?= i| it| my| she| he),
  so(?= that| i| nobody| no one| she| he), before(?= some| any| i| they), just in case,
  parce qu[e]?, (?<!(?:the|my|a|for) )car, puisqu[e]?, vu qu[e]?, avant qu[e]?, pour qu[e]?,
  au cas ou, le temps (?:de|qu[e]?)`);
const SUBJECT =
  either(`i, she, he, we, they, someone, somebody, it s, there (?:s|is|are), je, j, elle,
  on (?:m|a|part|va|est), il (?:y a|m|a|en|attend), (?<!^[a-z]+ )c (?:est|etait), quelqu un`);
const EMBEDDING =
  either(`${BECAUSE}, that, if, when, what, where, how, why, until, think, know, can, could,
  may, should, shall, do, did, have, am, will, would, once, unless, que?, si, s, quand, comment,
  ou, ai, puis, dois, t, est`);
/** Dictation has no punctuation: a clause also opens at a conjunction, a subject or a "can you". */
const CLAUSE_START = new RegExp(
  ` (?=(?:${SO}|${BECAUSE})\\b)|(?<!\\b${EMBEDDING}) (?=(?:${SUBJECT}|(?:can|could|would) you|tu peux|(?:peux|pourrais) tu|(?:pouvez|pourriez) vous|please (?!$)[a-z]+|merci de)\\b)`,
);
const OPENS_WITH_SO = new RegExp(`^${SO}\\b`);

const TELLING =
  anyOf(`^${BECAUSE}, ^quel(?:le)? [a-z]+$, ^on (?!the|june)[a-z]+e, ${SUBJECT}, is, are, was,
  were, has, needs, owes, got, found, lost, stolen, paid, lent, bought, came, went, broke, took,
  left, keeps?, ^(?:just )?[a-z]{2,}(?:ing|[^e]ed), ^[a-z]+ [a-z]{2,}[^e]ed, est, sont, etait,
  m a, a [a-z]+e (?:le|la|les|mon|ma|pour), a besoin`);
export const PAYING_SOMEONE =
  anyOf(`${SENDING.source} (?:[\\d.,]+ (?:eur )?to )?(?:her|him|lui),
  (?:rembourse|pa[iy]e)z? l[ea](?! [a-z]{4}), lui ${SENDING.source}`);
const WISH =
  anyOf(`(?:i|we) (?:[a-z]+ ){0,2}(?:want(?:ed)?|like|love|wish|need(?! (?:more |some )?(?:cash|money|it$))|have to|must|rather|prefer),
  should, veux, voudrais, voulais, voulu, aimerais, aime, souhait*, prefere, faut, faudrait,
  besoin de? (?:\\d+|[a-z]+(?:er|ir|re))`);
/** What bears on a request: a condition, a question, a report, a second thought, its terms. */
const BEARING = anyOf(`if, unless, when, once, si, quand, des qu[e]?,
  ^(?:and |but |so |et |mais )?(?:how|what|why|is|are|was|can|could|do|did|will|comment|pourquoi|combien|est ce),
  says?, said, told, tells?, ask(?:ed|ing)(?!$), wants, typed, wrote, dit, demande, veut, ecrit,
  text, message, sms, e?mail, not (?:sure|certain)(?! wh), pas sure?, wonder*, thinking, hesit*,
  meant?, kidding, joking, mind, actually, instead, blague, rigole, plaisante, avis, plutot,
  mistake(?<!by mistake), cancel, take (?:it|that) back, trompee?, annule, (?:not|non)$, assuming,
  provid(?:ed|ing), start(?:s|ing), beginning, end(?:s|ing), stop(?:s|ping), arrete, ${EVERY},
  standing order, permanent, monthly, weekly, mensuel, dollars?, pounds?`);

/** "For online payments, ...", "never ever ...": the start of the request, and no remark before it. */
const LEADING_IN =
  anyOf(`^(?:for|on|in|at|to|from|with|under|by|pour|sur|dans|en|a|au|de|du|depuis|vers|avec|never|do not|ne|n|surtout|jamais),
  (?:only|seulement|uniquement)$`);
const ABOUT_ONESELF = anyOf('^(?:i|my|our|je|j|mon|ma|mes|notre)');
const SHORTEST_REMARK = 3;

function isRemark(clause: string, today: string): boolean {
  return (
    ABOUT_ONESELF.test(clause) ||
    (clause.split(' ').length >= SHORTEST_REMARK &&
      !/\d/.test(clause) &&
      !LEADING_IN.test(clause) &&
      !isForLater(clause, today))
  );
}

function isStatement(
  clause: string,
  next: string,
  isPreamble: boolean,
): boolean {
  if (
    BEARING.test(clause) ||
    POLITE.test(clause) ||
    PAYING_SOMEONE.test(withoutPast(clause))
  ) {
    return false;
  }
  return (
    isPreamble ||
    PAYING_SOMEONE.test(next) ||
    (!WISH.test(clause) &&
      (TELLING.test(clause) ||
        (clause.includes(' ') && OPENS_WITH_SO.test(next))))
  );
}

/** "I'm off skiing next week, so add the insurance": the story's words must not be read as the request's. */
export function partsOf(typed: string, situation: Situation): Parts {
  const clauses = typed
    .split(PUNCTUATION)
    .flatMap(text => phraseOf(text, situation).split(CLAUSE_START))
    .filter(Boolean);
  if (clauses.length === 1 || clauses.length > MOST_CLAUSES) {
    return { request: clauses.join(' '), story: '' };
  }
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
      isStatement(
        clause,
        clauses[at + 1] ?? '',
        isPlain.includes(true, at) && isRemark(clause, situation.today),
      ) &&
      !(waits && isForLater(clause, situation.today)) &&
      // A figure that follows the request may complete or correct it.
      !(
        /\d/.test(clause) &&
        asked.some(earlier => /\d/.test(earlier) || SENDING.test(earlier))
      );
    (tells ? told : asked).push(clause);
  });
  return { request: asked.join(' '), story: told.join(' ') };
}
