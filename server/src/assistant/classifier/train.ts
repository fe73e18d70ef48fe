import { createHash } from 'node:crypto';
import { TOPICS, type Topic } from '../topics';
import { scoreOf, type Model, type Separator } from './classifier';
import {
  buildVocabulary,
  termReader,
  vectorOf,
  type SparseVector,
  type Synonyms,
} from './features';

export interface Example {
  topic: Topic;
  text: string;
}

interface Sample extends SparseVector {
  topic: Topic;
  squaredNorm: number;
}

const SEED = 'galet';
const PASSES = 8;
/** Higher fits the examples less tightly. */
const SLACK = 0.5;
const BIAS_STEP = 0.25;

function shuffled(examples: readonly Example[]): Example[] {
  return examples
    .map(example => ({
      example,
      rank: createHash('sha256')
        .update(SEED + example.text)
        .digest(),
    }))
    .sort((a, b) => a.rank.compare(b.rank))
    .map(({ example }) => example);
}

/** A linear support vector machine with a squared hinge loss, by dual coordinate descent. */
function separate(
  topic: Topic,
  samples: readonly Sample[],
  termCount: number,
): Separator {
  const weights = new Float32Array(termCount);
  const separator = { topic, weights, bias: -1 };
  const pulls = new Float64Array(samples.length);
  for (let pass = 0; pass < PASSES; pass++) {
    samples.forEach((sample, position) => {
      const side = sample.topic === topic ? 1 : -1;
      const pull = pulls[position] ?? 0;
      const gradient = side * scoreOf(separator, sample) - 1 + SLACK * pull;
      const curvature = sample.squaredNorm + BIAS_STEP + SLACK;
      const step = Math.max(-gradient / curvature, -pull);
      if (step !== 0) {
        pulls[position] = pull + step;
        separator.bias += side * step * BIAS_STEP;
        sample.indexes.forEach((index, term) => {
          weights[index] =
            (weights[index] ?? 0) + side * step * (sample.values[term] ?? 0);
        });
      }
    });
  }
  return separator;
}

export function train(examples: readonly Example[], synonyms: Synonyms): Model {
  const termsOf = termReader(synonyms);
  const documents = shuffled(examples).map(({ topic, text }) => ({
    topic,
    terms: termsOf(text),
  }));
  const vocabulary = buildVocabulary(documents.map(({ terms }) => terms));
  const samples = documents.map(({ topic, terms }): Sample => {
    const { indexes, values } = vectorOf(terms, vocabulary);
    return { topic, indexes, values, squaredNorm: Math.hypot(...values) ** 2 };
  });
  return {
    synonyms,
    vocabulary,
    separators: TOPICS.map(topic =>
      separate(topic, samples, vocabulary.idf.length),
    ),
  };
}
