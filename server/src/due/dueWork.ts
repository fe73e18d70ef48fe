import type { Tx } from '../bank';
import type { Tables } from '../db/schema';

/** Work that waits in the data: each row of `table` falls due at the instant in `column`. */
export interface DueWork {
  table: keyof Tables;
  column: string;
  /**
   * `tx.now` is the instant when these rows fell due. A customer may have changed them since
   * they were found, so `run` locks, reads them again, and moves their instant on.
   */
  run(tx: Tx, ids: string[]): Promise<void>;
}

export function dueWork<Table extends keyof Tables>(
  table: Table,
  column: keyof Tables[Table] & string,
  run: DueWork['run'],
): DueWork {
  return { table, column, run };
}
