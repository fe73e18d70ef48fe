import {
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import type {
  Assertion,
  Registration,
  RegistrationOptions,
} from '@galet/contract/api';
import type { Reader, Tx } from '../bank';
import { newId } from '../db/ids';
import {
  CHALLENGE_MS,
  challengeOf,
  relyingParty,
  saveChallenge,
  spendChallenge,
} from './challenges';
import { refuse } from './refusals';
import type { Session } from './sessions';
import type { AuthTables } from './tables';

export type Passkey = AuthTables['passkeys'];

export function passkeysOf(
  { db }: Reader,
  loginId: string,
): Promise<Passkey[]> {
  return db
    .selectFrom('passkeys')
    .selectAll()
    .where('loginId', '=', loginId)
    .orderBy('createdAt')
    .execute();
}

export function findPasskey(
  { db }: Reader,
  credentialId: string,
): Promise<Passkey | undefined> {
  return db
    .selectFrom('passkeys')
    .selectAll()
    .where('credentialId', '=', credentialId)
    .executeTakeFirst();
}

/** Lets this session register one passkey for `owner`. The caller has decided that it may. */
export async function offerRegistration(
  tx: Tx,
  session: Session,
  owner: { id: string; name: string },
): Promise<RegistrationOptions> {
  const existing = await passkeysOf(tx, session.loginId);
  const options = await generateRegistrationOptions({
    rpName: 'Galet',
    rpID: relyingParty(tx.settings).expectedRPID,
    userID: new TextEncoder().encode(owner.id),
    userName: owner.name,
    userDisplayName: owner.name,
    timeout: CHALLENGE_MS,
    authenticatorSelection: {
      residentKey: 'required',
      userVerification: 'required',
    },
    excludeCredentials: existing.map(passkey => ({ id: passkey.credentialId })),
  });
  await saveChallenge(tx, options.challenge, `register ${session.id}`);
  return options as RegistrationOptions;
}

/** Saves the passkey that `offerRegistration` asked for, and gives its id. */
export async function registerPasskey(
  tx: Tx,
  session: Session,
  registration: Registration,
  { loginId, name }: Pick<Passkey, 'loginId' | 'name'>,
): Promise<string> {
  const challenge = challengeOf(registration);
  const verdict = await verifyRegistrationResponse({
    response: { ...registration, clientExtensionResults: {} },
    expectedChallenge: challenge,
    ...relyingParty(tx.settings),
  }).catch(() => undefined);
  const credential = verdict?.verified
    ? verdict.registrationInfo.credential
    : undefined;
  if (
    credential?.id !== registration.id ||
    !(await spendChallenge(tx, challenge, `register ${session.id}`)) ||
    (await findPasskey(tx, credential.id))
  ) {
    throw refuse('passkey_not_saved');
  }
  const id = newId();
  await tx.db
    .insertInto('passkeys')
    .values({
      id,
      loginId,
      name,
      credentialId: credential.id,
      publicKey: Buffer.from(credential.publicKey),
      counter: credential.counter,
      createdAt: tx.now,
      lastUsedAt: tx.now,
    })
    .execute();
  return id;
}

/** A good signature by a known passkey. Whether its challenge is live is a separate question. */
export interface Signature {
  passkeyId: string;
  challenge: string;
  counter: number;
}

export async function verifyAssertion(
  { settings }: Reader,
  passkey: Passkey,
  assertion: Assertion,
): Promise<Signature | undefined> {
  const challenge = challengeOf(assertion);
  const verdict = await verifyAuthenticationResponse({
    response: {
      ...assertion,
      response: { ...assertion.response, userHandle: undefined },
      clientExtensionResults: {},
    },
    credential: {
      id: passkey.credentialId,
      publicKey: new Uint8Array(passkey.publicKey),
      counter: passkey.counter,
    },
    expectedChallenge: challenge,
    ...relyingParty(settings),
  }).catch(() => undefined);
  // A bad signature does not throw: it comes back as `verified: false`.
  return verdict?.verified
    ? {
        passkeyId: passkey.id,
        challenge,
        counter: verdict.authenticationInfo.newCounter,
      }
    : undefined;
}

/** False when the passkey was revoked since it signed. */
export async function recordUse(
  tx: Tx,
  { passkeyId, counter }: Signature,
): Promise<boolean> {
  const { numUpdatedRows } = await tx.db
    .updateTable('passkeys')
    .set({ counter, lastUsedAt: tx.now })
    .where('id', '=', passkeyId)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
