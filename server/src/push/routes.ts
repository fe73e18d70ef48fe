import type { PushDevice } from '@galet/contract/api';
import { issueToken, type Session } from '../auth/sessions';
import type { Tx } from '../bank';
import { customerOf } from '../customers/customers';
import { refusals } from '../http/Refusal';
import { CUSTOMER } from '../http/access';
import { command } from '../http/command';
import { deviceNameOf } from '../http/headers';
import { query, type Route } from '../http/route';
import { after } from '../time/clock';
import { notificationsAfter } from './delivery';

const REGISTRATION_DAYS = 180;

const refuse = refusals({
  data_deleted: {
    status: 409,
    en: 'Notifications ended when you asked us to delete your data.',
    fr: 'Les notifications ont pris fin avec votre demande de suppression.',
  },
});

/** A phone belongs to whoever signed in on it last. */
async function registerDevice(
  tx: Tx,
  session: Session,
  { installationId, apnsToken }: PushDevice,
  name: string,
): Promise<{ token: string }> {
  if ((await customerOf(tx, session.loginId)).deletionRequestedAt) {
    throw refuse('data_deleted');
  }
  const devices = tx.db.selectFrom('pushDevices').select('sessionId');
  const earlier = devices
    .where('installationId', '=', installationId)
    .union(devices.where('apnsToken', '=', apnsToken ?? ''));
  await tx.db.deleteFrom('sessions').where('id', 'in', earlier).execute();

  const { id, token } = await issueToken(tx, {
    loginId: session.loginId,
    scope: 'notifications',
    name,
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
    run: (tx, { session, body, request }) =>
      registerDevice(tx, session, body, deviceNameOf(request)),
  }),
  query('GET /push/notifications', {
    access: ['notifications'],
    run: (bank, call) =>
      notificationsAfter(bank, call.session, call.query.after),
  }),
];
