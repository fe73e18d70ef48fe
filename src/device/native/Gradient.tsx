import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../Device';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** The gradient is a backdrop: under the New Architecture it misplaces its own padding and children. */
export function Gradient({
  colors,
  style,
  children,
}: GradientProps): ReactNode {
  return (
    <View style={[styles.clipped, style]}>
      <LinearGradient
        colors={[...colors]}
        start={TOP_LEFT}
        end={BOTTOM_RIGHT}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ clipped: { overflow: 'hidden' } });
