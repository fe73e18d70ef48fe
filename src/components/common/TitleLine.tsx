import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Text } from './Text';

interface Props {
  title: string;
  /** An amount, which drops under the title when large text leaves it too little room. */
  children?: ReactNode;
}

export function TitleLine({ title, children }: Props): ReactNode {
  return (
    <View style={styles.line}>
      <Text variant="button" style={styles.title}>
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
});
