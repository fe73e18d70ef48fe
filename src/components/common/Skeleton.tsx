import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../../hooks/common/useReducedMotion';
import { colors, motion, radii, sizes, spacing } from '../../theme/tokens';
import { Card } from './Card';
import { Column, Row } from './Layout';

export interface SkeletonProps {
  /** The heights of the blocks above the rows. */
  blocks?: readonly number[];
  rows?: number;
}

export function Skeleton({ blocks = [], rows = 4 }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const still = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const pulse = Animated.loop(
      Animated.sequence(
        [0.5, 1].map(toValue =>
          Animated.timing(opacity, {
            toValue,
            duration: motion.pulseMs,
            useNativeDriver: true,
          }),
        ),
      ),
    );
    if (!still) {
      pulse.start();
    }
    return () => pulse.stop();
  }, [opacity, still]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, { opacity }]}
    >
      {blocks.map((height, index) => (
        <View key={index} style={[styles.bone, { height }]} />
      ))}
      {rows > 0 && (
        <Card gap="xl">
          {Array.from({ length: rows }, (_, index) => (
            <Row key={index}>
              <View style={[styles.bone, styles.tile]} />
              <Column gap="sm" fill>
                <View style={[styles.bone, styles.title]} />
                <View style={[styles.bone, styles.caption]} />
              </Column>
            </Row>
          ))}
        </Card>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
  bone: { borderRadius: radii.lg, backgroundColor: colors.border },
  tile: { width: sizes.tile, height: sizes.tile, borderRadius: radii.md },
  title: { width: '70%', height: spacing.md },
  caption: { width: '40%', height: spacing.sm },
});
