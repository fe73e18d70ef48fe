import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PlanCode } from '@galet/contract/plans';
import { useDevice } from '../../hooks/common/useDevice';
import { radii, sizes, spacing, tierGradients } from '../../theme/tokens';
import { Mark } from '../common/Mark';
import { accentOf } from '../common/TierSurface';

export function TierTile({ plan }: { plan: PlanCode }): ReactNode {
  const { Gradient } = useDevice();
  return (
    <Gradient colors={tierGradients[plan]} style={styles.tile}>
      <Mark size={sizes.iconLarge} color={accentOf(plan)} />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  tile: { padding: spacing.sm, borderRadius: radii.md },
});
