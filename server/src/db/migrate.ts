import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import pg from 'pg';
import { MIGRATIONS_FOLDER } from '../paths';

async function readMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const file of await readdir(MIGRATIONS_FOLDER)) {
    migrations[file] = {
      async up(db) {
        await sql
          .raw(await readFile(join(MIGRATIONS_FOLDER, file), 'utf8'))
          .execute(db);
      },
    };
  }
  return migrations;
}

/** Applies what is missing in one transaction, under a lock that other starting processes wait for. */
export async function migrate(connectionString: string): Promise<void> {
  const db = new Kysely({
    dialect: new PostgresDialect({ pool: new pg.Pool({ connectionString }) }),
  });
  try {
    const { error } = await new Migrator({
      db,
      provider: { getMigrations: readMigrations },
    }).migrateToLatest();
    if (error) {
      throw error;
    }
  } finally {
    await db.destroy();
  }
}
