import { EventEmitter, once } from 'node:events';
import { parseArgs } from 'node:util';
import { runDueEveryMinute } from '@galet/server/due/everyMinute';
import { DEV_DATABASE_URL, ensureDatabase } from './database';
import { demoStart, playDemoHistory } from './demo/history';
import { startSandbox } from './sandbox/startSandbox';
import { currentPreview, servePreview } from './servePreview';

function quit(message: string): never {
  console.error(message);
  process.exit(1);
}

function readFlags(): { port: number; now: Date; empty: boolean } {
  try {
    const { values } = parseArgs({
      options: {
        port: { type: 'string', default: '3000' },
        now: { type: 'string' },
        empty: { type: 'boolean', default: false },
      },
    });
    const now = new Date(values.now ?? Date.now());
    now.toISOString();
    return { port: Number(values.port), now, empty: values.empty };
  } catch {
    quit(
      'Usage: npm run dev -- [--port N] [--now 2027-03-28T10:00:00Z] [--empty]',
    );
  }
}

const { port, now, empty } = readFlags();

await ensureDatabase(DEV_DATABASE_URL).catch((error: NodeJS.ErrnoException) =>
  quit(
    `PostgreSQL did not let us in (${error.message || error.code}). Start it, or set DATABASE_URL=postgres://user:password@host/galet_dev`,
  ),
);

const startUp = new EventEmitter();
const ready = once(startUp, 'ready');
const { url, sandbox, stop } = await startSandbox({
  databaseUrl: DEV_DATABASE_URL,
  port,
  start: empty ? now : demoStart(now),
  logger: { level: 'warn' },
  async extend(app) {
    // Anything begun while the demo history moves the clock would lose its session.
    app.addHook(
      'onRequest',
      async ({ url: path }) =>
        ['/', '/console', '/health'].includes(path) && (await ready),
    );
    await servePreview(app);
  },
}).catch((error: NodeJS.ErrnoException) =>
  quit(
    error.code === 'EADDRINUSE'
      ? `Port ${port} is taken. Stop what uses it, or run: npm run dev -- --port ${port + 1}`
      : String(error.stack),
  ),
);

const preview = currentPreview().catch((error: Error) =>
  console.error(error.message),
);
if (!empty) {
  await playDemoHistory(sandbox, now);
}
if (process.argv.some(flag => flag.startsWith('--now'))) {
  await sandbox.moveClock(now);
}
const stopDueWork = runDueEveryMinute(sandbox.bank);
await preview;
startUp.emit('ready');
console.log(`Galet is ready: ${url} (staff console: ${url}/console)`);

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, async () => {
    await stopDueWork();
    await stop();
    process.exit(0);
  });
}
