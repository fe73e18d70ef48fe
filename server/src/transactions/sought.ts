import { sql, type RawBuilder } from 'kysely';
import { parseAmount } from '@galet/contract/amounts';
import type { Language } from '@galet/contract/language';
import { fold } from '../text/fold';

/** What was typed in the search field. */
export interface Sought {
  /** Whether `search_text` has every word. */
  hasWords: RawBuilder<boolean>;
  minorUnits: number | null;
}

export function readSought(typed: string, language: Language): Sought {
  const patterns = fold(typed)
    .split(' ')
    .map(word => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  const amount = parseAmount(typed.replace(/^[-+−]/, ''), language);
  return {
    hasWords: sql`search_text like all(${patterns})`,
    minorUnits: amount.ok ? amount.minorUnits : null,
  };
}

/** Matches a row or a digest that has every word typed, or the amount typed. */
export function matching(
  { hasWords, minorUnits }: Sought,
  isAnAmount: RawBuilder<unknown>,
): RawBuilder<boolean> {
  return minorUnits === null
    ? hasWords
    : sql`(${hasWords} or ${minorUnits}::bigint ${isAnAmount})`;
}
