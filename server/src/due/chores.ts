import type { Reader, Tx } from '../bank';
import { dueWork, type DueWork } from './dueWork';

/** The bank's own recurring work. Missed turns are not replayed: one run catches up. */
export interface Chore {
  id: string;
  nextAfter(now: Date): Date;
  run(tx: Tx): Promise<void> | void;
}

export async function enlistChores(
  { db, now }: Reader,
  chores: Chore[],
): Promise<void> {
  await db
    .insertInto('chores')
    .values(chores.map(({ id }) => ({ id, dueAt: now })))
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export function choresAsDueWork(chores: Chore[]): DueWork {
  return dueWork('chores', 'dueAt', async (tx, ids) => {
    const now = tx.clock.now();
    for (const chore of chores.filter(({ id }) => ids.includes(id))) {
      await chore.run({ ...tx, now });
      await tx.db
        .updateTable('chores')
        .set({ dueAt: chore.nextAfter(now) })
        .where('id', '=', chore.id)
        .execute();
    }
  });
}
