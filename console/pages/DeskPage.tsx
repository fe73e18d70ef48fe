import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { Fragment, useState, type ReactNode } from 'react';
import type { ThreadSummary } from '@galet/contract/api';
import { CustomerPane } from '../components/customer/CustomerPane';
import { QueuePane } from '../components/desk/QueuePane';
import { ThreadPane } from '../components/desk/ThreadPane';
import { Blank } from '../components/frame/Blank';
import { QueueAndItem } from '../components/frame/Panes';
import { useQueues } from '../hooks/useThreads';
import { useWords } from '../hooks/useWords';

export function DeskPage(): ReactNode {
  const t = useWords();
  const queues = useQueues();
  const [open, setOpen] = useState<ThreadSummary>();
  return (
    <QueueAndItem
      queue={<QueuePane queues={queues} openId={open?.id} onOpen={setOpen} />}
      blank={
        <Blank
          icon={MessagesSquare}
          title={t('desk.pick.title')}
          message={t('desk.pick.message')}
        />
      }
    >
      {open && (
        <Fragment key={open.id}>
          <ThreadPane
            line={open}
            queues={queues}
            onLeave={() => setOpen(undefined)}
          />
          <CustomerPane id={open.customerId} />
        </Fragment>
      )}
    </QueueAndItem>
  );
}
