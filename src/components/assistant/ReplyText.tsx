import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

const BULLET = '• ';
/** A minus sign that no line break can part from its amount. */
const MINUS_EUROS = '−\u2060€';

/** Sets the assistant's lines as paragraphs and list items. */
export function ReplyText({ text }: { text: string }): ReactNode {
  const lines = text.replaceAll('-€', MINUS_EUROS).split('\n');
  return (
    <Column gap="xs">
      {lines.map((line, index) =>
        line.startsWith(BULLET) ? (
          <Row key={index} gap="sm" align="flex-start">
            <Text
              variant="message"
              color="primary"
              aria-hidden
              style={styles.bullet}
            >
              •
            </Text>
            <Text variant="message" selectable>
              {line.slice(BULLET.length)}
            </Text>
          </Row>
        ) : (
          <Text key={index} variant="message" selectable>
            {line}
          </Text>
        ),
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ bullet: { flexShrink: 0 } });
