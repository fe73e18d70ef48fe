import type { Readable } from 'node:stream';
import { formatMoney } from '@galet/contract/format';
import { en, fr, speak, type Words } from '../../text/words';
import { lastDayOf } from '../../time/days';
import type { StatementContent } from './content';
import { movementsOf } from './movements';
import { pdfStream } from './pdf/pdfStream';
import { FULL_WIDTH, type Column, type Sheet } from './pdf/Sheet';
import { StatementTable } from './pdf/StatementTable';
import { STATEMENT_WORDS as WORDS } from './pdf/statementWords';
import {
  ACCOUNT_HOLDER,
  BODY_TOP,
  field,
  holderField,
  ibanLine,
  issued,
  LEFT_HALF,
  letterhead,
  RIGHT_HALF,
} from './pdf/stationery';
import { COLOURS, INSET, PAGE, TYPE } from './pdf/theme';

const LINES_PER_TURN = 1;
const GAP = 20;
const SUM = { height: 62, termWidth: 92, signWidth: 30 };

function periodOf(month: string): Words {
  const last = lastDayOf(month);
  return {
    en: `1 to ${en.fullDay(last)}`,
    fr: `Du 1er au ${fr.fullDay(last)}`,
  };
}

function parties(sheet: Sheet, content: StatementContent): number {
  const { holder, account, language, issuedOn } = content;
  const who = holderField(ACCOUNT_HOLDER[language], holder);
  const which = {
    label: WORDS[account][language],
    value: ibanLine(holder.iban),
    details: [`BIC ${holder.bic}`, issued(issuedOn)[language]],
  };
  return Math.max(
    field(sheet, who, LEFT_HALF, BODY_TOP),
    field(sheet, which, RIGHT_HALF, BODY_TOP),
  );
}

/** Opening + credits − debits = closing. Returns where it ends. */
function sum(sheet: Sheet, content: StatementContent, top: number): number {
  const { language } = content;
  const terms = [
    [WORDS.opening, content.openingCents, COLOURS.text, '+'],
    [WORDS.credits, content.creditsCents, COLOURS.success, '−'],
    [WORDS.debits, content.debitsCents, COLOURS.text, '='],
    [WORDS.closing, content.closingCents, COLOURS.primary, ''],
  ] as const;
  sheet.panel(FULL_WIDTH, top, SUM.height);
  terms.forEach(([words, cents, colour, sign], index) => {
    const x = PAGE.left + INSET + index * (SUM.termWidth + SUM.signWidth);
    const term: Column = { x, width: SUM.termWidth, align: 'center' };
    const after = { ...term, x: x + SUM.termWidth, width: SUM.signWidth };
    const y = sheet.write(words[language], TYPE.label, term, top + 14);
    sheet.figure(
      formatMoney(cents, language),
      { ...TYPE.figure, colour },
      term,
      y,
    );
    sheet.write(sign, TYPE.lead, after, y);
  });
  return top + SUM.height;
}

async function* compose(
  sheet: Sheet,
  content: StatementContent,
): AsyncGenerator<void> {
  const { holder, language, month } = content;
  const period = periodOf(month)[language];
  const table = new StatementTable(sheet, content, () => {
    letterhead(sheet, WORDS.title[language], period);
    return (
      sheet.write(holder.name, TYPE.heading, FULL_WIDTH, BODY_TOP - GAP) +
      GAP / 2
    );
  });

  letterhead(sheet, WORDS.title[language], period);
  yield;
  const underParties = parties(sheet, content);
  yield;
  const underSum = sum(sheet, content, underParties + GAP);
  yield;
  table.open(underSum + GAP);
  for await (const movements of movementsOf(content, LINES_PER_TURN)) {
    for (const movement of movements) {
      yield* table.add(movement);
    }
  }
  yield;
  table.close();
}

export function statementPdf(content: StatementContent): Readable {
  const { language, month } = content;
  const title = `${WORDS.title[language]}, ${speak[language].month(month)}`;
  return pdfStream(title, language, sheet => compose(sheet, content));
}
