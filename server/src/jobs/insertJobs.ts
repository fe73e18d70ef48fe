import { insertRows } from '../db/bulk';
import type { TableWrite } from '../db/statements';
import type { QueuedJob } from './job';

const RETRY_POLICY = {
  retryLimit: 25,
  retryDelay: 1,
  retryBackoff: true,
  expireIn: '15 seconds',
};

export interface JobTables {
  'pgboss.job': QueuedJob & typeof RETRY_POLICY;
}

/** pg-boss takes jobs by a plain insert too, which costs less than its own. */
export function insertJobs(jobs: QueuedJob[]): TableWrite[] {
  return insertRows(
    'pgboss.job',
    jobs.map(job => ({ ...job, ...RETRY_POLICY })),
    'on conflict (name, id) do nothing',
  );
}
