import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { RowGroup } from '../../../src/components/common/Card';
import { Row } from '../../../src/components/common/Layout';
import { Text } from '../../../src/components/common/Text';
import { radii, shadows, sizes, spacing } from '../../../src/theme/tokens';

const SHARE_MIN_WIDTH = 100;

type Cell = string | ReactElement;

interface TableColumn {
  title: string;
  /** Its share of the width; 1 by default. */
  share?: number;
  /** Figures keep to the end of their cell, and buttons to its middle. */
  justify?: 'center' | 'flex-end';
}

interface Props {
  label: string;
  columns: readonly TableColumn[];
  rows: readonly { key: string; cells: readonly Cell[] }[];
}

interface RowProps extends Pick<Props, 'columns'> {
  cells: readonly Cell[];
  isHeader?: boolean;
}

function TableRow({ columns, cells, isHeader }: RowProps): ReactNode {
  return (
    <Row role="row" gap="lg" style={styles.row}>
      {columns.map(({ title, share = 1, justify }, index) => (
        <Row
          key={title}
          role={isHeader ? 'columnheader' : 'cell'}
          justify={justify}
          style={{ flex: share }}
        >
          {typeof cells[index] === 'string' ? (
            <Text
              selectable
              {...(isHeader && { variant: 'label', color: 'secondary' })}
            >
              {cells[index]}
            </Text>
          ) : (
            cells[index]
          )}
        </Row>
      ))}
    </Row>
  );
}

export function Table({ label, columns, rows }: Props): ReactNode {
  const titles = columns.map(({ title }) => title);
  const shares = columns.reduce((sum, { share = 1 }) => sum + share, 0);
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      style={styles.scroller}
      contentContainerStyle={[
        styles.sheet,
        { minWidth: shares * SHARE_MIN_WIDTH },
      ]}
    >
      <RowGroup role="table" aria-label={label}>
        <TableRow columns={columns} cells={titles} isHeader />
        {rows.map(({ key, cells }) => (
          <TableRow key={key} columns={columns} cells={cells} />
        ))}
      </RowGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, borderRadius: radii.lg, boxShadow: shadows.card },
  sheet: { flex: 1, flexDirection: 'column' },
  row: {
    minHeight: sizes.input + spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
