import { sql, type Compilable, type RawBuilder } from 'kysely';
import { camelCase, send } from './pool';
import type { Connection } from './pipelining';
import type { Db } from './schema';

export type Statement<Row = unknown> = Compilable<Row> | RawBuilder<Row>;

type RowsOf<Statements extends readonly Statement[]> = {
  [Index in keyof Statements]: Statements[Index] extends RawBuilder<infer Row>
    ? Row[]
    : Statements[Index] extends Compilable<infer Row>
      ? Row[]
      : never;
};

/** Runs statements one after the other, in a single round trip. */
export function inOrder<const Statements extends readonly Statement[]>(
  { db, client }: { db: Db; client: Connection },
  statements: Statements,
): Promise<RowsOf<Statements>> {
  const queries = statements.map(statement => statement.compile(db));
  return Promise.all(
    queries.map(async query => {
      const { rows } = await send(client, query.sql, query.parameters);
      return (
        await camelCase.transformResult({
          result: { rows },
          queryId: query.queryId,
        })
      ).rows;
    }),
  ) as Promise<RowsOf<Statements>>;
}

/** Joins writes into one statement. They cannot see each other, so no two may touch one row. */
export function atOnce(writes: RawBuilder<unknown>[]): Statement[] {
  const named = writes.map(
    (write, index) => sql`${sql.raw(`write_${index}`)} as (${write})`,
  );
  return named.length > 1 ? [sql`with ${sql.join(named)} select`] : writes;
}

/** Makes transactions that name the same thing take turns. */
export function takeTurns(name: string): Statement {
  return sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`;
}
