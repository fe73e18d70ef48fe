import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, type Tone } from '../../theme/tokens';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';

export function LegendKey({
  tone,
  label,
}: {
  tone: Tone;
  label: string;
}): ReactNode {
  return (
    <Row gap="xs">
      <View style={[styles.dot, { backgroundColor: tones[tone].fill }]} />
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
});
