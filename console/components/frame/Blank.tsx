import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  HeroCard,
  type HeroCardProps,
} from '../../../src/components/common/HeroCard';
import { Column } from '../../../src/components/common/Layout';
import { spacing } from '../../../src/theme/tokens';

/** Stands in the middle of the room that a pane would take. */
export function Middle({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column fill align="center" justify="center" style={styles.room}>
      <Column style={styles.middle}>{children}</Column>
    </Column>
  );
}

export function Blank(props: HeroCardProps): ReactNode {
  return (
    <Middle>
      <HeroCard {...props} />
    </Middle>
  );
}

const styles = StyleSheet.create({
  room: { padding: spacing.gutter },
  middle: { width: '100%', maxWidth: 400 },
});
