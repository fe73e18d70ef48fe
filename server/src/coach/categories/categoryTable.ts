import {
  SPENDING_CATEGORIES,
  type SpendingCategory,
} from '@galet/contract/categories';

export type CategoryTable = ReadonlyMap<string, SpendingCategory>;

/** Turns a comma-separated list for each category into a lookup. */
export function categoryTable(
  lists: Partial<Record<SpendingCategory, string>>,
  keysOf: (entry: string) => string[],
): CategoryTable {
  return new Map(
    SPENDING_CATEGORIES.flatMap(category =>
      (lists[category]?.split(',') ?? [])
        .flatMap(entry => keysOf(entry.trim()))
        .map(key => [key, category] as const),
    ),
  );
}
