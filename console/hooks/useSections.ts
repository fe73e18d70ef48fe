import type { StaffRole } from '@galet/contract/api';
import { useRemote } from '../../src/hooks/data/useRemote';
import { listThreads } from '../services/desk';
import { listReviews } from '../services/reviews';
import { useAddress } from './useAddress';

const BY_ROLE = {
  agent: ['desk'],
  reviewer: ['reviews'],
  supervisor: ['desk', 'reviews', 'team', 'log', 'closures', 'reconciliation'],
} as const;

export type SectionName = (typeof BY_ROLE)['supervisor'][number];

export interface Sections {
  names: readonly SectionName[];
  current: SectionName;
  /** How many customers wait in each queue. */
  waiting: Partial<Record<SectionName, number>>;
  open(name: SectionName): void;
}

export function useSections(role: StaffRole): Sections {
  const names: readonly SectionName[] = BY_ROLE[role];
  const asked = useAddress().get('section');
  const threads = useRemote(
    listThreads,
    names.includes('desk') ? { query: { queue: 'waiting' } } : null,
  );
  const reviews = useRemote(listReviews, names.includes('reviews') ? {} : null);
  return {
    names,
    current: names.find(name => name === asked) ?? BY_ROLE[role][0],
    waiting: {
      desk: threads.data?.counts.waiting,
      reviews: reviews.data?.items.length,
    },
    open: name => location.assign(`#section=${name}`),
  };
}
