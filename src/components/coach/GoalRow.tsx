import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { BudgetGoal } from '@galet/contract/api';
import { useFormat } from '../../hooks/common/useFormat';
import { useHiddenAmounts } from '../../hooks/common/useHiddenAmounts';
import { useHome } from '../../hooks/home/useHome';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { CATEGORY_LOOKS } from '../../theme/categories';
import { spacing } from '../../theme/tokens';
import { standingOf } from '../../utils/coach';
import { IconTile } from '../common/IconTile';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { UsageBar } from '../common/UsageBar';

const STANDING_COLORS = {
  left: 'secondary',
  toGo: 'secondary',
  over: 'danger',
  behind: 'warning',
  late: 'warning',
  reached: 'success',
} as const;

export const ALL_SPENDING_LOOK = { icon: Wallet, tone: 'primary' } as const;

export function GoalRow({ goal }: { goal: BudgetGoal }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { mask } = useHiddenAmounts();
  const navigation = useAppNavigation();
  const { state, cents } = standingOf(goal, useHome().data?.today);
  const isCap = goal.kind === 'spend_cap';
  const category = isCap ? goal.category : 'savings';

  function name(): string {
    if (isCap) {
      return category ? t(`categories.${category}`) : t('goals.allSpending');
    }
    return goal.targetDate
      ? t('goals.by', { day: format.day(goal.targetDate, 'medium') })
      : t('goals.everyMonth');
  }

  return (
    <Touchable onPress={() => navigation.navigate('Goal', goal)}>
      <Row style={styles.row}>
        <IconTile
          {...(category ? CATEGORY_LOOKS[category] : ALL_SPENDING_LOOK)}
        />
        <Column gap="sm" fill>
          <UsageBar
            label={name()}
            usedCents={goal.progressCents}
            totalCents={goal.amountCents}
            tone={isCap ? undefined : 'teal'}
          />
          <Text variant="small" color={STANDING_COLORS[state]}>
            {mask(
              t(`goals.standing.${state}`, { amount: format.euros(cents) }),
            )}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.lg } });
