import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useColumns } from '../../hooks/useColumns';

/** A page's panes: side by side, or one under the other in a narrow window. */
export function Panes({ children }: { children: ReactNode }): ReactNode {
  const isStacked = useColumns() === 1;
  return (
    <ScrollView contentContainerStyle={!isStacked && styles.sideBySide}>
      {children}
    </ScrollView>
  );
}

interface QueueProps {
  queue: ReactNode;
  /** Stands beside the queue while nothing is open. */
  blank: ReactNode;
  /** The panes of the open item, if any. */
  children: ReactNode;
}

/** Short of room, a queue gives way to the item that is open. */
export function QueueAndItem({
  queue,
  blank,
  children,
}: QueueProps): ReactNode {
  const columns = useColumns();
  return (
    <>
      {(!children || columns === 3) && queue}
      {children || (columns > 1 && blank)}
    </>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flex: 1, flexDirection: 'row' },
});
