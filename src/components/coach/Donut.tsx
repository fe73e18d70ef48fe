import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { CategorySpend } from '@galet/contract/api';
import { sumOf } from '@galet/contract/money';
import { CATEGORY_LOOKS } from '../../theme/categories';
import { colors, tones } from '../../theme/tokens';
import { Column } from '../common/Layout';

interface Props {
  slices: CategorySpend[];
  /** Drawn in the hole. */
  children: ReactNode;
}

const SIZE = 188;
const RING = 22;
const GAP = 2;
const CENTRE = SIZE / 2;
const RADIUS = (SIZE - RING) / 2;
const LENGTH = 2 * Math.PI * RADIUS;
const RING_PROPS = {
  cx: CENTRE,
  cy: CENTRE,
  r: RADIUS,
  strokeWidth: RING,
  fill: 'none',
};

export function Donut({ slices, children }: Props): ReactNode {
  const lengthOf = (some: CategorySpend[]): number =>
    (LENGTH * sumOf(some, slice => slice.spentCents)) /
    sumOf(slices, slice => slice.spentCents);
  const gap = slices.length > 1 ? GAP : 0;
  return (
    <Column
      gap="none"
      align="center"
      justify="center"
      accessible
      style={styles.donut}
    >
      <View aria-hidden style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          {slices.length === 0 && (
            <Circle {...RING_PROPS} stroke={colors.divider} />
          )}
          {slices.map((slice, index) => (
            <Circle
              key={slice.category}
              {...RING_PROPS}
              stroke={tones[CATEGORY_LOOKS[slice.category].tone].fill}
              strokeDasharray={[Math.max(lengthOf([slice]) - gap, 0), LENGTH]}
              strokeDashoffset={-lengthOf(slices.slice(0, index))}
            />
          ))}
        </Svg>
      </View>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  donut: { minHeight: SIZE },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
