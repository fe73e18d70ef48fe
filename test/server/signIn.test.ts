import { expect, test } from 'vitest';
import { androidOrigin } from '@galet/server/auth/wellKnown';
import { assertionHeader } from '../../dev/actors/Caller';
import { fakeBackend, ZOE } from '../support/fakeBackend';

const backend = fakeBackend();

async function signIn(userId: string, wrongSignature = false, origin?: string) {
  const visitor = backend.visitor();
  const options = await visitor.call('POST /auth/passkey/options');
  const body = await backend.passkeys.sign(
    { options, userId, wrongSignature },
    origin,
  );
  return (await visitor.send('POST /auth/passkey/assert', { body })).status;
}

async function times(count: number, action: () => Promise<number>) {
  const statuses = [];
  while (statuses.length < count) {
    statuses.push(await action());
  }
  return statuses;
}

test('a synced passkey, whose counter stays 0, signs in again and again', async () => {
  const { id } = await backend.customer();
  expect(await times(6, () => signIn(id))).toEqual(Array(6).fill(200));
});

test("our Android app's origin is accepted, and another app's is not", async () => {
  const { id } = await backend.customer();
  expect(
    await signIn(
      id,
      false,
      androidOrigin(backend.bank.settings.androidCertificateFingerprints[0]),
    ),
  ).toBe(200);
  expect(
    await signIn(id, false, androidOrigin(Array(32).fill('00').join(':'))),
  ).toBe(401);
});

test('five failures lock sign-in for 15 minutes, and cards go on working', async () => {
  const customer = await backend.customer({ balanceCents: 10_00 });
  expect(await times(5, () => signIn(customer.id, true))).toEqual([
    401, 401, 401, 401, 429,
  ]);
  await backend.wait({ minutes: 14 });
  expect(await signIn(customer.id)).toBe(429);
  expect(await customer.buy(5_00)).toMatchObject({ approved: true });
  await backend.wait({ minutes: 1 });
  expect(await signIn(customer.id)).toBe(200);
});

test('a success resets the count', async () => {
  const { id } = await backend.customer();
  await times(4, () => signIn(id, true));
  await signIn(id);
  expect([await signIn(id, true), await signIn(id)]).toEqual([401, 200]);
});

test('a replayed assertion fails, and locks no one out', async () => {
  const { id } = await backend.customer();
  const visitor = backend.visitor();
  const options = await visitor.call('POST /auth/passkey/options');
  expect(options.allowCredentials).toEqual([]);
  const body = await backend.passkeys.sign({ options, userId: id });
  expect(
    await times(
      7,
      async () =>
        (await visitor.send('POST /auth/passkey/assert', { body })).status,
    ),
  ).toEqual([200, ...Array(6).fill(401)]);
  expect(await signIn(id)).toBe(200);
});

test('a session lives on touches, not on background requests', async () => {
  const customer = await backend.customer();
  await backend.wait({ minutes: 4 });
  await customer.send('POST /auth/keep-alive');
  await backend.wait({ minutes: 4 });
  expect(
    (await customer.send('GET /home', { headers: { background: '1' } })).status,
  ).toBe(200);
  await backend.wait({ minutes: 1 });
  expect((await customer.send('GET /home')).status).toBe(401);
});

async function confirmationForOneEuro() {
  const customer = await backend.customer({
    balanceCents: 500_00,
    payees: [ZOE],
  });
  const send = (cents: number, key: string, headers = {}) =>
    customer.send('POST /transfers', {
      ...customer.transferOf(cents),
      headers: { 'idempotency-key': key, ...headers },
    });
  const { status, body } = await send(1_00, 'a');
  expect([status, body.message]).toEqual([428, 'Send €1 to Zoé Durand']);
  return {
    customer,
    send,
    options: body.options,
    signed: assertionHeader(await backend.passkeys.sign(body)),
  };
}

test('a confirmation for €1 cannot pay €90, and pays €1 once', async () => {
  const { customer, send, signed } = await confirmationForOneEuro();
  expect((await send(90_00, 'a', signed)).status).toBe(428);
  const replies = await Promise.all(
    ['b', 'c', 'd'].map(key => send(1_00, key, signed)),
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 428, 428]);
  expect(await customer.balances()).toEqual([499_00, 499_00]);
});

test('a confirmation lasts 2 minutes', async () => {
  const { send, signed } = await confirmationForOneEuro();
  await backend.wait({ minutes: 2 });
  expect((await send(1_00, 'a', signed)).status).toBe(428);
});

test("a confirmation needs this session, this customer's passkey and a good signature", async () => {
  const { customer, send, signed, options } = await confirmationForOneEuro();
  const stranger = await backend.customer();
  const byStranger = await backend.passkeys.sign({
    options: { ...options, allowCredentials: [] },
    userId: stranger.id,
  });
  expect((await send(1_00, 'a', assertionHeader(byStranger))).status).toBe(428);
  expect(
    (
      await send(
        1_00,
        'a',
        assertionHeader(
          await backend.passkeys.sign({ options, wrongSignature: true }),
        ),
      )
    ).status,
  ).toBe(428);
  expect(
    (await send(1_00, 'a', { 'passkey-assertion': 'nonsense' })).status,
  ).toBe(400);
  await customer.signIn(customer.id);
  expect((await send(1_00, 'a', signed)).status).toBe(428);
});
