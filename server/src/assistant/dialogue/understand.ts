import type { Classifier } from '../classifier/classifier';
import type { Situation } from '../errands/errand';
import { answer, answerOrGuess } from './confidence';
import { adjusted, retracted } from './corrections';
import {
  callsOff,
  chosen,
  continued,
  corrects,
  refocused,
  type Pending,
} from './followUp';
import { hear, type Heard } from './hearing';
import { advance, open, topicOf } from './opening';
import { phraseOf } from './phrase';
import type { Draft } from './requests';
import type { Memory, Turn } from './turn';

const SHORT_ANSWER_WORDS = 3;
/** In characters. A longer message tells a story: it is answered, but no action is picked out of it. */
const LONGEST_REQUEST = 500;

const WARM_UP = [
  'envoie dix € à Marie après-demain',
  'no, 5',
  'wrong amount',
  'I owe Marie 5, pay her',
  'block my card',
  'switch to Top',
  'raise my cash limit by 5',
  'what did I spend at Zed',
];

function callOff(draft: Draft): Turn {
  return { move: { kind: 'called_off', topic: topicOf(draft) } };
}

/** The reply to an answer, a correction or a refusal; nothing if the message is about something else. */
function revise(
  pending: Pending,
  { typed, phrase, plain, drafts }: Heard,
  situation: Situation,
): Turn | undefined {
  if (callsOff(phrase)) {
    return callOff(pending.draft);
  }
  const startsAfresh =
    (pending.choices ? plain : drafts.length > 0) && !corrects(phrase);
  const draft =
    chosen(pending, typed, phrase) ??
    adjusted(pending.draft, phrase, situation) ??
    (startsAfresh ? undefined : continued(pending.draft, phrase, situation));
  if (draft) {
    return advance(draft, situation);
  }
  const emptied = retracted(pending.draft, phrase, situation);
  const turn = emptied && advance(emptied, situation);
  // With nothing to ask, the card that was just refused would come back.
  return turn && ('ask' in turn.move.step ? turn : callOff(pending.draft));
}

function resume(pending: Pending, heard: Heard, situation: Situation): Turn {
  const { phrase, drafts, mood } = heard;
  const revised = revise(pending, heard, situation);
  if (revised) {
    return { ...revised, withdraws: !pending.choices };
  }
  const turn = open(heard, situation);
  const isLost = turn.move.topic === null;
  if (!pending.choices) {
    const objects =
      (mood === 'prohibition' || (mood === 'negation' && isLost)) &&
      drafts.every(({ type }) => type === pending.draft.type);
    return { ...turn, withdraws: corrects(phrase) || objects };
  }
  if (isLost && phrase.split(' ').length <= SHORT_ANSWER_WORDS) {
    const again = advance(pending.draft, situation);
    return { ...again, move: { ...again.move, repeated: true } };
  }
  return turn;
}

/**
 * Decides what to do with a message. It reads nothing and changes nothing. `openCard` is the last
 * card, if it can still be confirmed: other questions may have come since.
 */
export function understand(
  classifier: Classifier,
  typed: string,
  situation: Situation,
  memory?: Memory,
  openCard?: Draft,
): Turn {
  const phrase = phraseOf(typed.slice(0, LONGEST_REQUEST), situation);
  const ranking = classifier.rank(typed);
  if (Math.max(typed.length, phrase.length) > LONGEST_REQUEST) {
    return answerOrGuess(ranking, phrase, situation.today);
  }
  if (memory && 'focus' in memory) {
    const focus = refocused(memory.focus, phrase, situation.today);
    if (focus) {
      return answer(memory.topic, phrase, focus);
    }
  }
  const heard = hear(classifier, { typed, phrase, ranking }, situation);
  if (memory && 'draft' in memory) {
    return resume(memory, heard, situation);
  }
  const revised =
    openCard &&
    (callsOff(phrase) || corrects(phrase)) &&
    revise({ draft: openCard, choices: null }, heard, situation);
  return revised ? { ...revised, withdraws: true } : open(heard, situation);
}

/** Patterns compile when first used: this pays for it at start-up, and not during a card payment. */
export function warmUp(classifier: Classifier): void {
  const payees = [{ id: '', name: 'Marie', nickname: null, iban: '' }];
  const situation: Situation = {
    language: 'en',
    today: '2000-01-01',
    plan: 'basic',
    cards: [],
    payees,
  };
  let memory: Memory | undefined;
  for (const text of [...WARM_UP, ...WARM_UP]) {
    memory = understand(classifier, text, situation, memory).memory;
  }
}
