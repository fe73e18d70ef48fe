import { formatMoney } from '@galet/contract/format';
import type { Language } from '@galet/contract/language';
import type { Words } from '../../../text/words';
import { lastDayOf } from '../../../time/days';
import type { StatementContent } from '../content';
import { KIND_NAMES, type Movement } from '../movements';
import { FULL_WIDTH, type Column, type Sheet } from './Sheet';
import { STATEMENT_WORDS as WORDS } from './statementWords';
import { footer, ibanLine } from './stationery';
import { COLOURS, PAGE, TYPE, type TextStyle } from './theme';

const HEADINGS = ['day', 'details', 'debit', 'credit', 'balance'] as const;
type Heading = (typeof HEADINGS)[number];

const COLUMNS: Record<Heading, Column> = {
  day: { x: PAGE.left + 8, width: 56 },
  details: { x: PAGE.left + 72, width: 212 },
  debit: { x: PAGE.right - 210, width: 62, align: 'right' },
  credit: { x: PAGE.right - 142, width: 62, align: 'right' },
  balance: { x: PAGE.right - 74, width: 66, align: 'right' },
};

const PADDING = 4;
const BAND_HEIGHT = 24;
const BAND_PADDING = (BAND_HEIGHT - TYPE.cell.leading) / 2;
const QUIET: TextStyle = { ...TYPE.cell, colour: COLOURS.secondary };
const CREDIT: TextStyle = { ...TYPE.cell, colour: COLOURS.success };
const BALANCE: TextStyle = { ...TYPE.strongCell, colour: COLOURS.primary };

function captionOf(movement: Movement, language: Language): string {
  const { kind, label, feeCents, originalAmount, originalCurrency } = movement;
  return [
    KIND_NAMES[kind][language],
    label,
    originalAmount &&
      originalCurrency &&
      formatMoney(Math.abs(originalAmount), language, originalCurrency),
    feeCents && `${WORDS.fee[language]} ${formatMoney(feeCents, language)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/**
 * The movements, over as many pages as they need. A page leaves before the
 * number of pages is known, so each one carries its balance to the next and
 * the last gives the count: a reader can tell that none is missing.
 */
export class StatementTable {
  private page = 1;
  private y = 0;
  private balanceCents: number;

  constructor(
    private readonly sheet: Sheet,
    private readonly content: StatementContent,
    /** Heads a further page, and returns where the table resumes. */
    private readonly headPage: () => number,
  ) {
    this.balanceCents = content.openingCents;
  }

  open(top: number): void {
    this.headings(top);
    this.balance(WORDS.opening, this.balanceCents, `${this.content.month}-01`);
  }

  *add(movement: Movement): Generator<void> {
    const { sheet } = this;
    const { language } = this.content;
    const { amountCents, balanceCents } = movement;
    const name = sheet.measure(
      movement.name || KIND_NAMES[movement.kind][language],
      TYPE.strongCell,
      COLUMNS.details,
    );
    const caption = sheet.measure(
      captionOf(movement, language),
      TYPE.caption,
      COLUMNS.details,
    );
    const height = name.height + caption.height + 2 * PADDING;
    // Room is kept for the totals and the closing balance, so they never stand alone.
    if (this.y + height + 2 * BAND_HEIGHT > PAGE.bottom) {
      yield* this.turnPage();
    }

    const top = this.y + PADDING;
    this.day(movement.day, top);
    name.draw(top);
    if (amountCents < 0) {
      this.amount(-amountCents, TYPE.cell, 'debit', top);
    } else {
      this.amount(amountCents, CREDIT, 'credit', top);
    }
    this.amount(balanceCents, QUIET, 'balance', top);
    caption.draw(top + name.height);
    this.y += height;
    this.balanceCents = balanceCents;
    sheet.rule(this.y);
  }

  close(): void {
    const { sheet, page } = this;
    const { language, month, debitsCents, creditsCents, closingCents } =
      this.content;
    const top = this.y + BAND_PADDING;
    if (debitsCents === 0 && creditsCents === 0) {
      sheet.write(WORDS.empty[language], QUIET, COLUMNS.details, top);
    } else {
      sheet.write(
        WORDS.totals[language],
        TYPE.strongCell,
        COLUMNS.details,
        top,
      );
      this.amount(debitsCents, TYPE.strongCell, 'debit', top);
      this.amount(creditsCents, TYPE.strongCell, 'credit', top);
    }
    this.y += BAND_HEIGHT;
    this.balance(WORDS.closing, closingCents, lastDayOf(month));
    this.foot(`Page ${page} ${WORDS.of[language]} ${page}`);
  }

  private *turnPage(): Generator<void> {
    this.balance(WORDS.carried, this.balanceCents);
    this.foot(`Page ${this.page}, ${WORDS.continued[this.content.language]}`);
    yield;
    this.sheet.addPage();
    this.page += 1;
    yield;
    this.headings(this.headPage());
    this.balance(WORDS.brought, this.balanceCents);
    yield;
  }

  private headings(top: number): void {
    for (const heading of HEADINGS) {
      const text = WORDS[heading][this.content.language];
      this.sheet.write(text, TYPE.label, COLUMNS[heading], top);
    }
    this.y = top + TYPE.label.leading + PADDING;
  }

  private balance(words: Words, cents: number, day?: string): void {
    const top = this.y + BAND_PADDING;
    this.sheet.panel(FULL_WIDTH, this.y, BAND_HEIGHT, COLOURS.tint);
    if (day) {
      this.day(day, top);
    }
    this.sheet.write(
      words[this.content.language],
      BALANCE,
      COLUMNS.details,
      top,
    );
    this.amount(cents, BALANCE, 'balance', top);
    this.y += BAND_HEIGHT;
  }

  private day(day: string, top: number): void {
    const dayFirst = day.split('-').reverse().join('/');
    this.sheet.figure(dayFirst, QUIET, COLUMNS.day, top);
  }

  private amount(
    cents: number,
    style: TextStyle,
    under: Heading,
    top: number,
  ): void {
    const text = formatMoney(cents, this.content.language);
    this.sheet.figure(text, style, COLUMNS[under], top);
  }

  private foot(pageNumber: string): void {
    footer(this.sheet, ibanLine(this.content.holder.iban), pageNumber);
  }
}
