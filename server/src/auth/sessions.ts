import { sql } from 'kysely';
import type { SignedIn } from '@galet/contract/api';
import { TERMS } from '@galet/contract/terms';
import type { Reader, Tx } from '../bank';
import { anyOf } from '../db/bulk';
import { newId } from '../db/ids';
import { STAFF, type Role } from '../http/access';
import { after } from '../time/clock';
import { digest, newToken } from './secrets';
import type { Scope } from './tables';

export interface Session {
  id: string;
  loginId: string;
  role: Role;
  passkeyId: string | null;
  /** Null for a token with a fixed life. */
  idleMinutes: number | null;
  expiresAt: Date;
}

interface NewSession {
  loginId: string;
  expiresAt: Date;
  scope?: Scope;
  name?: string;
  passkeyId?: string | null;
  /** Signing that session out ends this one too. */
  parentId?: string;
  idleMinutes?: number;
}

export async function issueToken(
  { db, now }: Pick<Reader, 'db' | 'now'>,
  session: NewSession,
): Promise<{ id: string; token: string }> {
  const id = newId();
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({
      id,
      tokenHash: digest(token),
      name: '',
      createdAt: now,
      ...session,
    })
    .execute();
  return { id, token };
}

export async function startSession(
  tx: Tx,
  loginId: string,
  passkeyId: string,
  deviceName: string,
): Promise<SignedIn> {
  const { role } = await tx.db
    .updateTable('logins')
    .set({ failures: 0, lockedUntil: null })
    .where('id', '=', loginId)
    .returning('role')
    .$narrowType<{ role: SignedIn['role'] }>()
    .executeTakeFirstOrThrow();
  const idleMinutes = STAFF.includes(role)
    ? TERMS.staffIdleMinutes
    : TERMS.idleMinutes;
  const expiresAt = after(tx.now, { minutes: idleMinutes });
  const { token } = await issueToken(tx, {
    loginId,
    passkeyId,
    name: deviceName,
    idleMinutes,
    expiresAt,
  });
  if (role === 'customer') {
    await tx.db
      .deleteFrom('sessions')
      .where('loginId', '=', loginId)
      .where('scope', '=', 'draft')
      .execute();
  }
  tx.announce(loginId, 'security');
  return { token, userId: loginId, role };
}

export async function findSession(
  { db, now }: Reader,
  token: string,
): Promise<Session | undefined> {
  const { rows } = await sql<Session>`
    select sessions.id, login_id, coalesce(scope, role) as role, passkey_id, idle_minutes, expires_at
    from sessions join logins on logins.id = login_id
    where token_hash = ${digest(token)}`.execute(db);
  return rows.find(session => session.expiresAt > now);
}

/** Writes at most once a second, so a burst of reads stays reads. */
export async function keepAlive(
  { db, now }: Reader,
  session: Session,
): Promise<void> {
  if (session.idleMinutes === null) {
    return;
  }
  const expiresAt = after(now, { minutes: session.idleMinutes });
  if (expiresAt > after(session.expiresAt, { seconds: 1 })) {
    await db
      .updateTable('sessions')
      .set({ expiresAt })
      .where('id', '=', session.id)
      .execute();
  }
}

/** Of these sessions, those that are still alive. */
export async function expiriesOf(
  { db, now }: Reader,
  ids: string[],
): Promise<Map<string, Date>> {
  const rows = await db
    .selectFrom('sessions')
    .select(['id', 'expiresAt'])
    .where('id', '=', anyOf(ids))
    .execute();
  return new Map(
    rows.filter(row => row.expiresAt > now).map(row => [row.id, row.expiresAt]),
  );
}

export async function endSession(
  tx: Tx,
  loginId: string,
  sessionId: string,
): Promise<void> {
  await tx.db
    .deleteFrom('sessions')
    .where('loginId', '=', loginId)
    .where(where => where('id', '=', sessionId).or('parentId', '=', sessionId))
    .execute();
  tx.announce(loginId, 'security');
}

export async function endAllSessions(tx: Tx, loginId: string): Promise<void> {
  await tx.db.deleteFrom('sessions').where('loginId', '=', loginId).execute();
  tx.announce(loginId, 'security');
}

export async function revokeAllAccess(tx: Tx, loginId: string): Promise<void> {
  await tx.db.deleteFrom('passkeys').where('loginId', '=', loginId).execute();
  await endAllSessions(tx, loginId);
}
