import {
  Kysely,
  PostgresDialect,
  PostgresQueryCompiler,
  type PostgresPoolClient,
  type QueryCompiler,
} from 'kysely';
import { snakeCase } from './names';
import type { Connection } from './prepared';
import type { Db, Tables } from './schema';

/** Kysely's CamelCasePlugin would copy each query's whole tree, and each row. */
class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(identifier: string): string {
    return super.sanitizeIdentifier(snakeCase(identifier));
  }
}

const compiler = new SnakeCaseCompiler();

class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return compiler;
  }
}

export function queryBuilderOn(connection: Connection): Db {
  const client = {
    query: (sql: string, parameters: readonly unknown[]) =>
      connection({ sql, parameters }),
    release: () => {},
  } as unknown as PostgresPoolClient;
  return new Kysely<Tables>({
    dialect: new SnakeCaseDialect({
      pool: { connect: async () => client, end: async () => {} },
    }),
  });
}
