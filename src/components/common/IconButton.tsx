import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes } from '../../theme/tokens';
import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  variant?: 'plain' | 'primary' | 'onDark';
  disabled?: boolean;
  /** Drawn over the button, such as a count. */
  children?: ReactNode;
}

export function IconButton({
  icon: Icon,
  label,
  variant = 'plain',
  children,
  ...rest
}: Props): ReactNode {
  const ink = variant === 'plain' ? colors.text : colors.onDark;
  return (
    <Touchable aria-label={label} style={styles.target} {...rest}>
      <View style={[styles.target, styles.disc, styles[variant]]}>
        <Icon color={ink} size={sizes.icon} />
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disc: { width: sizes.roundButton, height: sizes.roundButton },
  plain: { backgroundColor: colors.card, boxShadow: shadows.card },
  primary: { backgroundColor: colors.primary },
  onDark: { backgroundColor: colors.onDarkVeil },
});
