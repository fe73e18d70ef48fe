import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import type { ThreadQueue, ThreadSummary } from '@galet/contract/api';
import { HeroCard } from '../../../src/components/common/HeroCard';
import { Column } from '../../../src/components/common/Layout';
import { RemoteView } from '../../../src/components/common/RemoteView';
import { Segmented } from '../../../src/components/common/Segmented';
import type { Queues } from '../../hooks/useThreads';
import { useWords } from '../../hooks/useWords';
import { QueueRow } from '../common/QueueRow';
import { Pane } from '../frame/Pane';

interface Props {
  queues: Queues;
  openId: string | undefined;
  onOpen(line: ThreadSummary): void;
}

const QUEUES: ThreadQueue[] = ['waiting', 'mine', 'closed'];

export function QueuePane({ queues, openId, onOpen }: Props): ReactNode {
  const t = useWords();
  const choices = QUEUES.map(value => {
    const name = t(`desk.queues.${value}.name`);
    const count = value !== 'closed' && queues.shown.data?.counts[value];
    return { value, label: count ? `${name} (${count})` : name };
  });
  return (
    <Pane
      place="start"
      title={t('desk.queue')}
      focused={!openId}
      header={
        <Segmented
          label={t('desk.queue')}
          choices={choices}
          value={queues.name}
          onChange={queues.show}
        />
      }
    >
      <RemoteView remote={queues.shown}>
        {({ items }) => (
          <Column gap="sm">
            {items.map(line => (
              <QueueRow
                key={line.id}
                name={line.customerName}
                caption={line.preview}
                waitingMinutes={line.waitingMinutes}
                selected={line.id === openId}
                onPress={() => onOpen(line)}
              />
            ))}
            {items.length === 0 && (
              <HeroCard
                icon={Inbox}
                tone="neutral"
                title={t('desk.empty')}
                message={t(`desk.queues.${queues.name}.empty`)}
              />
            )}
          </Column>
        )}
      </RemoteView>
    </Pane>
  );
}
