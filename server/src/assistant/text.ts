import { TERMS } from '@galet/contract/terms';
import { fold } from '../text/fold';

const CONTRACTED_NOT =
  /\b(do|does|did|is|are|was|were|has|have|had|would|could|should|must|need)n'?t\b/g;

/** Folded text without emoji, and with "don't" as "do not". */
export function spelledOut(typed: string): string {
  return fold(typed.replace(/\p{Extended_Pictographic}/gu, ' '))
    .slice(0, TERMS.messageMaxLength)
    .replace(/\b(?:can'?t|cannot)\b/g, 'can not')
    .replace(/\bwon'?t\b/g, 'will not')
    .replace(CONTRACTED_NOT, '$1 not');
}

export function wordsOf(typed: string): string[] {
  return spelledOut(typed.replace(/\p{Sc}/gu, ' ')).match(/[a-z]+|\d+/g) ?? [];
}

/** Comma-separated phrases as one group of a pattern. A `*` after a letter ends a stem. */
export function either(phrases: string): string {
  const choices = phrases.trim().split(/,\s+/).join('|');
  return `(?:${choices.replace(/(?<=[a-z])\*/g, '[a-z]{0,20}')})`;
}

/** A pattern for any of these comma-separated phrases, as whole words. */
export function anyOf(phrases: string, flags = ''): RegExp {
  return new RegExp(`\\b${either(phrases)}\\b`, flags);
}

export function oneOf(...patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map(({ source }) => source).join('|'));
}

/** The keys whose pattern is found in the text. */
export function keysFound<Key extends string>(
  patterns: Record<Key, RegExp>,
  text: string,
): Key[] {
  return (Object.keys(patterns) as Key[]).filter(key =>
    patterns[key].test(text),
  );
}

/** The one item, or nothing when there is none or a choice. */
export function sole<Item>(items: readonly Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}

// Kept, because V8 compiles a pattern that is built again after each full garbage collection.
const globalPatterns = new WeakMap<RegExp, RegExp>();

export function everywhere(pattern: RegExp): RegExp {
  const global = globalPatterns.get(pattern) ?? new RegExp(pattern, 'g');
  globalPatterns.set(pattern, global);
  return global;
}

/** As `matchAll`, which would build its pattern again at each call. */
export function matchesOf(pattern: RegExp, text: string): RegExpExecArray[] {
  const global = everywhere(pattern);
  const matches = [];
  global.lastIndex = 0;
  for (let match = global.exec(text); match?.[0]; match = global.exec(text)) {
    matches.push(match);
  }
  return matches;
}

/** Stands where words were, once a reader has taken them. */
export const TAKEN = '_';

export function without(text: string, ...patterns: RegExp[]): string {
  return patterns.reduce(
    (rest, pattern) => rest.replace(everywhere(pattern), TAKEN),
    text,
  );
}
