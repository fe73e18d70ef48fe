import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SavingsAccount } from '@galet/contract/api';
import { useFormat } from '../../hooks/common/useFormat';
import { Column, Row } from '../common/Layout';
import { Money } from '../common/Money';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';
import { accentOf, TierSurface } from '../common/TierSurface';

export function SavingsBalance({
  account,
}: {
  account: SavingsAccount;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <TierSurface plan={account.planCode}>
      <Column gap="xs">
        <Row gap="xs" justify="space-between" wrap>
          <Text variant="strong" color={accentOf(account.planCode)}>
            {t('savings.balance')}
          </Text>
          <Pill
            tone="teal"
            label={t('savings.rate', { rate: format.percent(account.rateBps) })}
          />
        </Row>
        <Money
          cents={account.balanceCents}
          variant="balance"
          color="onDark"

          testID="savings-balance"
        />
      </Column>
      <Column gap="none">
        <Row gap="xs" accessible wrap>
          <Text color="onDark">{t('savings.earned')}</Text>
          <Money cents={account.accruedCents} signed color="onDark" />
        </Row>
        <Text variant="caption" color="onDark">
          {t('savings.interestPaid')}
        </Text>
      </Column>
    </TierSurface>
  );
}
