import { useState } from 'react';
import type { Transaction, TransactionFilter } from '@galet/contract/api';
import { listTransactions } from '../../services/transactions';
import { useDebounced } from '../common/useDebounced';
import { useRemotePages, type RemotePages } from '../data/useRemote';

type Filter = Partial<
  Pick<TransactionFilter, 'q' | 'month' | 'category' | 'account'>
>;

export interface TransactionSearch {
  pages: RemotePages<Transaction>;
  filter: Filter;
  isNarrowed: boolean;
  narrow(change: Filter): void;
  clear(): void;
}

export function useTransactionSearch(initial: Filter = {}): TransactionSearch {
  const [filter, setFilter] = useState(initial);
  const q = useDebounced(filter.q?.trim() || undefined);
  return {
    pages: useRemotePages(listTransactions, { query: { ...filter, q } }),
    filter,
    isNarrowed: Boolean(q || filter.month || filter.category),
    narrow: change => setFilter(current => ({ ...current, ...change })),
    clear: () => setFilter({ account: filter.account }),
  };
}
