import pg from 'pg';
import type { Topic } from '@galet/contract/topics';
import type { Bank, Tx } from '../bank';
import type { QueuedJob } from '../jobs/job';
import { queryBuilderOn, send } from './pool';
import type { Db } from './schema';

const ATTEMPTS = 4;
const DEADLOCK = '40P01';
const UNIQUE_VIOLATION = '23505';

const builders = new WeakMap<pg.PoolClient, Db>();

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
  const db = builders.get(client) ?? queryBuilderOn(client);
  builders.set(client, db);
  const jobs: QueuedJob[] = [];
  const changes: [string, Topic[]][] = [];
  let broken = false;

  // Answers come in order, so a failure here is known before any later statement's answer.
  let earlyFailure: unknown;
  const sendAhead = (
    text: string,
    values: readonly unknown[] = [],
  ): Promise<unknown> =>
    send(client, text, values).catch(error => (earlyFailure ??= error));

  try {
    void sendAhead('begin');
    const result = await work({
      db,
      client,
      firstTry,
      now: at ?? bank.now,
      backdated: at !== undefined,
      clock: bank.clock,
      settings: bank.settings,
      write: (...statements) =>
        statements
          .map(statement => statement.compile(db))
          .forEach(query => sendAhead(query.sql, query.parameters)),
      enqueue: (job, data) =>
        jobs.push({ id: job.idOf?.(data), name: job.name, data }),
      announce: (audience, ...topics) => changes.push([audience, topics]),
    });
    await bank.jobs.insert(jobs, sendAhead);
    // After a failed statement, PostgreSQL answers a COMMIT with ROLLBACK rather than an error.
    if ((await send(client, 'commit', [])).command !== 'COMMIT') {
      throw new Error('The transaction was rolled back');
    }
    bank.jobs.wake(jobs);
    changes.forEach(([audience, topics]) =>
      bank.live.publish(audience, topics),
    );
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => (broken = true));
    throw earlyFailure ?? error;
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
