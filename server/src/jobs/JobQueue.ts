import type pg from 'pg';
import PgBoss from 'pg-boss';
import type { Bank } from '../bank';
import { send } from '../db/pool';
import type { QueuedJob, Worker } from './job';

const POLL_MS = 2000;
const GATHER_MS = 200;
const BATCH_SIZE = { gathered: 50, single: 25 };
const RETRY_POLICY = {
  retryLimit: 25,
  retryDelay: 1,
  retryBackoff: true,
  expireInSeconds: 30,
};

interface Lane {
  worker: Worker;
  draining: Promise<number>;
  wakeUp?: NodeJS.Timeout;
}

/** pg-boss keeps the jobs. A commit wakes this process's workers, so they seldom wait for a poll. */
export class JobQueue {
  private readonly boss: PgBoss;
  private readonly lanes: Lane[];
  private poll?: NodeJS.Timeout;

  constructor(
    databaseUrl: string,
    workers: Worker[],
    private readonly bank: () => Bank,
  ) {
    this.boss = new PgBoss({
      connectionString: databaseUrl,
      max: 2,
      schedule: false,
      maintenanceIntervalSeconds: 10,
    });
    this.boss.on('error', error =>
      this.bank().log.warn({ err: error }, 'job queue'),
    );
    this.lanes = workers.map(worker => ({
      worker,
      draining: Promise.resolve(0),
    }));
  }

  async start(): Promise<void> {
    await this.boss.start();
    for (const { worker } of this.lanes) {
      await this.boss.createQueue(worker.name, {
        name: worker.name,
        ...RETRY_POLICY,
      });
    }
    this.poll = setInterval(
      () => this.lanes.forEach(lane => this.schedule(lane)),
      POLL_MS,
    );
  }

  async stop(): Promise<void> {
    clearInterval(this.poll);
    this.poll = undefined;
    this.lanes.forEach(lane => clearTimeout(lane.wakeUp));
    await Promise.all(this.lanes.map(lane => lane.draining));
    await this.boss.stop({ graceful: false });
  }

  async insert(client: pg.PoolClient, jobs: QueuedJob[]): Promise<void> {
    if (jobs.length > 0) {
      await this.boss.insert(jobs, {
        db: { executeSql: (text, values) => send(client, text, values) },
      });
    }
  }

  wake(jobs: QueuedJob[]): void {
    for (const lane of this.lanes) {
      if (jobs.some(job => job.name === lane.worker.name)) {
        this.schedule(lane);
      }
    }
  }

  async countWaiting(): Promise<number> {
    const counts = await Promise.all(
      this.lanes.map(({ worker }) => this.boss.getQueueSize(worker.name)),
    );
    return counts.reduce((total, count) => total + count);
  }

  /** Runs every waiting job, and those they queue. `retries` adds the failed ones that wait for their turn. */
  async flush({ retries = false } = {}): Promise<void> {
    const counts = await Promise.all(
      this.lanes.map(lane => this.drainNext(lane, retries)),
    );
    if (
      counts.some(count => count > 0) ||
      this.lanes.some(lane => lane.wakeUp)
    ) {
      await this.flush();
    }
  }

  private schedule(lane: Lane): void {
    if (this.poll && !lane.wakeUp) {
      lane.wakeUp = setTimeout(
        () => this.drainNext(lane, false),
        lane.worker.gathers ? GATHER_MS : 0,
      );
    }
  }

  private drainNext(lane: Lane, retries: boolean): Promise<number> {
    lane.draining = lane.draining
      .then(() => {
        clearTimeout(lane.wakeUp);
        lane.wakeUp = undefined;
        return this.drain(lane.worker, retries);
      })
      .catch(error => {
        this.bank().log.warn({ err: error }, 'job queue');
        return 0;
      });
    return lane.draining;
  }

  private async drain(
    worker: Worker,
    ignoreStartAfter: boolean,
  ): Promise<number> {
    const batchSize = worker.gathers ? BATCH_SIZE.gathered : BATCH_SIZE.single;
    const jobs = await this.boss.fetch<object>(worker.name, {
      batchSize,
      ignoreStartAfter,
    });
    if (jobs.length === 0) {
      return 0;
    }
    const groups = worker.gathers ? [jobs] : jobs.map(job => [job]);
    const outcomes = await Promise.all(
      groups.map(group => this.run(worker, group)),
    );
    const more = jobs.length === batchSize && this.poll !== undefined;
    return (
      jobs.length +
      (more
        ? await this.drain(worker, ignoreStartAfter && outcomes.every(Boolean))
        : 0)
    );
  }

  private async run(
    worker: Worker,
    jobs: PgBoss.Job<object>[],
  ): Promise<boolean> {
    const ids = jobs.map(job => job.id);
    try {
      await worker.run(
        this.bank(),
        jobs.map(job => job.data),
      );
      await this.boss.deleteJob(worker.name, ids);
      return true;
    } catch (error) {
      if (jobs.length > 1) {
        for (const job of jobs) {
          await this.run(worker, [job]);
        }
      } else {
        this.bank().log.warn(
          { err: error, job: worker.name },
          'job failed and will be retried',
        );
        await this.boss.fail(worker.name, ids);
      }
      return false;
    }
  }
}
