import type { Guess } from '../classifier/classifier';
import { readFocus, type Focus } from '../slots/focus';
import type { Subject } from '../topics';
import type { Turn } from './turn';

/** Classifier scores. Between the first two the answer comes with other guesses and Support. */
export const SURE_FROM = -0.3;
export const ANSWERS_FROM = -0.65;
const GUESSES_FROM = -0.85;
const MOST_GUESSES = 3;

export function answer(
  topic: Subject,
  phrase: string,
  focus: Focus,
  guesses: Subject[] | null = null,
): Turn {
  return {
    move: { kind: 'answer', topic, phrase, focus, guesses },
    memory:
      topic === 'spending' || topic === 'transactions'
        ? { topic, focus }
        : undefined,
  };
}

export function likelyTopic(
  [best]: Guess[],
  from: number,
): Subject | undefined {
  return best && best.score >= from && best.topic !== 'out_of_scope'
    ? best.topic
    : undefined;
}

export function answerOrGuess(
  ranking: Guess[],
  phrase: string,
  today: string,
): Turn {
  const topic = likelyTopic(ranking, ANSWERS_FROM);
  const guesses = ranking
    .slice(0, MOST_GUESSES)
    .flatMap(guess => likelyTopic([guess], GUESSES_FROM) ?? []);
  if (topic) {
    const others = likelyTopic(ranking, SURE_FROM) ? null : guesses.slice(1);
    return answer(topic, phrase, readFocus(phrase, today).focus, others);
  }
  return likelyTopic(ranking, GUESSES_FROM)
    ? { move: { kind: 'unsure', topic: null, guesses } }
    : { move: { kind: 'lost', topic: null } };
}
