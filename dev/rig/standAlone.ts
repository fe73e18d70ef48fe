import { writeFile } from 'node:fs/promises';
import { overHttp } from '../actors/transports';
import {
  DEV_DATABASE_URL,
  ensureDatabase,
  withDatabaseName,
} from '../database';
import { startOutsideWorld } from './outsideWorld';
import { AS_A_PROXY } from './ServerProcess';

const SETTINGS_FILE = '.cache/production.env';

const databaseUrl = withDatabaseName(DEV_DATABASE_URL, 'galet_rehearsal');
await ensureDatabase(databaseUrl);
const { environment } = await startOutsideWorld(
  databaseUrl,
  overHttp('http://127.0.0.1:8443', AS_A_PROXY),
  app =>
    app.addHook('preHandler', async ({ url, body }) =>
      url === '/sms' ? console.log('SMS', body) : undefined,
    ),
);
await writeFile(
  SETTINGS_FILE,
  Object.entries(environment)
    .map(([name, value]) => `export ${name}='${value}'\n`)
    .join(''),
);
console.log(
  `The simulator is ready. In another terminal: . ${SETTINGS_FILE} && npm start`,
);
