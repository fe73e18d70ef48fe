import { expect, test } from 'vitest';
import { SAMPLE_PHOTOS } from '../../dev/actors/applicant';
import { fakeBackend, ZOE } from '../support/fakeBackend';

const backend = fakeBackend();

async function provedPhone(phone: string) {
  await backend
    .visitor()
    .call('POST /recovery/phone-code', { body: { phone } });
  return { phone, code: await backend.sandbox.smsCodeTo(phone) };
}

async function makeNewPasskey(token: string) {
  const visitor = Object.assign(backend.visitor(), { token });
  return visitor.call('POST /recovery/passkey', {
    body: await backend.passkeys.create(
      await visitor.call('POST /recovery/passkey-options'),
    ),
  });
}

test('a second passkey is added, and revoking the first ends its other sessions', async () => {
  const customer = await backend.customer();
  const oldPhone = Object.assign(backend.visitor(), { token: customer.token });
  const [first] = (await customer.call('GET /security')).passkeys;
  expect(
    await customer.refusal('DELETE /security/passkeys/:id', { params: first }),
  ).toBe('409 last_passkey');

  const body = await backend.passkeys.create(
    await customer.call('POST /security/passkey-options'),
  );
  await customer.call('POST /security/passkeys', {
    body,
    headers: { 'device-name': 'T%C3%A9l%C3%A9phone' },
  });
  await customer.signIn(customer.id);
  await customer.call('DELETE /security/passkeys/:id', { params: first });
  expect(await customer.call('GET /security')).toMatchObject({
    passkeys: [{ name: 'Téléphone', current: true }],
    devices: [{ current: true }],
  });
  expect(await oldPhone.refusal('GET /home')).toBe('401 no_session');
  expect((await customer.alerts()).map(alert => alert.type)).toEqual([
    'passkey_removed',
    'passkey_added',
  ]);
});

test("a new phone number takes its code and the passkey, and cannot be another customer's", async () => {
  const [customer, other] = [
    await backend.customer(),
    await backend.customer(),
  ];
  const change = async (phone: string) => {
    await customer.call('POST /me/phone-code', { body: { phone } });
    return { body: { phone, code: await backend.sandbox.smsCodeTo(phone) } };
  };
  expect(
    await customer.refusal(
      'PUT /me/phone',
      await change((await other.call('GET /me')).phone),
    ),
  ).toBe('409 phone_taken');
  const input = await change('+33780000001');
  expect((await customer.send('PUT /me/phone', input)).status).toBe(428);
  expect(await customer.call('PUT /me/phone', input)).toMatchObject({
    phone: '+33780000001',
  });
  expect(await customer.alerts('phone_changed')).toHaveLength(1);
});

test('an SMS code alone recovers nothing, and tells nothing of who is a customer', async () => {
  const customer = await backend.customer();
  const { code: realCode } = await customer.call(
    'POST /security/recovery-code',
  );
  const { phone } = await customer.call('GET /me');
  const tryWith = async (number: string, recoveryCode: string) => {
    const { status, body } = await backend
      .visitor()
      .send('POST /recovery/by-code', {
        body: { ...(await provedPhone(number)), recoveryCode },
      });
    return { status, body };
  };
  const answer = await tryWith(phone, 'WRONG');
  expect(answer.status).toBe(422);
  expect([
    await tryWith('+33780000002', 'WRONG'),
    await tryWith('+33780000002', realCode),
  ]).toEqual([answer, answer]);

  const { token } = await backend.visitor().call('POST /recovery/by-identity', {
    body: {
      ...(await customer.call('GET /me')),
      ...(await provedPhone(phone)),
    },
  });
  await expect(makeNewPasskey(token)).rejects.toMatchObject({
    code: 'wrong_recovery_step',
  });
});

test('recovery by code replaces every passkey and session, works once, and holds for 72 hours', async () => {
  const customer = await backend.customer({
    balanceCents: 10_00,
    payees: [ZOE],
  });
  await customer.changeCard({ paymentLimitCents: 0 });
  const recoveryCode = (
    await customer.call('POST /security/recovery-code')
  ).code
    .toLowerCase()
    .replaceAll('-', ' ')
    .replaceAll('0', 'o');
  const { phone } = await customer.call('GET /me');
  const recover = async () =>
    backend.visitor().call('POST /recovery/by-code', {
      body: { ...(await provedPhone(phone)), recoveryCode },
    });
  await makeNewPasskey((await recover()).token);

  expect((await customer.send('GET /home')).status).toBe(401);
  expect((await customer.call('GET /security')).passkeys).toHaveLength(1);
  await expect(recover()).rejects.toMatchObject({ code: 'recovery_failed' });
  const newPayee = { body: { name: 'Sam', iban: 'BE68539007547034' } };
  expect(await customer.refusal('POST /payees', newPayee)).toBe(
    '422 recovery_hold',
  );
  expect(
    await customer.refusal('POST /me/phone-code', {
      body: { phone: '0780000003' },
    }),
  ).toBe('422 recovery_hold');
  await expect(
    customer.changeCard({ paymentLimitCents: 1 }),
  ).rejects.toMatchObject({ code: 'recovery_hold' });
  expect(
    await customer.call('POST /cards/:id/replacement', {
      params: { id: customer.cardId },
      body: { reason: 'lost' },
    }),
  ).toMatchObject({ paymentLimitCents: 0 });
  await customer.transfer(1_00);
  await backend.wait({ hours: 72 });
  await customer.call('POST /payees', newPayee);
});

test('recovery by identity is reviewed by staff, and can set a new number', async () => {
  const [customer, stranger] = [
    await backend.customer({ firstName: 'Maëlle', lastName: 'Tanguy' }),
    await backend.customer(),
  ];
  const claimant = backend.visitor();
  const claim = {
    firstName: 'maelle',
    lastName: 'TANGUY',
    birthDate: '1991-04-17',
    ...(await provedPhone('+33780000004')),
  };
  claimant.token = (
    await claimant.call('POST /recovery/by-identity', { body: claim })
  ).token;
  await claimant.call('POST /kyc/documents', { files: SAMPLE_PHOTOS });

  const reviewer = await backend.staff('reviewer');
  const [params] = (await reviewer.call('GET /staff/reviews')).items;
  const approve = (customerId: string) =>
    reviewer.call('POST /staff/reviews/:id/decision', {
      params,
      body: { outcome: 'approve', customerId },
    });
  expect(
    (await reviewer.call('GET /staff/reviews/:id', { params })).candidates,
  ).toMatchObject([{ id: customer.id, photos: [{}, {}] }]);
  await expect(approve(stranger.id)).rejects.toMatchObject({
    code: 'not_a_candidate',
  });
  await approve(customer.id);
  expect(await makeNewPasskey(claimant.token)).toMatchObject({
    userId: customer.id,
  });
  expect((await customer.call('GET /me')).phone).toBe('+33780000004');
});

async function blockedInEmergency() {
  const customer = await backend.customer({
    balanceCents: 100_00,
    payees: [ZOE],
  });
  const { code: recoveryCode } = await customer.call(
    'POST /security/recovery-code',
  );
  const replaced = await customer.call('POST /security/emergency-code');
  const body = await customer.call('POST /security/emergency-code');
  const tomorrow = new Date(backend.bank.now.getTime() + 86_400_000)
    .toISOString()
    .slice(0, 10);
  await customer.transfer(10_00, { mode: 'scheduled', executeOn: tomorrow });
  expect(
    await backend.visitor().refusal('POST /emergency', { body: replaced }),
  ).toBe('422 wrong_emergency_code');
  expect(
    await backend.visitor().send('POST /emergency', { body }),
  ).toMatchObject({ status: 204, body: undefined });
  return Object.assign(customer, { recoveryCode });
}

test('the emergency code blocks cards and ends sessions; unblocking and transfers wait 24 hours', async () => {
  const customer = await blockedInEmergency();
  expect((await customer.send('GET /home')).status).toBe(401);
  expect(await customer.buy(1_00)).toMatchObject({ reason: 'card_blocked' });
  await backend.wait({ hours: 23 });
  await expect(customer.changeCard({ status: 'active' })).rejects.toMatchObject(
    { code: 'emergency_hold' },
  );
  await expect(customer.transfer(1_00)).rejects.toMatchObject({
    code: 'emergency_hold',
  });
  expect(await customer.refusal('POST /security/recovery-code')).toBe(
    '422 emergency_hold',
  );
  expect(await customer.balances()).toEqual([100_00, 100_00]);
  await backend.wait({ hours: 1 });
  expect(await customer.changeCard({ status: 'active' })).toMatchObject({
    status: 'active',
  });
  expect(await customer.balances()).toEqual([90_00, 90_00]);
});

test('the recovery code ends the wait, and a replacement card does not', async () => {
  const customer = await blockedInEmergency();
  expect(
    await customer.call('POST /cards/:id/replacement', {
      params: { id: customer.cardId },
      body: { reason: 'stolen' },
    }),
  ).toMatchObject({ status: 'blocked' });
  expect(
    await customer.refusal('POST /security/emergency-release', {
      body: { recoveryCode: 'WRONG' },
    }),
  ).toBe('422 wrong_recovery_code');
  await customer.call('POST /security/emergency-release', {
    body: { recoveryCode: customer.recoveryCode },
  });
  expect(await customer.transfer(1_00)).toMatchObject({ status: 'sent' });
});

test.each(['POST /security/recovery-code', 'POST /emergency'] as const)(
  '%s stops a recovery that someone else has started',
  async defence => {
    const customer = await backend.customer();
    const { code: recoveryCode } = await customer.call(
      'POST /security/recovery-code',
    );
    const body = await customer.call('POST /security/emergency-code');
    const proof = await provedPhone((await customer.call('GET /me')).phone);
    const { token } = await backend
      .visitor()
      .call('POST /recovery/by-code', { body: { ...proof, recoveryCode } });
    await customer.call(defence, { body } as any);
    await expect(makeNewPasskey(token)).rejects.toMatchObject({
      code: 'no_session',
    });
  },
);

test('a recovery texts the owner, voids the emergency code, and lets no new card raise a limit', async () => {
  const customer = await backend.customer();
  await customer.changeCard({ paymentLimitCents: 100_00 });
  const { code: recoveryCode } = await customer.call(
    'POST /security/recovery-code',
  );
  const body = await customer.call('POST /security/emergency-code');
  const proof = await provedPhone((await customer.call('GET /me')).phone);
  const { token } = await backend
    .visitor()
    .call('POST /recovery/by-code', { body: { ...proof, recoveryCode } });
  await backend.sandbox.settled(makeNewPasskey(token));

  expect((await backend.sms.latest())[0]).toMatchObject({
    to: proof.phone,
    text: expect.stringContaining('was recovered'),
  });
  expect(await backend.visitor().refusal('POST /emergency', { body })).toBe(
    '422 wrong_emergency_code',
  );
  expect(await customer.call('POST /cards')).toMatchObject({
    paymentLimitCents: 100_00,
  });
});

test('a lost phone that only gets notifications can still be signed out', async () => {
  const customer = await backend.customer();
  const phone = backend.visitor();
  const registration = {
    body: { installationId: 'the-lost-phone-01' },
    headers: { 'device-name': 'Lost' },
  };
  phone.token = (await customer.call('PUT /push/device', registration)).token;
  await backend.wait({ days: 1 });
  const params = (await customer.call('GET /security')).devices.find(
    ({ name }) => name === 'Lost',
  );
  await customer.call('DELETE /security/devices/:id', { params });
  expect(await phone.refusal('GET /push/notifications')).toBe('401 no_session');
});
