import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Conversation } from '../../components/chat/Conversation';
import { Notice } from '../../components/common/Notice';
import { Pill } from '../../components/common/Pill';
import { RemoteView } from '../../components/common/RemoteView';
import { Screen } from '../../components/common/Screen';
import { NextChange } from '../../components/support/NextChange';
import { SupportBubble } from '../../components/support/SupportBubble';
import { SupportComposer } from '../../components/support/SupportComposer';
import { SupportWelcome } from '../../components/support/SupportWelcome';
import {
  useSupportChat,
  useSupportStatus,
} from '../../hooks/support/useSupport';
import type { ScreenProps } from '../../navigation/types';

export function SupportScreen({ route }: ScreenProps<'Support'>): ReactNode {
  const { t } = useTranslation();
  const status = useSupportStatus();
  const { conversation, outbox } = useSupportChat(route.params?.transactionId);
  const closed = status.data?.open === false;
  const latest = conversation.data?.at(-1);
  const isFirstContact = conversation.data?.every(
    ({ sender }) => sender === 'user',
  );
  const unanswered =
    (closed || isFirstContact) && latest?.sender === 'user' && latest;

  return (
    <Screen
      title={t('menu.Support')}
      remote={conversation}
      scroll={false}
      action={
        status.data && (
          <Pill
            label={t(closed ? 'support.closed' : 'support.open')}
            tone={closed ? 'warning' : 'success'}
          />
        )
      }
      header={status.data && <NextChange status={status.data} />}
      footer={<SupportComposer outbox={outbox} closed={closed} />}
    >
      <Conversation
        pages={conversation}
        outbox={outbox}
        welcome={
          <RemoteView remote={status}>
            {data => <SupportWelcome {...data} />}
          </RemoteView>
        }
        renderMessage={message => (
          <>
            <SupportBubble message={message} />
            {message === unanswered && (
              <Notice
                icon={BellRing}
                message={t(closed ? 'support.received' : 'support.queued')}
              />
            )}
          </>
        )}
      />
    </Screen>
  );
}
