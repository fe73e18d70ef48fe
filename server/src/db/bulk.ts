import { sql, type Insertable, type RawBuilder, type Updateable } from 'kysely';
import { arrayLiteral } from './arrayLiteral';
import { columnOf, type Column } from './columns';
import { snakeCase } from './names';
import type { Tables } from './schema';
import type { TableWrite } from './statements';

/** For `where(column, '=', anyOf(values))`: one statement text, however long the list. */
export function anyOf<Value>(values: readonly Value[]): RawBuilder<Value> {
  return sql<Value>`any(${arrayLiteral(values)})`;
}

type Row = Record<string, unknown>;

interface Shape {
  columns: Column[];
  insert: string;
  update: string;
}

/** Rows travel as one array for each column. A lone row travels as plain values, which is cheaper. */
function newShape(
  table: string,
  fields: string[],
  isLone: boolean,
  onConflict: string,
): Shape {
  const columns = fields.map(field => columnOf(table, field));
  const names = columns.map(({ name }) => name);
  const given = columns.map(({ type, carriedAs }, index) =>
    isLone
      ? `$${index + 1}::${type}`
      : `unnest($${index + 1}::${carriedAs}[])::${type}`,
  );
  const changes = names
    .filter(name => name !== 'id')
    .map(name => `${name} = given.${name}`);
  const byIndex = isLone
    ? ''
    : `and stored.id = any($${fields.indexOf('id') + 1})`;
  return {
    columns,
    insert: `insert into ${table} (${names}) select ${given} ${onConflict}`,
    update: `update ${table} stored set ${changes} from (select ${given}) given(${names})
      where stored.id = given.id ${byIndex}`,
  };
}

const shapes = new Map<string, Shape>();

function writeRows(
  action: 'insert' | 'update',
  table: string,
  rows: readonly Row[],
  onConflict = '',
): TableWrite[] {
  const [first] = rows;
  if (!first) {
    return [];
  }
  const fields = Object.keys(first);
  const isLone = rows.length === 1;
  const key = `${table} ${fields} ${isLone} ${onConflict}`;
  let shape = shapes.get(key);
  if (!shape) {
    shape = newShape(snakeCase(table), fields, isLone, onConflict);
    shapes.set(key, shape);
  }
  const parameters = shape.columns.map(({ valueIn }) =>
    isLone ? valueIn(first) : arrayLiteral(rows.map(valueIn)),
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
