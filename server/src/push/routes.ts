import type { PushDevice } from '@galet/contract/api';
import { issueToken, type Session } from '../auth/sessions';
import type { Tx } from '../bank';
import { CUSTOMER } from '../http/access';
import { command } from '../http/command';
import { query, type Route } from '../http/route';
import { after } from '../time/clock';
import { notificationsAfter } from './delivery';

const REGISTRATION_DAYS = 180;

/** A phone belongs to whoever signed in on it last. */
async function registerDevice(
  tx: Tx,
  session: Session,
  { installationId, apnsToken }: PushDevice,
): Promise<{ token: string }> {
  const devices = tx.db.selectFrom('pushDevices').select('sessionId');
  const earlier = devices
    .where('installationId', '=', installationId)
    .union(devices.where('apnsToken', '=', apnsToken ?? ''));
  await tx.db.deleteFrom('sessions').where('id', 'in', earlier).execute();

  const { id, token } = await issueToken(tx, {
    loginId: session.loginId,
    scope: 'notifications',
    parentId: session.id,
    passkeyId: session.passkeyId,
    expiresAt: after(tx.now, { days: REGISTRATION_DAYS }),
  });
  await tx.db
    .insertInto('pushDevices')
    .values({
      sessionId: id,
      customerId: session.loginId,
      installationId,
      apnsToken,
    })
    .execute();
  return { token };
}

export const pushRoutes: Route[] = [
  command('PUT /push/device', {
    access: CUSTOMER,
    secret: true,
    run: (tx, { session, body }) => registerDevice(tx, session, body),
  }),
  query('GET /push/notifications', {
    access: ['notifications'],
    run: (bank, call) =>
      notificationsAfter(bank, call.session, call.query.after),
  }),
];
