import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/common/useFormat';
import { spacing } from '../../theme/tokens';
import { shiftDay } from '../../utils/days';
import { capitalize } from '../../utils/format';
import { Text } from './Text';

interface Props {
  day: string;
  today: string | undefined;
}

export function DayHeading({ day, today }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  function name(): string {
    if (day === today) {
      return t('common.today');
    }
    if (shiftDay(day, 1) === today) {
      return t('common.yesterday');
    }
    const isThisYear = today?.startsWith(day.slice(0, 4));
    return capitalize(format.day(day, isThisYear ? 'weekday' : 'long'));
  }
  return (
    <Text variant="label" color="secondary" heading={2} style={styles.day}>
      {name()}
    </Text>
  );
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
});
