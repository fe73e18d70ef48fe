import { sql, type Compilable, type RawBuilder } from 'kysely';
import pg from 'pg';
import type { Topic } from '@galet/contract/topics';
import type { Bank, Tx } from '../bank';
import type { QueuedJob } from '../jobs/job';
import { camelCase, queryBuilderOn, send } from './pool';
import type { Db } from './schema';

const ATTEMPTS = 3;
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
  at?: Date,
): Promise<Result> {
  const client = await bank.pool.connect();
  const db = builders.get(client) ?? queryBuilderOn(client);
  builders.set(client, db);
  const jobs: QueuedJob[] = [];
  const changes: [string, Topic[]][] = [];
  let broken = false;
  try {
    await client.query('begin');
    const result = await work({
      db,
      client,
      now: at ?? bank.now,
      backdated: at !== undefined,
      clock: bank.clock,
      settings: bank.settings,
      enqueue: (job, data) =>
        jobs.push({ id: job.idOf?.(data), name: job.name, data }),
      announce: (audience, ...topics) => changes.push([audience, topics]),
    });
    await bank.jobs.insert(client, jobs);
    await client.query('commit');
    bank.jobs.wake(jobs);
    changes.forEach(([audience, topics]) =>
      bank.live.publish(audience, topics),
    );
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => (broken = true));
    throw error;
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
      return await attempt(bank, work, at);
    } catch (error) {
      if (attempts === ATTEMPTS || !lostARace(error)) {
        throw error;
      }
    }
  }
}

export type Statement<Row = unknown> = Compilable<Row> | RawBuilder<Row>;

export type RowsOf<Statements extends readonly Statement[]> = {
  [Index in keyof Statements]: Statements[Index] extends RawBuilder<infer Row>
    ? Row[]
    : Statements[Index] extends Compilable<infer Row>
      ? Row[]
      : never;
};

/** Runs statements one after the other, in a single round trip. */
export function inOrder<const Statements extends readonly Statement[]>(
  tx: Tx,
  statements: Statements,
): Promise<RowsOf<Statements>> {
  const queries = statements.map(statement => statement.compile(tx.db));
  return Promise.all(
    queries.map(async query => {
      const { rows } = await send(tx.client, query.sql, query.parameters);
      return (
        await camelCase.transformResult({
          result: { rows },
          queryId: query.queryId,
        })
      ).rows;
    }),
  ) as Promise<RowsOf<Statements>>;
}

/** Makes transactions that name the same thing take turns. */
export function takeTurns(name: string): Statement {
  return sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`;
}
