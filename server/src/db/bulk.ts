import { sql, type Insertable, type RawBuilder, type Updateable } from 'kysely';
import type { Tables } from './schema';

/** For `where(column, '=', anyOf(values))`: one statement text, however long the list. */
export function anyOf<Value>(values: readonly Value[]): RawBuilder<Value> {
  return sql<Value>`any(${values})`;
}

function snakeCase(name: string): string {
  return name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

/** Rows travel as one JSON value, and the table's own definition types their columns. */
function recordset(
  table: string,
  rows: readonly object[],
): { columns: string[]; source: RawBuilder<unknown> } {
  const fields = Object.keys(rows[0] ?? {}).map(
    field => [field, snakeCase(field)] as const,
  );
  const records = rows.map(row => {
    const record: Record<string, unknown> = {};
    for (const [field, column] of fields) {
      record[column] = (row as Record<string, unknown>)[field] ?? undefined;
    }
    return record;
  });
  return {
    columns: fields.map(([, column]) => column),
    source: sql`json_populate_recordset(null::${sql.raw(table)}, ${JSON.stringify(records)})`,
  };
}

/** One statement for any number of rows with the same fields, and none for no rows. */
export function insertRows<Table extends keyof Tables>(
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
  onConflict: RawBuilder<unknown> = sql``,
): RawBuilder<unknown>[] {
  if (rows.length === 0) {
    return [];
  }
  const name = snakeCase(table);
  const { columns, source } = recordset(name, rows);
  return [
    sql`${sql.raw(`insert into ${name} (${columns}) select ${columns}`)} from ${source} ${onConflict}`,
  ];
}

export function updateRows<Table extends keyof Tables>(
  table: Table,
  rows: readonly (Updateable<Tables[Table]> & { id: string })[],
): RawBuilder<unknown>[] {
  if (rows.length === 0) {
    return [];
  }
  const name = snakeCase(table);
  const { columns, source } = recordset(name, rows);
  const changes = columns
    .filter(column => column !== 'id')
    .map(column => `${column} = given.${column}`);
  return [
    sql`${sql.raw(`update ${name} stored set ${changes}`)} from ${source} given
        where stored.id = given.id and stored.id = ${anyOf(rows.map(row => row.id))}`,
  ];
}
