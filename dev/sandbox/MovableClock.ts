import type { Clock } from '@galet/server/time/clock';
import type { SandboxStore } from './store';

/** Ticks like the wall clock, can be moved forward, and is kept with the data. */
export class MovableClock implements Clock {
  private constructor(
    private readonly store: SandboxStore,
    private aheadMs: number,
  ) {}

  /** `start` applies to a new database alone. */
  static async open(store: SandboxStore, start: Date): Promise<MovableClock> {
    await store
      .insertInto('clock')
      .values({ aheadMs: start.getTime() - Date.now() })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    const { aheadMs } = await store
      .selectFrom('clock')
      .select('aheadMs')
      .executeTakeFirstOrThrow();
    return new MovableClock(store, aheadMs);
  }

  now(): Date {
    return new Date(Date.now() + this.aheadMs);
  }

  /** Never goes back, and follows another process that has moved it further. */
  async advanceTo(instant: Date): Promise<void> {
    const { aheadMs } = await this.store
      .updateTable('clock')
      .set(row => ({
        aheadMs: row.fn('greatest', [
          'aheadMs',
          row.val(instant.getTime() - Date.now()),
        ]),
      }))
      .returning('aheadMs')
      .executeTakeFirstOrThrow();
    this.aheadMs = Math.max(this.aheadMs, aheadMs);
  }
}
