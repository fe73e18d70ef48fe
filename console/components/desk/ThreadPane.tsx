import Check from 'lucide-react-native/icons/check';
import Hand from 'lucide-react-native/icons/hand';
import { useEffect, type ReactNode } from 'react';
import type { ThreadSummary } from '@galet/contract/api';
import { CommandButton } from '../../../src/components/common/CommandButton';
import { FreshnessBanner } from '../../../src/components/common/FreshnessBanner';
import { RemoteStandIn } from '../../../src/components/common/RemoteView';
import { whenDone } from '../../../src/hooks/data/useCommand';
import { useSession } from '../../../src/hooks/session/useSession';
import {
  useClaim,
  useClosing,
  useThread,
  type Queues,
} from '../../hooks/useThreads';
import { useWords } from '../../hooks/useWords';
import { Middle } from '../frame/Blank';
import { Pane } from '../frame/Pane';
import { ThreadChat } from './ThreadChat';

interface Props {
  line: ThreadSummary;
  queues: Queues;
  onLeave(): void;
}

export function ThreadPane({ line, queues, onLeave }: Props): ReactNode {
  const t = useWords();
  const { userId } = useSession();
  const thread = useThread(line.id, queues.lines);
  const claim = useClaim();
  const closing = useClosing();
  const { id, status, agentId, agentName, language } = thread.data ?? line;
  const isMine = status === 'claimed' && agentId === userId;

  const { show } = queues;
  useEffect(() => {
    if (isMine) {
      show('mine');
    }
  }, [isMine, show]);

  const isAbandoned = status === 'waiting' && agentName !== null;
  const standing = isMine
    ? t('desk.status.mine')
    : t(`desk.status.${isAbandoned ? 'abandoned' : status}`, {
        name: agentName,
      });
  return (
    <Pane
      title={line.customerName}
      caption={`${standing} · ${t(`languages.${language}`)}`}
      focused
      onBack={onLeave}
      scroll={false}
      actions={
        <>
          {status === 'waiting' && (
            <CommandButton
              command={claim}
              label={t('desk.claim')}
              icon={Hand}
              compact
              onPress={() => claim.run({ params: { id } })}
            />
          )}
          {isMine && (
            <CommandButton
              command={closing}
              label={t('desk.close')}
              icon={Check}
              variant="secondary"
              compact
              onPress={() =>
                closing.run({ params: { id } }).then(whenDone(onLeave))
              }
            />
          )}
        </>
      }
    >
      {!claim.offline && <FreshnessBanner remote={thread} />}
      {thread.data ? (
        <ThreadChat
          thread={thread.data}
          canReply={isMine || status === 'waiting'}
        />
      ) : (
        <Middle>
          <RemoteStandIn remote={thread} />
        </Middle>
      )}
    </Pane>
  );
}
