import type { Bank } from '../bank';

export interface Job<Data extends object> {
  name: string;
  /** A uuid. While a job with this id waits, another is not queued. */
  idOf?(data: Data): string;
}

export interface QueuedJob {
  id: string;
  name: string;
  data: object;
}

/** A job runs at least once, so its worker must be safe to repeat. */
export interface Worker {
  name: string;
  /** Whether `run` is given every waiting job at once, or one. */
  gathers: boolean;
  run(bank: Bank, jobs: object[]): Promise<void>;
}

export function eachJob<Data extends object>(
  job: Job<Data>,
  run: (bank: Bank, data: Data) => Promise<void>,
): Worker {
  return {
    name: job.name,
    gathers: false,
    run: (bank, [data]) => run(bank, data as Data),
  };
}

export function gatheredJobs<Data extends object>(
  job: Job<Data>,
  run: (bank: Bank, data: Data[]) => Promise<void>,
): Worker {
  return {
    name: job.name,
    gathers: true,
    run: (bank, data) => run(bank, data as Data[]),
  };
}
