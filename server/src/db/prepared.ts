import type pg from 'pg';
import { camelCase } from './names';

/** Its text must not vary with its data: pass lists as arrays. */
export interface Query {
  sql: string;
  parameters: readonly unknown[];
}

export interface Outcome {
  command: string;
  rowCount: number | null;
  rows: unknown[];
}

export type Connection = (query: Query) => Promise<Outcome>;

const statementNames = new Map<string, string>();

export function nameOfStatement(sql: string): string {
  let name = statementNames.get(sql);
  if (!name) {
    name = `${statementNames.size}_${/\w+/.exec(sql)}`;
    statementNames.set(sql, name);
  }
  return name;
}

function objectsOf({ fields, rows }: pg.QueryArrayResult): object[] {
  const keys = fields.map(({ name }) => camelCase(name));
  return rows.map(values => {
    const row: Record<string, unknown> = {};
    keys.forEach((key, index) => (row[key] = values[index]));
    return row;
  });
}

/** Sends a named statement, and gives its rows with their fields in camel case. */
export async function send(
  client: pg.ClientBase,
  { sql, parameters }: Query,
): Promise<Outcome> {
  const result = await client.query({
    name: nameOfStatement(sql),
    text: sql,
    values: parameters as unknown[],
    rowMode: 'array',
  });
  const { command, rowCount } = result;
  return { command, rowCount, rows: objectsOf(result) };
}
