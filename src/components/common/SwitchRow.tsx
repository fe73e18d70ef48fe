import { useEffect, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../../hooks/common/useReducedMotion';
import { colors, motion, radii, sizes } from '../../theme/tokens';
import { ListRow, type ListRowProps } from './ListRow';

interface Props extends Pick<
  ListRowProps,
  'title' | 'caption' | 'icon' | 'tone' | 'busy' | 'disabled'
> {
  value: boolean;
  onChange(value: boolean): void;
}

const KNOB = 22;
const RIM = 3;
const TRAVEL = sizes.input - KNOB - 2 * RIM;

function Track({ on }: { on: boolean }): ReactNode {
  const still = useReducedMotion();
  const toValue = on ? TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(toValue));
  useEffect(() => {
    Animated.timing(translateX, {
      toValue,
      duration: still ? 0 : motion.quickMs,
      useNativeDriver: true,
    }).start();
  }, [still, toValue, translateX]);

  return (
    <View style={[styles.track, on && styles.on]}>
      <Animated.View style={[styles.knob, { transform: [{ translateX }] }]} />
    </View>
  );
}

/** The whole row is the switch, so a thumb cannot miss it. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactNode {
  return (
    <ListRow
      {...row}
      role="switch"
      checked={value}
      trailing={<Track on={value} />}
      onPress={() => onChange(!value)}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: sizes.input,
    padding: RIM,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  on: { backgroundColor: colors.primary },
  knob: {
    width: KNOB,
    height: KNOB,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
