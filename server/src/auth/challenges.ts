import { generateAuthenticationOptions } from '@simplewebauthn/server';
import { decodeClientDataJSON } from '@simplewebauthn/server/helpers';
import type { AssertionOptions } from '@galet/contract/api';
import { TERMS } from '@galet/contract/terms';
import type { Reader, Settings } from '../bank';
import { after } from '../time/clock';
import { androidOrigin } from './wellKnown';

export const CHALLENGE_MS = TERMS.confirmationMinutes * 60_000;

export function relyingParty(settings: Settings): {
  expectedRPID: string;
  expectedOrigin: string[];
} {
  const { hostname, origin } = new URL(settings.publicUrl);
  return {
    expectedRPID: hostname,
    expectedOrigin: [
      origin,
      `https://${hostname}`,
      ...settings.androidCertificateFingerprints.map(androidOrigin),
    ],
  };
}

/** `purpose` says all that the challenge is good for, such as one session's one request. */
export async function saveChallenge(
  { db, now }: Reader,
  challenge: string,
  purpose: string,
): Promise<void> {
  await db
    .insertInto('challenges')
    .values({
      challenge,
      purpose,
      expiresAt: after(now, { minutes: TERMS.confirmationMinutes }),
    })
    .execute();
}

/** True once, for a live challenge made for this purpose. */
export async function spendChallenge(
  { db, now }: Reader,
  challenge: string,
  purpose: string,
): Promise<boolean> {
  const spent = await db
    .deleteFrom('challenges')
    .where('challenge', '=', challenge)
    .where('purpose', '=', purpose)
    .returning('expiresAt')
    .executeTakeFirst();
  return spent !== undefined && spent.expiresAt > now;
}

/** The challenge that a credential claims to answer; empty when it names none. */
export function challengeOf(credential: {
  response: { clientDataJSON: string };
}): string {
  try {
    return (
      /^[\w-]+$/.exec(
        decodeClientDataJSON(credential.response.clientDataJSON).challenge,
      )?.[0] ?? ''
    );
  } catch {
    return '';
  }
}

export async function offerChallenge(
  reader: Reader,
  purpose: string,
  credentialIds: string[] = [],
): Promise<AssertionOptions> {
  const options = await generateAuthenticationOptions({
    rpID: relyingParty(reader.settings).expectedRPID,
    userVerification: 'required',
    timeout: CHALLENGE_MS,
    allowCredentials: credentialIds.map(id => ({ id })),
  });
  await saveChallenge(reader, options.challenge, purpose);
  return options as AssertionOptions;
}
