import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, type ColorName } from '../../theme/tokens';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  lines: readonly string[];
  color: ColorName;
  tickColor: ColorName;
}

export function TickList({ lines, color, tickColor }: Props): ReactNode {
  return (
    <Column gap="xs">
      {lines.map(line => (
        <Row key={line} gap="sm" align="flex-start">
          <View style={styles.tick}>
            <Check color={colors[tickColor]} size={sizes.iconSmall} />
          </View>
          <Text variant="small" color={color} fill>
            {line}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ tick: { paddingTop: 1 } });
