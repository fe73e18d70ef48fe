import type { Assertion, Registration, SignedIn } from '@galet/contract/api';
import { TERMS } from '@galet/contract/terms';
import type { Bank, Tx } from '../bank';
import { transact } from '../db/transaction';
import { Refusal } from '../http/Refusal';
import { ALL_STAFF } from '../live/LiveBus';
import { after } from '../time/clock';
import { challengeOf, spendChallenge } from './challenges';
import {
  findPasskey,
  passkeysOf,
  recordUse,
  registerPasskey,
  verifyAssertion,
} from './passkeys';
import { refuse } from './refusals';
import { endSession, startSession, type Session } from './sessions';

export const SIGN_IN = 'sign-in';

function lockLogin(
  tx: Tx,
  id: string,
): Promise<{ failures: number; lockedUntil: Date | null }> {
  return tx.db
    .selectFrom('logins')
    .select(['failures', 'lockedUntil'])
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

async function countFailure(
  tx: Tx,
  loginId: string,
  failures: number,
): Promise<Refusal> {
  const locks = failures >= TERMS.signInTries;
  await tx.db
    .updateTable('logins')
    .set(
      locks
        ? {
            failures: 0,
            lockedUntil: after(tx.now, { minutes: TERMS.lockMinutes }),
          }
        : { failures },
    )
    .where('id', '=', loginId)
    .execute();
  return locks
    ? refuse('locked', TERMS.lockMinutes * 60)
    : refuse('sign_in_failed');
}

export async function signIn(
  bank: Bank,
  assertion: Assertion,
  deviceName: string,
): Promise<SignedIn> {
  const passkey = await findPasskey(bank, assertion.id);
  // Without both, a stranger could lock someone else's account.
  if (
    !(await spendChallenge(bank, challengeOf(assertion), SIGN_IN)) ||
    !passkey
  ) {
    throw refuse('sign_in_failed');
  }
  const signature = await verifyAssertion(bank, passkey, assertion);

  // The refusal is returned, not thrown, so that the failure it counts is committed.
  const outcome = await transact(bank, async tx => {
    const { failures, lockedUntil } = await lockLogin(tx, passkey.loginId);
    if (lockedUntil && lockedUntil > tx.now) {
      return refuse(
        'locked',
        Math.ceil((lockedUntil.getTime() - tx.now.getTime()) / 1000),
      );
    }
    return signature && (await recordUse(tx, signature))
      ? startSession(tx, passkey.loginId, passkey.id, deviceName)
      : countFailure(tx, passkey.loginId, failures + 1);
  });
  if (outcome instanceof Refusal) {
    throw outcome;
  }
  return outcome;
}

/** A draft's or an invitation's token makes one passkey, and never a second. */
export async function registerFirstPasskey(
  tx: Tx,
  session: Session,
  registration: Registration,
  deviceName: string,
): Promise<SignedIn> {
  const { loginId } = session;
  await lockLogin(tx, loginId);
  if ((await passkeysOf(tx, loginId)).length > 0) {
    throw refuse('passkey_exists');
  }
  const passkeyId = await registerPasskey(tx, session, registration, {
    loginId,
    name: deviceName,
  });
  if (session.role === 'invitation') {
    await endSession(tx, loginId, session.id);
    tx.announce(ALL_STAFF, 'staff');
  }
  tx.announce(loginId, 'application');
  return startSession(tx, loginId, passkeyId, deviceName);
}
