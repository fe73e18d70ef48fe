import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Home } from '@galet/contract/api';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { Section } from '../common/Section';
import { NoTransactions } from '../transactions/NoTransactions';
import { placeIn, TransactionRow } from '../transactions/TransactionRow';

export function RecentTransactions({ home }: { home: Home }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { transactions, today } = home;

  if (transactions.length === 0) {
    return <NoTransactions />;
  }
  return (
    <Section
      title={t('transactions.title')}
      action={{
        label: t('common.seeAll'),
        onPress: () => navigation.navigate('Transactions'),
      }}
    >
      <View>
        {transactions.map((transaction, index) => (
          <TransactionRow
            key={transaction.id}
            transaction={transaction}
            today={today}
            {...placeIn(transactions, index)}
          />
        ))}
      </View>
    </Section>
  );
}
