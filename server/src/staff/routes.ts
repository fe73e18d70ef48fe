import { offerRegistration } from '../auth/passkeys';
import { wholeList } from '../db/paging';
import { STAFF, SUPERVISOR } from '../http/access';
import { command } from '../http/command';
import { query, type Route } from '../http/route';
import { ALL_STAFF } from '../live/LiveBus';
import { reconciliationOf } from '../processor/reconciliation';
import { logStaffAction, readStaffLog } from './log';
import { inviteStaff, listStaff, removeStaff, staffMemberOf } from './members';

export const staffRoutes: Route[] = [
  command('POST /staff/passkey-options', {
    access: ['invitation'],
    secret: true,
    run: async (tx, { userId, session }) =>
      offerRegistration(tx, session, await staffMemberOf(tx, userId)),
  }),
  query('GET /staff/me', {
    access: [...STAFF, 'invitation'],
    run: (bank, { userId }) => staffMemberOf(bank, userId),
  }),
  query('GET /staff/members', {
    access: SUPERVISOR,
    run: async bank => wholeList(await listStaff(bank)),
  }),
  command('POST /staff/members', {
    access: SUPERVISOR,
    secret: true,
    async run(tx, { userId, body }) {
      const { id, ...invitation } = await inviteStaff(
        tx,
        body,
        tx.settings.publicUrl,
      );
      await logStaffAction(tx, userId, 'invite_staff', id);
      tx.announce(ALL_STAFF, 'staff');
      return invitation;
    },
  }),
  command('DELETE /staff/members/:id', {
    access: SUPERVISOR,
    async run(tx, { userId, params }) {
      await removeStaff(tx, userId, params.id);
      await logStaffAction(tx, userId, 'remove_staff', params.id);
    },
  }),
  query('GET /staff/log', {
    access: SUPERVISOR,
    run: (bank, call) => readStaffLog(bank, call.query),
  }),
  query('GET /staff/reconciliation', {
    access: SUPERVISOR,
    run: reconciliationOf,
  }),
];
