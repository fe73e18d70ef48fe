import type { Transaction } from '@galet/contract/api';
import type { Category } from '@galet/contract/categories';

export interface PastMovement {
  day: string;
  name: string;
  /** Signed, fee included. */
  amountCents: number;
  category: Category;
  kind: Transaction['kind'];
  /** Made by a standing order, automatic saving or the plan fee, whose next runs are known. */
  planned: boolean;
}

export interface Movement extends PastMovement {
  daysAgo: number;
}

/** How far apart two amounts are, as a share of the larger. */
export function amountGap(
  a: { amountCents: number },
  b: { amountCents: number },
): number {
  const larger = Math.max(Math.abs(a.amountCents), Math.abs(b.amountCents));
  return Math.abs(a.amountCents - b.amountCents) / larger;
}

/** Compares each movement with the one before it. */
export function steps<Step>(
  movements: Movement[],
  compare: (earlier: Movement, later: Movement) => Step,
): Step[] {
  return movements
    .slice(1)
    .map((later, index) => compare(movements[index] ?? later, later));
}

export function dayGaps(movements: Movement[]): number[] {
  return steps(movements, (earlier, later) => earlier.daysAgo - later.daysAgo);
}

export function groupBy<Key>(
  movements: Movement[],
  keyOf: (movement: Movement) => Key,
): Map<Key, Movement[]> {
  const groups = new Map<Key, Movement[]>();
  for (const movement of movements) {
    const key = keyOf(movement);
    const group = groups.get(key);
    if (group) {
      group.push(movement);
    } else {
      groups.set(key, [movement]);
    }
  }
  return groups;
}
