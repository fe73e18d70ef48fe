import { Readable } from 'node:stream';
import { wholeUnits } from '@galet/contract/currencies';
import { formatDecimal } from '@galet/contract/format';
import type { Language } from '@galet/contract/language';
import { stringify, type Options } from 'csv-stringify/sync';
import type { Words } from '../../text/words';
import type { StatementContent } from './content';
import { KIND_NAMES, movementsOf, type Movement } from './movements';

const LINES_PER_TURN = 50;

const DIALECTS = {
  en: { delimiter: ',', decimalMark: '.' },
  fr: { delimiter: ';', decimalMark: ',' },
} as const;

const HEADINGS = {
  day: { en: 'Date', fr: 'Date' },
  kind: { en: 'Type', fr: 'Type' },
  name: { en: 'Name', fr: 'Nom' },
  label: { en: 'Label', fr: 'Libellé' },
  amountCents: { en: 'Amount (EUR)', fr: 'Montant (EUR)' },
  feeCents: { en: 'Fee included (EUR)', fr: 'Dont frais (EUR)' },
  balanceCents: { en: 'Balance (EUR)', fr: 'Solde (EUR)' },
  originalAmount: { en: 'Original amount', fr: 'Montant d’origine' },
  originalCurrency: { en: 'Original currency', fr: 'Devise d’origine' },
  id: { en: 'Reference', fr: 'Référence' },
} satisfies Record<keyof Movement, Words>;

type Row = Record<keyof Movement, string | number | null>;

function optionsFor(language: Language): Options {
  const { delimiter, decimalMark } = DIALECTS[language];
  return {
    delimiter,
    record_delimiter: 'windows',
    columns: Object.entries(HEADINGS).map(([key, heading]) => ({
      key,
      header: heading[language],
    })),
    quoted_string: true,
    // Amounts are handed over as numbers, whose minus sign this leaves alone.
    escape_formulas: true,
    cast: {
      number: (value, { column }) =>
        column === 'originalAmount'
          ? String(value).replace('.', decimalMark)
          : formatDecimal(value, decimalMark),
    },
  };
}

function rowOf(movement: Movement, language: Language): Row {
  const { kind, originalAmount, originalCurrency } = movement;
  return {
    ...movement,
    kind: KIND_NAMES[kind][language],
    originalAmount:
      originalAmount === null || originalCurrency === null
        ? null
        : wholeUnits(originalAmount, originalCurrency),
  };
}

async function* write(content: StatementContent): AsyncGenerator<string> {
  const { language } = content;
  const options = optionsFor(language);
  yield stringify([], { ...options, bom: true, header: true });
  for await (const movements of movementsOf(content, LINES_PER_TURN)) {
    const rows = movements.map(movement => rowOf(movement, language));
    yield stringify(rows, options);
  }
}

export function statementCsv(content: StatementContent): Readable {
  return Readable.from(write(content), { objectMode: false });
}
