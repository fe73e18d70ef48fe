import sharp from 'sharp';
import { expect, test } from 'vitest';
import { parseIban } from '@galet/contract/iban';
import {
  fillApplication,
  SAMPLE_PHOTOS,
  sampleIdentity,
} from '../../dev/actors/applicant';
import { fakeBackend } from '../support/fakeBackend';

const backend = fakeBackend();

async function draft() {
  const caller = backend.visitor();
  caller.token = (
    await caller.call('POST /applications', { body: { plan: 'basic' } })
  ).token;
  return caller;
}

async function atStepSix(plan = 'basic' as const) {
  const caller = backend.visitor();
  const identity = sampleIdentity({
    phone: await backend.sandbox.unusedPhone(),
  });
  const id = await fillApplication(caller, plan, identity, phone =>
    backend.sandbox.smsCodeTo(phone),
  );
  return Object.assign(caller, { id });
}

async function withAuthorizedDeposit() {
  const applicant = await atStepSix();
  const { deposit } = await applicant.call('POST /application/deposit', {
    body: { amountCents: 50_00 },
  });
  await fetch(`${deposit!.url}/authorized`, { method: 'POST' });
  const reference = deposit!.url.split('/').at(-1)!;
  const atProcessor = async () =>
    (
      await backend.sql(
        'select status from sandbox.claims where reference = $1',
        [reference],
      )
    )[0].status;
  return Object.assign(applicant, { reference, atProcessor });
}

async function decide(id: string, body: any) {
  const reviewer = await backend.staff('reviewer');
  return backend.sandbox.settled(
    reviewer.attempt('POST /staff/reviews/:id/decision', {
      params: { id },
      body,
    }),
  );
}

test('two reviewers who approve at once open one account, with an IBAN and an active card', async () => {
  const applicant = await atStepSix();
  expect(await applicant.call('POST /application/submit')).toMatchObject({
    kycStatus: 'pending',
  });
  expect(await applicant.refusal('GET /home')).toBe('401 no_session');

  const replies = await Promise.all(
    [1, 2].map(() => decide(applicant.id, { outcome: 'approve' })),
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([204, 409]);

  const home = await applicant.call('GET /home');
  expect(home).toMatchObject({ balanceCents: 0, transactions: [] });
  expect(parseIban(home.iban).ok).toBe(true);
  expect(BigInt(home.iban.slice(4)) % 97n).toBe(0n);
  expect((await applicant.call('GET /cards')).items).toMatchObject([
    {
      kind: 'virtual',
      status: 'active',
      last4: expect.stringMatching(/^\d{4}$/),
      paymentLimitCents: 1500_00,
    },
  ]);
});

test.each([
  '06 70 00 00 01',
  '06.70.00.00.02',
  '+33 (0)6 70 00 00 03',
  '0033670000004',
])('the phone %s is understood', async phone => {
  const { identity } = await (
    await draft()
  ).call('PUT /application/identity', { body: sampleIdentity({ phone }) });
  expect(identity?.phone).toBe(`+3367000000${phone.at(-1)}`);
});

test.each([
  [{ birthDate: '2009-01-13' }, 'too_young', 'birthDate'],
  [{ birthDate: '1990-02-30' }, 'invalid_request', 'birthDate'],
  [{ phone: '01 40 00 00 00' }, 'invalid_phone', 'phone'],
  [{ lastName: '<script>' }, 'invalid_name', 'lastName'],
  [{ nationality: 'ZZ' }, 'invalid_country', 'nationality'],
])('%o is refused beside its field', async (fault, code, field) => {
  const { body } = await (
    await draft()
  ).send('PUT /application/identity', {
    body: sampleIdentity({ phone: '0670000010', ...fault }),
  });
  expect(body).toMatchObject({ code, field });
});

test('an 18th birthday is old enough, and no step can be skipped', async () => {
  const caller = await draft();
  await caller.call('PUT /application/identity', {
    body: sampleIdentity({ phone: '0670000011', birthDate: '2009-01-12' }),
  });
  expect(
    await caller.refusal('POST /kyc/documents', { files: SAMPLE_PHOTOS }),
  ).toBe('409 step_missing');
  expect(await caller.refusal('POST /application/passkey-options')).toBe(
    '409 step_missing',
  );
  expect(await caller.refusal('POST /application/submit')).toBe(
    '409 step_missing',
  );
});

test('an SMS code allows five tries and ten minutes, and resends are limited', async () => {
  const caller = await draft();
  const phone = '+33670000012';
  const prove = (code: string) =>
    caller.refusal('POST /application/phone', { body: { code } });
  await caller.call('PUT /application/identity', {
    body: sampleIdentity({ phone }),
  });
  for (let tries = 1; tries < 5; tries++) {
    expect(await prove('1')).toBe('422 wrong_code');
  }
  expect(await prove('1')).toBe('422 code_expired');
  expect(await prove(await backend.sandbox.smsCodeTo(phone))).toBe(
    '422 code_expired',
  );

  await caller.call('POST /application/phone-code');
  const second = await backend.sandbox.smsCodeTo(phone);
  await backend.wait({ minutes: 10 });
  expect(await prove(second)).toBe('422 code_expired');

  for (let sent = 2; sent < 5; sent++) {
    await backend.sandbox.settled(caller.call('POST /application/phone-code'));
  }
  expect(await caller.refusal('POST /application/phone-code')).toBe(
    '429 too_often',
  );
  const code = (await backend.sandbox.smsCodeTo(phone)).replace(/(...)/, '$1 ');
  expect(
    await caller.call('POST /application/phone', { body: { code } }),
  ).toMatchObject({ step: 'documents' });
});

test('photos are judged by content, stripped of metadata and sealed', async () => {
  const applicant = await atStepSix();
  const upload = (idPhoto: Buffer) =>
    applicant.refusal('POST /kyc/documents', {
      files: { ...SAMPLE_PHOTOS, idPhoto },
    });
  expect(
    await upload(
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
    ),
  ).toBe('422 photo_unreadable');
  expect(await upload(SAMPLE_PHOTOS.idPhoto.subarray(0, 900))).toBe(
    '422 photo_unreadable',
  );
  expect(await upload(Buffer.alloc(10 * 2 ** 20 + 1))).toBe(
    '413 photo_too_large',
  );
  expect(
    await applicant.refusal('POST /kyc/documents', {
      files: { selfie: SAMPLE_PHOTOS.selfie },
    }),
  ).toBe('400 photos_missing');

  const idPhoto = await sharp(SAMPLE_PHOTOS.idPhoto)
    .withExif({ IFD0: { Copyright: 'taken at home' } })
    .png()
    .toBuffer();
  await applicant.call('POST /kyc/documents', {
    files: { ...SAMPLE_PHOTOS, idPhoto },
  });
  const [stored] = await backend.sql(
    `select id, sealed from photos where login_id = $1 and kind = 'idPhoto'`,
    [applicant.id],
  );
  const { bytes } = await (
    await backend.staff('reviewer')
  ).send('GET /staff/photos/:id', { params: stored as any });
  const { format, width, exif } = await sharp(bytes).metadata();
  expect({ format, width, exif }).toEqual({
    format: 'jpeg',
    width: 640,
    exif: undefined,
  });
  expect(stored.sealed.includes(bytes.subarray(0, 16))).toBe(false);
});

test('asked again, the applicant is back at step 3 with the reason, and new photos resubmit', async () => {
  const applicant = await atStepSix();
  await applicant.call('POST /application/submit');
  await decide(applicant.id, { outcome: 'ask_again', reason: 'expired' });
  expect(
    await applicant.call('GET /application', {
      headers: { 'accept-language': 'de, fr-CH;q=0.9, en;q=0.8' },
    }),
  ).toMatchObject({
    step: 'documents',
    reviewReason: expect.stringContaining('a expiré'),
  });
  await applicant.call('POST /kyc/documents', { files: SAMPLE_PHOTOS });
  expect(await applicant.call('GET /application')).toMatchObject({
    kycStatus: 'pending',
    reviewReason: null,
  });
});

test('a decision on what was read before a resubmission is refused', async () => {
  const applicant = await atStepSix();
  await applicant.call('POST /application/submit');
  const { submittedAt } = await (
    await backend.staff('reviewer')
  ).call('GET /staff/reviews/:id', { params: applicant });
  await decide(applicant.id, {
    outcome: 'ask_again',
    reason: 'cropped',
    submittedAt,
  });
  const keyed = (files: any) => ({
    files,
    headers: { 'idempotency-key': 'upload' },
  });
  await applicant.call('POST /kyc/documents', keyed(SAMPLE_PHOTOS));
  await applicant.call('POST /kyc/documents', keyed(SAMPLE_PHOTOS));
  expect(
    await applicant.refusal(
      'POST /kyc/documents',
      keyed({ ...SAMPLE_PHOTOS, selfie: SAMPLE_PHOTOS.idPhoto }),
    ),
  ).toBe('409 idempotency_conflict');
  expect(
    (await decide(applicant.id, { outcome: 'approve', submittedAt })).status,
  ).toBe(409);
});

test('two drafts with one number open one account', async () => {
  const identity = sampleIdentity({
    phone: await backend.sandbox.unusedPhone(),
  });
  const applicants = [backend.visitor(), backend.visitor()];
  const ids = [];
  for (const applicant of applicants) {
    ids.push(
      await fillApplication(applicant, 'basic', identity, phone =>
        backend.sandbox.smsCodeTo(phone),
      ),
    );
    await applicant.call('POST /application/submit');
  }
  await decide(ids[0], { outcome: 'approve' });
  expect((await decide(ids[1], { outcome: 'approve' })).body).toMatchObject({
    code: 'phone_taken',
  });
  expect(await applicants[0].call('GET /application')).toMatchObject({
    kycStatus: 'approved',
    identity: null,
  });
});

test('the first deposit is credited on approval, once the processor confirms it', async () => {
  const [paid, declined] = [
    await withAuthorizedDeposit(),
    await withAuthorizedDeposit(),
  ];
  expect(
    await paid.refusal('POST /application/deposit', {
      body: { amountCents: 9_99 },
    }),
  ).toBe('422 deposit_out_of_range');
  await backend.simulator.moveClaim(
    declined.reference,
    ['authorized'],
    'voided',
  );
  for (const applicant of [paid, declined]) {
    await applicant.call('POST /application/submit');
    await decide(applicant.id, { outcome: 'approve' });
  }
  expect(await paid.call('GET /home')).toMatchObject({
    balanceCents: 50_00,
    transactions: [{ kind: 'deposit' }],
  });
  expect(await declined.call('GET /home')).toMatchObject({
    balanceCents: 0,
    unreadAlerts: 1,
  });
});

test('a refusal voids the deposit', async () => {
  const applicant = await withAuthorizedDeposit();
  await applicant.call('POST /application/submit');
  await decide(applicant.id, { outcome: 'refuse' });
  expect(await applicant.call('GET /application')).toMatchObject({
    kycStatus: 'rejected',
  });
  expect(await applicant.atProcessor()).toBe('voided');
});

test('after 30 days a draft is purged and its deposit voided, but one in review stays', async () => {
  const [stale, waiting] = [await withAuthorizedDeposit(), await atStepSix()];
  await waiting.call('POST /application/submit');
  await backend.wait({ days: 30 });
  expect(
    await backend.sql(
      'select distinct login_id from photos where login_id = any($1)',
      [[stale.id, waiting.id]],
    ),
  ).toEqual([{ login_id: waiting.id }]);
  expect(await stale.atProcessor()).toBe('voided');
});
