import { sql, type Insertable, type RawBuilder, type Updateable } from 'kysely';
import type { Db, Tables } from './schema';

/** For `where(column, '=', anyOf(values))`: one statement text, however long the list. */
export function anyOf<Value>(values: readonly Value[]): RawBuilder<Value> {
  return sql<Value>`any(${values})`;
}

function snakeCase(name: string): string {
  return name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

const columnTypes = new Map<string, string>();

/** Rows travel as one JSON value, which PostgreSQL can read only if told each column's type. */
export async function learnColumnTypes(db: Db): Promise<void> {
  const { rows } = await sql<{ name: string; type: string }>`
    select table_name || '.' || column_name as name, udt_name as type
    from information_schema.columns where table_schema = current_schema`.execute(
    db,
  );
  rows.forEach(({ name, type }) => columnTypes.set(name, type));
}

interface Shape {
  insert: RawBuilder<unknown>;
  update: RawBuilder<unknown>;
  given: RawBuilder<unknown>;
}

const shapes = new Map<string, Shape>();

function shapeOf(table: string, row: object): Shape {
  const fields = Object.keys(row);
  const key = `${table} ${fields}`;
  let shape = shapes.get(key);
  if (!shape) {
    const name = snakeCase(table);
    const changes = fields
      .filter(field => field !== 'id')
      .map(field => `${snakeCase(field)} = given."${field}"`);
    shape = {
      insert: sql.raw(
        `insert into ${name} (${fields.map(snakeCase)}) select *`,
      ),
      update: sql.raw(`update ${name} stored set ${changes}`),
      given: sql.raw(
        `given(${fields.map(field => `"${field}" ${columnTypes.get(`${name}.${snakeCase(field)}`)}`)})`,
      ),
    };
    shapes.set(key, shape);
  }
  return shape;
}

/** One statement for any number of rows with the same fields, and none for no rows. */
export function insertRows<Table extends keyof Tables>(
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
  onConflict: RawBuilder<unknown> = sql``,
): RawBuilder<unknown>[] {
  if (!rows[0]) {
    return [];
  }
  const { insert, given } = shapeOf(table, rows[0]);
  return [
    sql`${insert} from json_to_recordset(${JSON.stringify(rows)}) ${given} ${onConflict}`,
  ];
}

export function updateRows<Table extends keyof Tables>(
  table: Table,
  rows: readonly (Updateable<Tables[Table]> & { id: string })[],
): RawBuilder<unknown>[] {
  if (!rows[0]) {
    return [];
  }
  const { update, given } = shapeOf(table, rows[0]);
  return [
    sql`${update} from json_to_recordset(${JSON.stringify(rows)}) ${given}
        where stored.id = given.id and stored.id = ${anyOf(rows.map(row => row.id))}`,
  ];
}
