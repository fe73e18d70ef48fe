import anyAscii from 'any-ascii';

const BEYOND_ASCII = /[^ -~]/;

/** Text as it is compared: lower-case ASCII with single spaces, whatever the accents or script. */
export function fold(text: string): string {
  const ascii = BEYOND_ASCII.test(text)
    ? anyAscii(text.normalize('NFC')).replace(/\s/g, ' ')
    : text;
  return ascii.toLowerCase().replace(/ {2,}/g, ' ').trim();
}

/** The runs of letters and digits in a folded text. */
export function foldedWords(text: string): string[] {
  return fold(text).match(/[a-z0-9]+/g) ?? [];
}
