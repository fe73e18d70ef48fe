import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { PlanCode } from '@galet/contract/plans';
import { useDevice } from '../../hooks/common/useDevice';
import {
  radii,
  shadows,
  spacing,
  tierGradients,
  type ColorName,
} from '../../theme/tokens';
import { Mark } from './Mark';

interface Props {
  plan: PlanCode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const WATERMARK_SIZE = 150;

export function accentOf(plan: PlanCode): ColorName {
  return plan === 'top' ? 'gold' : 'onDark';
}

/** A card in a tier's gradient, with the pebbles as a watermark. */
export function TierSurface({ plan, style, children }: Props): ReactNode {
  const { Gradient } = useDevice();
  const gradient = tierGradients[plan];
  return (
    <View style={[styles.surface, { backgroundColor: gradient[1] }, style]}>
      <Gradient
        colors={gradient}
        style={[StyleSheet.absoluteFill, styles.ground]}
      >
        <View style={styles.watermark}>
          <Mark size={WATERMARK_SIZE} color={accentOf(plan)} />
        </View>
      </Gradient>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.xl,
    boxShadow: shadows.raised,
  },
  ground: { borderRadius: radii.xl, overflow: 'hidden' },
  watermark: {
    position: 'absolute',
    right: -spacing.xl,
    bottom: -spacing.xl,
    opacity: 0.08,
  },
});
