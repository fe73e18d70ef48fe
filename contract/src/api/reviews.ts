import { z } from 'zod';
import {
  ById,
  Day,
  Id,
  Instant,
  listOf,
  Tier,
  type RouteTable,
} from './common';
import { User } from './profile';

export const ReviewSummary = z.object({
  id: Id,
  kind: z.enum(['application', 'recovery']),
  name: z.string(),
  submittedAt: Instant,
  waitingMinutes: z.int(),
});
export type ReviewSummary = z.infer<typeof ReviewSummary>;

export const Photo = z.object({ id: Id, kind: z.enum(['idPhoto', 'selfie']) });
export type Photo = z.infer<typeof Photo>;

export const Review = ReviewSummary.extend({
  birthDate: Day,
  phone: z.string(),
  photos: z.array(Photo),
  /** Set on an application. */
  applicant: User.extend({ plan: Tier }).nullable(),
  /** For a recovery: the customers with that name and birth date, and the photos on file. */
  candidates: z.array(User.extend({ photos: z.array(Photo) })),
});
export type Review = z.infer<typeof Review>;

export const RetakeReason = z.enum([
  'unreadable',
  'cropped',
  'expired',
  'selfie_unclear',
  'details_differ',
]);
export type RetakeReason = z.infer<typeof RetakeReason>;

/** Naming the review's `submittedAt` refuses the decision if it has since been sent again. */
const AsRead = z.object({ submittedAt: Instant.optional() });

export const Decision = z.discriminatedUnion('outcome', [
  /** A recovery names the candidate that it gives access to. */
  AsRead.extend({ outcome: z.literal('approve'), customerId: Id.optional() }),
  AsRead.extend({ outcome: z.literal('ask_again'), reason: RetakeReason }),
  AsRead.extend({ outcome: z.literal('refuse') }),
]);
export type Decision = z.infer<typeof Decision>;

export const reviewRoutes = {
  'GET /staff/reviews': {
    summary: 'Identities to review, longest wait first',
    response: listOf(ReviewSummary),
  },
  'GET /staff/reviews/:id': {
    summary: 'One identity to review',
    params: ById,
    response: Review,
  },
  'POST /staff/reviews/:id/decision': {
    summary: 'Decide, once',
    params: ById,
    body: Decision,
  },
  'GET /staff/photos/:id': {
    summary: 'An ID photo or a selfie',
    params: ById,
    produces: ['image/jpeg'],
  },
} as const satisfies RouteTable;
