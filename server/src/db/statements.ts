import { sql, type Compilable, type RawBuilder } from 'kysely';
import type { Connection, Query } from './prepared';
import type { Db } from './schema';

/** Writes to one table, and reads nothing that a write to another could change. */
export interface TableWrite extends Query {
  table: string;
}

export type Statement<Row = unknown> =
  Compilable<Row> | RawBuilder<Row> | TableWrite;

type RowsOf<Statements extends readonly Statement[]> = {
  [Index in keyof Statements]: Statements[Index] extends RawBuilder<infer Row>
    ? Row[]
    : Statements[Index] extends Compilable<infer Row>
      ? Row[]
      : never;
};

export function compiled(statement: Statement, db: Db): Query | TableWrite {
  return 'compile' in statement ? statement.compile(db) : statement;
}

/** Runs statements one after the other, in a single round trip. */
export async function inOrder<const Statements extends readonly Statement[]>(
  { db, send }: { db: Db; send: Connection },
  statements: Statements,
): Promise<RowsOf<Statements>> {
  const queries = statements.map(statement => compiled(statement, db));
  const outcomes = await Promise.all(queries.map(send));
  return outcomes.map(({ rows }) => rows) as RowsOf<Statements>;
}

/** Makes transactions that name the same thing take turns. */
export function takeTurns(name: string): Statement {
  return sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`;
}
