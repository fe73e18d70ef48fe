import type { Registration, Security } from '@galet/contract/api';
import { raiseAlerts } from '../alerts/raise';
import type { AlertType } from '../alerts/types';
import { passkeysOf, registerPasskey, type Passkey } from '../auth/passkeys';
import { endSession, type Session } from '../auth/sessions';
import type { Reader, Tx } from '../bank';
import { customerOf, type Customer } from '../customers/customers';
import { holdUntil, requireNoHold } from '../customers/holds';
import { found } from '../http/refusals';
import { openBooks } from '../ledger/Books';
import { LIMITS } from '../limits';
import type { Words } from '../text/words';
import { after } from '../time/clock';
import { refuse } from './refusals';

export function alertOfChange(
  tx: Tx,
  customerId: string,
  type: AlertType,
  what: Words,
): Promise<void> {
  tx.announce(customerId, 'security');
  return raiseAlerts(tx, {
    customerId,
    type,
    link: { to: 'security' },
    en: `${what.en} If this was not you, contact Support.`,
    fr: `${what.fr} Si ce n’était pas vous, contactez le service client.`,
  });
}

async function devicesOf(
  { db, now }: Reader,
  session: Session,
): Promise<Security['devices']> {
  const sessions = await db
    .selectFrom('sessions')
    .selectAll()
    .where('loginId', '=', session.loginId)
    .orderBy('createdAt', 'desc')
    .execute();
  const alive = sessions.filter(({ expiresAt }) => expiresAt > now);
  // A phone whose session has idled out still gets notifications, so it is still listed.
  return alive
    .filter(
      ({ scope, parentId }) =>
        scope !== 'draft' && !alive.some(({ id }) => id === parentId),
    )
    .map(({ id, name, createdAt, expiresAt, idleMinutes }) => ({
      id,
      name,
      createdAt: createdAt.toISOString(),
      lastUsedAt: after(expiresAt, {
        minutes: -(idleMinutes ?? 0),
      }).toISOString(),
      current: id === session.id,
    }));
}

export async function securityOf(
  reader: Reader,
  session: Session,
): Promise<Security> {
  const [customer, passkeys, devices] = await Promise.all([
    customerOf(reader, session.loginId),
    passkeysOf(reader, session.loginId),
    devicesOf(reader, session),
  ]);
  return {
    passkeys: passkeys.map(({ id, name, createdAt, lastUsedAt }) => ({
      id,
      name,
      createdAt: createdAt.toISOString(),
      lastUsedAt: lastUsedAt.toISOString(),
      current: id === session.passkeyId,
    })),
    devices,
    recoveryCodeSetAt: customer.recoveryCodeSetAt?.toISOString() ?? null,
    emergencyCodeSetAt: customer.emergencyCodeSetAt?.toISOString() ?? null,
    recoveryHoldUntil:
      holdUntil(customer, 'recovery', reader.now)?.toISOString() ?? null,
    emergencyHoldUntil:
      holdUntil(customer, 'emergency', reader.now)?.toISOString() ?? null,
  };
}

export async function checkPasskeyAddition(
  tx: Tx,
  customerId: string,
): Promise<Customer> {
  if ((await passkeysOf(tx, customerId)).length >= LIMITS.passkeys) {
    throw refuse('too_many_passkeys');
  }
  return requireNoHold(tx, customerId, 'emergency');
}

export async function addPasskey(
  tx: Tx,
  session: Session,
  registration: Registration,
  name: string,
): Promise<void> {
  await checkPasskeyAddition(tx, session.loginId);
  await registerPasskey(tx, session, registration, {
    loginId: session.loginId,
    name,
  });
  await alertOfChange(tx, session.loginId, 'passkey_added', {
    en: `A passkey was added from ${name}.`,
    fr: `Une clé d’accès a été ajoutée depuis ${name}.`,
  });
}

export async function checkPasskeyRemoval(
  tx: Tx,
  customerId: string,
  passkeyId: string,
): Promise<Passkey> {
  await openBooks(tx, [customerId]);
  const passkeys = await passkeysOf(tx, customerId);
  if (passkeys.length === 1) {
    throw refuse('last_passkey');
  }
  return found(passkeys.find(({ id }) => id === passkeyId));
}

export async function removePasskey(
  tx: Tx,
  session: Session,
  { id, loginId, name }: Passkey,
): Promise<void> {
  await tx.db.deleteFrom('passkeys').where('id', '=', id).execute();
  await tx.db
    .deleteFrom('sessions')
    .where('loginId', '=', loginId)
    .where('passkeyId', '=', id)
    .where(row => row(row.fn.coalesce('parentId', 'id'), '<>', session.id))
    .execute();
  await alertOfChange(tx, loginId, 'passkey_removed', {
    en: `The passkey made on ${name} was removed.`,
    fr: `La clé d’accès créée sur ${name} a été supprimée.`,
  });
}

export async function signOutDevice(
  tx: Tx,
  session: Session,
  deviceId: string,
): Promise<void> {
  const { name } = found(
    (await devicesOf(tx, session)).find(({ id }) => id === deviceId),
  );
  await endSession(tx, session.loginId, deviceId);
  await alertOfChange(tx, session.loginId, 'device_signed_out', {
    en: `${name} was signed out.`,
    fr: `L’appareil ${name} a été déconnecté.`,
  });
}
