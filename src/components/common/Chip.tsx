import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  selected?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  /** After the label. */
  icon?: LucideIcon;
}

export function Chip({
  label,
  selected,
  icon: Icon,
  ...rest
}: Props): ReactNode {
  const ink = selected ? 'onDark' : 'primary';
  return (
    <Touchable {...rest} style={styles.target}>
      <Row gap="xs" style={[styles.chip, selected && styles.selected]}>
        <Text variant="label" color={ink}>
          {label}
        </Text>
        {Icon && <Icon color={colors[ink]} size={sizes.iconSmall} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radii.xl,
  },
  chip: {
    minWidth: sizes.touch,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.avatarTint,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
