import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import type { List, ReviewSummary } from '@galet/contract/api';
import { HeroCard } from '../../../src/components/common/HeroCard';
import { Column } from '../../../src/components/common/Layout';
import { RemoteView } from '../../../src/components/common/RemoteView';
import type { Remote } from '../../../src/hooks/data/useRemote';
import { useWords } from '../../hooks/useWords';
import { QueueRow } from '../common/QueueRow';
import { Pane } from '../frame/Pane';

interface Props {
  queue: Remote<List<ReviewSummary>>;
  openId: string | undefined;
  onOpen(id: string): void;
}

export function ReviewQueuePane({ queue, openId, onOpen }: Props): ReactNode {
  const t = useWords();
  return (
    <Pane
      place="start"
      title={t('reviews.queue')}
      caption={t('wait.longestFirst')}
      focused={!openId}
    >
      <RemoteView remote={queue}>
        {({ items }) => (
          <Column gap="sm">
            {items.map(({ id, name, kind, waitingMinutes }) => (
              <QueueRow
                key={id}
                name={name}
                caption={t(`reviews.kinds.${kind}`)}
                waitingMinutes={waitingMinutes}
                selected={id === openId}
                onPress={() => onOpen(id)}
              />
            ))}
            {items.length === 0 && (
              <HeroCard
                icon={CircleCheck}
                tone="success"
                title={t('reviews.empty.title')}
                message={t('reviews.empty.message')}
              />
            )}
          </Column>
        )}
      </RemoteView>
    </Pane>
  );
}
