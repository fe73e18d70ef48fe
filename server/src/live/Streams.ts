import type { ServerResponse } from 'node:http';
import type { LiveEvent } from '@galet/contract/api';
import type { Topic } from '@galet/contract/topics';
import { expiriesOf, type Session } from '../auth/sessions';
import type { Bank } from '../bank';
import { STAFF } from '../http/access';
import { LIMITS } from '../limits';
import { ALL_STAFF } from './LiveBus';

const HEARTBEAT_MS = 15_000;
const EXPIRY_CHECK_MS = 1000;

interface Stream {
  sessionId: string;
  /** A draft's token hears of its application and nothing else. */
  isDraft: boolean;
  expiresAt: Date;
  audiences: string[];
  response: ServerResponse;
}

/** This process's open event streams. */
export class Streams {
  private readonly all = new Set<Stream>();
  private readonly byAudience = new Map<string, Set<Stream>>();
  private readonly timers: NodeJS.Timeout[];

  constructor(private readonly bank: Bank) {
    bank.live.on('change', (audience, topics) =>
      this.deliver(audience, topics),
    );
    // Apps refetch when they reconnect.
    bank.live.on('gap', () => this.all.forEach(stream => this.end(stream)));
    this.timers = [
      setInterval(
        () => this.all.forEach(({ response }) => response.write(':\n\n')),
        HEARTBEAT_MS,
      ),
      setInterval(() => {
        const { now } = bank;
        void this.endIfSignedOut(
          [...this.all].filter(stream => stream.expiresAt <= now),
        );
      }, EXPIRY_CHECK_MS),
    ];
  }

  get count(): number {
    return this.all.size;
  }

  open(session: Session, response: ServerResponse): void {
    if (response.destroyed) {
      return;
    }
    // The oldest gives way, because a phone that lost its network leaves a dead stream behind.
    const [oldest, ...others] = this.byAudience.get(session.loginId) ?? [];
    if (oldest && others.length + 1 >= LIMITS.streamsByLogin) {
      this.end(oldest);
    }
    const audiences = STAFF.includes(session.role)
      ? [session.loginId, ALL_STAFF]
      : [session.loginId];
    const stream = {
      sessionId: session.id,
      isDraft: session.role === 'draft',
      expiresAt: session.expiresAt,
      audiences,
      response,
    };
    this.all.add(stream);
    for (const audience of audiences) {
      this.byAudience.set(
        audience,
        (this.byAudience.get(audience) ?? new Set<Stream>()).add(stream),
      );
    }
    response.on('close', () => this.end(stream));
    response.writeHead(200, {
      'content-type': 'text/event-stream',
      'cache-control': 'no-store',
      'x-accel-buffering': 'no',
    });
    response.write(':\n\n');
  }

  close(): void {
    this.timers.forEach(clearInterval);
    this.all.forEach(stream => this.end(stream));
  }

  private deliver(audience: string, topics: Topic[]): void {
    const streams = this.byAudience.get(audience);
    if (!streams) {
      return;
    }
    const message = `data: ${JSON.stringify({ topics } satisfies LiveEvent)}\n\n`;
    for (const stream of streams) {
      const hears = !stream.isDraft || topics.includes('application');
      if (hears && !stream.response.write(message)) {
        this.end(stream);
      }
    }
    if (topics.includes('security')) {
      streams.forEach(stream => (stream.expiresAt = new Date(0)));
      void this.endIfSignedOut([...streams]);
    }
  }

  private async endIfSignedOut(streams: Stream[]): Promise<void> {
    if (streams.length === 0) {
      return;
    }
    const expiries = await expiriesOf(
      this.bank,
      streams.map(stream => stream.sessionId),
    ).catch(() => undefined);
    for (const stream of streams) {
      const expiresAt = expiries?.get(stream.sessionId);
      if (expiresAt) {
        stream.expiresAt = expiresAt;
      } else {
        this.end(stream);
      }
    }
  }

  private end(stream: Stream): void {
    this.all.delete(stream);
    for (const audience of stream.audiences) {
      const streams = this.byAudience.get(audience);
      if (streams?.delete(stream) && streams.size === 0) {
        this.byAudience.delete(audience);
      }
    }
    stream.response.end();
  }
}
