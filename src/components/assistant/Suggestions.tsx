import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Outbox } from '../../hooks/chat/useOutbox';
import { spacing } from '../../theme/tokens';
import type { Written } from '../../utils/chat';
import { Chip } from '../common/Chip';
import { Row } from '../common/Layout';

interface Props {
  texts: readonly string[];
  outbox: Outbox<Written>;
}

export function Suggestions({ texts, outbox }: Props): ReactNode {
  return (
    <Row gap="none" wrap style={styles.chips}>
      {texts.map(text => (
        <Chip
          key={text}
          label={text}
          disabled={!outbox.ready}
          onPress={() => outbox.send({ text })}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: spacing.sm } });
