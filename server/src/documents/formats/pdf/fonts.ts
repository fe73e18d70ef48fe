import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import anyAscii from 'any-ascii';
import { create, type Font } from 'fontkit';
import { rememberingRuns } from './rememberingRuns';

export type Weight = keyof typeof FONTS;

const SPECIMEN = 'Relevé : Việt, Αθήνα, Київ (01/02) -1 234,50 €';

const packages = createRequire(import.meta.url);

function load(family: string, style: string): Font {
  const path = packages.resolve(
    `@expo-google-fonts/${family.toLowerCase()}/${style}/${family}_${style}.ttf`,
  );
  const font = create(readFileSync(path)) as Font;
  // fontkit decodes its tables on first use: pay for that at start-up, not in a request.
  font.layout(SPECIMEN, ['tnum']);
  return Object.assign(font, {
    layout: rememberingRuns(font.layout.bind(font)),
  });
}

/** Figtree is the bank's face. Inter has the Vietnamese, Greek and Cyrillic that it lacks. */
const FONTS = {
  regular: {
    house: load('Figtree', '400Regular'),
    wide: load('Inter', '400Regular'),
  },
  semibold: {
    house: load('Figtree', '600SemiBold'),
    wide: load('Inter', '600SemiBold'),
  },
};

const WORD_OR_SIGN = /[\p{L}\p{M}]+|./gu;
const EMOJI = /[\p{Extended_Pictographic}\p{Emoji_Modifier}]/u;
/** Chinese and Korean come out as WangXiaoMing, which could not wrap. */
const SYLLABLE_JOIN = /(?<=[a-z])(?=[A-Z])/g;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;

function covers(font: Font, text: string): boolean {
  return [...text].every(
    character =>
      character === '\n' ||
      font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
  );
}

/** An emoji leaves a dot: spelled out, a label full of them would fill a page. */
function inLatin(word: string): string {
  return EMOJI.test(word) ? '•' : anyAscii(word).replace(SYLLABLE_JOIN, ' ');
}

/** The font that can print a text. Words that no font covers are spelled in Latin letters. */
export function printable(
  written: string,
  weight: Weight,
): { font: Font; text: string } {
  const { house, wide } = FONTS[weight];
  // French amounts are grouped with a narrow no-break space, which Figtree lacks.
  const text = written
    .normalize('NFC')
    .replace(INVISIBLE, '')
    .replaceAll('\u202f', '\u00a0');
  if (covers(house, text)) {
    return { font: house, text };
  }
  const spelled = text.replace(WORD_OR_SIGN, word =>
    covers(wide, word) ? word : inLatin(word),
  );
  return { font: covers(house, spelled) ? house : wide, text: spelled };
}
