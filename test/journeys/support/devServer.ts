import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { createScratchDatabase } from '../../../dev/database';
import { freePort } from '../../../dev/freePort';

/** A Tuesday, 10:00 in Paris. */
const START = '2027-01-12T09:00:00Z';

/** What `npm run dev` starts, on a database and a port of its own. */
export async function startDevServer(flags = ['--empty', '--now', START]) {
  const database = await createScratchDatabase();
  const port = await freePort();
  const url = `http://localhost:${port}`;
  const server = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/main.ts', '--port', String(port), ...flags],
    {
      env: { ...process.env, DATABASE_URL: database.url },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const exited = once(server, 'exit');

  async function stop() {
    server.kill();
    await exited;
    await database.drop();
  }

  while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
    if (server.exitCode !== null) {
      await stop();
      throw new Error('The dev server stopped before it was ready');
    }
    await sleep(100);
  }
  return { url, stop };
}
