import type { RetakeReason, ReviewSummary } from '@galet/contract/api';
import type { Reader, Tx } from '../bank';
import { ALL_STAFF } from '../live/LiveBus';
import type { OnboardingTables } from '../onboarding/tables';
import type { Words } from '../text/words';
import { minutesSince } from '../time/clock';

const QUEUE_LENGTH = 200;

export const RETAKE_REASONS: Record<RetakeReason, Words> = {
  unreadable: {
    en: 'We could not read your ID. Take it again in good light, with no glare.',
    fr: 'Votre pièce d’identité est illisible. Reprenez-la sous un bon éclairage, sans reflet.',
  },
  cropped: {
    en: 'Part of your ID is cut off. Take it again with all four corners showing.',
    fr: 'Votre pièce d’identité est coupée. Reprenez-la avec les quatre coins visibles.',
  },
  expired: {
    en: 'This ID has expired. Send one that is still valid.',
    fr: 'Cette pièce d’identité a expiré. Envoyez-en une en cours de validité.',
  },
  selfie_unclear: {
    en: 'We could not see your face clearly. Take the selfie again, facing the camera.',
    fr: 'Votre visage n’est pas assez net. Reprenez le selfie, face à l’objectif.',
  },
  details_differ: {
    en: 'Your ID does not match the details you gave. Check them, then send the photos again.',
    fr: 'Votre pièce d’identité ne correspond pas à vos informations. Vérifiez-les, puis renvoyez les photos.',
  },
};

export async function queueReview(
  tx: Tx,
  review: Pick<ReviewSummary, 'id' | 'kind' | 'name'>,
): Promise<void> {
  await tx.db
    .insertInto('reviews')
    .values({ ...review, submittedAt: tx.now })
    .execute();
  tx.announce(ALL_STAFF, 'reviews');
}

export function presentReview(
  { submittedAt, ...review }: OnboardingTables['reviews'],
  now: Date,
): ReviewSummary {
  return {
    ...review,
    submittedAt: submittedAt.toISOString(),
    waitingMinutes: minutesSince(submittedAt, now),
  };
}

export async function listReviews({
  db,
  now,
}: Reader): Promise<ReviewSummary[]> {
  const rows = await db
    .selectFrom('reviews')
    .selectAll()
    .orderBy('submittedAt')
    .limit(QUEUE_LENGTH)
    .execute();
  return rows.map(row => presentReview(row, now));
}
