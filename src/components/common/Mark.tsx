import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { MARK_PATHS, MARK_SIZE } from '@galet/contract/mark';
import { colors, type ColorName } from '../../theme/tokens';

interface Props {
  size: number;
  color?: ColorName;
}

export function Mark({ size, color = 'primary' }: Props): ReactNode {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`}
    >
      {MARK_PATHS.map(path => (
        <Path key={path} d={path} fill={colors[color]} />
      ))}
    </Svg>
  );
}
