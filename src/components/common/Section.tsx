import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { RowGroup } from './Card';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  action?: { label: string; onPress(): void };
  children: ReactNode;
}

export function Section({ title, action, children }: Props): ReactNode {
  return (
    <Column gap="sm">
      <Row style={styles.header}>
        <Text variant="heading" heading={2} fill>
          {title}
        </Text>
        {action && (
          <Touchable style={styles.action} onPress={action.onPress}>
            <Text variant="strong" color="primary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
      {children}
    </Column>
  );
}

/** A section that holds one card of rows. */
export function RowSection({ children, ...section }: Props): ReactNode {
  return (
    <Section {...section}>
      <RowGroup>{children}</RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  action: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    marginVertical: -spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
