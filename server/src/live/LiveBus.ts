import { EventEmitter } from 'node:events';
import pg from 'pg';
import type { Topic } from '@galet/contract/topics';

/** The audience of every signed-in staff member. Any other audience is a login's id. */
export const ALL_STAFF = 'staff';

const CHANNEL = 'galet_live';
const GATHER_MS = 40;
const RETRY_MS = 1000;
// A notification holds 8,000 bytes, and an audience with every topic takes about 200.
const AUDIENCES_PER_NOTIFICATION = 35;

interface LiveEvents {
  change: [audience: string, topics: Topic[]];
  /** Changes may have been missed. */
  gap: [];
}

/** Carries "this changed" between processes, over LISTEN/NOTIFY and outside the transactions that caused it. */
export class LiveBus extends EventEmitter<LiveEvents> {
  private waiting = new Map<string, Set<Topic>>();
  private sending?: NodeJS.Timeout;
  private reconnecting?: NodeJS.Timeout;
  private listener?: pg.Client;

  constructor(private readonly databaseUrl: string) {
    super();
  }

  async start(): Promise<void> {
    const listener = new pg.Client({
      connectionString: this.databaseUrl,
      keepAlive: true,
      pipeline: true,
    });
    this.listener = listener;
    listener.on('notification', ({ payload = '[]' }) => {
      for (const [audience, topics] of JSON.parse(
        payload,
      ) as LiveEvents['change'][]) {
        this.emit('change', audience, topics);
      }
    });
    // Every failure ends the connection, and its end brings the next attempt.
    listener.on('error', () => {});
    listener.on('end', () => {
      if (this.listener === listener) {
        this.reconnecting = setTimeout(
          () => this.start().catch(() => {}),
          RETRY_MS,
        );
      }
    });
    await listener.connect();
    await listener.query(`listen ${CHANNEL}`);
    this.emit('gap');
  }

  async stop(): Promise<void> {
    await this.send();
    const { listener } = this;
    this.listener = undefined;
    clearTimeout(this.reconnecting);
    clearTimeout(this.sending);
    await listener?.end();
  }

  publish(audience: string, topics: Topic[], delayMs = GATHER_MS): void {
    const waiting = this.waiting.get(audience) ?? new Set();
    topics.forEach(topic => waiting.add(topic));
    this.waiting.set(audience, waiting);
    this.sending ??= setTimeout(() => this.send(), delayMs);
  }

  private async send(): Promise<void> {
    clearTimeout(this.sending);
    this.sending = undefined;
    const changes = Array.from(
      this.waiting,
      ([audience, topics]): LiveEvents['change'] => [audience, [...topics]],
    );
    this.waiting = new Map();
    const payloads: string[] = [];
    for (
      let start = 0;
      start < changes.length;
      start += AUDIENCES_PER_NOTIFICATION
    ) {
      payloads.push(
        JSON.stringify(
          changes.slice(start, start + AUDIENCES_PER_NOTIFICATION),
        ),
      );
    }
    await this.listener
      ?.query('select pg_notify($1, payload) from unnest($2::text[]) payload', [
        CHANNEL,
        payloads,
      ])
      .catch(() =>
        changes.forEach(([audience, topics]) =>
          this.publish(audience, topics, RETRY_MS),
        ),
      );
  }
}
