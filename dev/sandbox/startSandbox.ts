import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import { buildServer } from '@galet/server/buildServer';
import type { BankParts } from '@galet/server/openBank';
import { SoftwarePasskeys } from '../actors/SoftwarePasskeys';
import { inProcess, overHttp } from '../actors/transports';
import { signedDelivery } from '../processor/delivery';
import { serveSimulator } from '../processor/serveSimulator';
import { Simulator } from '../processor/Simulator';
import { MovableClock } from './MovableClock';
import { Sandbox } from './Sandbox';
import { serveSandbox } from './serveSandbox';
import { SmsOutbox } from './SmsOutbox';
import { REQUEST_SECRET, standInParts } from './standInParts';
import { openSandboxStore } from './store';

/** An iPhone signs with the domain alone, which suits every port. */
const IPHONE_ORIGIN = 'https://localhost';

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
  // The port comes first, because the server's and the simulator's addresses hold it.
  const server = createServer((_, response) =>
    response.writeHead(503, { 'retry-after': '1' }).end(),
  );
  server.keepAliveTimeout = 72_000;
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const url = `http://localhost:${(server.address() as AddressInfo).port}`;

  const store = await openSandboxStore(databaseUrl);
  const clock = await MovableClock.open(databaseUrl, store, start);
  const sms = new SmsOutbox(store, clock);
  const simulator = new Simulator(
    store,
    clock,
    `${url}/simulator`,
    signedDelivery(overHttp(url)),
  );
  const { app, bank } = await buildServer(
    {
      ...(await standInParts(
        { databaseUrl, clock, sms },
        url,
        `${url}/simulator`,
      )),
      ...parts,
    },
    { logger },
  );
  const sandbox = new Sandbox(
    bank,
    {
      clock,
      simulator,
      sms,
      passkeys: new SoftwarePasskeys(store, IPHONE_ORIGIN),
    },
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
      await Promise.all([store.destroy(), clock.close()]);
    },
  };
}
