import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Transfer } from '@galet/contract/api';
import { useOffline } from '../../hooks/data/useOffline';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { sizes, spacing } from '../../theme/tokens';
import {
  changesOpenTo,
  stageOf,
  type ScheduleChange,
} from '../../utils/transfers';
import { AmountRow } from '../common/AmountRow';
import { Chip } from '../common/Chip';
import { Row } from '../common/Layout';
import { ScheduleChangeSheet } from './ScheduleChangeSheet';
import { STAGE_LOOKS } from './TransferHero';

export function UpcomingTransfer({
  transfer,
}: {
  transfer: Transfer;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const offline = useOffline();
  const [asked, setAsked] = useState<ScheduleChange | null>(null);
  const { id, payeeName, recurrence, label } = transfer;
  const rhythm = t(`transfer.recurrence.${recurrence}`);
  return (
    <>
      <AmountRow
        {...STAGE_LOOKS[stageOf(transfer)]}
        title={payeeName}
        caption={label ? `${rhythm} · ${label}` : rhythm}
        cents={transfer.amountCents}
        onPress={() => navigation.navigate('TransferDetail', { id })}
      />
      <Row gap="sm" rowGap="none" wrap style={styles.changes}>
        {changesOpenTo(transfer).map(change => (
          <Chip
            key={change}
            label={t(`transfer.${change}.short`)}
            aria-label={`${t(`transfer.${change}.short`)}, ${payeeName}`}
            disabled={offline}
            onPress={() => setAsked(change)}
          />
        ))}
      </Row>
      {asked && (
        <ScheduleChangeSheet
          transfer={transfer}
          change={asked}
          onClose={() => setAsked(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  changes: {
    marginTop: -spacing.sm,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.lg + sizes.tile + spacing.md,
  },
});
