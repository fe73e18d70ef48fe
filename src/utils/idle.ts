import { TERMS } from '@galet/contract/terms';

export const IDLE_MS = TERMS.idleMinutes * 60_000;

/** A clock that was turned back counts as idle too. */
export function isIdleSince(touchedAt: number, idleMs = IDLE_MS): boolean {
  const elapsed = Date.now() - touchedAt;
  return elapsed >= idleMs || elapsed < 0;
}
