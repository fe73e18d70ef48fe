import { readFile } from 'node:fs/promises';
import { deserialize } from 'node:v8';
import type { Topic } from '../topics';
import {
  termReader,
  vectorOf,
  type SparseVector,
  type Synonyms,
  type Vocabulary,
} from './features';

/** The plane that parts one topic from all the others. */
export interface Separator {
  topic: Topic;
  weights: Float32Array;
  bias: number;
}

export interface Model {
  synonyms: Synonyms;
  vocabulary: Vocabulary;
  separators: Separator[];
}

export interface Guess {
  topic: Topic;
  /** About 1 for a message like the topic's examples, and -1 for one unlike them. */
  score: number;
}

export interface Classifier {
  /** Every topic, the likeliest first. */
  rank(text: string): Guess[];
}

export function scoreOf(
  { weights, bias }: Separator,
  { indexes, values }: SparseVector,
): number {
  let score = bias;
  for (let term = 0; term < indexes.length; term++) {
    score += (weights[indexes[term] ?? 0] ?? 0) * (values[term] ?? 0);
  }
  return score;
}

export async function loadClassifier(path: string): Promise<Classifier> {
  const model: Model = deserialize(await readFile(path));
  const termsOf = termReader(model.synonyms);
  return {
    rank(text) {
      const vector = vectorOf(termsOf(text), model.vocabulary);
      return model.separators
        .map(separator => ({
          topic: separator.topic,
          score: scoreOf(separator, vector),
        }))
        .sort((a, b) => b.score - a.score);
    },
  };
}
