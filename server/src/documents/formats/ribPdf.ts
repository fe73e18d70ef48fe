import type { Readable } from 'node:stream';
import { formatIban } from '@galet/contract/format';
import type { Language } from '@galet/contract/language';
import type { Words } from '../../text/words';
import type { Holder } from './content';
import { pdfStream } from './pdf/pdfStream';
import { FULL_WIDTH, type Column, type Sheet } from './pdf/Sheet';
import {
  ACCOUNT_HOLDER,
  BODY_TOP,
  field,
  holderField,
  IN_PANEL,
  LEFT_HALF,
  letterhead,
  RIGHT_HALF,
} from './pdf/stationery';
import { COLOURS, INSET, TYPE } from './pdf/theme';
import { ribOf, type Rib } from './rib';

const WORDS = {
  title: { en: 'Bank details', fr: 'Relevé d’identité bancaire' },
  subtitle: {
    en: 'Relevé d’identité bancaire (RIB)',
    fr: 'RIB, IBAN et BIC',
  },
  bank: { en: 'Bank', fr: 'Domiciliation' },
  bankCode: { en: 'Bank code', fr: 'Code banque' },
  branchCode: { en: 'Branch code', fr: 'Code guichet' },
  accountNumber: { en: 'Account number', fr: 'Numéro de compte' },
  key: { en: 'RIB key', fr: 'Clé RIB' },
  purpose: {
    en: 'Give this page to anyone who pays you by transfer, or whom you pay by direct debit: an employer, a public body, a landlord or a supplier.',
    fr: 'Remettez ce relevé à ceux qui vous paient par virement ou que vous réglez par prélèvement\u00a0: employeur, organisme public, bailleur ou fournisseur.',
  },
} satisfies Record<string, Words>;

const BIC_COLUMN: Column = { x: IN_PANEL.x + 350, width: 109 };
const IBAN_COLUMN: Column = { x: IN_PANEL.x, width: 330 };
const RIB_COLUMNS: [keyof Rib, Column][] = [
  ['bankCode', { x: IN_PANEL.x, width: 95 }],
  ['branchCode', { x: IN_PANEL.x + 105, width: 95 }],
  ['accountNumber', { x: IN_PANEL.x + 210, width: 130 }],
  ['key', BIC_COLUMN],
];
const ROW_HEIGHT = 72;
const GAP = 24;
const CODE = { ...TYPE.title, size: 15, colour: COLOURS.primary };

function* compose(
  sheet: Sheet,
  holder: Holder,
  language: Language,
): Generator<void> {
  letterhead(sheet, WORDS.title[language], WORDS.subtitle[language]);
  yield;
  const who = holderField(ACCOUNT_HOLDER[language], holder);
  const top = field(sheet, who, LEFT_HALF, BODY_TOP) + GAP;
  const bank = {
    label: WORDS.bank[language],
    value: 'Galet',
    details: ['France'],
  };
  field(sheet, bank, RIGHT_HALF, BODY_TOP);
  yield;

  const cell = (
    label: string,
    code: string,
    column: Column,
    row: number,
  ): void => {
    const y = top + row * ROW_HEIGHT + INSET - 2;
    const style = row === 0 ? CODE : TYPE.figure;
    sheet.figure(
      code,
      style,
      column,
      sheet.write(label, TYPE.label, column, y),
    );
  };
  sheet.panel(FULL_WIDTH, top, 2 * ROW_HEIGHT);
  cell('IBAN', formatIban(holder.iban), IBAN_COLUMN, 0);
  cell('BIC', holder.bic, BIC_COLUMN, 0);
  sheet.rule(top + ROW_HEIGHT, IN_PANEL);
  const rib = ribOf(holder.iban);
  for (const [part, column] of RIB_COLUMNS) {
    cell(WORDS[part][language], rib[part], column, 1);
  }
  yield;
  const underPanel = top + 2 * ROW_HEIGHT + GAP;
  sheet.write(WORDS.purpose[language], TYPE.note, FULL_WIDTH, underPanel);
}

export function ribPdf(holder: Holder, language: Language): Readable {
  return pdfStream(WORDS.title[language], language, sheet =>
    compose(sheet, holder, language),
  );
}
