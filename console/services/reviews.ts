import { defineMutation, defineQuery } from '../../src/services/define';
import { defineLoggedQuery } from './loggedQuery';

export const listReviews = defineQuery('GET /staff/reviews', ['reviews']);
export const getReview = defineLoggedQuery('GET /staff/reviews/:id');
export const getPhoto = defineMutation('GET /staff/photos/:id');
export const decideReview = defineMutation('POST /staff/reviews/:id/decision', [
  'reviews',
]);
