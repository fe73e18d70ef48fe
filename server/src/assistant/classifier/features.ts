import { anyOf, keysFound, wordsOf } from '../text';

/** Phrases that mean the same, in either language, by the name of their meaning. */
export type Synonyms = Record<string, string>;

export interface Vocabulary {
  indexes: Map<string, number>;
  idf: Float32Array;
  unseenIdf: number;
}

export interface SparseVector {
  indexes: number[];
  values: number[];
}

const GRAM_SIZES = [3, 4, 5];
/** Padding is norm that no term fills: one meaning alone must not decide a topic. */
const FAMILIES = [
  { name: 'words', weight: 0.5, padding: 0 },
  { name: 'wordPairs', weight: 0.5, padding: 0 },
  { name: 'grams', weight: 0.8, padding: 0 },
  { name: 'meanings', weight: 0.85, padding: 1 },
  { name: 'meaningPairs', weight: 0.5, padding: 1 },
] as const;

/** A message's terms, in families that are each normalised on their own. */
type Terms = Record<(typeof FAMILIES)[number]['name'], Set<string>>;

function characterGrams(word: string): string[] {
  const padded = `<${word}>`;
  return GRAM_SIZES.flatMap(size =>
    Array.from(
      { length: padded.length - size + 1 },
      (_, start) => `#${padded.slice(start, start + size)}`,
    ),
  );
}

export function termReader(synonyms: Synonyms): (text: string) => Terms {
  const patterns = Object.fromEntries(
    Object.entries(synonyms).map(([name, phrases]) => [
      `@${name}`,
      anyOf(phrases),
    ]),
  );
  return text => {
    const typed = wordsOf(text);
    const meanings = keysFound(patterns, typed.join(' '));
    const words = typed.map(word => word.replace(/^\d+$/, '0'));
    return {
      words: new Set(words),
      wordPairs: new Set(
        words.map((word, index) => `${words[index - 1] ?? '^'} ${word}`),
      ),
      grams: new Set([...new Set(words)].flatMap(characterGrams)),
      meanings: new Set(meanings),
      meaningPairs: new Set(
        meanings.flatMap((meaning, index) =>
          meanings.slice(index + 1).map(other => meaning + other),
        ),
      ),
    };
  };
}

export function buildVocabulary(documents: readonly Terms[]): Vocabulary {
  const counts = new Map<string, number>();
  for (const family of documents.flatMap(terms => Object.values(terms))) {
    for (const term of family) {
      counts.set(term, (counts.get(term) ?? 0) + 1);
    }
  }
  const idfOf = (count: number): number =>
    1 + Math.log((1 + documents.length) / (1 + count));
  return {
    indexes: new Map([...counts.keys()].map((term, index) => [term, index])),
    idf: Float32Array.from(counts.values(), idfOf),
    unseenIdf: idfOf(0),
  };
}

/** TF-IDF. Unseen terms count in the norm, so an unfamiliar message scores low everywhere. */
export function vectorOf(terms: Terms, vocabulary: Vocabulary): SparseVector {
  const vector: SparseVector = { indexes: [], values: [] };
  for (const { name, weight, padding } of FAMILIES) {
    const family = terms[name];
    const known = [...family].flatMap(
      term => vocabulary.indexes.get(term) ?? [],
    );
    const values = known.map(index => vocabulary.idf[index] ?? 0);
    const squares = values.reduce(
      (total, value) => total + value ** 2,
      (family.size - known.length + padding) * vocabulary.unseenIdf ** 2,
    );
    const scale = weight / Math.sqrt(squares);
    vector.indexes.push(...known);
    vector.values.push(...values.map(value => value * scale));
  }
  return vector;
}
