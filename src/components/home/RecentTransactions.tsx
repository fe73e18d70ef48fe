import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Home } from '@galet/contract/api';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { HeroCard } from '../common/HeroCard';
import { Section } from '../common/Section';
import { placeIn, TransactionRow } from '../transactions/TransactionRow';

export function RecentTransactions({ home }: { home: Home }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { transactions, today } = home;

  if (transactions.length === 0) {
    return (
      <HeroCard
        icon={ReceiptText}
        title={t('transactions.emptyTitle')}
        message={t('transactions.emptyMessage')}
      />
    );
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
