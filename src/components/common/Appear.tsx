import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, type ViewProps } from 'react-native';
import { useReducedMotion } from '../../hooks/common/useReducedMotion';
import { motion } from '../../theme/tokens';

interface Props extends ViewProps {
  /** Its place among siblings that appear one after another. */
  order?: number;
}

export function Appear({ order = 0, style, ...rest }: Props): ReactNode {
  const still = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(still ? 1 : 0));
  const [translateY] = useState(() =>
    opacity.interpolate({ inputRange: [0, 1], outputRange: [motion.rise, 0] }),
  );

  useEffect(() => {
    const entrance = Animated.timing(opacity, {
      toValue: 1,
      delay: order * motion.staggerMs,
      duration: still ? 0 : motion.calmMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    entrance.start();
    return () => entrance.stop();
  }, [opacity, order, still]);

  return (
    <Animated.View
      {...rest}
      style={[style, { opacity, transform: [{ translateY }] }]}
    />
  );
}
