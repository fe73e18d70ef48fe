import { hash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import { cachedClassifier } from '@galet/server/assistant/classifier/build';
import type { Settings } from '@galet/server/bank';
import { buildServer } from '@galet/server/buildServer';
import { LIMITS } from '@galet/server/limits';
import type { BankParts } from '@galet/server/openBank';
import { createProcessorClient } from '@galet/server/processor/client';
import { dayOf } from '@galet/server/time/paris';
import { SoftwarePasskeys } from '../actors/SoftwarePasskeys';
import { inProcess, overHttp } from '../actors/transports';
import { signedDelivery } from '../processor/delivery';
import { USD_PER_EURO } from '../processor/scenarios';
import { serveSimulator } from '../processor/serveSimulator';
import { Simulator } from '../processor/Simulator';
import { MovableClock } from './MovableClock';
import { Sandbox } from './Sandbox';
import { serveSandbox } from './serveSandbox';
import { SmsOutbox } from './SmsOutbox';
import { openSandboxStore } from './store';

export const REQUEST_SECRET = `whsec_${hash('sha256', 'sandbox requests', 'base64')}`;

export const SANDBOX_SETTINGS: Omit<Settings, 'publicUrl'> = {
  bankCode: '19999',
  bic: 'GALTFRP0XXX',
  appleAppId: 'SANDBOX000.fr.galet.app',
  androidCertificateFingerprints: [Array(32).fill('5A').join(':')],
  documentKeys: [hash('sha256', 'sandbox documents', 'buffer')],
  processorEventSecret: `whsec_${hash('sha256', 'sandbox events', 'base64')}`,
  requestsPerMinute: LIMITS.requestsPerMinute,
};

export interface SandboxOptions {
  databaseUrl: string;
  /** 0 takes a free one. */
  port: number;
  /** Where a new database's clock starts. */
  start: Date;
  parts?: Partial<BankParts>;
  logger?: FastifyServerOptions['logger'];
  extend?(app: FastifyInstance): Promise<void>;
}

export interface RunningSandbox {
  url: string;
  sandbox: Sandbox;
  stop(): Promise<void>;
}

/** The real server with stand-ins for its outside world, and the simulator, on one loopback port. */
export async function startSandbox({
  databaseUrl,
  port,
  start,
  parts,
  logger,
  extend,
}: SandboxOptions): Promise<RunningSandbox> {
  // The port comes first, because the passkeys' origin and the simulator's address hold it.
  const server = createServer((_, response) =>
    response.writeHead(503, { 'retry-after': '1' }).end(),
  );
  server.keepAliveTimeout = 72_000;
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const url = `http://localhost:${(server.address() as AddressInfo).port}`;

  const store = await openSandboxStore(databaseUrl);
  const clock = await MovableClock.open(store, start);
  const sms = new SmsOutbox(clock);
  const simulator = new Simulator(
    store,
    clock,
    `${url}/simulator`,
    signedDelivery(overHttp(url), SANDBOX_SETTINGS.processorEventSecret),
  );
  const { app, bank } = await buildServer(
    {
      databaseUrl,
      clock,
      sms,
      processor: createProcessorClient(
        `${url}/simulator/requests`,
        REQUEST_SECRET,
      ),
      rates: {
        latest: async () => [
          { currency: 'USD', rate: USD_PER_EURO, day: dayOf(clock.now()) },
        ],
      },
      push: { send: async () => 'delivered' },
      classifier: await cachedClassifier(),
      settings: { ...SANDBOX_SETTINGS, publicUrl: url },
      ...parts,
    },
    { logger },
  );
  const sandbox = new Sandbox(
    bank,
    { clock, simulator, sms, passkeys: new SoftwarePasskeys(store, url) },
    inProcess(app),
  );
  await app.register(
    scope => serveSimulator(scope, simulator, REQUEST_SECRET),
    { prefix: '/simulator' },
  );
  await app.register(scope => serveSandbox(scope, sandbox), {
    prefix: '/sandbox',
  });
  await extend?.(app);
  await app.ready();
  server.removeAllListeners('request').on('request', app.routing);
  await sandbox.moveClock(clock.now());

  return {
    url,
    sandbox,
    async stop() {
      await app.close();
      server.close().closeAllConnections();
      await store.destroy();
    },
  };
}
