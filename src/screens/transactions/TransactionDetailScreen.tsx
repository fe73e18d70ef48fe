import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RemoteView } from '../../components/common/RemoteView';
import { Screen } from '../../components/common/Screen';
import { FailureNotice } from '../../components/transactions/FailureNotice';
import { TransactionActions } from '../../components/transactions/TransactionActions';
import { TransactionFacts } from '../../components/transactions/TransactionFacts';
import { TransactionHero } from '../../components/transactions/TransactionHero';
import { useTransaction } from '../../hooks/transactions/useTransaction';
import type { ScreenProps } from '../../navigation/types';

export function TransactionDetailScreen({
  route,
}: ScreenProps<'TransactionDetail'>): ReactNode {
  const { t } = useTranslation();
  const remote = useTransaction(route.params.id);
  return (
    <Screen title={t('transaction.title')} remote={remote}>
      <RemoteView remote={remote} skeleton={{ blocks: [220] }}>
        {transaction => (
          <>
            <TransactionHero transaction={transaction} />
            {transaction.failure && (
              <FailureNotice failure={transaction.failure} />
            )}
            <TransactionFacts transaction={transaction} />
            <TransactionActions transaction={transaction} />
          </>
        )}
      </RemoteView>
    </Screen>
  );
}
