import { sql } from 'kysely';
import { arrayLiteral } from './arrayLiteral';
import { snakeCase } from './names';
import type { Db } from './schema';

export interface Column {
  name: string;
  type: string;
  /** Its type as an array's element. PostgreSQL has no array of arrays, so those go as text. */
  carriedAs: string;
  valueIn(row: Record<string, unknown>): unknown;
}

const columnTypes = new Map<string, string>();

/** PostgreSQL can read a column's array only if told its type. */
export async function learnColumnTypes(db: Db): Promise<void> {
  const { rows } = await sql<{ name: string; type: string }>`
    select concat_ws('.', nullif(table_schema, current_schema), table_name, column_name) as name, udt_name as type
    from information_schema.columns where table_schema in (current_schema, 'pgboss')`.execute(
    db,
  );
  rows.forEach(({ name, type }) => columnTypes.set(name, type));
}

export function columnOf(table: string, field: string): Column {
  const name = snakeCase(field);
  const type = columnTypes.get(`${table}.${name}`);
  if (!type) {
    throw new Error(`The type of ${table}.${name} is unknown`);
  }
  if (type.startsWith('_')) {
    return {
      name,
      type,
      carriedAs: 'text',
      valueIn: row => row[field] && arrayLiteral(row[field] as unknown[]),
    };
  }
  return {
    name,
    type,
    carriedAs: type,
    valueIn: type.startsWith('json')
      ? row => JSON.stringify(row[field] ?? undefined)
      : row => row[field],
  };
}
