import { StyleSheet } from 'react-native';
import { spacing } from './tokens';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  /** The inside of whatever scrolls. The bottom clears the bar's raised button. */
  content: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: 2 * spacing.xl,
  },
});
