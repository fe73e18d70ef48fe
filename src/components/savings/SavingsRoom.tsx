import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SavingsAccount } from '@galet/contract/api';
import { TERMS } from '@galet/contract/terms';
import { useFormat } from '../../hooks/common/useFormat';
import { useHiddenAmounts } from '../../hooks/common/useHiddenAmounts';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { UsageBar } from '../common/UsageBar';

export function SavingsRoom({
  account,
}: {
  account: SavingsAccount;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { mask } = useHiddenAmounts();
  const { balanceCents, roomCents } = account;
  return (
    <Card gap="sm">
      <UsageBar
        label={t('savings.cap')}
        usedCents={balanceCents}
        totalCents={TERMS.savingsCapCents}
        tone="teal"
      />
      <Text variant="small" color="secondary">
        {roomCents > 0
          ? mask(t('savings.room', { amount: format.euros(roomCents) }))
          : t('savings.full')}
      </Text>
    </Card>
  );
}
