import { TERMS } from './terms';

// Built at run time: Babel expands a literal's Unicode classes into 48 kB of ranges.
const PERSON_NAME = new RegExp(
  String.raw`^(?=.*\p{L})[\p{L}'’‘][\p{L}\p{M}\u200c\u200d '’‘.·・\u2010\u2011-]*$`,
  'u',
);
const SPACES_AND_CONTROLS = new RegExp(String.raw`[\s\p{Cc}]+`, 'gu');

/** One line of typed text: composed accents, single spaces, no control or direction marks. */
export function tidyLine(typed: string): string {
  return typed
    .normalize('NFC')
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(SPACES_AND_CONTROLS, ' ')
    .trim();
}

/** A first or last name in any script, with accents, hyphens and apostrophes. */
export function isPersonName(typed: string): boolean {
  const name = tidyLine(typed);
  return name.length <= TERMS.nameMaxLength && PERSON_NAME.test(name);
}
