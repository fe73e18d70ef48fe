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

/** The customers in the shared queue, and the agent's own who have written since the last reply. */
function useAwaitedAnswers(hasDesk: boolean): number {
  const mine = useRemote(
    listThreads,
    hasDesk ? { query: { queue: 'mine' } } : null,
  ).data;
  const own = mine?.items.filter(line => line.waitingMinutes !== null) ?? [];
  return (mine?.counts.waiting ?? 0) + own.length;
}

export function useSections(role: StaffRole): Sections {
  const names: readonly SectionName[] = BY_ROLE[role];
  const asked = useAddress().get('section');
  const desk = useAwaitedAnswers(names.includes('desk'));
  const reviews = useRemote(listReviews, names.includes('reviews') ? {} : null);
  return {
    names,
    current: names.find(name => name === asked) ?? BY_ROLE[role][0],
    waiting: {
      desk,
      reviews: reviews.data?.items.length,
    },
    open: name => location.assign(`#section=${name}`),
  };
}
