import { formatIban } from '@galet/contract/format';
import { MARK_PATHS, MARK_SIZE } from '@galet/contract/mark';
import { en, fr, type Words } from '../../../text/words';
import type { Holder } from '../content';
import { FULL_WIDTH, type Column, type Sheet } from './Sheet';
import { COLOURS, INSET, PAGE, TYPE } from './theme';

/** Where a page's own content starts, under the letterhead. */
export const BODY_TOP = 120;

const FLUSH_RIGHT: Column = { ...FULL_WIDTH, align: 'right' };
export const LEFT_HALF: Column = { x: PAGE.left, width: 229 };
export const RIGHT_HALF: Column = { x: PAGE.right - 250, width: 250 };
export const IN_PANEL: Column = {
  x: PAGE.left + INSET,
  width: PAGE.width - 2 * INSET,
};

export const ACCOUNT_HOLDER: Words = {
  en: 'Account holder',
  fr: 'Titulaire du compte',
};

const MARK = { paths: MARK_PATHS, size: MARK_SIZE };
const MARK_COLUMN: Column = { x: PAGE.left - 3, width: 34 };
const BRAND_COLUMN: Column = { x: PAGE.left + 36, width: 100 };

export function letterhead(
  sheet: Sheet,
  title: string,
  subtitle: string,
): void {
  sheet.draw(MARK, COLOURS.primary, MARK_COLUMN, PAGE.top);
  sheet.write('Galet', TYPE.brand, BRAND_COLUMN, PAGE.top + 6);
  const below = sheet.write(title, TYPE.title, FLUSH_RIGHT, PAGE.top - 1);
  sheet.write(subtitle, TYPE.note, FLUSH_RIGHT, below);
}

export function footer(sheet: Sheet, left: string, right: string): void {
  sheet.write(`Galet · ${left}`, TYPE.caption, FULL_WIDTH, PAGE.footer);
  sheet.write(right, TYPE.caption, FLUSH_RIGHT, PAGE.footer);
}

interface Field {
  label: string;
  value: string;
  details?: string[];
}

/** A small label, its value, then lines of detail. Returns where it ends. */
export function field(
  sheet: Sheet,
  { label, value, details = [] }: Field,
  column: Column,
  top: number,
): number {
  let y = sheet.write(label, TYPE.label, column, top);
  y = sheet.write(value, TYPE.heading, column, y);
  for (const detail of details) {
    y = sheet.write(detail, TYPE.body, column, y);
  }
  return y;
}

export function holderField(label: string, holder: Holder): Field {
  return { label, value: holder.name, details: [holder.address] };
}

export function issued(day: string): Words {
  return {
    en: `Issued on ${en.fullDay(day)}`,
    fr: `Établi le ${fr.fullDay(day)}`,
  };
}

export function ibanLine(iban: string): string {
  return `IBAN ${formatIban(iban)}`;
}
