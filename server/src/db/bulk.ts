import { sql, type Insertable, type RawBuilder, type Updateable } from 'kysely';
import { arrayLiteral } from './arrayLiteral';
import { snakeCase } from './names';
import type { Db, Tables } from './schema';
import type { TableWrite } from './statements';

/** For `where(column, '=', anyOf(values))`: one statement text, however long the list. */
export function anyOf<Value>(values: readonly Value[]): RawBuilder<Value> {
  return sql<Value>`any(${arrayLiteral(values)})`;
}

const columnTypes = new Map<string, string>();

/** Rows travel as one array for each column, which PostgreSQL can read only if told its type. */
export async function learnColumnTypes(db: Db): Promise<void> {
  const { rows } = await sql<{ name: string; type: string }>`
    select table_name || '.' || column_name as name, udt_name as type
    from information_schema.columns where table_schema = current_schema`.execute(
    db,
  );
  rows.forEach(({ name, type }) => columnTypes.set(name, type));
}

type Row = Record<string, unknown>;

interface Column {
  name: string;
  unnest: string;
  valueOf(row: Row): unknown;
}

function columnOf(table: string, field: string, parameter: number): Column {
  const name = snakeCase(field);
  const type = columnTypes.get(`${table}.${name}`) ?? '';
  const unnest = `unnest($${parameter}::${type}[])`;
  if (type.startsWith('json')) {
    const valueOf = (row: Row): string | undefined =>
      JSON.stringify(row[field] ?? undefined);
    return { name, unnest, valueOf };
  }
  // PostgreSQL has no array of arrays, so each travels as text.
  if (type.startsWith('_')) {
    const valueOf = (row: Row): unknown =>
      row[field] && arrayLiteral(row[field] as unknown[]);
    return { name, unnest: `unnest($${parameter}::text[])::${type}`, valueOf };
  }
  return { name, unnest, valueOf: row => row[field] };
}

interface Shape {
  columns: Column[];
  insert: string;
  update: string;
}

function newShape(table: string, fields: string[], onConflict: string): Shape {
  const columns = fields.map((field, at) => columnOf(table, field, at + 1));
  const names = columns.map(({ name }) => name);
  const given = `select ${columns.map(({ unnest }) => unnest)}`;
  const changes = names
    .filter(name => name !== 'id')
    .map(name => `${name} = given.${name}`);
  return {
    columns,
    insert: `insert into ${table} (${names}) ${given} ${onConflict}`,
    update: `update ${table} stored set ${changes} from (${given}) given(${names})
      where stored.id = given.id and stored.id = any($${fields.indexOf('id') + 1})`,
  };
}

const shapes = new Map<string, Shape>();

function writeRows(
  action: 'insert' | 'update',
  table: string,
  rows: readonly Row[],
  onConflict = '',
): TableWrite[] {
  if (!rows[0]) {
    return [];
  }
  const fields = Object.keys(rows[0]);
  const key = `${table} ${fields} ${onConflict}`;
  let shape = shapes.get(key);
  if (!shape) {
    shape = newShape(snakeCase(table), fields, onConflict);
    shapes.set(key, shape);
  }
  const parameters = shape.columns.map(({ valueOf }) =>
    arrayLiteral(rows.map(valueOf)),
  );
  return [{ table, sql: shape[action], parameters }];
}

/** One statement for any number of rows with the same fields, and none for no rows. */
export function insertRows<Table extends keyof Tables>(
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
  onConflict?: string,
): TableWrite[] {
  return writeRows('insert', table, rows, onConflict);
}

export function updateRows<Table extends keyof Tables>(
  table: Table,
  rows: readonly (Updateable<Tables[Table]> & { id: string })[],
): TableWrite[] {
  return writeRows('update', table, rows);
}
