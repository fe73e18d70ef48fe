import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SavingsAccount } from '@galet/contract/api';
import { useFormat } from '../../hooks/common/useFormat';
import { whenDone } from '../../hooks/data/useCommand';
import { useSavingsClosing } from '../../hooks/savings/useSavings';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { DetailRows } from '../common/DetailRows';

export function CloseSavings({
  account,
}: {
  account: SavingsAccount;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const closing = useSavingsClosing();
  const [asking, setAsking] = useState(false);
  const dismiss = (): void => setAsking(false);
  return (
    <>
      <Button
        label={t('savings.close.title')}
        variant="dangerQuiet"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={t('savings.close.title')}
          message={t('savings.close.message')}
          confirmLabel={t('savings.close.submit')}
          destructive
          command={closing}
          onConfirm={() => closing.run({}).then(whenDone(dismiss))}
          onClose={dismiss}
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
        </ConfirmSheet>
      )}
    </>
  );
}
