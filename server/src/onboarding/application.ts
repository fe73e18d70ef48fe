import type { Selectable, Updateable } from 'kysely';
import { Application, type Deposit } from '@galet/contract/api';
import type { Language } from '@galet/contract/language';
import { passkeysOf } from '../auth/passkeys';
import type { Reader, Tx } from '../bank';
import { found } from '../http/refusals';
import { RETAKE_REASONS } from '../reviews/queue';
import { dayOf } from '../time/paris';
import { refuse } from './refusals';
import type { OnboardingTables } from './tables';

const STEPS = Application.shape.step.exclude(['submitted']).options;
type Step = (typeof STEPS)[number];

export interface ApplicationState
  extends
    Selectable<OnboardingTables['applications']>,
    Pick<Application, 'kycStatus' | 'identity' | 'step'> {
  deposit: Deposit | null;
}

async function stateOf(reader: Reader, id: string): Promise<ApplicationState> {
  const { db } = reader;
  const [row, passkeys, deposit] = await Promise.all([
    db
      .selectFrom('applications')
      .innerJoin('customers', 'customers.id', 'applications.id')
      .selectAll('applications')
      .select(['kycStatus', 'identity'])
      .where('applications.id', '=', id)
      .executeTakeFirst(),
    passkeysOf(reader, id),
    db
      .selectFrom('deposits')
      .select(['amountCents', 'status', 'url'])
      .where('customerId', '=', id)
      .orderBy('id', 'desc')
      .executeTakeFirst(),
  ]);
  const application = found(row);
  const done: Record<Step, boolean> = {
    identity: application.identity !== null,
    phone: application.provedPhone === application.identity?.phone,
    documents: application.hasPhotos,
    consent: application.consentVersion !== null,
    passkey: passkeys.length > 0,
    deposit: false,
  };
  const step =
    application.kycStatus === 'draft'
      ? STEPS.find(name => !done[name])
      : undefined;
  return {
    ...application,
    step: step ?? 'submitted',
    deposit: deposit ?? null,
  };
}

export async function applicationOf(
  reader: Reader,
  id: string,
  language: Language,
): Promise<Application> {
  const { planCode, kycStatus, step, identity, retakeReason, deposit } =
    await stateOf(reader, id);
  const reviewReason = retakeReason && RETAKE_REASONS[retakeReason][language];
  return {
    id,
    plan: planCode,
    kycStatus,
    step,
    // A draft's token must not follow the customer's details once the account is open.
    identity: kycStatus === 'approved' ? null : identity,
    reviewReason,
    deposit,
    today: dayOf(reader.now),
  };
}

export async function lockApplication(
  tx: Tx,
  id: string,
): Promise<ApplicationState> {
  await tx.db
    .selectFrom('applications')
    .select('id')
    .where('id', '=', id)
    .forUpdate()
    .execute();
  return stateOf(tx, id);
}

function requireDraftAt(
  application: ApplicationState,
  step: Step,
): ApplicationState {
  if (application.step === 'submitted') {
    throw refuse('application_submitted');
  }
  if (STEPS.indexOf(application.step) < STEPS.indexOf(step)) {
    throw refuse('step_missing');
  }
  return application;
}

/** A draft that has reached this step. Earlier steps can be done again. */
export async function draftAt(
  reader: Reader,
  id: string,
  step: Step,
): Promise<ApplicationState> {
  return requireDraftAt(await stateOf(reader, id), step);
}

export async function lockDraftAt(
  tx: Tx,
  id: string,
  step: Step,
): Promise<ApplicationState> {
  return requireDraftAt(await lockApplication(tx, id), step);
}

export async function updateApplication(
  tx: Tx,
  id: string,
  change: Updateable<OnboardingTables['applications']>,
): Promise<void> {
  await tx.db
    .updateTable('applications')
    .set(change)
    .where('id', '=', id)
    .execute();
  tx.announce(id, 'application');
}
