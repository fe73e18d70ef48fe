import type { List, Review, ReviewSummary } from '@galet/contract/api';
import { useCommand, type Command } from '../../src/hooks/data/useCommand';
import { useRemote, type Remote } from '../../src/hooks/data/useRemote';
import { decideReview, getReview, listReviews } from '../services/reviews';

export function useReviewQueue(): Remote<List<ReviewSummary>> {
  return useRemote(listReviews, {});
}

export function useIdentityReview(id: string): Remote<Review> {
  return useRemote(getReview, { params: { id } });
}

export function useDecision(
  success: string,
): Command<'POST /staff/reviews/:id/decision'> {
  return useCommand(decideReview, { success });
}
