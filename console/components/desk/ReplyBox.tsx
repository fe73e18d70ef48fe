import BookText from 'lucide-react-native/icons/book-text';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { TextInput, TextInputKeyPressEvent } from 'react-native';
import type { Language } from '@galet/contract/language';
import { Composer } from '../../../src/components/chat/Composer';
import { Button } from '../../../src/components/common/Button';
import { Row } from '../../../src/components/common/Layout';
import { Segmented } from '../../../src/components/common/Segmented';
import { Text } from '../../../src/components/common/Text';
import type { Outbox } from '../../../src/hooks/chat/useOutbox';
import type { Reply } from '../../hooks/useThreads';
import { useWords } from '../../hooks/useWords';
import { SavedRepliesSheet } from './SavedRepliesSheet';

interface Props {
  outbox: Outbox<Reply>;
  /** The customer's. */
  language: Language;
}

const MODES = ['reply', 'note'] as const;

export function ReplyBox({ outbox, language }: Props): ReactNode {
  const t = useWords();
  const field = useRef<TextInput>(null);
  const [browsing, setBrowsing] = useState(false);
  const { text, privateNote } = outbox.draft;
  const mode = privateNote ? 'note' : 'reply';

  useEffect(() => {
    if (!browsing) {
      field.current?.focus();
    }
  }, [browsing, mode]);

  function send(): void {
    outbox.submit();
    // A second note, typed straight after the first, must not go to the customer.
    outbox.change({ privateNote });
  }

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key === 'Enter' && !shiftKey && !isComposing) {
      event.preventDefault();
      send();
    }
  }

  return (
    <>
      <Row gap="sm" justify="space-between" wrap>
        <Segmented
          label={t('desk.mode')}
          choices={MODES.map(value => ({
            value,
            label: t(`desk.${value}.name`),
          }))}
          value={mode}
          onChange={next => outbox.change({ privateNote: next === 'note' })}
        />
        <Button
          label={t('replies.title')}
          icon={BookText}
          variant="quiet"
          compact
          onPress={() => setBrowsing(true)}
        />
      </Row>
      <Composer
        ref={field}
        outbox={outbox}
        label={t(`desk.${mode}.label`)}
        onKeyPress={sendOnEnter}
        onSend={send}
      />
      <Text variant="caption" color={privateNote ? 'warning' : 'secondary'}>
        {t(`desk.${mode}.hint`)}
      </Text>
      {browsing && (
        <SavedRepliesSheet
          start={{ language, text }}
          onPick={saved => outbox.change({ text: `${text}\n${saved}`.trim() })}
          onClose={() => setBrowsing(false)}
        />
      )}
    </>
  );
}
