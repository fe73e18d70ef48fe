import editDistance from 'damerau-levenshtein';
import { sum } from 'simple-statistics';
import { isParticle, nameParts, splitLike, type NamePart } from './nameParts';

type Verdict = 'match' | 'close_match' | 'no_match';
type Likeness = 'same' | 'typo' | 'initial';

interface Pair {
  typed: NamePart;
  held: NamePart;
  likeness: Likeness;
}

interface Alignment {
  typed: NamePart[];
  held: NamePart[];
  pairs: Pair[];
  /** Typed, and not in the holder's name. */
  added: NamePart[];
  /** In the holder's name, and not typed. */
  omitted: NamePart[];
}

const TITLE =
  /^\s*(m|mr|mrs|ms|miss|mme|mlle|me|dr|pr|prof|monsieur|madame|mademoiselle|docteur|ma[iî]tre)[.\s]+/i;
const NON_LATIN_LETTER = /(?!\p{Script=Latin})[\p{Lu}\p{Lo}]/gu;
const MAX_TYPOS = 2;
const LETTERS_PER_TYPO = 4;

const LIKENESSES: [Likeness, (typed: NamePart, held: NamePart) => boolean][] = [
  ['same', isSame],
  ['typo', isTypo],
  ['initial', isInitial],
];

/**
 * Compares the name a payer typed with the holder's, which is given first name first.
 * A close match discloses the holder's name, so it takes knowing both ends of that name.
 */
export function matchName(typed: string, holder: string): Verdict {
  // "M." may be Monsieur or an initial, so both readings are tried.
  const verdicts = [typed, typed.replace(TITLE, '')].map(reading =>
    judge(align(nameParts(reading), nameParts(holder))),
  );
  if (verdicts.includes('match')) {
    return onlySoundAlike(typed, holder) ? 'close_match' : 'match';
  }
  return verdicts.includes('close_match') ? 'close_match' : 'no_match';
}

function align(typedParts: NamePart[], heldParts: NamePart[]): Alignment {
  const typed = splitLike(typedParts, heldParts);
  const held = splitLike(heldParts, typed);
  const added = new Set(typed);
  // The surname comes first, for a name that holds it twice.
  const omitted = new Set([...wordAt(held, -1), ...held]);
  const pairs: Pair[] = [];
  for (const [likeness, isAlike] of LIKENESSES) {
    for (const part of omitted) {
      const twin = [...added].find(candidate => isAlike(candidate, part));
      if (twin) {
        pairs.push({ typed: twin, held: part, likeness });
        added.delete(twin);
        omitted.delete(part);
      }
    }
  }
  return { typed, held, pairs, added: [...added], omitted: [...omitted] };
}

function judge(alignment: Alignment): Verdict {
  const { typed, held, pairs, added, omitted } = alignment;
  const namesSomeoneElse = added.length > (omitted.length > 0 ? 0 : 1);
  if (namesSomeoneElse || !knowsBothEnds(alignment) || isTooVague(alignment)) {
    return 'no_match';
  }
  return pairs.every(pair => pair.likeness === 'same') &&
    keepsOrder(alignment) &&
    areMiddleNames(added, typed) &&
    areMiddleNames(omitted, held)
    ? 'match'
    : 'close_match';
}

function knowsBothEnds({ held, pairs, omitted }: Alignment): boolean {
  const surname = wordAt(held, -1);
  const written = surname.filter(part =>
    pairs.some(pair => pair.held === part && pair.likeness !== 'initial'),
  );
  const knowsSurname =
    written.length === surname.length ||
    (pairs.length > 1 && !written.every(isParticle));
  return knowsSurname && wordAt(held, 0).some(part => !omitted.includes(part));
}

/** An initial is already a guess, so it leaves no room for a typo or a spare word. */
function isTooVague({ pairs, added }: Alignment): boolean {
  const typos = sum(
    pairs
      .filter(pair => pair.likeness === 'typo')
      .map(pair => typosBetween(pair.typed, pair.held)),
  );
  if (pairs.some(pair => pair.likeness === 'initial')) {
    return typos + added.length > 0;
  }
  const letters = sum(pairs.map(pair => pair.held.text.length));
  return typos > Math.min(MAX_TYPOS, letters / LETTERS_PER_TYPO);
}

/** The surname may come first, but Anne-Marie is not Marie-Anne. */
function keepsOrder({ typed, held, pairs, omitted }: Alignment): boolean {
  const asHeld = held
    .filter(part => !omitted.includes(part))
    .map(part => part.text);
  const asTyped = typed.flatMap(
    part => pairs.find(pair => pair.typed === part)?.held.text ?? [],
  );
  return [...asHeld, ...asHeld].join(' ').includes(asTyped.join(' '));
}

/** Whether leaving these parts out of the name still names the same person. */
function areMiddleNames(parts: NamePart[], name: NamePart[]): boolean {
  const ends = [...wordAt(name, 0), ...wordAt(name, -1)];
  return (
    parts.length === 0 ||
    (!parts.some(part => ends.includes(part)) && !parts.every(isParticle))
  );
}

function wordAt(name: NamePart[], end: 0 | -1): NamePart[] {
  return name.filter(part => part.word === name.at(end)?.word);
}

function isSame(typed: NamePart, held: NamePart): boolean {
  return typed.text === held.text || typed.spelledOut === held.spelledOut;
}

function isTypo(typed: NamePart, held: NamePart): boolean {
  const letters = Math.min(typed.text.length, held.text.length);
  return typosBetween(typed, held) <= (letters + 1) / LETTERS_PER_TYPO;
}

function isInitial(typed: NamePart, held: NamePart): boolean {
  return typed.text === held.text[0];
}

function typosBetween(typed: NamePart, held: NamePart): number {
  return editDistance(typed.text, held.text).steps;
}

/** 王 and 汪 are two families, though both are read Wang. */
function onlySoundAlike(typed: string, holder: string): boolean {
  const held = nonLatinLetters(holder);
  return (
    held.length > 0 &&
    nonLatinLetters(typed).some(letter => !held.includes(letter))
  );
}

function nonLatinLetters(name: string): string[] {
  return name.normalize('NFKD').toUpperCase().match(NON_LATIN_LETTER) ?? [];
}
