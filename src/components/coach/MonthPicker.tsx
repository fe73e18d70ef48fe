import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MonthChoice } from '../../hooks/coach/useCoach';
import { useFormat } from '../../hooks/common/useFormat';
import { colors, sizes, spacing } from '../../theme/tokens';
import { capitalize } from '../../utils/format';
import { ChoiceSheet } from '../common/ChoiceSheet';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export function MonthPicker({ months, month, choose }: MonthChoice): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [listing, setListing] = useState(false);
  if (!month) {
    return null;
  }
  const earlier = months[months.indexOf(month) + 1];
  const later = months[months.indexOf(month) - 1];
  const name = capitalize(format.month(month));
  return (
    <Row gap="none">
      <Touchable
        aria-label={`${t('coach.month')}, ${name}`}
        style={styles.name}
        onPress={() => setListing(true)}
      >
        <Text variant="section">{name}</Text>
        <ChevronDown color={colors.secondary} size={sizes.icon} />
      </Touchable>
      <IconButton
        icon={ChevronLeft}
        label={t('coach.earlier')}
        disabled={!earlier}
        onPress={() => choose(earlier)}
      />
      <IconButton
        icon={ChevronRight}
        label={t('coach.later')}
        disabled={!later}
        onPress={() => choose(later)}
      />
      {listing && (
        <ChoiceSheet
          label={t('coach.month')}
          choices={months.map(value => ({
            value,
            label: capitalize(format.month(value)),
          }))}
          value={month}
          onChange={choose}
          onClose={() => setListing(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  name: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touch,
    paddingLeft: spacing.xs,
  },
});
