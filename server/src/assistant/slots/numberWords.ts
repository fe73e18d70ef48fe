import type { Language } from '@galet/contract/language';
import { anyOf, either } from '../text';
import { MONTH } from './calendar';

const list = (words: string): string[] => words.split(/,\s+/);

const ENGLISH = list(`zero, one, two, three, four, five, six, seven, eight,
  nine, ten, eleven, twelve, thirteen, fourteen, fifteen, sixteen, seventeen,
  eighteen, nineteen`);
const ENGLISH_TENS = list(
  'twenty, thirty, forty, fifty, sixty, seventy, eighty, ninety',
);
const FRENCH = list(`zero, un, deux, trois, quatre, cinq, six, sept, huit, neuf,
  dix, onze, douze, treize, quatorze, quinze, seize, dix sept, dix huit,
  dix neuf`);
const FRENCH_TENS = list(`vingt, trente, quarante, cinquante, soixante,
  septante, quatre vingt, nonante`);
const ORDINALS = list(`first, second, third, fourth, fifth, sixth, seventh,
  eighth, ninth, tenth, eleventh, twelfth, thirteenth, fourteenth, fifteenth,
  sixteenth, seventeenth, eighteenth, nineteenth, twentieth`);

function spellings(units: string[], tens: string[]): [string, number][] {
  const compounds = tens.flatMap((ten, index) => {
    const countsByTwenty = ten === 'soixante' || ten === 'quatre vingt';
    return units
      .slice(0, countsByTwenty ? 20 : 10)
      .map((unit, value): [string, number] => [
        value === 0 ? ten : `${ten} ${unit}`,
        20 + index * 10 + value,
      ]);
  });
  return [
    ...units.map((unit, value): [string, number] => [unit, value]),
    ...compounds,
  ];
}

const UNDER_A_HUNDRED = new Map([
  ...spellings(ENGLISH, ENGLISH_TENS),
  ...spellings(FRENCH, FRENCH_TENS),
]);
const SMALL_NUMBER = anyOf(
  [...UNDER_A_HUNDRED.keys()].sort((a, b) => b.length - a.length).join(', '),
  'g',
);
const NTH = either(ORDINALS.join(', '));
const ORDINAL = new RegExp(
  `(?:#([23]0) |(?<=\\b(?:the|${MONTH}) )|\\b(?=${NTH} (?:of )?${MONTH}\\b))(${NTH})\\b`,
  'g',
);
/** "Five cents" is small change, where "cinq cents" is five hundred. */
const CENTS_AS_CHANGE = anyOf(
  `(?<=(?:\\d|\\b(?!six cents?)${either(
    [...ENGLISH, ...ENGLISH_TENS].join(', '),
  )}|ty six) )cents?`,
  'g',
);
const ALSO_A_PLAIN_WORD = /^(?:one|un|neuf)$/;
const NUMBER_BEFORE =
  /\b(?:hundred|thousand|cents?|mille|point|virgule|eur)(?: and| et)? $/;
const NUMBER_AFTER = new RegExp(
  `^ (?:${ENGLISH_TENS.join('|')}|eur|hundred|thousand|cents?|mille|centimes?|point|virgule|${MONTH})\\b`,
);

// While the steps run, # marks a figure that was spelled out, and so may join the next.
const HUNDREDS =
  /(?:(?:#?\b(\d\d?)|\ba) )?\bhundred\b(?:(?: and)? #(\d\d?)\b)?/g;
const CENTAINES = /(?:#([2-9]) )?\bcents?\b(?: #(\d\d?)\b)?/g;
const DECIMALS = /(\d) (?:point|virgule) #?(\d\d?)\b/g;
const THOUSANDS =
  /(?:#?(?<![\d.,])(\d{1,3}(?:[.,]\d\d?)?) )?\b(?:thousand|mille)\b(?:(?: and| et)? (?:#|(?=\d{3}\b))(\d{1,3})\b)?/g;

function smallNumbers(text: string): string {
  return text.replace(SMALL_NUMBER, (words, at: number) => {
    const counts =
      !ALSO_A_PLAIN_WORD.test(words) ||
      NUMBER_BEFORE.test(text.slice(Math.max(0, at - 16), at)) ||
      NUMBER_AFTER.test(text.slice(at + words.length));
    return counts ? `#${UNDER_A_HUNDRED.get(words)}` : words;
  });
}

function times(size: number): (all: string, ...parts: string[]) => string {
  return (_, count = '1', rest = '0') =>
    `#${Math.round(Number(count.replace(',', '.')) * size) + Number(rest)}`;
}

/** Writes English and French numbers in figures: "deux cent dix" is 210, "the fifth" is "the 5 th". */
export function inFigures(text: string, language: Language): string {
  const regular = text
    .replace(/\bthirtieth\b/g, '30 th')
    .replace(/\ba grand\b(?= to| in| from|$)/g, '1000 eur')
    .replace(/\bvingts\b/g, 'vingt')
    .replace(/(?<=vingt|[ae]nte) et (un|onze)e?\b/g, ' $1')
    .replace(/\ba (fiver|tenner)\b/g, (_, note) =>
      note === 'fiver' ? '5 eur' : '10 eur',
    )
    .replace(/ and a half(?= thousand| grand)/g, ' point five')
    .replace(/\b(?:too|for)(?= hundred| thousand)/g, 'several')
    .replace(CENTS_AS_CHANGE, 'centimes')
    .replace(/\bsix cents\b(?! eur)/g, words =>
      language === 'en' ? 'six centimes' : words,
    );
  return smallNumbers(regular)
    .replace(HUNDREDS, times(100))
    .replace(CENTAINES, times(100))
    .replace(/(?<=\d) (?:k\b|grand(?= to| in| from|$))/g, ' thousand')
    .replace(/(\d) point #?(\d)(?= thousand)/g, '$1.$2')
    .replace(THOUSANDS, times(1000))
    .replace(DECIMALS, '$1.$2')
    .replace(
      ORDINAL,
      (_, tens = '0', unit) =>
        `${Number(tens) + ORDINALS.indexOf(unit) + 1} th`,
    )
    .replace(/(?<=\b(?:les?|la|du|chaque) )premiere?s?\b/g, '1 th')
    .replace(/(?<=\d )(?:st|nd|rd|er|eme)\b/g, 'th')
    .replaceAll('#', '');
}
