import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroCard } from '../common/HeroCard';

export function NoTransactions(): ReactNode {
  const { t } = useTranslation();
  return (
    <HeroCard
      icon={ReceiptText}
      title={t('transactions.emptyTitle')}
      message={t('transactions.emptyMessage')}
    />
  );
}
