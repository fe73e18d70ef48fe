import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Payee } from '@galet/contract/api';
import { TERMS } from '@galet/contract/terms';
import { useFormat } from '../../hooks/common/useFormat';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { UsageBar } from '../common/UsageBar';

export function PayeeCap({
  cap,
}: {
  cap: NonNullable<Payee['cap']>;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <UsageBar
        label={t('payees.new')}
        usedCents={TERMS.newPayeeCapCents - cap.leftCents}
        totalCents={TERMS.newPayeeCapCents}
      />
      <Text variant="small" color="secondary">
        {t('payees.capUntil', { until: format.instant(cap.until) })}
      </Text>
    </Card>
  );
}
