import type pg from 'pg';
import type { BaseLogger } from 'pino';
import type { Topic } from '@galet/contract/topics';
import type { Classifier } from './assistant/classifier/classifier';
import type { Connection } from './db/prepared';
import type { Statement } from './db/statements';
import type { RateSource } from './exchange/rateSource';
import type { Job } from './jobs/job';
import type { JobQueue } from './jobs/JobQueue';
import type { LiveBus } from './live/LiveBus';
import type { Processor } from './processor/client';
import type { PushSender } from './push/delivery';
import type { SmsSender } from './sms/gateway';
import type { Db } from './db/schema';
import type { Clock } from './time/clock';

export interface Settings {
  /** Where customers and staff reach this server. Its host is the passkeys' domain. */
  publicUrl: string;
  bankCode: string;
  bic: string;
  appleAppId: string;
  androidCertificateFingerprints: string[];
  /** The first seals; all of them open. */
  documentKeys: [Buffer, ...Buffer[]];
  processorEventSecret: string;
  requestsPerMinute: number;
}

/** The world beyond the server. Production hands in the real one; development, stand-ins. */
export interface Outside {
  databaseUrl: string;
  clock: Clock;
  processor: Processor;
  rates: RateSource;
  sms: SmsSender;
  push: PushSender;
}

/** Enough to read: both the bank and a transaction are one. */
export interface Reader {
  readonly db: Db;
  readonly send: Connection;
  /** Business time. In due work it is the instant when the work fell due. */
  readonly now: Date;
  readonly settings: Settings;
}

/** A database transaction. It has no way to call outside: that is what jobs are for. */
export interface Tx extends Reader {
  readonly clock: Clock;
  /** True in due work, where `now` may be long past. */
  readonly backdated: boolean;
  /** A first try may assume that a key is new: if it is not, the transaction runs again. */
  readonly firstTry: boolean;
  /** Sends statements without waiting. Later ones see their effect, and a failure fails the transaction. */
  write(...statements: Statement[]): void;
  /** Queues work that exists only if this transaction commits. */
  enqueue<Data extends object>(job: Job<Data>, data: Data): void;
  /** After commit, tells a user's open apps what changed. */
  announce(audience: string, ...topics: Topic[]): void;
}

export interface Bank extends Reader, Outside {
  readonly classifier: Classifier;
  readonly pool: pg.Pool;
  readonly jobs: JobQueue;
  readonly live: LiveBus;
  readonly log: Pick<BaseLogger, 'info' | 'warn' | 'error'>;
}
