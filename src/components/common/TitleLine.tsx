import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Text } from './Text';
import { useLargeText } from './TextSize';

interface Props {
  title: string;
  /** An amount, which drops under the title when large text leaves it too little room. */
  children?: ReactNode;
}

export function TitleLine({ title, children }: Props): ReactNode {
  const stacked = useLargeText();
  return (
    <View style={styles.line}>
      <Text variant="button" style={stacked ? styles.alone : styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexBasis: '48%' },
  alone: { width: '100%' },
});
