import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { RowGroup } from './Card';
import { Text } from './Text';

interface Detail {
  label: string;
  /** A row with no value is left out. */
  value: string | ReactElement | null | undefined | false;
}

export function DetailRows({ rows }: { rows: readonly Detail[] }): ReactNode {
  return (
    <RowGroup>
      {rows.map(({ label, value }, index) =>
        value ? (
          <View key={index} accessible style={styles.row}>
            <Text color="secondary">{label}</Text>
            {typeof value === 'string' ? (
              <Text variant="strong" selectable>
                {value}
              </Text>
            ) : (
              value
            )}
          </View>
        ) : null,
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + spacing.xs / 2,
  },
});
