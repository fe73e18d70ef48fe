import { sql } from 'kysely';
import type { Decision, Recovery, StartedRecovery } from '@galet/contract/api';
import type { Language } from '@galet/contract/language';
import { TERMS } from '@galet/contract/terms';
import { raiseAlerts } from '../alerts/raise';
import { digestPrintedCode } from '../auth/secrets';
import { endAllSessions, issueToken } from '../auth/sessions';
import type { Reader, Tx } from '../bank';
import {
  fullName,
  requireFreePhone,
  type Customer,
} from '../customers/customers';
import type { CustomerTables } from '../customers/tables';
import { newId } from '../db/ids';
import { found } from '../http/refusals';
import { matchName } from '../payees/nameMatch';
import { storePhotos, type CleanPhoto } from '../photos/photos';
import { queueReview, RETAKE_REASONS } from '../reviews/queue';
import { after, type Elapsed } from '../time/clock';
import { refuse } from './refusals';

export type RecoveryRow = CustomerTables['recoveries'];
type Claim = NonNullable<RecoveryRow['claim']>;

const CODE_RECOVERY_LIFE = { minutes: 15 };
const REVIEWED_RECOVERY_LIFE = { days: TERMS.draftDays };

/** A recovery has a login of its own, so its token opens nothing of the customer's. */
async function start(
  tx: Tx,
  recovery: Pick<RecoveryRow, 'status' | 'customerId' | 'claim'>,
  life: Elapsed,
): Promise<StartedRecovery> {
  const id = newId();
  const purgeAt = after(tx.now, life);
  await tx.db.insertInto('logins').values({ id, role: 'recovering' }).execute();
  await tx.db
    .insertInto('recoveries')
    .values({ id, purgeAt, ...recovery })
    .execute();
  const { token } = await issueToken(tx, { loginId: id, expiresAt: purgeAt });
  return { token, status: recovery.status, reviewReason: null };
}

/** A wrong code and a number that is no customer's get the same answer. */
export async function startByCode(
  tx: Tx,
  phone: string,
  recoveryCode: string,
): Promise<StartedRecovery> {
  const customer = await tx.db
    .selectFrom('customers')
    .select(['id', 'identity'])
    .where('recoveryCodeHash', '=', digestPrintedCode(recoveryCode))
    .executeTakeFirst();
  if (customer?.identity?.phone !== phone) {
    throw refuse('recovery_failed');
  }
  return start(
    tx,
    { status: 'approved', customerId: customer.id, claim: null },
    CODE_RECOVERY_LIFE,
  );
}

/** No customer is looked up until a reviewer opens it, so the answer cannot tell whether there is one. */
export function startByIdentity(
  tx: Tx,
  claim: Claim,
): Promise<StartedRecovery> {
  return start(
    tx,
    { status: 'documents', customerId: null, claim },
    REVIEWED_RECOVERY_LIFE,
  );
}

export async function recoveryRowOf(
  { db }: Reader,
  id: string,
): Promise<RecoveryRow> {
  return found(
    await db
      .selectFrom('recoveries')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst(),
  );
}

export async function recoveryOf(
  reader: Reader,
  id: string,
  language: Language,
): Promise<Recovery> {
  const { status, retakeReason } = await recoveryRowOf(reader, id);
  return {
    status,
    reviewReason: retakeReason && RETAKE_REASONS[retakeReason][language],
  };
}

/** Each step gives the next its full time. */
export async function advance(
  tx: Tx,
  id: string,
  from: RecoveryRow['status'],
  change: Partial<RecoveryRow>,
): Promise<RecoveryRow> {
  const expiresAt = after(tx.now, REVIEWED_RECOVERY_LIFE);
  const recovery = await tx.db
    .updateTable('recoveries')
    .set({ purgeAt: expiresAt, ...change })
    .where('id', '=', id)
    .where('status', '=', from)
    .where('purgeAt', 'is not', null)
    .returningAll()
    .executeTakeFirst();
  if (!recovery) {
    throw refuse('wrong_recovery_step');
  }
  await tx.db
    .updateTable('sessions')
    .set({ expiresAt })
    .where('loginId', '=', id)
    .execute();
  tx.announce(id, 'application');
  return recovery;
}

export async function addRecoveryPhotos(
  tx: Tx,
  id: string,
  photos: CleanPhoto[],
): Promise<void> {
  const { claim } = await advance(tx, id, 'documents', {
    status: 'review',
    retakeReason: null,
  });
  await storePhotos(tx, id, photos);
  await queueReview(tx, { id, kind: 'recovery', name: fullName(found(claim)) });
}

export async function candidatesFor(
  { db }: Reader,
  claim: Claim,
): Promise<Customer[]> {
  const customers = await db
    .selectFrom('customers')
    .selectAll()
    .where(sql`identity ->> 'birthDate'`, '=', claim.birthDate)
    .$castTo<Customer>()
    .execute();
  return customers.filter(
    ({ kycStatus, identity }) =>
      kycStatus === 'approved' &&
      matchName(fullName(claim), fullName(identity)) !== 'no_match',
  );
}

export async function decideRecovery(
  tx: Tx,
  id: string,
  decision: Decision,
): Promise<void> {
  if (decision.outcome !== 'approve') {
    await advance(
      tx,
      id,
      'review',
      decision.outcome === 'refuse'
        ? { status: 'refused' }
        : { status: 'documents', retakeReason: decision.reason },
    );
    return;
  }
  const claim = found((await recoveryRowOf(tx, id)).claim);
  const customerId = (await candidatesFor(tx, claim)).find(
    candidate => candidate.id === decision.customerId,
  )?.id;
  if (!customerId) {
    throw refuse('not_a_candidate');
  }
  await requireFreePhone(tx, claim.phone, customerId);
  await advance(tx, id, 'review', { status: 'approved', customerId });
  await raiseAlerts(tx, {
    customerId,
    type: 'recovery_approved',
    link: { to: 'security' },
    en: 'We accepted an ID to recover your account. If this was not you, make a new recovery code now: that stops it.',
    fr: 'Nous avons accepté une pièce d’identité pour récupérer votre compte. Si ce n’était pas vous, créez vite un nouveau code de récupération : cela l’annule.',
  });
}

export async function stopRecoveries(
  tx: Tx,
  customerId: string,
): Promise<void> {
  const recoveries = await tx.db
    .selectFrom('recoveries')
    .select('id')
    .where('customerId', '=', customerId)
    .execute();
  for (const { id } of recoveries) {
    await endAllSessions(tx, id);
  }
}
