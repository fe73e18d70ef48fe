import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../../theme/tokens';

const CONTACTS = 'M0 10h13M0 20h13M27 10h13M27 20h13M13 0v30M27 0v30M13 15h14';

export function ContactChip(): ReactNode {
  return (
    <Svg aria-hidden width={40} height={30}>
      <Rect width={40} height={30} rx={6} fill={colors.gold} />
      <Path d={CONTACTS} stroke={colors.onDarkVeil} />
    </Svg>
  );
}
