import { NewStaffMember } from '@galet/contract/api';
import { migrate } from './db/migrate';
import { sharedConnection } from './db/pipelining';
import { createPool } from './db/pool';
import { queryBuilderOn } from './db/queryBuilder';
import type { Db } from './db/schema';
import { audit, describeAudit, isClean } from './ledger/audit';
import { resealPhotos } from './photos/photos';
import { Environment, readEnvironment } from './production/environment';
import { inviteStaff } from './staff/members';

const USAGE = `Usage: npm run bank -- <command>
  audit                                      prove that the books balance
  invite <agent|reviewer|supervisor> <name>  print a staff invitation
  reseal                                     move every photo to the first of DOCUMENT_KEYS`;

const [command, role, ...name] = process.argv.slice(2);
const member = NewStaffMember.safeParse({ role, name: name.join(' ') }).data;

async function withDatabase(
  url: string,
  work: (db: Db) => Promise<string>,
): Promise<void> {
  await migrate(url);
  const pool = createPool(url, 1);
  console.log(await work(queryBuilderOn(sharedConnection(pool))));
  await pool.end();
}

if (command === 'audit') {
  const findings = await audit(
    readEnvironment(Environment.pick({ DATABASE_URL: true })).DATABASE_URL,
  );
  console.log(describeAudit(findings));
  process.exitCode = isClean(findings) ? 0 : 1;
} else if (command === 'invite' && member) {
  const env = readEnvironment(
    Environment.pick({ DATABASE_URL: true, PUBLIC_URL: true }),
  );
  await withDatabase(
    env.DATABASE_URL,
    async db =>
      (await inviteStaff({ db, now: new Date() }, member, env.PUBLIC_URL)).url,
  );
} else if (command === 'reseal') {
  const env = readEnvironment(
    Environment.pick({ DATABASE_URL: true, DOCUMENT_KEYS: true }),
  );
  await withDatabase(
    env.DATABASE_URL,
    async db =>
      `${await resealPhotos(db, { documentKeys: env.DOCUMENT_KEYS })} photos resealed`,
  );
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
