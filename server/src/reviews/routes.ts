import { wholeList } from '../db/paging';
import { REVIEWER } from '../http/access';
import { command } from '../http/command';
import { query, type Route } from '../http/route';
import { logStaffAction } from '../staff/log';
import { listReviews } from './queue';
import { decideReview, reviewOf } from './review';

export const reviewRoutes: Route[] = [
  query('GET /staff/reviews', {
    access: REVIEWER,
    run: async bank => wholeList(await listReviews(bank)),
  }),
  query('GET /staff/reviews/:id', {
    access: REVIEWER,
    async run(bank, { userId, params }) {
      const review = await reviewOf(bank, params.id);
      for (const { id } of [review, ...review.candidates]) {
        await logStaffAction(bank, userId, 'view_review', id);
      }
      return review;
    },
  }),
  command('POST /staff/reviews/:id/decision', {
    access: REVIEWER,
    async run(tx, { userId, params, body }) {
      await decideReview(tx, params.id, body);
      await logStaffAction(tx, userId, body.outcome, params.id);
    },
  }),
];
