import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, tones, type Tone } from '../../theme/tokens';
import { useLargeText } from './TextSize';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  large?: boolean;
}

/** In a row, it leaves its room to large text. */
export function IconTile({
  icon: Icon,
  tone = 'primary',
  large,
}: Props): ReactNode {
  const { text, tint } = tones[tone];
  if (useLargeText() && !large) {
    return null;
  }
  return (
    <View
      style={[styles.tile, large && styles.large, { backgroundColor: tint }]}
    >
      <Icon color={text} size={large ? sizes.iconLarge : sizes.icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  large: {
    width: sizes.raisedButton,
    height: sizes.raisedButton,
    borderRadius: radii.lg,
  },
});
