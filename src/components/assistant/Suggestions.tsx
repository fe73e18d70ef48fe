import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Outbox } from '../../hooks/chat/useOutbox';
import { spacing } from '../../theme/tokens';
import type { Written } from '../../utils/chat';
import { Chip } from '../common/Chip';

interface Props {
  texts: readonly string[];
  outbox: Outbox<Written>;
}

export function Suggestions({ texts, outbox }: Props): ReactNode {
  return (
    <View style={styles.chips}>
      {texts.map(text => (
        <Chip
          key={text}
          label={text}
          disabled={!outbox.ready}
          onPress={() => outbox.send({ text })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
