import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { HeroCard } from '../../components/common/HeroCard';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { NoTransactions } from '../../components/transactions/NoTransactions';
import { TransactionFilters } from '../../components/transactions/TransactionFilters';
import {
  placeIn,
  TransactionRow,
} from '../../components/transactions/TransactionRow';
import { useHome } from '../../hooks/home/useHome';
import { useTransactionSearch } from '../../hooks/transactions/useTransactionSearch';
import type { ScreenProps } from '../../navigation/types';

export function TransactionsScreen({
  route,
}: ScreenProps<'Transactions'>): ReactNode {
  const { t } = useTranslation();
  const today = useHome().data?.today;
  const search = useTransactionSearch(route.params);
  const { pages, filter } = search;
  const rows = pages.data ?? [];

  return (
    <Screen
      title={t(
        filter.account === 'savings'
          ? 'transactions.savingsTitle'
          : 'transactions.title',
      )}
      header={<TransactionFilters search={search} />}
      remote={pages}
      scroll={false}
    >
      <PagedList
        pages={pages}
        keyExtractor={({ id }) => id}
        getItemType={(_, index) =>
          placeIn(rows, index).opensDay ? 'withHeading' : 'plain'
        }
        renderItem={({ item, index }) => (
          <TransactionRow
            transaction={item}
            today={today}
            {...placeIn(rows, index)}
          />
        )}
        empty={
          search.isNarrowed ? (
            <HeroCard
              icon={SearchX}
              tone="neutral"
              title={t('transactions.noMatchTitle')}
              message={t('transactions.noMatchMessage')}
            >
              <Button
                label={t('transactions.clear')}
                variant="secondary"
                onPress={search.clear}
              />
            </HeroCard>
          ) : (
            <NoTransactions />
          )
        }
      />
    </Screen>
  );
}
