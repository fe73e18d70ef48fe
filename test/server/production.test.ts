import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { runFaults } from '../../bench/faults/run';
import { fillApplication, sampleIdentity } from '../../dev/actors/applicant';
import { Caller } from '../../dev/actors/Caller';
import { SoftwarePasskeys } from '../../dev/actors/SoftwarePasskeys';
import { createScratchDatabase } from '../../dev/database';
import { sendCardEvent, sendCredit } from '../../dev/processor/scenarios';
import { PUBLIC_URL, WALL_CLOCK } from '../../dev/rig/outsideWorld';
import { callerFor, populate } from '../../dev/rig/population';
import { AS_A_PROXY } from '../../dev/rig/ServerProcess';
import {
  buildForProduction,
  insideTheBank,
  startRig,
  takingTurns,
  type Rig,
} from '../../dev/rig/startRig';
import { ZOE } from '../support/fakeBackend';
import { openStream } from '../support/openStream';

const run = (script: string, args: string[], env: object) =>
  promisify(execFile)(process.execPath, [`server/dist/${script}.js`, ...args], {
    env: env as any,
  });

beforeAll(buildForProduction, 180_000);

test('the build imports only what the server declares', async () => {
  const { dependencies } = JSON.parse(
    await readFile('server/package.json', 'utf8'),
  );
  const imported = [
    ...(await readFile('server/dist/main.js', 'utf8')).matchAll(
      /^(?:import|}).* from "(?!node:)(@[^/]+\/[^/"]+|[^/"]+)/gm,
    ),
  ].map(match => match[1]);
  expect(imported).toContain('fastify');
  expect(
    imported.filter(
      name => !(name in dependencies) || name.startsWith('@galet'),
    ),
  ).toEqual([]);
});

test('each missing or wrong setting is named', async () => {
  const { stderr } = await run('main', [], {
    BANK_CODE: '1',
    SMS_URL: 'http://sms.example',
  }).catch(error => error);
  expect(stderr.split('\n')).toEqual(
    expect.arrayContaining([
      'DATABASE_URL: missing',
      'DOCUMENT_KEYS: missing',
      'PROCESSOR_EVENT_SECRET: missing',
      'BANK_CODE: must be 5 digits',
      'SMS_URL: must use https, unless it is on this machine',
      'HTTPS needs TLS_CERTIFICATE_FILE with TLS_KEY_FILE, or TRUSTED_PROXIES',
    ]),
  );
});

describe('two production processes, started together on an empty database', () => {
  let rig: Rig;
  let dropDatabase: () => Promise<void>;
  const eitherServer = () =>
    takingTurns(rig.servers.map(server => server.transport));
  const newCaller = () =>
    new Caller(
      eitherServer(),
      new SoftwarePasskeys(rig.simulator.store, PUBLIC_URL),
    );
  const cli = async (args: string[], env = {}) =>
    (
      await run('cli', args, { ...process.env, ...rig.environment, ...env })
    ).stdout.trim();

  beforeAll(async () => {
    const database = await createScratchDatabase();
    dropDatabase = database.drop;
    rig = await startRig(database.url, {
      environment: { REQUESTS_PER_MINUTE: '100' },
    });
    await Promise.all(rig.servers.map(server => server.start()));
  });
  afterAll(async () => {
    await rig.stop();
    await dropDatabase();
  });

  test('have no sandbox, no public metrics and no plain HTTP, and serve the console', async () => {
    const get = (path: string, headers: any = AS_A_PROXY) =>
      fetch(rig.servers[0].url + path, { headers });
    const answers = await Promise.all([
      get('/sandbox/customers'),
      get('/metrics'),
      get('/'),
      get('/consent', {}),
      get('/console'),
      get('/.well-known/assetlinks.json'),
    ]);
    expect(answers.map(answer => answer.status)).toEqual([
      404, 404, 404, 403, 200, 200,
    ]);
    expect([...answers[4].headers.keys()]).toEqual(
      expect.arrayContaining([
        'strict-transport-security',
        'content-security-policy',
      ]),
    );
    expect(await rig.servers[0].metric('galet_open_streams')).toBe(0);
  });

  test('open an account and pay, with no secret in their logs', async () => {
    const [reviewer, customer] = [newCaller(), newCaller()];
    await reviewer.acceptInvitation(
      await cli(['invite', 'supervisor', 'Ana', 'Lopes']),
    );
    const phone = '+33612345670';
    const id = await fillApplication(
      customer,
      'basic',
      sampleIdentity({ phone }),
      async () => {
        await expect.poll(() => rig.sms.lastCodeTo(phone)).toBeDefined();
        return (await rig.sms.lastCodeTo(phone))!;
      },
    );
    await customer.call('POST /application/submit');
    await reviewer.call('POST /staff/reviews/:id/decision', {
      params: { id },
      body: { outcome: 'approve' },
    });
    await expect
      .poll(async () => (await customer.call('GET /home')).card?.last4)
      .toMatch(/\d{4}/);
    await expect
      .poll(async () => (await customer.call('GET /currencies')).items)
      .toHaveLength(2);

    const { iban, card } = await customer.call('GET /home');
    const streams = await Promise.all(
      rig.servers.map(server =>
        openStream(server.url, customer.token, AS_A_PROXY),
      ),
    );
    await sendCredit(rig.simulator, {
      iban,
      amountCents: 100_00,
      name: 'Employer',
    });
    await expect
      .poll(() => streams.every(stream => stream.topics.includes('account')))
      .toBe(true);
    await sendCardEvent(rig.simulator, {
      type: 'purchase',
      cardId: card!.id,
      amount: 11_00,
      currency: 'USD',
    });
    const payee = await customer.call('POST /payees', { body: ZOE });
    await customer.call('POST /transfers', {
      body: { payeeId: payee.id, amountCents: 20_00, mode: 'instant' },
    });
    expect((await customer.call('GET /home')).balanceCents).toBe(69_80);

    const { number } = await customer.call('POST /cards/:id/details', {
      params: card!,
    });
    await customer.call('GET /transactions', { query: { q: 'pharmacy' } });
    const log = () => rig.servers.map(server => server.log).join('');
    await expect.poll(log).toContain('"route":"GET /transactions"');
    expect(log()).not.toMatch(
      new RegExp(
        [
          customer.token,
          number,
          phone.slice(1),
          `\\b${await rig.sms.lastCodeTo(phone)}\\b`,
          'pharmacy',
        ].join('|'),
      ),
    );
  });

  test('rotate the documents key', async () => {
    const newKey = randomBytes(32).toString('base64');
    const keys = {
      DOCUMENT_KEYS: `${newKey},${rig.environment.DOCUMENT_KEYS}`,
    };
    expect([
      await cli(['reseal'], keys),
      await cli(['reseal'], { DOCUMENT_KEYS: newKey }),
    ]).toEqual(['2 photos resealed', '0 photos resealed']);
    await expect(cli(['reseal'])).rejects.toThrow('not in DOCUMENT_KEYS');
  });

  test.each([
    ['balance', 100_00, 1500_00],
    ['limit', 5000_00, 100_00],
  ])(
    'approve exactly 10 of 60 simultaneous €10 payments on a €100 %s',
    async (_, balanceCents, paymentLimitCents) => {
      const [person] = await insideTheBank(rig, WALL_CLOCK, bank =>
        populate(bank, 1, { plan: 'basic', balanceCents }),
      );
      await callerFor(person, eitherServer()).call('PATCH /cards/:id', {
        params: { id: person.cardId },
        body: { paymentLimitCents },
      });
      const answers = await Promise.all(
        Array.from({ length: 60 }, () =>
          sendCardEvent(rig.simulator, {
            type: 'authorization',
            cardId: person.cardId,
            amount: 10_00,
          }),
        ),
      );
      expect(answers.filter(answer => answer.approved)).toHaveLength(10);
      expect(await cli(['audit'])).toContain('The books balance.');
    },
  );

  test('share the limit on texts to a number, and each limit a customer', async () => {
    const visitor = newCaller();
    const texts = await Promise.all(
      Array.from({ length: 8 }, () =>
        visitor.send('POST /recovery/phone-code', {
          body: { phone: '0612345671' },
        }),
      ),
    );
    expect(texts.filter(reply => reply.status === 204)).toHaveLength(5);

    const [person] = await insideTheBank(rig, WALL_CLOCK, bank =>
      populate(bank, 1, { plan: 'basic', balanceCents: 1 }),
    );
    const customer = callerFor(person, rig.servers[0].transport);
    const reads = await Promise.all(
      Array.from({ length: 101 }, () => customer.send('GET /me')),
    );
    expect(reads.filter(reply => reply.status === 429)).toMatchObject([
      { headers: { 'retry-after': expect.any(String) } },
    ]);
  });

  test('finish what they have started on SIGTERM, streams open or not', async () => {
    const [person] = await insideTheBank(rig, WALL_CLOCK, bank =>
      populate(bank, 1, { plan: 'basic', balanceCents: 1 }),
    );
    const [server] = rig.servers;
    const stream = await openStream(server.url, person.id, AS_A_PROXY);
    let stopped: Promise<unknown> | undefined;
    rig.simulator.desk['name.check'] = async () => {
      stopped = server.stop();
      await stream.ended;
      return { result: 'match' };
    };
    expect(
      await callerFor(person, server.transport).call('POST /payees/check', {
        body: ZOE,
      }),
    ).toEqual({ result: 'match' });
    expect(await stopped).toBe(0);
  });
});

test('killed servers lose nothing and apply nothing twice', async () => {
  const { counts, problems } = await runFaults({
    seed: 3,
    operations: 2500,
    killsOnly: true,
  });
  expect(counts.serverKills).toBeGreaterThan(0);
  expect(problems).toEqual([]);
}, 240_000);
