import { sql } from 'kysely';
import type {
  Invitation,
  NewStaffMember,
  StaffMember,
} from '@galet/contract/api';
import { issueToken, revokeAllAccess } from '../auth/sessions';
import type { Reader, Tx } from '../bank';
import { newId } from '../db/ids';
import { refusals } from '../http/Refusal';
import { found } from '../http/refusals';
import { ALL_STAFF } from '../live/LiveBus';
import { after } from '../time/clock';

const INVITATION_LIFE = { days: 3 };

const refuse = refusals({
  cannot_remove_self: {
    status: 409,
    en: 'You cannot remove yourself. Ask another supervisor.',
    fr: 'Vous ne pouvez pas vous retirer vous-même. Demandez à un autre superviseur.',
  },
});

export async function listStaff({ db }: Reader): Promise<StaffMember[]> {
  const members = await db
    .selectFrom('staff')
    .select(['id', 'name', 'createdAt'])
    .select(
      sql<
        StaffMember['role']
      >`(select role from logins where id = staff.id)`.as('role'),
    )
    .select(
      sql<number>`(select count(*) from passkeys where login_id = staff.id)`.as(
        'passkeys',
      ),
    )
    .where('removedAt', 'is', null)
    .orderBy('name')
    .execute();
  return members.map(({ passkeys, createdAt, ...member }) => ({
    ...member,
    status: passkeys > 0 ? 'active' : 'invited',
    createdAt: createdAt.toISOString(),
  }));
}

export async function staffMemberOf(
  reader: Reader,
  id: string,
): Promise<StaffMember> {
  return found((await listStaff(reader)).find(member => member.id === id));
}

export async function inviteStaff(
  writer: Pick<Reader, 'db' | 'now'>,
  { name, role }: NewStaffMember,
  publicUrl: string,
): Promise<Invitation & { id: string }> {
  const { db, now } = writer;
  const id = newId();
  const expiresAt = after(now, INVITATION_LIFE);
  await db.insertInto('logins').values({ id, role }).execute();
  await db.insertInto('staff').values({ id, name, createdAt: now }).execute();
  const { token } = await issueToken(writer, {
    loginId: id,
    scope: 'invitation',
    expiresAt,
  });
  return {
    id,
    url: new URL(`/console#invitation=${token}`, publicUrl).href,
    expiresAt: expiresAt.toISOString(),
  };
}

/** The row stays for the log. Their open threads go back to the queue. */
export async function removeStaff(
  tx: Tx,
  supervisorId: string,
  id: string,
): Promise<void> {
  if (id === supervisorId) {
    throw refuse('cannot_remove_self');
  }
  await staffMemberOf(tx, id);
  await tx.db
    .updateTable('staff')
    .set({ removedAt: tx.now })
    .where('id', '=', id)
    .execute();
  await tx.db
    .updateTable('supportThreads')
    .set({ status: 'waiting', agentId: null })
    .where('status', '=', 'claimed')
    .where('agentId', '=', id)
    .execute();
  await revokeAllAccess(tx, id);
  tx.announce(ALL_STAFF, 'staff', 'support');
}
