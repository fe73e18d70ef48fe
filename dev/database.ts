import { userInfo } from 'node:os';
import pg from 'pg';

// As psql does. The driver goes by $USER alone, which containers leave unset.
process.env.PGUSER ??= userInfo().username;

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://localhost/galet_dev';

export function withDatabaseName(url: string, name: string): string {
  const address = new URL(url);
  address.pathname = `/${name}`;
  return address.href;
}

export async function queryOnce<Row extends pg.QueryResultRow>(
  url: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: 5000,
  });
  await client.connect();
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

function onServer(
  url: string,
  statement: (name: string) => string,
): Promise<unknown> {
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  return queryOnce(
    withDatabaseName(url, 'postgres'),
    statement(pg.escapeIdentifier(name)),
  );
}

const UNKNOWN_DATABASE = '3D000';

export async function ensureDatabase(url: string): Promise<void> {
  try {
    await queryOnce(url, 'select');
  } catch (error) {
    if ((error as pg.DatabaseError).code !== UNKNOWN_DATABASE) {
      throw error;
    }
    // Another process may be creating it too; what counts is that it then opens.
    await onServer(
      url,
      name => `create database ${name} template template0 encoding 'UTF8'`,
    ).catch(failure =>
      queryOnce(url, 'select').catch(() => Promise.reject(failure)),
    );
  }
}

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** A new, empty database on the same server as `serverUrl`. */
export async function createScratchDatabase(
  serverUrl = DEV_DATABASE_URL,
): Promise<ScratchDatabase> {
  const url = withDatabaseName(
    serverUrl,
    `galet_scratch_${crypto.randomUUID().slice(0, 8)}`,
  );
  await ensureDatabase(url);
  return {
    url,
    async drop() {
      await onServer(
        url,
        name => `drop database if exists ${name} with (force)`,
      );
    },
  };
}
