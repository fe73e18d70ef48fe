import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from '../../hooks/common/useReducedMotion';
import { motion } from '../../theme/tokens';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** The base of every control: a button, unless told otherwise, that shows its press. */
export function Touchable({ style, onPress, ...rest }: Props): ReactNode {
  const still = useReducedMotion();
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={() => onPress()}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressed && !still && styles.sunk,
        rest.disabled && !rest['aria-busy'] && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8 },
  sunk: { transform: [{ scale: motion.pressScale }] },
  disabled: { opacity: 0.45 },
});
