import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Outbox } from '../../hooks/chat/useOutbox';
import type { Outgoing, Written } from '../../utils/chat';
import { Chip } from '../common/Chip';
import { Row } from '../common/Layout';
import { Bubble, type Voice } from './Bubble';

interface Props<Body extends Written> {
  message: Outgoing<Body>;
  voice: Voice;
  outbox: Outbox<Body>;
}

/** A message on its way, or one that failed, with its retry. */
export function OutgoingBubble<Body extends Written>({
  message,
  voice,
  outbox,
}: Props<Body>): ReactNode {
  const { t } = useTranslation();
  const failed = !message.accepted && message.id !== outbox.sendingId;
  return (
    <>
      <Bubble
        voice={voice}
        text={message.body.text}
        caption={t(failed ? 'chat.notSent' : 'chat.sending')}
        failed={failed}
      />
      {failed && (
        <Row gap="sm" justify="flex-end" wrap>
          <Chip
            label={t('chat.edit')}
            icon={Pencil}
            disabled={outbox.draft.text !== ''}
            onPress={() => outbox.edit(message)}
          />
          <Chip
            label={t('common.retry')}
            icon={RotateCw}
            disabled={!outbox.ready}
            onPress={() => outbox.resend(message)}
          />
        </Row>
      )}
    </>
  );
}
