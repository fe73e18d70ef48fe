import pg from 'pg';
import type { Topic } from '@galet/contract/topics';
import type { Bank, Tx } from '../bank';
import type { QueuedJob } from '../jobs/job';
import { insertJobs } from '../jobs/insertJobs';
import { newId } from './ids';
import { Pipeline } from './Pipeline';
import { queryBuilderOn } from './queryBuilder';
import { compiled } from './statements';

const ATTEMPTS = 4;
const DEADLOCK = '40P01';
const UNIQUE_VIOLATION = '23505';

/** The database said no and rolled back. After any other failure the outcome is unknown. */
export function wasRefusedByDatabase(
  error: unknown,
): error is pg.DatabaseError {
  return (
    error instanceof pg.DatabaseError && /^(2[23]|40|P0)/.test(error.code ?? '')
  );
}

function lostARace(error: unknown): boolean {
  return (
    wasRefusedByDatabase(error) &&
    (error.code === DEADLOCK || error.code === UNIQUE_VIOLATION)
  );
}

async function attempt<Result>(
  bank: Bank,
  work: (tx: Tx) => Promise<Result>,
  firstTry: boolean,
  at?: Date,
): Promise<Result> {
  const client = await bank.pool.connect();
  const pipeline = new Pipeline(client);
  const db = queryBuilderOn(pipeline.send);
  const jobs: QueuedJob[] = [];
  const changes: [string, Topic[]][] = [];
  let broken = false;

  try {
    const result = await work({
      db,
      send: pipeline.send,
      firstTry,
      now: at ?? bank.now,
      backdated: at !== undefined,
      clock: bank.clock,
      settings: bank.settings,
      write: (...statements) =>
        statements.forEach(statement =>
          pipeline.write(compiled(statement, db)),
        ),
      enqueue: (job, data) =>
        jobs.push({ id: job.idOf?.(data) ?? newId(), name: job.name, data }),
      announce: (audience, ...topics) => changes.push([audience, topics]),
    });
    insertJobs(jobs).forEach(write => pipeline.write(write));
    await pipeline.commit();
    bank.jobs.wake(jobs);
    changes.forEach(([audience, topics]) =>
      bank.live.publish(audience, topics),
    );
    return result;
  } catch (error) {
    await pipeline.rollBack().catch(() => (broken = true));
    throw pipeline.failure ?? error;
  } finally {
    client.release(broken);
  }
}

/** Runs `work` in one transaction, and again if it lost a race. `at` backdates it, for due work. */
export async function transact<Result>(
  bank: Bank,
  work: (tx: Tx) => Promise<Result>,
  at?: Date,
): Promise<Result> {
  for (let attempts = 1; ; attempts++) {
    try {
      return await attempt(bank, work, attempts === 1, at);
    } catch (error) {
      if (attempts === ATTEMPTS || !lostARace(error)) {
        throw error;
      }
    }
  }
}
