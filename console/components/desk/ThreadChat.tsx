import type { ReactNode } from 'react';
import type { Thread, ThreadMessage } from '@galet/contract/api';
import {
  Bubble,
  Enclosure,
  type Voice,
} from '../../../src/components/chat/Bubble';
import { MessageList } from '../../../src/components/chat/MessageList';
import { Notice } from '../../../src/components/common/Notice';
import { AttachedTransaction } from '../../../src/components/support/AttachedTransaction';
import { useReplies, type Reply } from '../../hooks/useThreads';
import { useWords } from '../../hooks/useWords';
import { PaneFooter } from '../frame/Pane';
import { ReplyBox } from './ReplyBox';

interface Props {
  thread: Thread;
  canReply: boolean;
}

function voiceOf({ privateNote }: Reply): Voice {
  return privateNote ? 'aside' : 'ours';
}

function isCustomers({ sender }: ThreadMessage): boolean {
  return sender === 'user';
}

export function ThreadChat({ thread, canReply }: Props): ReactNode {
  const t = useWords();
  const outbox = useReplies(thread);

  function authorOf(message: ThreadMessage): string {
    if (isCustomers(message)) {
      return thread.customerName;
    }
    const name = message.agentName ?? t('translation:menu.Support');
    return message.privateNote ? t('desk.noteBy', { name }) : name;
  }

  return (
    <>
      <MessageList
        messages={thread.messages}
        outbox={outbox}
        isReply={isCustomers}
        outgoingVoice={voiceOf}
        renderMessage={message => (
          <Bubble
            voice={isCustomers(message) ? 'theirs' : voiceOf(message)}
            text={message.text}
            caption={authorOf(message)}
            sentAt={message.createdAt}
          >
            {message.transaction && (
              <Enclosure>
                <AttachedTransaction transaction={message.transaction} />
              </Enclosure>
            )}
          </Bubble>
        )}
      />
      <PaneFooter>
        {canReply ? (
          <ReplyBox outbox={outbox} language={thread.language} />
        ) : (
          <Notice
            message={
              thread.status === 'closed'
                ? t('desk.isClosed')
                : t('desk.isTaken', { name: thread.agentName })
            }
          />
        )}
      </PaneFooter>
    </>
  );
}
