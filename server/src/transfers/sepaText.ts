import { tidyLine } from '@galet/contract/names';
import anyAscii from 'any-ascii';

const EMOJI =
  /[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}\u{e0020}-\u{e007f}]/gu;
const CAPITALS = /\p{Lu}{2,}/gu;
const OUTSIDE_SEPA = /[^A-Za-z0-9/?:().,'+ -]/g;
const PLACEHOLDER = '.';

const NEAREST_SIGN: Record<string, string> = {
  '&': '+',
  '"': "'",
  '`': "'",
  '!': '.',
  ';': ',',
  _: '-',
  '~': '-',
  '[': '(',
  ']': ')',
  '{': '(',
  '}': ')',
  '\\': '/',
  '|': '/',
  '@': '(at)',
  '%': ' pct ',
};

/**
 * A name or label in the SEPA character set, with no slash at either end and no two in a row.
 * Text with nothing to keep becomes a full stop, since a name may not be sent empty.
 */
export function toSepaText(text: string, maxLength: number): string {
  const typed = tidyLine(text);
  const sendable = transliterate(typed.replace(EMOJI, ' ').replaceAll('°', 'o'))
    .replace(OUTSIDE_SEPA, sign => NEAREST_SIGN[sign] ?? ' ')
    .replace(/([ /])\1+/g, '$1')
    .replace(/^[ /]+/, '')
    .slice(0, maxLength)
    .replace(/[ /]+$/, '');
  return sendable === '' && typed !== '' ? PLACEHOLDER : sendable;
}

function transliterate(text: string): string {
  // Letter by letter, CŒUR would come out as COeUR.
  return anyAscii(text.replace(CAPITALS, run => anyAscii(run).toUpperCase()));
}
