import type { Classifier, Guess } from '../classifier/classifier';
import type { Situation } from '../errands/errand';
import { nameWords, readPayee } from '../slots/payees';
import type { Subject, Topic } from '../topics';
import {
  answer,
  answerOrGuess,
  ANSWERS_FROM,
  likelyTopic,
  SURE_FROM,
} from './confidence';
import {
  callsOff,
  chosen,
  continued,
  corrects,
  refocused,
  type Pending,
} from './followUp';
import { moodOf } from './mood';
import { phraseOf } from './phrase';
import { draftsIn, ERRANDS, isPutOff, type Draft } from './requests';
import type { Memory, Turn } from './turn';

const SHORT_ANSWER_WORDS = 3;
/** In characters. A longer message tells a story: it is answered, but no action is picked out of it. */
const LONGEST_REQUEST = 500;

const WARM_UP = [
  'envoie dix € à Marie après-demain',
  'no, 5',
  'block my card',
  'switch to Top',
  'raise my cash limit by 5',
  'what did I spend at Zed',
];

function advance(
  draft: Draft,
  situation: Situation,
  about?: Topic,
): Turn & { move: { kind: 'step' } } {
  const errand = ERRANDS[draft.type];
  const step = errand.next(draft.slots, situation);
  return {
    move: { kind: 'step', topic: topicOf(draft, about), step },
    memory:
      'moot' in step
        ? undefined
        : { draft, choices: 'ask' in step ? step.choices : null },
  };
}

function topicOf({ type }: Draft, about?: Topic): Subject {
  const { topics } = ERRANDS[type];
  return topics.find(topic => topic === about) ?? topics[0];
}

interface Heard {
  typed: string;
  phrase: string;
  ranking: Guess[];
  drafts: Draft[];
  plain: boolean;
}

function open(
  { typed, phrase, ranking, drafts, plain }: Heard,
  situation: Situation,
): Turn {
  const [draft, another] = drafts;
  // A name says nothing of the mood, even N'Diaye.
  const { payee, rest } = readPayee(phrase, situation.payees);
  const mood = moodOf(payee?.sure ? rest : phrase, typed);
  if (draft && mood === 'request') {
    const topic = topicOf(draft, ranking[0]?.topic);
    if (another) {
      return { move: { kind: 'one_at_a_time', topic } };
    }
    return isPutOff(draft, phrase, situation.today)
      ? { move: { kind: 'put_off', topic } }
      : advance(draft, situation, topic);
  }
  if (draft && mood === 'prohibition') {
    return { move: { kind: 'called_off', topic: topicOf(draft) } };
  }
  return draft && plain && !likelyTopic(ranking, SURE_FROM)
    ? answer(topicOf(draft), phrase, {})
    : answerOrGuess(ranking, phrase, situation.today);
}

function resume(pending: Pending, heard: Heard, situation: Situation): Turn {
  const { typed, phrase, plain, drafts } = heard;
  if (callsOff(phrase)) {
    return {
      move: { kind: 'called_off', topic: topicOf(pending.draft) },
      withdraws: true,
    };
  }
  const startsAfresh =
    (pending.choices ? plain : drafts.length > 0) && !corrects(phrase);
  const draft =
    chosen(pending, typed, phrase) ??
    (startsAfresh ? undefined : continued(pending.draft, phrase, situation));
  if (draft) {
    return { ...advance(draft, situation), withdraws: true };
  }
  const turn = open(heard, situation);
  if (
    pending.choices &&
    turn.move.topic === null &&
    phrase.split(' ').length <= SHORT_ANSWER_WORDS
  ) {
    const again = advance(pending.draft, situation);
    return { ...again, move: { ...again.move, repeated: true } };
  }
  const forbids =
    moodOf(phrase, typed) === 'prohibition' &&
    drafts.every(({ type }) => type === pending.draft.type);
  return { ...turn, withdraws: corrects(phrase) || forbids };
}

/** Decides what to do with a message. It reads nothing and changes nothing. */
export function understand(
  classifier: Classifier,
  typed: string,
  situation: Situation,
  memory?: Memory,
): Turn {
  const names = new Set(situation.payees.flatMap(nameWords).flat());
  const phrase = phraseOf(
    typed.slice(0, LONGEST_REQUEST),
    situation.language,
    names,
  );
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
  const heard = {
    typed,
    phrase,
    ranking,
    ...draftsIn(phrase, likelyTopic(ranking, ANSWERS_FROM), situation),
  };
  return memory && 'draft' in memory
    ? resume(memory, heard, situation)
    : open(heard, situation);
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
