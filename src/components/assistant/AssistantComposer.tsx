import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDictation } from '../../hooks/assistant/useDictation';
import type { Outbox } from '../../hooks/chat/useOutbox';
import { colors, sizes } from '../../theme/tokens';
import type { Written } from '../../utils/chat';
import { Composer } from '../chat/Composer';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';

export function AssistantComposer({
  outbox,
}: {
  outbox: Outbox<Written>;
}): ReactNode {
  const { t } = useTranslation();
  const { state, ...dictation } = useDictation(text => outbox.change({ text }));
  const listening = state === 'listening';
  const textOnly = state === 'denied' || state === 'unavailable';

  function send(): void {
    dictation.abandon();
    outbox.submit();
  }

  return (
    <>
      {textOnly && (
        <Row gap="sm">
          <MicOff color={colors.secondary} size={sizes.icon} />
          <Text role="alert" variant="small" color="secondary" fill>
            {t(`assistant.mic.${state}`)}
          </Text>
          {state === 'denied' && (
            <Chip
              label={t('assistant.mic.settings')}
              onPress={dictation.openSettings}
            />
          )}
        </Row>
      )}
      <Composer
        outbox={outbox}
        label={t('assistant.ask')}
        placeholder={t(listening ? 'assistant.mic.listening' : 'assistant.ask')}
        enterKeyHint="send"
        submitBehavior="submit"
        onSubmitEditing={send}
        onSend={send}
        tool={
          !textOnly && (
            <IconButton
              icon={listening ? Square : Mic}
              label={t(
                listening ? 'assistant.mic.stop' : 'assistant.mic.start',
              )}
              variant={listening ? 'primary' : 'plain'}
              onPress={
                listening
                  ? dictation.stop
                  : () => dictation.start(outbox.draft.text)
              }
            />
          )
        }
      />
    </>
  );
}
