import { fold } from '../text/fold';

/** "Jean-Luc Petit" has three parts, in two words. */
export interface NamePart {
  text: string;
  /** As written without accents in its own language: Müller is also Mueller. */
  spelledOut: string;
  word: number;
}

const SPELLED_OUT: Record<string, string> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  ø: 'oe',
  å: 'aa',
  đ: 'dj',
  ђ: 'dj',
  и: 'y',
  й: 'i',
  ου: 'ou',
  ού: 'ou',
};
const SPELLABLE = new RegExp(Object.keys(SPELLED_OUT).join('|'), 'g');
const APOSTROPHE = /['’‘`´]/g;
const ARABIC_VOWEL_MARK = /[\u064b-\u0652]/g;
const PARTICLE =
  /^(al|ben|bin|da|das|de|del|della|den|der|des|di|do|dos|du|el|la|le|saint|ten|ter|van|von|y|zu|jr|sr)$/;
const GENERATION = /[\s,]+(jr|sr)\.?\s*$/;

export function nameParts(name: string): NamePart[] {
  return name
    .normalize('NFC')
    .toLowerCase()
    .replace(APOSTROPHE, '')
    .replace(ARABIC_VOWEL_MARK, '')
    .replace(GENERATION, '-$1')
    .split(/[\s,]+/)
    .flatMap((written, word) =>
      written.split(/[^\p{L}\p{M}\p{N}]+/u).map(part => ({
        text: lettersOf(part),
        spelledOut: lettersOf(
          part.replace(SPELLABLE, letters => SPELLED_OUT[letters] ?? letters),
        ),
        word,
      })),
    )
    .filter(part => part.text !== '');
}

/** A part that so many names share that it says nothing about who is meant. */
export function isParticle(part: NamePart): boolean {
  return PARTICLE.test(part.text);
}

/** Cuts "Legall" in two when the other name writes "Le Gall". */
export function splitLike(parts: NamePart[], other: NamePart[]): NamePart[] {
  return parts.flatMap(part => {
    const pieces = other.some(({ text }) => text === part.text)
      ? null
      : piecesOf(part.text, other);
    return pieces?.map(piece => ({ ...piece, word: part.word })) ?? [part];
  });
}

function piecesOf(text: string, parts: NamePart[]): NamePart[] | null {
  if (text === '') {
    return [];
  }
  const first = parts.find(part => text.startsWith(part.text));
  if (!first) {
    return null;
  }
  const rest = piecesOf(
    text.slice(first.text.length),
    parts.filter(part => part !== first),
  );
  return rest && [first, ...rest];
}

function lettersOf(part: string): string {
  return fold(part).replace(/[^a-z0-9]/g, '');
}
