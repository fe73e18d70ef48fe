import { generateKeyPairSync } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Sms } from '@galet/server/sms/gateway';
import { dayOf } from '@galet/server/time/paris';
import type { Transport } from '../actors/transports';
import { freePort } from '../freePort';
import { signedDelivery } from '../processor/delivery';
import { USD_PER_EURO } from '../processor/scenarios';
import { serveSimulator } from '../processor/serveSimulator';
import { Simulator } from '../processor/Simulator';
import { SmsOutbox } from '../sandbox/SmsOutbox';
import { REQUEST_SECRET, SANDBOX_SETTINGS } from '../sandbox/standInParts';
import { openSandboxStore } from '../sandbox/store';

export const PUBLIC_URL = 'https://bank.example';
export const WALL_CLOCK = { now: (): Date => new Date() };

export interface OutsideWorld {
  simulator: Simulator;
  simulatorUrl: string;
  sms: SmsOutbox;
  /** The settings that point a production server at this world, behind a proxy on loopback. */
  environment: Record<string, string>;
  stop(): Promise<void>;
}

async function writeApnsKey(): Promise<string> {
  const path = resolve('.cache/apns-key.pem');
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  await mkdir('.cache', { recursive: true });
  await writeFile(path, privateKey.export({ type: 'pkcs8', format: 'pem' }));
  return path;
}

/** The processor, the SMS gateway and the rate feed over HTTP, for a server that runs as in production. */
export async function startOutsideWorld(
  databaseUrl: string,
  toBank: Transport,
  meddle?: (app: FastifyInstance) => void,
): Promise<OutsideWorld> {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const store = await openSandboxStore(databaseUrl);
  const simulator = new Simulator(
    store,
    WALL_CLOCK,
    url,
    signedDelivery(toBank),
  );
  const sms = new SmsOutbox(store, WALL_CLOCK);

  const app = Fastify({ forceCloseConnections: true });
  meddle?.(app);
  await app.register(scope => serveSimulator(scope, simulator, REQUEST_SECRET));
  app.post<{ Body: Sms }>('/sms', ({ body }) => sms.send(body));
  app.get(
    '/rates',
    async () =>
      `<Envelope><Cube><Cube time="${dayOf(new Date())}"><Cube currency="USD" rate="${USD_PER_EURO}"/></Cube></Cube></Envelope>`,
  );
  await app.listen({ host: '127.0.0.1', port });

  return {
    simulator,
    simulatorUrl: url,
    sms,
    environment: {
      DATABASE_URL: databaseUrl,
      PGUSER: String(process.env.PGUSER),
      PUBLIC_URL,
      HOST: '127.0.0.1',
      TRUSTED_PROXIES: '127.0.0.1',
      BANK_CODE: SANDBOX_SETTINGS.bankCode,
      BANK_BIC: SANDBOX_SETTINGS.bic,
      DOCUMENT_KEYS: SANDBOX_SETTINGS.documentKeys[0].toString('base64'),
      PROCESSOR_URL: `${url}/requests`,
      PROCESSOR_REQUEST_SECRET: REQUEST_SECRET,
      PROCESSOR_EVENT_SECRET: SANDBOX_SETTINGS.processorEventSecret,
      RATES_URL: `${url}/rates`,
      SMS_URL: `${url}/sms`,
      SMS_TOKEN: 'sandbox',
      APPLE_APP_ID: SANDBOX_SETTINGS.appleAppId,
      APNS_URL: url,
      APNS_KEY_ID: 'SANDBOX',
      APNS_KEY_FILE: await writeApnsKey(),
      ANDROID_FINGERPRINTS:
        SANDBOX_SETTINGS.androidCertificateFingerprints.join(),
    },
    async stop() {
      await app.close();
      await store.destroy();
    },
  };
}
