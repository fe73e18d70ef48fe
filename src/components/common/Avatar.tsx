import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../theme/tokens';
import { Text } from './Text';
import { useLargeText } from './TextSize';

interface Props {
  name: string;
  large?: boolean;
}

function initialsOf(name: string): string {
  const [first = '', ...others] = name.trim().split(/\s+/);
  return [first, others.at(-1) ?? '']
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, large }: Props): ReactNode {
  const size = large ? sizes.avatar : sizes.tile;
  if (useLargeText() && !large) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Text
        variant={large ? 'greeting' : 'strong'}
        color="primary"
        allowFontScaling={false}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.avatarTint,
  },
});
