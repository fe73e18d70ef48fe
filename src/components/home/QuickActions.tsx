import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Text } from '../common/Text';
import { useLargeText } from '../common/TextSize';
import { Touchable } from '../common/Touchable';
import { SHORTCUTS } from '../frame/shortcuts';

const ACTIONS = ['Transfer', 'Cards', 'Savings', 'Assistant'] as const;

export function QuickActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const inPairs = useLargeText();
  return (
    <Card gap="xs" style={styles.card}>
      {ACTIONS.map(name => (
        <Touchable
          key={name}
          style={[styles.action, inPairs && styles.paired]}
          onPress={() => navigation.navigate(name)}
        >
          <IconTile {...SHORTCUTS[name]} large />
          <Text variant="label">{t(`shortcuts.${name}`)}</Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.md },
  action: { flexGrow: 1, alignItems: 'center', gap: spacing.xs },
  paired: { flexBasis: '45%', paddingVertical: spacing.xs },
});
