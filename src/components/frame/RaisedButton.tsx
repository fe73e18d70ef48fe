import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../theme/tokens';
import { Touchable } from '../common/Touchable';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}

export function RaisedButton({ icon: Icon, label, onPress }: Props): ReactNode {
  return (
    <Touchable aria-label={label} style={styles.button} onPress={onPress}>
      <Icon color={colors.onDark} size={sizes.iconLarge} strokeWidth={2.5} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    bottom: spacing.xl,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.raisedButton,
    height: sizes.raisedButton,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 0 0 ${spacing.xs}px ${colors.card}, ${shadows.raised}`,
  },
});
