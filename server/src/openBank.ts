import { CHORES, WORKERS } from './background';
import type { Bank, Outside } from './bank';
import { alone } from './db/alone';
import { learnColumnTypes } from './db/columns';
import { migrate } from './db/migrate';
import { sharedConnection } from './db/pipelining';
import { createPool } from './db/pool';
import { queryBuilderOn } from './db/queryBuilder';
import { enlistChores } from './due/chores';
import { JobQueue } from './jobs/JobQueue';
import { LIMITS } from './limits';
import { LiveBus } from './live/LiveBus';

export type BankParts = Outside & Pick<Bank, 'settings' | 'classifier'>;

export interface OpenBank extends Bank {
  close(): Promise<void>;
}

export async function openBank(
  parts: BankParts,
  log: Bank['log'],
): Promise<OpenBank> {
  const { databaseUrl, clock } = parts;
  await migrate(databaseUrl);
  const pool = createPool(databaseUrl, LIMITS.databaseConnections);
  const send = sharedConnection(pool);
  const bank: OpenBank = {
    ...parts,
    log,
    pool,
    send,
    db: queryBuilderOn(send),
    jobs: new JobQueue(databaseUrl, WORKERS, () => bank),
    live: new LiveBus(databaseUrl),
    get now() {
      return clock.now();
    },
    async close() {
      await bank.jobs.stop();
      await bank.live.stop();
      await pool.end();
    },
  };
  await enlistChores(bank, CHORES);
  // Two processes that create the same queues at once deadlock.
  await alone(pool, 'job queues', () => bank.jobs.start());
  await learnColumnTypes(bank.db);
  await bank.live.start();
  return bank;
}
