import type { Readable } from 'node:stream';
import type { Transfer } from '@galet/contract/api';
import { formatMoney } from '@galet/contract/format';
import type { Language } from '@galet/contract/language';
import { speak, type Words } from '../../text/words';
import type { Holder } from './content';
import { pdfStream } from './pdf/pdfStream';
import { FULL_WIDTH, type Sheet } from './pdf/Sheet';
import {
  BODY_TOP,
  field,
  ibanLine,
  IN_PANEL,
  issued,
  LEFT_HALF,
  letterhead,
  RIGHT_HALF,
} from './pdf/stationery';
import { COLOURS, INSET, TYPE } from './pdf/theme';

interface Receipt {
  holder: Holder;
  transfer: Transfer;
  language: Language;
  issuedOn: string;
}

const WORDS = {
  title: { en: 'Transfer receipt', fr: 'Justificatif de virement' },
  amount: { en: 'Amount', fr: 'Montant' },
  from: { en: 'From', fr: 'Émetteur' },
  to: { en: 'To', fr: 'Bénéficiaire' },
  day: { en: 'Execution date', fr: 'Date d’exécution' },
  mode: { en: 'Type', fr: 'Type' },
  label: { en: 'Label', fr: 'Libellé' },
  fee: { en: 'Fee', fr: 'Frais' },
  reference: { en: 'Reference', fr: 'Référence' },
  scope: {
    en: 'This receipt shows the transfer as it stood on the day of issue.',
    fr: 'Ce justificatif présente l’état du virement au jour où il a été établi.',
  },
} satisfies Record<string, Words>;

const MODES: Record<Transfer['mode'], Words> = {
  instant: { en: 'Instant SEPA transfer', fr: 'Virement SEPA instantané' },
  scheduled: { en: 'Scheduled SEPA transfer', fr: 'Virement SEPA programmé' },
  recurring: { en: 'SEPA standing order', fr: 'Virement SEPA permanent' },
};

const STATUSES: Record<Transfer['status'], Words & { colour: string }> = {
  draft: { en: 'Not sent', fr: 'Non envoyé', colour: COLOURS.secondary },
  scheduled: { en: 'Scheduled', fr: 'Programmé', colour: COLOURS.secondary },
  sent: { en: 'Sent', fr: 'Envoyé', colour: COLOURS.primary },
  done: { en: 'Completed', fr: 'Effectué', colour: COLOURS.success },
  failed: { en: 'Failed', fr: 'Échoué', colour: COLOURS.danger },
  cancelled: { en: 'Cancelled', fr: 'Annulé', colour: COLOURS.danger },
};

const HERO_HEIGHT = 88;
const GAP = 24;
const ROW_PADDING = 8;

function hero(sheet: Sheet, { transfer, language }: Receipt): number {
  const status = STATUSES[transfer.status];
  sheet.panel(FULL_WIDTH, BODY_TOP, HERO_HEIGHT);
  const y = sheet.write(
    WORDS.amount[language],
    TYPE.label,
    IN_PANEL,
    BODY_TOP + INSET,
  );
  sheet.write(
    formatMoney(transfer.amountCents, language),
    TYPE.hero,
    IN_PANEL,
    y,
  );
  sheet.write(
    status[language],
    { ...TYPE.figure, leading: HERO_HEIGHT, colour: status.colour },
    { ...IN_PANEL, align: 'right' },
    BODY_TOP,
  );
  return BODY_TOP + HERO_HEIGHT;
}

function parties(sheet: Sheet, receipt: Receipt, top: number): number {
  const { holder, transfer, language } = receipt;
  const payer = {
    label: WORDS.from[language],
    value: holder.name,
    details: [ibanLine(holder.iban), `BIC ${holder.bic}`],
  };
  const payee = {
    label: WORDS.to[language],
    value: transfer.payeeName,
    details: [ibanLine(transfer.iban)],
  };
  return Math.max(
    field(sheet, payer, LEFT_HALF, top),
    field(sheet, payee, RIGHT_HALF, top),
  );
}

function factsOf({ transfer, language }: Receipt): [Words, string][] {
  const facts: [Words, string][] = [
    [WORDS.day, speak[language].fullDay(transfer.executeOn)],
    [WORDS.mode, MODES[transfer.mode][language]],
    [WORDS.label, transfer.label],
    [WORDS.fee, formatMoney(transfer.feeCents, language)],
    [WORDS.reference, transfer.id],
  ];
  return facts.filter(([, value]) => value !== '');
}

function* compose(sheet: Sheet, receipt: Receipt): Generator<void> {
  const { language, issuedOn } = receipt;
  letterhead(sheet, WORDS.title[language], issued(issuedOn)[language]);
  yield;
  let y = parties(sheet, receipt, hero(sheet, receipt) + GAP) + GAP;
  sheet.rule(y);
  for (const [words, value] of factsOf(receipt)) {
    yield;
    sheet.write(words[language], TYPE.note, LEFT_HALF, y + ROW_PADDING);
    y =
      sheet.write(value, TYPE.body, RIGHT_HALF, y + ROW_PADDING) + ROW_PADDING;
    sheet.rule(y);
  }
  sheet.write(WORDS.scope[language], TYPE.caption, FULL_WIDTH, y + GAP);
}

export function receiptPdf(receipt: Receipt): Readable {
  const { language } = receipt;
  return pdfStream(WORDS.title[language], language, sheet =>
    compose(sheet, receipt),
  );
}
