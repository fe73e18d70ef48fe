import type { ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { layout } from '../../theme/layout';
import { spacing, type Space } from '../../theme/tokens';

export interface LayoutProps extends ViewProps {
  gap?: Space;
  /** Between the lines of a row that wraps. By default, the same. */
  rowGap?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  fill?: boolean;
}

export function Column({
  gap = 'md',
  rowGap = gap,
  align,
  justify,
  fill,
  style,
  ...rest
}: LayoutProps): ReactNode {
  return (
    <View
      {...rest}
      style={[
        {
          columnGap: spacing[gap],
          rowGap: spacing[rowGap],
          alignItems: align,
          justifyContent: justify,
        },
        fill && layout.fill,
        style,
      ]}
    />
  );
}

export function Row({
  align = 'center',
  wrap,
  style,
  ...rest
}: LayoutProps & { wrap?: boolean }): ReactNode {
  return (
    <Column
      {...rest}
      align={align}
      style={[styles.row, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
