import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { Money } from '../common/Money';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { useLargeText } from '../common/TextSize';

interface Props {
  title: string;
  columns: string[];
  rows: { label: string; amounts: number[] }[];
  children: ReactNode;
}

/** A chart that turns into the table of its figures. */
export function ChartSection({
  title,
  columns,
  rows,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [asTable, setAsTable] = useState(false);
  const labelCell = useLargeText() ? styles.ownLine : layout.fill;
  return (
    <Section
      title={title}
      action={{
        label: t(asTable ? 'coach.asChart' : 'coach.asTable'),
        onPress: () => setAsTable(!asTable),
      }}
    >
      {asTable ? (
        <Card>
          <Row gap="xs" accessible wrap>
            <View style={labelCell} />
            {columns.map(column => (
              <Text
                key={column}
                variant="caption"
                color="secondary"
                align="right"
                fill
              >
                {column}
              </Text>
            ))}
          </Row>
          {rows.map(({ label, amounts }) => (
            <Row key={label} gap="xs" accessible wrap>
              <Text style={labelCell}>{label}</Text>
              {amounts.map((cents, index) => (
                <Money
                  key={index}
                  cents={cents}
                  variant="strong"
                  align="right"
                  fill
                />
              ))}
            </Row>
          ))}
        </Card>
      ) : (
        <Card>{children}</Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ ownLine: { width: '100%' } });
