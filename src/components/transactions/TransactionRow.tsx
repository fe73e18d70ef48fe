import Ban from 'lucide-react-native/icons/ban';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Transaction } from '@galet/contract/api';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { CATEGORY_LOOKS } from '../../theme/categories';
import { colors, radii, spacing } from '../../theme/tokens';
import { totalCentsOf } from '../../utils/transactions';
import { DayHeading } from '../common/DayHeading';
import { IconTile } from '../common/IconTile';
import { Column } from '../common/Layout';
import { Money } from '../common/Money';
import { Text } from '../common/Text';
import { useLargeText } from '../common/TextSize';
import { TitleLine } from '../common/TitleLine';
import { Touchable } from '../common/Touchable';

/** Where a row stands in its day, whose rows are drawn as one card. */
interface Place {
  opensDay: boolean;
  closesDay: boolean;
}

interface Props extends Place {
  transaction: Transaction;
  today: string | undefined;
}

const FAILED_LOOK = { icon: Ban, tone: 'neutral' } as const;

export function placeIn(list: Transaction[], index: number): Place {
  const day = list[index]?.day;
  return {
    opensDay: list[index - 1]?.day !== day,
    closesDay: list[index + 1]?.day !== day,
  };
}

function Caption({ transaction }: Pick<Props, 'transaction'>): ReactNode {
  const { t } = useTranslation();
  const { failure, status, label, category } = transaction;
  const isPending = status === 'pending';
  const usual = isPending
    ? t('transactions.status.pending')
    : label || t(`categories.${category}`);
  const lines = useLargeText() ? undefined : 2;
  const usualColor = isPending ? 'warning' : 'secondary';
  return (
    <Text
      variant="small"
      color={failure ? 'danger' : usualColor}
      numberOfLines={lines}
    >
      {failure?.title ?? usual}
    </Text>
  );
}

export const TransactionRow = memo(function DatedRow({
  transaction,
  today,
  opensDay,
  closesDay,
}: Props): ReactNode {
  const navigation = useAppNavigation();
  const { id, status, category } = transaction;
  const failed = status === 'failed';
  return (
    <>
      {opensDay && <DayHeading day={transaction.day} today={today} />}
      <View
        style={[styles.card, opensDay && styles.top, closesDay && styles.end]}
      >
        <Touchable
          style={styles.row}
          onPress={() => navigation.navigate('TransactionDetail', { id })}
        >
          <IconTile {...(failed ? FAILED_LOOK : CATEGORY_LOOKS[category])} />
          <Column gap="none" fill>
            <TitleLine title={transaction.merchant}>
              <Money cents={totalCentsOf(transaction)} signed voided={failed} />
            </TitleLine>
            <Caption transaction={transaction} />
          </Column>
        </Touchable>
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card },
  top: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  end: {
    marginBottom: spacing.lg,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
