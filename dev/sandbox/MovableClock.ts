import { sql } from 'kysely';
import pg from 'pg';
import type { Clock } from '@galet/server/time/clock';
import type { SandboxStore } from './store';

const CHANNEL = 'sandbox_clock';

/** Ticks like the wall clock and can be moved forward. It is kept with the data, and shared by the processes on it. */
export class MovableClock implements Clock {
  private aheadMs = -Infinity;

  private constructor(
    private readonly store: SandboxStore,
    private readonly listener: pg.Client,
  ) {
    listener
      .on('notification', ({ payload }) => this.follow(Number(payload)))
      .on('error', () => {});
  }

  /** `start` applies to a new database alone. */
  static async open(
    databaseUrl: string,
    store: SandboxStore,
    start: Date,
  ): Promise<MovableClock> {
    const clock = new MovableClock(store, new pg.Client(databaseUrl));
    await clock.listener.connect();
    await clock.listener.query(`listen ${CHANNEL}`);
    await store
      .insertInto('clock')
      .values({ aheadMs: start.getTime() - Date.now() })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    await clock.advanceTo(new Date(0));
    return clock;
  }

  close(): Promise<void> {
    return this.listener.end();
  }

  now(): Date {
    return new Date(Date.now() + this.aheadMs);
  }

  /** Never goes back. */
  async advanceTo(instant: Date): Promise<void> {
    const { aheadMs } = await this.store
      .updateTable('clock')
      .set({
        aheadMs: sql`greatest(ahead_ms, ${instant.getTime() - Date.now()})`,
      })
      .returning([
        'aheadMs',
        sql`pg_notify(${CHANNEL}, ahead_ms::text)`.as('told'),
      ])
      .executeTakeFirstOrThrow();
    this.follow(aheadMs);
  }

  private follow(aheadMs: number): void {
    this.aheadMs = Math.max(this.aheadMs, aheadMs);
  }
}
