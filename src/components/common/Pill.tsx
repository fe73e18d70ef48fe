import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, type Tone } from '../../theme/tokens';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
}

export function Pill({ label, tone = 'primary' }: Props): ReactNode {
  const { text, tint } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      <Text variant="caption" style={{ color: text }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm + spacing.xs / 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
});
