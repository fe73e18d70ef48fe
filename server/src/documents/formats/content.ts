import type { Statement, Transaction } from '@galet/contract/api';
import type { Language } from '@galet/contract/language';

export interface Holder {
  name: string;
  address: string;
  iban: string;
  bic: string;
}

export interface StatementLine {
  /** Unique and stable: budgeting apps use it to skip what they already hold. */
  id: string;
  /** The value date, as YYYY-MM-DD. */
  day: string;
  kind: Transaction['kind'];
  name: string;
  label: string;
  /** Signed, fee included. */
  amountCents: number;
  /** The fee within the amount. */
  feeCents: number;
  /** In minor units of the original currency. */
  originalAmount: number | null;
  originalCurrency: string | null;
}

export interface StatementContent extends Statement {
  holder: Holder;
  account: 'current' | 'savings';
  language: Language;
  issuedOn: string;
  /** Pages of lines, oldest first. */
  lines: AsyncIterable<StatementLine[]>;
}
