import { afterAll, beforeAll, expect } from 'vitest';
import { audit } from '@galet/server/ledger/audit';
import type { BankParts } from '@galet/server/openBank';
import { after, type Elapsed } from '@galet/server/time/clock';
import { dayOf, instantOf } from '@galet/server/time/paris';
import type { StaffRole } from '@galet/contract/api';
import { createScratchDatabase, queryOnce } from '../../dev/database';
import type { NewCustomer } from '../../dev/sandbox/schemas';
import { startSandbox } from '../../dev/sandbox/startSandbox';
import { everyTable } from './everyTable';
import { StrictCaller, TestCustomer } from './TestCustomer';

export const ZOE = { name: 'Zoé Durand', iban: 'DE89370400440532013000' };

interface Options {
  /** A Paris day; the clock starts at 10:00. */
  start?: string;
  parts?: Partial<BankParts>;
  /** SQL that fills the database before the server first sees it. */
  dump?: string;
}

/** The server's own routes over a scratch database, with stand-ins for the outside world. */
export async function startFakeBackend({
  start = '2027-01-12',
  parts,
  dump = '',
}: Options = {}) {
  const database = await createScratchDatabase();
  await queryOnce(database.url, dump);
  const errors: any[] = [];
  const { url, sandbox, stop } = await startSandbox({
    databaseUrl: database.url,
    port: 0,
    start: instantOf(start, 10),
    parts,
    logger: {
      level: 'error',
      stream: { write: line => errors.push(JSON.parse(line)) },
    },
  });
  const { bank, standIns } = sandbox;
  const brokenClaims = async () =>
    (await audit(database.url))
      .filter(({ offenders }) => offenders.length > 0)
      .map(({ claim }) => claim);
  return {
    ...standIns,
    url,
    sandbox,
    bank,
    databaseUrl: database.url,
    visitor: () => new StrictCaller(sandbox),
    async customer(details: NewCustomer = {}) {
      return TestCustomer.signedIn(
        sandbox,
        await sandbox.openCustomer(details),
      );
    },
    async staff(role: StaffRole, name?: string) {
      const caller = new StrictCaller(sandbox);
      return Object.assign(caller, {
        id: (await sandbox.signInStaff(caller, role, name)).userId,
      });
    },
    today: () => dayOf(bank.now),
    /** Moves the clock to a Paris day and time, and does the work due by then. */
    goTo: (day: string, hour = 10, minute = 0) =>
      sandbox.moveClock(instantOf(day, hour, minute)),
    wait: (elapsed: Elapsed) => sandbox.moveClock(after(bank.now, elapsed)),
    settle: () => bank.jobs.flush({ everything: true }),
    sql: (text: string, values?: unknown[]) =>
      queryOnce(database.url, text, values),
    ...everyTable(database.url),
    brokenClaims,
    /** For a test that causes errors on purpose. */
    takeErrors: () => errors.splice(0).map(error => error.msg),
    /** Every backend ends with the audit, and with no error logged. */
    async stop() {
      await stop();
      const broken = await brokenClaims();
      await database.drop();
      expect([...broken, ...errors]).toEqual([]);
    },
  };
}

export type FakeBackend = Awaited<ReturnType<typeof startFakeBackend>>;

/** One backend, and so one clock, for the enclosing file or `describe`. */
export function fakeBackend(options?: Options) {
  const backend = {} as FakeBackend;
  beforeAll(async () => {
    Object.assign(backend, await startFakeBackend(options));
  });
  afterAll(() => backend.stop());
  return backend;
}
