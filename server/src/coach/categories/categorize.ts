import type { SpendingCategory } from '@galet/contract/categories';
import { foldedWords } from '../../text/fold';
import type { CategoryTable } from './categoryTable';
import { HINTS, KEYWORDS, LEADING_BRANDS } from './keywords';
import { TELLING_CODES, VAGUE_CODES } from './merchantCodes';

const LONGEST_PHRASE = 4;
const OPENING_WORDS = new Set(
  [KEYWORDS, LEADING_BRANDS, HINTS].flatMap(table =>
    [...table.keys()].map(phrase => phrase.split(' ')[0]),
  ),
);

/** The merchant code decides; where it is absent or a catch-all, the name and the label do. */
export function categorize(input: {
  mcc?: string;
  name: string;
  label?: string;
}): SpendingCategory {
  const { mcc = '', name, label = '' } = input;
  return (
    TELLING_CODES.get(mcc) ??
    fromWords(foldedWords(name), foldedWords(label)) ??
    VAGUE_CODES.get(mcc) ??
    'other'
  );
}

function fromWords(
  name: string[],
  label: string[],
): SpendingCategory | undefined {
  return (
    firstPhrase(KEYWORDS, name) ??
    firstPhrase(KEYWORDS, label) ??
    phraseAt(LEADING_BRANDS, name, 0) ??
    firstPhrase(HINTS, [...name, ...label])
  );
}

function firstPhrase(
  table: CategoryTable,
  words: string[],
): SpendingCategory | undefined {
  let category: SpendingCategory | undefined;
  for (let start = 0; !category && start < words.length; start++) {
    category = phraseAt(table, words, start);
  }
  return category;
}

/** The longest phrase wins, so that Uber Eats is not a taxi. */
function phraseAt(
  table: CategoryTable,
  words: string[],
  start: number,
): SpendingCategory | undefined {
  if (!OPENING_WORDS.has(words[start])) {
    return undefined;
  }
  let category: SpendingCategory | undefined;
  let phrase = '';
  for (const word of words.slice(start, start + LONGEST_PHRASE)) {
    phrase = phrase ? `${phrase} ${word}` : word;
    category = table.get(phrase) ?? category;
  }
  return category;
}
