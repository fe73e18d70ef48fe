import { TERMS } from '@galet/contract/terms';

export const IDLE_MS = TERMS.idleMinutes * 60_000;

/** A clock that was turned back counts as idle too. */
export function isIdleSince(touchedAt: number): boolean {
  const elapsed = Date.now() - touchedAt;
  return elapsed >= IDLE_MS || elapsed < 0;
}
