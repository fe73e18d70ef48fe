import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  colors,
  radii,
  sizes,
  spacing,
  tones,
  type ColorName,
} from '../../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'quiet' | 'danger' | 'dangerQuiet';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: Variant;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  /** As wide as its label, for use inside a row or a card. */
  compact?: boolean;
  /** When the label alone does not say what it acts on. */
  accessibilityLabel?: string;
}

const LOOKS: Record<Variant, { ground: string; ink: ColorName }> = {
  primary: { ground: colors.primary, ink: 'onDark' },
  secondary: { ground: colors.avatarTint, ink: 'primary' },
  quiet: { ground: colors.clear, ink: 'primary' },
  danger: { ground: tones.danger.fill, ink: 'onDark' },
  dangerQuiet: { ground: colors.clear, ink: 'danger' },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  busy = false,
  disabled,
  compact,
  accessibilityLabel = label,
}: ButtonProps): ReactNode {
  const { ground, ink } = LOOKS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[
        styles.button,
        compact && styles.compact,
        { backgroundColor: ground },
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {Icon && !busy && <Icon color={colors[ink]} size={sizes.icon} />}
      <Text variant="button" color={ink} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  compact: { alignSelf: 'flex-start', minHeight: sizes.touch },
});
