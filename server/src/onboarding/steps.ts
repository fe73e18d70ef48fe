import type { Identity } from '@galet/contract/api';
import type { Language } from '@galet/contract/language';
import type { PlanCode } from '@galet/contract/plans';
import { TERMS } from '@galet/contract/terms';
import { issueToken } from '../auth/sessions';
import type { Tx } from '../bank';
import {
  fullName,
  requireFreePhone,
  updateCustomer,
} from '../customers/customers';
import { newId } from '../db/ids';
import { found } from '../http/refusals';
import { storePhotos, type CleanPhoto } from '../photos/photos';
import { queueReview } from '../reviews/queue';
import { spendCode, type Proof } from '../sms/codes';
import { after } from '../time/clock';
import { lockDraftAt, updateApplication } from './application';
import { CONSENT_VERSION } from './consent';
import { voidDeposits } from './deposits';
import { refuse } from './refusals';

export async function startApplication(
  tx: Tx,
  planCode: PlanCode,
  language: Language,
): Promise<{ id: string; token: string }> {
  const id = newId();
  const purgeAt = after(tx.now, { days: TERMS.draftDays });
  await tx.db.insertInto('logins').values({ id, role: 'applicant' }).execute();
  await tx.db
    .insertInto('customers')
    .values({ id, kycStatus: 'draft', language, createdAt: tx.now })
    .execute();
  await tx.db
    .insertInto('applications')
    .values({ id, planCode, purgeAt })
    .execute();
  const { token } = await issueToken(tx, {
    loginId: id,
    scope: 'draft',
    expiresAt: purgeAt,
  });
  return { id, token };
}

export async function choosePlan(
  tx: Tx,
  id: string,
  planCode: PlanCode,
): Promise<void> {
  await lockDraftAt(tx, id, 'identity');
  await updateApplication(tx, id, { planCode });
}

export function phoneProof({
  id,
  identity,
}: {
  id: string;
  identity: Identity | null;
}): Proof {
  return { purpose: `application ${id}`, phone: found(identity).phone };
}

export async function saveIdentity(
  tx: Tx,
  id: string,
  identity: Identity,
): Promise<void> {
  await lockDraftAt(tx, id, 'identity');
  await updateCustomer(tx, id, { identity });
}

export async function provePhone(
  tx: Tx,
  id: string,
  proof: Proof,
): Promise<void> {
  await lockDraftAt(tx, id, 'phone');
  await spendCode(tx, proof);
  await requireFreePhone(tx, proof.phone, id);
  await updateApplication(tx, id, { provedPhone: proof.phone });
}

export async function giveConsent(
  tx: Tx,
  id: string,
  consentVersion: string,
): Promise<void> {
  await lockDraftAt(tx, id, 'consent');
  if (consentVersion !== CONSENT_VERSION) {
    throw refuse('consent_outdated');
  }
  await updateApplication(tx, id, { consentVersion, consentedAt: tx.now });
}

export async function submitApplication(tx: Tx, id: string): Promise<void> {
  const { identity } = await lockDraftAt(tx, id, 'deposit');
  await voidDeposits(tx, id, ['started']);
  await updateCustomer(tx, id, { kycStatus: 'pending' });
  await updateApplication(tx, id, { retakeReason: null, purgeAt: null });
  await queueReview(tx, {
    id,
    kind: 'application',
    name: fullName(found(identity)),
  });
}

export async function addApplicationPhotos(
  tx: Tx,
  id: string,
  photos: CleanPhoto[],
): Promise<void> {
  const { retakeReason } = await lockDraftAt(tx, id, 'documents');
  await storePhotos(tx, id, photos);
  await updateApplication(tx, id, { hasPhotos: true });
  if (retakeReason) {
    await submitApplication(tx, id);
  }
}
