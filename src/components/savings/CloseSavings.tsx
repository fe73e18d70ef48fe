import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SavingsAccount } from '@galet/contract/api';
import { useFormat } from '../../hooks/common/useFormat';
import { useSavingsClosing } from '../../hooks/savings/useSavings';
import { DetailRows } from '../common/DetailRows';
import { GuardedButton } from '../common/GuardedButton';

export function CloseSavings({
  account,
}: {
  account: SavingsAccount;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const closing = useSavingsClosing();

  return (
    <GuardedButton
      label={t('savings.close.title')}
      question={t('savings.close.title')}
      consequence={t('savings.close.message')}
      confirmLabel={t('savings.close.submit')}
      command={closing}
      request={{}}
    >
      <DetailRows
        rows={[
          {
            label: t('savings.balance'),
            value: format.money(account.balanceCents),
          },
          {
            label: t('savings.earned'),
            value: format.money(account.accruedCents),
          },
        ]}
      />
    </GuardedButton>
  );
}
