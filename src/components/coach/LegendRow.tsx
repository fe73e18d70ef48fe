import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CategorySpend } from '@galet/contract/api';
import { shareOf } from '@galet/contract/money';
import { useFormat } from '../../hooks/common/useFormat';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { CATEGORY_LOOKS } from '../../theme/categories';
import { colors, sizes, spacing } from '../../theme/tokens';
import { IconTile } from '../common/IconTile';
import { Column, Row } from '../common/Layout';
import { Money } from '../common/Money';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { LegendKey } from './LegendKey';

interface Props {
  month: string;
  spend: CategorySpend;
  totalCents: number;
}

export function LegendRow({ month, spend, totalCents }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { category, spentCents } = spend;
  const look = CATEGORY_LOOKS[category];

  function share(): string {
    const percent = shareOf(100, spentCents, totalCents);
    return percent > 0
      ? format.percent(percent * 100)
      : `< ${format.percent(100)}`;
  }

  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate('Transactions', { month, category })}
    >
      <IconTile {...look} />
      <Row gap="none" justify="space-between" fill wrap>
        <Column gap="none">
          <Text variant="strong">{t(`categories.${category}`)}</Text>
          <LegendKey
            tone={look.tone}
            label={spentCents > 0 ? share() : t('coach.refunded')}
          />
        </Column>
        <Row gap="xs">
          <Money cents={spentCents} />
          <ChevronRight color={colors.outline} size={sizes.iconSmall} />
        </Row>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
