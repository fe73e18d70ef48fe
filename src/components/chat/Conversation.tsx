import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { Outbox } from '../../hooks/chat/useOutbox';
import { useOffline } from '../../hooks/data/useOffline';
import type { RemotePages } from '../../hooks/data/useRemote';
import { useHome } from '../../hooks/home/useHome';
import { layout } from '../../theme/layout';
import type { Message, Written } from '../../utils/chat';
import { Button } from '../common/Button';
import { Column } from '../common/Layout';
import { RemoteView } from '../common/RemoteView';
import { MessageList } from './MessageList';

interface Props<Item extends Message, Body extends Written> {
  pages: RemotePages<Item>;
  outbox: Outbox<Body>;
  /** Shown until the first message. */
  welcome: ReactNode;
  renderMessage(message: Item): ReactNode;
}

/** A customer's chat with its states, for a screen whose `scroll` is false. */
export function Conversation<Item extends Message, Body extends Written>({
  pages,
  outbox,
  welcome,
  renderMessage,
}: Props<Item, Body>): ReactNode {
  const { t } = useTranslation();
  const offline = useOffline();
  const today = useHome().data?.today;

  if (!pages.data || pages.data.length + outbox.outgoing.length === 0) {
    return (
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.content}
      >
        <RemoteView remote={pages} skeleton={{ blocks: [56, 96, 56], rows: 0 }}>
          {() => <Column gap="lg">{welcome}</Column>}
        </RemoteView>
      </ScrollView>
    );
  }
  return (
    <MessageList
      messages={pages.data}
      outbox={outbox}
      isReply={({ sender }) => sender !== 'user'}
      renderMessage={renderMessage}
      today={today}
      before={
        pages.hasMore && (
          <Button
            label={t('chat.older')}
            variant="quiet"
            busy={pages.loadingMore}
            disabled={offline}
            onPress={pages.loadMore}
          />
        )
      }
    />
  );
}
