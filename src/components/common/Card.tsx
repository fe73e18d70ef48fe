import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, shadows, spacing } from '../../theme/tokens';
import { Column, type LayoutProps } from './Layout';

export function Card({ style, ...rest }: LayoutProps): ReactNode {
  return <Column {...rest} style={[styles.card, styles.padded, style]} />;
}

/** A card of rows, with a line between each two. */
export function RowGroup({ children, ...rest }: ViewProps): ReactNode {
  return (
    <View {...rest} style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

/** One row of a long list, as a card of its own. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.card, styles.listed]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.lg,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg },
  listed: { marginBottom: spacing.sm },
  divider: {
    height: 1,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.divider,
  },
});
