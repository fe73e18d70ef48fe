import { isDeepStrictEqual } from 'node:util';
import type { Choice, Situation } from '../errands/errand';
import { onlyFillers } from '../slots/fillers';
import { readFocus, type Focus } from '../slots/focus';
import { anyOf, sole, without, wordsOf } from '../text';
import { moodOf } from './mood';
import { amend, type Draft } from './requests';

export interface Pending {
  draft: Draft;
  /** Null once the draft has become a card. */
  choices: Choice[] | null;
}

const CALLING_OFF =
  anyOf(`no, nope, nah, cancel, stop, abort, never ?mind, forget(?: about)?,
  leave, drop, scratch, do not, not now, changed my mind, non, nan, annule[rz]?,
  arrete[rz]?, laisse[rz]?(?: tomber)?, oublie[rz]?, pas maintenant, tant pis, rien,
  ai change d avis`);
const AGREEING =
  anyOf(`yes, yeah, yep, sure, ok, okay, correct, right, exactly, confirm*,
  go ahead, do it, oui, ouais, d accord, exact*, c est ca, vas y, allez y, valide*`);
const CORRECTING =
  anyOf(`^(?:no|nope|nah|non|nan|sorry|pardon|oops|wait|attends), actually, instead, rather,
  meant?, (?:make|send|change|set) (?:it|that), plutot, en fait, finalement, voulais dire,
  a la place`);
/** The value that a correction takes back: "60, not 50". */
const TAKEN_BACK = anyOf(
  `(?:not|pas|instead of|au lieu de) (?:to |a |the |la )?(?:eur )?(?:\\d[\\d.,]*(?: eur)?|[a-z]+)`,
);
const ASKING_AGAIN = anyOf('(?:what|how) about, same, pareil');
const GOING_ON = anyOf(
  '^(?:and|et|what about|how about|same|pareil|on|at|for|chez|en|pour)',
);
const POSITIONS = [
  anyOf('1 th, first, premiere?'),
  anyOf('2 th, seconde?, deuxieme'),
  anyOf('3 th, third, troisieme'),
];

function saysOnly(words: RegExp, phrase: string): boolean {
  return words.test(phrase) && onlyFillers(without(phrase, words));
}

export function callsOff(phrase: string): boolean {
  return saysOnly(
    CALLING_OFF,
    phrase.replace(
      /\b(?:the|that|this|le|ce|la|ma) (?:transfer|request|virement|demande)\b/,
      'it',
    ),
  );
}

export function corrects(phrase: string): boolean {
  return CORRECTING.test(phrase);
}

/** The draft with a choice worked in, named by its chip, its rank, or a "yes" to the only one. */
export function chosen(
  { draft, choices }: Pending,
  typed: string,
  phrase: string,
): Draft | undefined {
  if (!choices) {
    return undefined;
  }
  const words = wordsOf(typed).join();
  const choice =
    sole(
      choices.filter(({ label }) =>
        Object.values(label).some(text => wordsOf(text).join() === words),
      ),
    ) ??
    choices[POSITIONS.findIndex(position => saysOnly(position, phrase))] ??
    (saysOnly(AGREEING, phrase) ? sole(choices) : undefined);
  return choice && { ...draft, slots: { ...draft.slots, ...choice.slots } };
}

/** The draft with an answer or a correction worked in; nothing if the message is about something else. */
export function continued(
  draft: Draft,
  phrase: string,
  situation: Situation,
): Draft | undefined {
  if (saysOnly(AGREEING, phrase) && !/\b(?:thanks?|merci)\b/.test(phrase)) {
    return draft;
  }
  const said = without(phrase, TAKEN_BACK, ASKING_AGAIN);
  if (moodOf(said) !== 'request') {
    return undefined;
  }
  const amended = amend(draft, said, situation);
  const takesBack = TAKEN_BACK.exec(phrase)?.[0];
  if (takesBack) {
    // "Do not send 50" takes back the verb, and "not Marie Dupont" offers nothing in her place.
    const isValue = amend(draft, takesBack, situation).adds;
    if (!isValue || isDeepStrictEqual(amended.draft, draft)) {
      return undefined;
    }
  }
  return amended.adds && amended.unknown.length === 0
    ? amended.draft
    : undefined;
}

/** "And in April?": the last question again, with one thing changed. */
export function refocused(
  earlier: Focus,
  phrase: string,
  today: string,
): Focus | undefined {
  const { focus, rest } = readFocus(without(phrase, ASKING_AGAIN), today);
  const subject = focus.category || focus.merchant ? focus : earlier;
  const changes =
    subject === focus ? GOING_ON.test(phrase) : focus.period !== undefined;
  return changes && onlyFillers(rest)
    ? { ...subject, period: focus.period ?? earlier.period }
    : undefined;
}
