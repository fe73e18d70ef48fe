import type pg from 'pg';

/** Runs `work` while no other process runs work of that name. The lock ends with its connection. */
export async function alone(
  pool: pg.Pool,
  name: string,
  work: () => Promise<void>,
): Promise<void> {
  const holder = await pool.connect();
  try {
    await holder.query('select pg_advisory_lock(hashtextextended($1, 0))', [
      name,
    ]);
    await work();
  } finally {
    await holder
      .query('select pg_advisory_unlock_all()')
      .then(() => holder.release(), holder.release);
  }
}
