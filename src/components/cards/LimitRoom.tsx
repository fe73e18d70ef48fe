import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Card } from '@galet/contract/api';
import type { LimitKind } from '@galet/contract/plans';
import { useFormat } from '../../hooks/common/useFormat';
import { useHiddenAmounts } from '../../hooks/common/useHiddenAmounts';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';
import { UsageBar } from '../common/UsageBar';

interface Props {
  card: Card;
  kind: LimitKind;
}

/** What is used of a limit, what is left, and when more comes back. */
export function LimitRoom({ card, kind }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { mask } = useHiddenAmounts();
  const { usedCents, roomCents, nextRelease } = card.usage[kind];
  const limitCents = card[`${kind}LimitCents`];
  return (
    <Column gap="sm">
      <UsageBar
        label={mask(
          t(`limits.${kind}.room`, { amount: format.euros(roomCents) }),
        )}
        usedCents={usedCents}
        totalCents={limitCents}
      />
      {roomCents < limitCents - usedCents && (
        <Text variant="small" color="secondary">
          {t('limits.shared')}
        </Text>
      )}
      {nextRelease && (
        <Text variant="small" color="secondary">
          {mask(
            t('limits.release', {
              amount: format.euros(nextRelease.amountCents),
              instant: format.instant(nextRelease.at),
            }),
          )}
        </Text>
      )}
    </Column>
  );
}
