import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { ROUTES, type RouteName, type RouteSchema } from '@galet/contract/api';
import { ALL_ROUTES } from '@galet/server/routes';
import { fillApplication, sampleIdentity } from '../../dev/actors/applicant';
import { fakeBackend, ZOE } from '../support/fakeBackend';
import type { TestCustomer } from '../support/TestCustomer';

const backend = fakeBackend();
const NAMES = Object.keys(ROUTES) as RouteName[];

const PUBLIC = [
  'GET /consent',
  'GET /countries',
  'GET /emergency',
  'POST /applications',
  'POST /auth/passkey/assert',
  'POST /auth/passkey/options',
  'POST /emergency',
  'POST /recovery/by-code',
  'POST /recovery/by-identity',
  'POST /recovery/phone-code',
];

/** Who may call what, written apart from the server's own table. The first match counts. */
const ACCESS: [RegExp, string][] = [
  [
    / \/(events|auth\/keep-alive|auth\/sign-out)$/,
    'draft applicant customer recovering agent reviewer supervisor',
  ],
  [/ \/auth\/passkey\/register/, 'draft invitation'],
  [/ \/application\/passkey-options/, 'draft'],
  [/ \/application/, 'draft applicant customer'],
  [/ \/kyc/, 'draft applicant customer recovering'],
  [/ \/recovery/, 'recovering'],
  [/ \/push\/notifications/, 'notifications'],
  [/ \/staff\/passkey-options/, 'invitation'],
  [/ \/staff\/me$/, 'agent reviewer supervisor invitation'],
  [/ \/staff\/(reviews|photos)/, 'reviewer supervisor'],
  [
    / \/staff\/(threads|customers|cards|saved-replies)|GET \/staff\/closures/,
    'agent supervisor',
  ],
  [/ \/staff/, 'supervisor'],
  [/./, 'customer'],
];

let owner: TestCustomer;
let ownIds: Record<string, string>;

const idFor = (name: string) =>
  ownIds[/([\w-]+)\/:id/.exec(name)?.[1] ?? ''] ?? owner.id;
const as = (token: string) => Object.assign(backend.visitor(), { token });
const paramsFor = (name: string) => ({
  id: idFor(name),
  code: 'insurance',
  month: '2027-01',
  day: '2027-02-01',
});

beforeAll(async () => {
  owner = await backend.customer({ balanceCents: 100_00, payees: [ZOE] });
  await owner.beBilled(1_00);
  const security = await owner.call('GET /security');
  ownIds = {
    transactions: (await owner.rows())[0].id,
    cards: owner.cardId,
    payees: owner.payeeId,
    transfers: (
      await owner.transfer(1_00, { mode: 'scheduled', executeOn: '2027-02-01' })
    ).id,
    mandates: (await owner.call('GET /mandates')).items[0].id,
    debits: (await owner.call('GET /debits')).items[0].id,
    goals: (
      await owner.call('POST /goals', {
        body: { kind: 'spend_cap', amountCents: 1_00 },
      })
    ).id,
    messages: (
      await owner.call('POST /assistant/messages', {
        body: { text: 'block my card' },
      })
    ).id,
    passkeys: security.passkeys[0].id,
    devices: security.devices[0].id,
  };
});

test('the server serves every route of the contract, and describes each', async () => {
  expect(ALL_ROUTES.map(route => route.name).sort()).toEqual(NAMES.toSorted());
  expect(
    ALL_ROUTES.filter(route => route.guard === 'public')
      .map(route => route.name)
      .sort(),
  ).toEqual(PUBLIC);
  const { paths } = (await (
    await fetch(`${backend.url}/openapi.json`)
  ).json()) as any;
  const described = Object.entries(paths).flatMap(([path, methods]: any) =>
    Object.keys(methods).map(
      method => `${method.toUpperCase()} ${path.replace(/{(\w+)}/, ':$1')}`,
    ),
  );
  expect(described.sort()).toEqual(
    [
      ...NAMES,
      'GET /health',
      'GET /openapi.json',
      'POST /processor/events',
    ].sort(),
  );
});

test("another customer's id is 404 on every route", async () => {
  const stranger = await backend.customer({ balanceCents: 100_00 });
  const before = await backend.snapshot();
  for (const name of NAMES.filter(
    route => route.includes(':id') && !route.includes('/staff'),
  )) {
    expect([name, idFor(name) === owner.id]).toEqual([name, false]);
    const input: any = {
      params: paramsFor(name),
    };
    expect([name, await stranger.refusal(name, input)]).toEqual([
      name,
      '404 not_found',
    ]);
  }
  expect(
    await stranger.refusal('POST /transfers', owner.transferOf(1_00)),
  ).toBe('404 not_found');
  expect(
    await stranger.refusal('POST /me/closing', {
      body: { payeeId: owner.payeeId },
    }),
  ).toBe('404 not_found');
  expect(await backend.snapshot()).toEqual(before);
});

const hostile = fc.oneof(
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
  fc.constantFrom(
    '',
    '\0',
    '\ud800',
    '../..',
    "' or 1=1 --",
    '2027-02-30',
    '9999-99',
    'constructor',
    'x'.repeat(3000),
    -1,
    0.5,
    2 ** 53,
    1e308,
  ),
);

test('malformed input is refused on every route, and changes nothing', async () => {
  const supervisor = await backend.staff('supervisor');
  const before = await backend.snapshot();
  for (const name of NAMES) {
    for (const part of ['params', 'query', 'body'] as const) {
      const schema: any = (ROUTES[name] as RouteSchema)[part];
      if (!schema) {
        continue;
      }
      const value =
        part === 'body'
          ? hostile
          : hostile.map(text => (JSON.stringify(text) as any).toWellFormed());
      const fields = fc.dictionary(
        fc.constantFrom('outcome', ...Object.keys(schema.shape ?? {})),
        value,
        { minKeys: 1 },
      );
      const samples = fc.sample(
        part === 'body' ? fc.oneof(fields, hostile) : fields,
        { seed: 8, numRuns: 20 },
      );
      for (const sample of samples.filter(
        each => !schema.safeParse(each ?? {}).success,
      )) {
        const { status } = await (
          name.includes('/staff') ? supervisor : owner
        ).send(name, { params: paramsFor(name), [part]: sample } as any);
        expect(
          [400, 401, 404, 422],
          `${name} ${JSON.stringify(sample)}`,
        ).toContain(status);
      }
    }
  }
  expect(await backend.snapshot()).toEqual(before);
});

test('hostile text in a well-formed request is never a server error', async () => {
  const customer = await backend.customer({
    balanceCents: 100_00,
    payees: [ZOE],
  });
  const texts = fc.sample(
    fc.oneof(
      fc.string({ unit: 'binary' }),
      hostile.filter(value => typeof value === 'string'),
    ),
    { seed: 9, numRuns: 25 },
  ) as string[];
  for (const text of ['a\0b', '\ud800', '\\', '%', '😀', ...texts]) {
    const address = (text as any).toWellFormed();
    const encoded = Buffer.from(text).toString('base64url');
    const credential = {
      id: encoded,
      rawId: encoded,
      type: 'public-key',
      response: {
        clientDataJSON: encoded,
        authenticatorData: '',
        signature: '',
        attestationObject: encoded,
      },
    } as const;
    const replies = [
      await customer.attempt('GET /transactions', { query: { q: address } }),
      await customer.attempt('GET /receive', { query: { label: address } }),
      await customer.attempt(
        'POST /transfers',
        customer.transferOf(1, { label: text }),
      ),
      await customer.attempt('POST /transfers/outcome', {
        body: { key: text },
      }),
      await customer.attempt('POST /payees/check', {
        body: { name: text, iban: owner.iban },
      }),
      await customer.attempt('POST /payees', {
        body: { name: 'Sam', iban: text },
      }),
      await customer.attempt('POST /support/messages', { body: { text } }),
      await customer.attempt('POST /assistant/messages', { body: { text } }),
      await customer.attempt('PUT /me/address', {
        body: { street: text, postalCode: '1', city: text, country: 'FR' },
      }),
      await customer.attempt('GET /rib'),
      await customer.attempt('POST /recovery/by-code', {
        body: { phone: text, code: text, recoveryCode: text },
      }),
      await customer.attempt('POST /emergency', { body: { code: text } }),
      await customer.attempt('POST /auth/passkey/assert', {
        body: credential,
        headers: { 'device-name': encodeURIComponent(address) + '%' },
      }),
      await customer.attempt('POST /security/passkeys', { body: credential }),
    ];
    expect(
      replies.filter(reply => reply.status >= 500),
      text,
    ).toEqual([]);
  }
});

test.each([
  ['{', 400, 'unreadable_request'],
  [`${'['.repeat(5000)}${']'.repeat(5000)}`, 400, 'too_deep'],
  [JSON.stringify({ text: 'x'.repeat(70_000) }), 413, 'too_large'],
])(
  'a broken, deep or large body is refused with its cause',
  async (body, status, code) => {
    const headers = {
      authorization: `Bearer ${owner.token}`,
      'content-type': 'application/json',
    };
    const response = await fetch(`${backend.url}/support/messages`, {
      method: 'POST',
      headers,
      body,
    });
    expect([response.status, ((await response.json()) as any).code]).toEqual([
      status,
      code,
    ]);
  },
);

async function tokensByRole() {
  const expired = (await backend.customer()).token;
  await backend.wait({ minutes: 5 });
  const customer = await backend.customer();
  const [applicant, visitor] = [backend.visitor(), backend.visitor()];
  const identity = sampleIdentity({
    phone: await backend.sandbox.unusedPhone(),
  });
  await fillApplication(applicant, 'basic', identity, phone =>
    backend.sandbox.smsCodeTo(phone),
  );
  await visitor.call('POST /recovery/phone-code', { body: identity });
  const code = await backend.sandbox.smsCodeTo(identity.phone);
  return {
    nobody: '',
    expired,
    draft: (
      await visitor.call('POST /applications', { body: { plan: 'basic' } })
    ).token,
    applicant: applicant.token,
    notifications: (
      await customer.call('PUT /push/device', {
        body: { installationId: 'an-android-phone-2' },
      })
    ).token,
    customer: customer.token,
    recovering: (
      await visitor.call('POST /recovery/by-identity', {
        body: { ...identity, code },
      })
    ).token,
    agent: (await backend.staff('agent')).token,
    reviewer: (await backend.staff('reviewer')).token,
    supervisor: (await backend.staff('supervisor')).token,
    invitation: (
      await backend.sandbox.invite('supervisor', 'New Hire')
    ).url.split('=')[1],
  };
}

test('each route admits its roles, and no other token', async () => {
  const tokens = await tokensByRole();
  const guarded = NAMES.filter(
    name => !PUBLIC.includes(name) && name !== 'POST /auth/sign-out',
  );
  for (const name of [...guarded, 'POST /auth/sign-out'] as const) {
    const admitted = [];
    for (const [role, token] of Object.entries(tokens)) {
      const { status } =
        name === 'GET /events'
          ? await fetch(`${backend.url}/events`, {
              headers: { authorization: `Bearer ${token}` },
            })
          : await as(token).send(name, { params: paramsFor(name) } as any);
      if (status !== 401) {
        admitted.push(role);
      }
    }
    expect([name, admitted.join(' ')]).toEqual([
      name,
      ACCESS.find(([pattern]) => pattern.test(name))![1],
    ]);
  }
});
