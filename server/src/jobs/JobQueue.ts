import PgBoss from 'pg-boss';
import type { Bank } from '../bank';
import type { QueuedJob, Worker } from './job';

const POLL_MS = 2000;
/** Of jobs that queue jobs: a payout ends a closing, whose own payout bounces, which alerts. */
const LONGEST_CHAIN = 6;
const GATHER_MS = 100;
const BATCH_SIZE = { gathered: 50, single: 25 };

interface Lane {
  worker: Worker;
  draining: Promise<void>;
  /** A drain is lined up and has not fetched yet, so it will see any job queued now. */
  linedUp?: boolean;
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
      maintenanceIntervalSeconds: 5,
    });
    this.boss.on('error', error =>
      this.bank().log.warn({ err: error }, 'job queue'),
    );
    this.lanes = workers.map(worker => ({
      worker,
      draining: Promise.resolve(),
    }));
  }

  async start(): Promise<void> {
    await this.boss.start();
    for (const { worker } of this.lanes) {
      await this.boss.createQueue(worker.name);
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

  /** Waits for the jobs that this process has queued, and those they queue. `everything` adds others' and failed ones. */
  async flush({ everything = false } = {}): Promise<void> {
    for (let round = 0; round < LONGEST_CHAIN; round++) {
      const all = everything && round === 0;
      await Promise.all(
        this.lanes.map(lane =>
          all || lane.wakeUp ? this.drainNext(lane, all) : lane.draining,
        ),
      );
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

  private drainNext(lane: Lane, ignoreStartAfter: boolean): Promise<void> {
    clearTimeout(lane.wakeUp);
    lane.wakeUp = undefined;
    if (ignoreStartAfter || !lane.linedUp) {
      lane.linedUp = true;
      lane.draining = lane.draining
        .then(() => {
          lane.linedUp = false;
          return this.drain(lane.worker, ignoreStartAfter);
        })
        .catch(error => this.bank().log.warn({ err: error }, 'job queue'));
    }
    return lane.draining;
  }

  private async drain(
    worker: Worker,
    ignoreStartAfter: boolean,
  ): Promise<void> {
    const batchSize = worker.gathers ? BATCH_SIZE.gathered : BATCH_SIZE.single;
    const jobs = await this.boss.fetch<object>(worker.name, {
      batchSize,
      ignoreStartAfter,
    });
    const groups =
      worker.gathers && jobs.length > 0 ? [jobs] : jobs.map(job => [job]);
    const done = (
      await Promise.all(groups.map(group => this.run(worker, group)))
    ).flat();
    if (done.length > 0) {
      await this.boss.deleteJob(worker.name, done);
    }
    if (jobs.length === batchSize && this.poll) {
      await this.drain(worker, ignoreStartAfter && done.length === batchSize);
    }
  }

  /** Gives the ids of the jobs that are done. */
  private async run(
    worker: Worker,
    jobs: PgBoss.Job<object>[],
  ): Promise<string[]> {
    const ids = jobs.map(job => job.id);
    try {
      await worker.run(
        this.bank(),
        jobs.map(job => job.data),
      );
      return ids;
    } catch (error) {
      const done: string[] = [];
      if (jobs.length > 1) {
        for (const job of jobs) {
          done.push(...(await this.run(worker, [job])));
        }
      } else {
        this.bank().log.warn(
          { err: error, job: worker.name },
          'job failed and will be retried',
        );
        await this.boss.fail(worker.name, ids);
      }
      return done;
    }
  }
}
