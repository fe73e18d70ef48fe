import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';
import type { List } from '@galet/contract/api';

export interface Page {
  cursor?: string;
  limit: number;
}

export function wholeList<Item>(items: Item[]): List<Item> {
  return { items, nextCursor: null };
}

/** `rows` holds one more than the limit when there is a next page. */
export function pageOf<Row extends { id: string }, Item>(
  rows: Row[],
  limit: number,
  present: (row: Row) => Item,
): List<Item> {
  const shown = rows.slice(0, limit);
  return {
    items: shown.map(row => present(row)),
    nextCursor: rows.length > limit ? (shown.at(-1)?.id ?? null) : null,
  };
}

/** Ids grow with time, so they serve as both order and cursor. */
export async function newestFirst<
  Schema,
  Table extends keyof Schema,
  Row extends { id: string },
  Item,
>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  idColumn: StringReference<Schema, Table>,
  { cursor, limit }: Page,
  present: (row: Row) => Item,
): Promise<List<Item>> {
  const id = sql.ref<string>(idColumn);
  const rest = cursor ? query.where(id, '<', cursor) : query;
  const rows = await rest
    .orderBy(id, 'desc')
    .limit(limit + 1)
    .execute();
  return pageOf(rows as Row[], limit, present);
}

/** Walks a paged list to its end, one page in memory at a time. */
export async function* everyPage<Item>(
  list: (page: Page) => Promise<List<Item>>,
): AsyncGenerator<Item[]> {
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await list({ cursor, limit: 200 });
    yield items;
    cursor = nextCursor ?? undefined;
  } while (cursor);
}
