const CANNOT = /\b(?:can'?t|cannot)\b/g;
const WILL_NOT = /\bwon'?t\b/g;
const CONTRACTED_NOT =
  /\b(do|does|did|is|are|was|were|has|have|had|would|could|should|must|need)n'?t\b/g;

/** Lower case, no accents, one kind of apostrophe and space, and "don't" as "do not". */
export function fold(typed: string): string {
  return typed
    .replace(/[’‘`´]/g, "'")
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .toLowerCase()
    .replaceAll('œ', 'oe')
    .replace(/\s+/g, ' ')
    .replace(CANNOT, 'can not')
    .replace(WILL_NOT, 'will not')
    .replace(CONTRACTED_NOT, '$1 not')
    .trim();
}

export function wordsOf(typed: string): string[] {
  return fold(typed).match(/\p{L}+|\d+/gu) ?? [];
}

/** The words alone, one space apart: what patterns are matched against. */
export function plain(typed: string): string {
  return wordsOf(typed).join(' ');
}

/** A pattern for any of these comma-separated phrases, as whole words. `*` ends a stem. */
export function anyOf(phrases: string): RegExp {
  const choices = phrases.trim().split(/\s*,\s*/);
  return new RegExp(`\\b(?:${choices.join('|').replaceAll('*', '\\w*')})\\b`);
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
