import { sql } from 'kysely';
import type { Bank } from '../bank';
import { alone } from '../db/alone';
import { transact } from '../db/transaction';
import type { DueWork } from './dueWork';

const BATCH_SIZE = 500;
const REPLAY = 'due work';

/** The earliest waiting work. Each kind's cursor steps over instants already tried. */
async function findNext(
  bank: Bank,
  works: DueWork[],
  cursors: Date[],
  until: Date,
): Promise<{ rank: number; dueAt: Date } | undefined> {
  const earliest = works.map(({ table, column }, rank) => {
    const dueAt = sql.ref(column);
    return sql`(select ${sql.lit(rank)} as rank, ${dueAt} as due_at from ${sql.table(table)}
      where ${dueAt} > ${cursors[rank]} and ${dueAt} <= ${until} order by ${dueAt} limit 1)`;
  });
  const { rows } = await sql<{ rank: number; dueAt: Date }>`
    select * from (${sql.join(earliest, sql` union all `)}) waiting order by due_at, rank limit 1`.execute(
    bank.db,
  );
  return rows[0];
}

async function findIds(
  bank: Bank,
  { table, column }: DueWork,
  dueAt: Date,
  lastId?: string,
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from ${sql.table(table)}
    where ${sql.ref(column)} = ${dueAt} ${lastId ? sql`and id > ${lastId}` : sql``}
    order by ${sql.ref(column)}, id limit ${sql.lit(BATCH_SIZE)}`.execute(
    bank.db,
  );
  return rows.map(row => row.id);
}

/** A batch that fails is halved until the row at fault stands alone; that one waits for the next replay. */
async function runBatch(
  bank: Bank,
  work: DueWork,
  dueAt: Date,
  ids: string[],
): Promise<void> {
  try {
    await transact(bank, tx => work.run(tx, ids), dueAt);
  } catch (error) {
    if (ids.length === 1) {
      bank.log.error(
        { err: error, table: work.table, id: ids[0] },
        'due work failed',
      );
      return;
    }
    const half = Math.ceil(ids.length / 2);
    await runBatch(bank, work, dueAt, ids.slice(0, half));
    await runBatch(bank, work, dueAt, ids.slice(half));
  }
}

/**
 * Does all the work due by `until`, oldest first and each as of its own instant, so that late
 * work gives the books that punctual work would have. At one instant, `works` gives the order.
 */
export async function replay(
  bank: Bank,
  works: DueWork[],
  until: Date,
  signal?: AbortSignal,
): Promise<void> {
  const cursors = works.map(() => new Date(0));
  if (!(await findNext(bank, works, cursors, until))) {
    return;
  }
  await alone(bank.pool, REPLAY, async () => {
    while (!signal?.aborted) {
      const next = await findNext(bank, works, cursors, until);
      const work = next && works[next.rank];
      if (!work) {
        return;
      }
      let ids: string[] = [];
      do {
        ids = await findIds(bank, work, next.dueAt, ids.at(-1));
        if (ids.length > 0) {
          await runBatch(bank, work, next.dueAt, ids);
        }
      } while (ids.length === BATCH_SIZE && !signal?.aborted);
      cursors[next.rank] = next.dueAt;
    }
  });
}

/** Waits for a replay under way, whose books are not today's yet. */
export function dueWorkEnded(bank: Bank): Promise<void> {
  return alone(bank.pool, REPLAY, async () => {});
}
