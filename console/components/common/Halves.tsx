import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../src/components/common/Layout';

/** Two blocks side by side, or one under the other where they would be cramped. */
export function Halves(props: { children: [ReactNode, ReactNode] }): ReactNode {
  const [first, second] = props.children;
  return (
    <Row gap="lg" align="flex-start" wrap>
      <Column style={styles.half}>{first}</Column>
      <Column style={styles.half}>{second}</Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
});
