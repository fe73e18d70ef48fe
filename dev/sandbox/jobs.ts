import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Bank } from '@galet/server/bank';

export async function isRunning(
  { db }: Bank,
  jobPattern: string,
): Promise<boolean> {
  const { rows } =
    await sql`select id from pgboss.job where state = 'active' and name like ${jobPattern} limit 1`.execute(
      db,
    );
  return rows.length > 0;
}

/** Another process may be running a job, or have died with one that must expire first. */
export async function finishEveryJob(bank: Bank): Promise<void> {
  const wasRunning = await isRunning(bank, '%');
  await bank.jobs.flush({ everything: true });
  if (wasRunning || (await isRunning(bank, '%'))) {
    await sleep(20);
    await finishEveryJob(bank);
  }
}
