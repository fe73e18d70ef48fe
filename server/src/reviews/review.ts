import type { Decision, Review } from '@galet/contract/api';
import type { Reader, Tx } from '../bank';
import { profileOf } from '../customers/customers';
import { refusals } from '../http/Refusal';
import { found } from '../http/refusals';
import { ALL_STAFF } from '../live/LiveBus';
import { decideApplication } from '../onboarding/decision';
import { photosOf } from '../photos/photos';
import {
  candidatesFor,
  decideRecovery,
  recoveryRowOf,
} from '../recovery/recovery';
import { formatPhone } from '../sms/phoneNumbers';
import { presentReview } from './queue';

type Subject = Pick<Review, 'birthDate' | 'phone' | 'applicant' | 'candidates'>;

const refuse = refusals({
  already_decided: {
    status: 409,
    en: 'A colleague has already decided this one.',
    fr: 'Un collègue a déjà traité ce dossier.',
  },
});

async function applicantOf(reader: Reader, id: string): Promise<Subject> {
  const user = await profileOf(reader, id);
  const { planCode } = await reader.db
    .selectFrom('applications')
    .select('planCode')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return {
    birthDate: user.birthDate,
    phone: user.displayPhone,
    applicant: { ...user, plan: planCode },
    candidates: [],
  };
}

async function claimantOf(reader: Reader, id: string): Promise<Subject> {
  const claim = found((await recoveryRowOf(reader, id)).claim);
  const customers = await candidatesFor(reader, claim);
  const candidates = customers.map(async customer => ({
    ...(await profileOf(reader, customer.id)),
    photos: await photosOf(reader, customer.id),
  }));
  return {
    birthDate: claim.birthDate,
    phone: formatPhone(claim.phone),
    applicant: null,
    candidates: await Promise.all(candidates),
  };
}

export async function reviewOf(reader: Reader, id: string): Promise<Review> {
  const review = found(
    await reader.db
      .selectFrom('reviews')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst(),
  );
  const subject = await (
    review.kind === 'application' ? applicantOf : claimantOf
  )(reader, id);
  return {
    ...presentReview(review, reader.now),
    ...subject,
    photos: await photosOf(reader, id),
  };
}

/** Only one of two reviewers can take the review out of the queue. */
export async function decideReview(
  tx: Tx,
  id: string,
  decision: Decision,
): Promise<void> {
  const review = await tx.db
    .deleteFrom('reviews')
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  // One that was handed back and sent again is not the one that this reviewer read.
  const isAsRead =
    !decision.submittedAt ||
    decision.submittedAt === review?.submittedAt.toISOString();
  if (!review || !isAsRead) {
    throw refuse('already_decided');
  }
  await (review.kind === 'application' ? decideApplication : decideRecovery)(
    tx,
    id,
    decision,
  );
  tx.announce(ALL_STAFF, 'reviews');
}
