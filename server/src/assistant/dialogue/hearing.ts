import type { Classifier, Guess } from '../classifier/classifier';
import type { Situation } from '../errands/errand';
import { readPayee } from '../slots/payees';
import type { Subject } from '../topics';
import { partsOf } from './clauses';
import { ANSWERS_FROM, likelyTopic } from './confidence';
import { withoutContrast } from './corrections';
import { moodOf, type Mood } from './mood';
import { concerns, draftsIn, type Draft } from './requests';
import { paysSomeoneNamed, withStory } from './story';

interface Message {
  typed: string;
  phrase: string;
  ranking: Guess[];
}

export interface Heard extends Message {
  /** The phrase without the story around a request. */
  request: string;
  drafts: Draft[];
  plain: boolean;
  mood: Mood;
}

const IT = /\bit\b|\bl(?:a|es?)$/;

/** The actions that a message names, and its mood toward them. */
export function hear(
  classifier: Classifier,
  { typed, phrase: whole, ranking }: Message,
  situation: Situation,
): Heard {
  const read = (phrase: string, about?: Subject): Heard => {
    const named = draftsIn(phrase, about, situation);
    const [draft] = named.drafts;
    const wanted = draft
      ? withoutContrast(draft, phrase, typed, situation)
      : phrase;
    if (wanted !== phrase) {
      return read(wanted, about);
    }
    // A name says nothing of the mood, even N'Diaye.
    const { payee, rest } = readPayee(phrase, situation.payees);
    const mood = moodOf(payee?.exact ? rest : phrase, typed);
    return { typed, phrase: whole, request: phrase, ranking, mood, ...named };
  };

  const topic = likelyTopic(ranking, ANSWERS_FROM);
  const parts = partsOf(typed, situation);
  if (!parts.story || !parts.request) {
    return read(whole, topic);
  }
  // A long story may hide the request's topic.
  const asked = [
    paysSomeoneNamed(parts, situation) ? 'transfer' : topic,
    likelyTopic(classifier.rank(parts.request), ANSWERS_FROM),
  ]
    .map(about => read(parts.request, about))
    .find(({ drafts, plain }) =>
      // "My PIN is blocked, unblock it": what "it" stands for must be the action's object too.
      drafts.some(
        ({ type }) =>
          type === 'transfer' ||
          (plain && !IT.test(parts.request)) ||
          concerns(type, whole),
      ),
    );
  return asked?.mood === 'request'
    ? {
        ...asked,
        drafts: asked.drafts.map(draft => withStory(draft, parts, situation)),
      }
    : read(whole, topic);
}
