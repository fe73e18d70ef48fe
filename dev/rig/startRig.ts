import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { FastifyInstance } from 'fastify';
import type { Bank } from '@galet/server/bank';
import { openBank } from '@galet/server/openBank';
import type { Clock } from '@galet/server/time/clock';
import type { Transport } from '../actors/transports';
import { freePort } from '../freePort';
import { standInParts } from '../sandbox/standInParts';
import {
  PUBLIC_URL,
  startOutsideWorld,
  type OutsideWorld,
} from './outsideWorld';
import { ServerProcess } from './ServerProcess';

export interface Rig extends OutsideWorld {
  databaseUrl: string;
  /** Made, but not started. */
  servers: [ServerProcess, ServerProcess];
}

interface RigOptions {
  environment?: Record<string, string>;
  meddle?(outside: FastifyInstance): void;
}

export async function buildForProduction(): Promise<void> {
  await promisify(execFile)('npm', ['run', 'build'], {
    env: { ...process.env, NODE_ENV: 'production' },
  });
}

export function takingTurns(transports: Transport[]): Transport {
  let turn = 0;
  return request =>
    (transports[turn++ % transports.length] as Transport)(request);
}

/** Two production servers on one database, and their outside world. The simulator calls each in turn. */
export async function startRig(
  databaseUrl: string,
  { environment, meddle }: RigOptions = {},
): Promise<Rig> {
  const transports: Transport[] = [];
  const outside = await startOutsideWorld(
    databaseUrl,
    takingTurns(transports),
    meddle,
  );
  const newServer = async (): Promise<ServerProcess> =>
    new ServerProcess({
      ...outside.environment,
      PORT: String(await freePort()),
      METRICS_PORT: String(await freePort()),
      ...environment,
    });
  const servers: Rig['servers'] = [await newServer(), await newServer()];
  transports.push(...servers.map(server => server.transport));
  return {
    ...outside,
    databaseUrl,
    servers,
    async stop() {
      await Promise.all(servers.map(server => server.stop()));
      await outside.stop();
    },
  };
}

/** Opens the bank in this process, at any date, to fill it or to do its due work. */
export async function insideTheBank<Result>(
  { databaseUrl, simulatorUrl }: Pick<Rig, 'databaseUrl' | 'simulatorUrl'>,
  clock: Clock,
  work: (bank: Bank) => Promise<Result>,
): Promise<Result> {
  const parts = await standInParts(
    { databaseUrl, clock, sms: { send: async () => {} } },
    PUBLIC_URL,
    simulatorUrl,
  );
  const bank = await openBank(parts, {
    info: () => {},
    warn: () => {},
    error: console.error,
  });
  return work(bank).finally(bank.close);
}
