import type { Situation } from '../errands/errand';
import { onlyFillers } from '../slots/fillers';
import { readPayee, type PayeeSlot } from '../slots/payees';
import { readPeriod } from '../slots/periods';
import { anyOf, without, wordsOf } from '../text';
import type { Subject, Topic } from '../topics';
import { answer, answerOrGuess, likelyTopic, SURE_FROM } from './confidence';
import type { Heard } from './hearing';
import { beforeCondition } from './mood';
import { ERRANDS, isPutOff, type Draft } from './requests';
import type { Turn } from './turn';

const WHETHER_PAID =
  anyOf(`(?:did|have) i (?:[a-z]+ )?(?:send|sent|pay|paid|transfer*|wired?|given?),
  (?:ai je|j ai) (?:deja |bien )?(?:envoye|vire|paye|verse|regle|rembourse|fait (?:un|le) virement)`);
const ASKING = anyOf(
  'how much, when, what, yet, already, last, rent, combien, quand, loyer, \\d+(?:[.,]\\d+)*',
);

export function topicOf({ type }: Draft, about?: Topic): Subject {
  const { topics } = ERRANDS[type];
  return topics.find(topic => topic === about) ?? topics[0];
}

export function advance(
  draft: Draft,
  situation: Situation,
  about?: Topic,
): Turn & { move: { kind: 'step' } } {
  const step = ERRANDS[draft.type].next(draft.slots, situation);
  return {
    move: { kind: 'step', topic: topicOf(draft, about), step },
    memory:
      'moot' in step
        ? undefined
        : { draft, choices: 'ask' in step ? step.choices : null },
  };
}

/** Not so "I paid Paul, why has he had nothing?". */
function asksWhetherPaid(text: string, { today }: Situation): boolean {
  return (
    WHETHER_PAID.test(text) &&
    onlyFillers(without(readPeriod(text, today).rest, WHETHER_PAID, ASKING))
  );
}

/** "Did I pay Mum?" looks for her name, and "did I pay Paul?" for what all the Pauls share. */
function searchPayments(
  { ids }: PayeeSlot,
  phrase: string,
  { payees, today }: Situation,
): Turn {
  const [name = [], ...others] = payees
    .filter(({ id }) => ids.includes(id))
    .map(payee => wordsOf(payee.name));
  const shared = name.filter(word =>
    others.every(other => other.includes(word)),
  );
  const topic = /\b(?:how much|combien)\b/.test(phrase)
    ? 'spending'
    : 'transactions';
  return answer(topic, phrase, {
    period: readPeriod(phrase, today).period,
    merchant: shared.join(' ') || undefined,
  });
}

/** The reply to a message that builds on nothing said before. */
export function open(
  { phrase, request, ranking, drafts, plain, mood }: Heard,
  situation: Situation,
): Turn {
  const [draft, another] = drafts;
  const { payee, rest } = readPayee(phrase, situation.payees);
  if (payee && mood === 'question' && asksWhetherPaid(rest, situation)) {
    return searchPayments(payee, phrase, situation);
  }
  if (!draft) {
    return answerOrGuess(ranking, phrase, situation.today);
  }
  const topic = topicOf(draft, ranking[0]?.topic);
  if (mood === 'request') {
    if (another) {
      return { move: { kind: 'one_at_a_time', topic } };
    }
    return isPutOff(draft, request, situation.today)
      ? { move: { kind: 'put_off', topic } }
      : advance(draft, situation, topic);
  }
  if (plain && ERRANDS[draft.type].verbs.test(beforeCondition(rest))) {
    return { move: { kind: 'conditional', topic } };
  }
  if (mood === 'prohibition') {
    return { move: { kind: 'called_off', topic: topicOf(draft) } };
  }
  return plain && !likelyTopic(ranking, SURE_FROM)
    ? answer(topicOf(draft), phrase, {})
    : answerOrGuess(ranking, phrase, situation.today);
}
