import { TERMS } from './terms';

const PERSON_NAME =
  /^[\p{L}'’‘][\p{L}\p{M}\u200c\u200d '’‘.·・\u2010\u2011-]*$/u;

/** One line of typed text: composed accents, single spaces, no control or direction marks. */
export function tidyLine(typed: string): string {
  return typed
    .normalize('NFC')
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** A first or last name in any script, with accents, hyphens and apostrophes. */
export function isPersonName(typed: string): boolean {
  const name = tidyLine(typed);
  return (
    name.length <= TERMS.nameMaxLength &&
    PERSON_NAME.test(name) &&
    /\p{L}/u.test(name)
  );
}
