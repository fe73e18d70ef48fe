import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TERMS } from '@galet/contract/terms';
import type { Outbox } from '../../hooks/chat/useOutbox';
import { sizes } from '../../theme/tokens';
import type { Written } from '../../utils/chat';
import { IconButton } from '../common/IconButton';
import { Input, type InputProps } from '../common/Input';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

interface Props extends InputProps {
  outbox: Outbox<Written>;
  onSend?(): void;
  /** A button between the text and Send. */
  tool?: ReactNode;
}

export function Composer({
  outbox,
  onSend = outbox.submit,
  tool,
  ...input
}: Props): ReactNode {
  const { t } = useTranslation();
  const { excess } = outbox;
  return (
    <Column gap="xs">
      <Row gap="xs" align="flex-end">
        <Column fill>
          <Input
            multiline
            placeholder={input.label}
            value={outbox.draft.text}
            invalid={excess > 0}
            style={styles.text}
            onChangeText={text => outbox.change({ text })}
            {...input}
          />
        </Column>
        <Row gap="none" style={styles.buttons}>
          {tool}
          <IconButton
            icon={ArrowUp}
            label={t('chat.send')}
            variant="primary"
            disabled={!outbox.canSubmit}
            onPress={onSend}
          />
        </Row>
      </Row>
      {excess > 0 && (
        <Text role="alert" variant="small" color="danger">
          {t('chat.tooLong', { max: TERMS.messageMaxLength, excess })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  text: { maxHeight: 3 * sizes.input },
  buttons: { height: sizes.input },
});
