import { useEffect, useRef, useState } from 'react';
import type {
  Answer,
  Sent,
  Thread,
  ThreadQueue,
  ThreadSummary,
} from '@galet/contract/api';
import { useOutbox, type Outbox } from '../../src/hooks/chat/useOutbox';
import { useCommand, type Command } from '../../src/hooks/data/useCommand';
import { useRemote, type Remote } from '../../src/hooks/data/useRemote';
import {
  claimThread,
  closeThread,
  getThread,
  listThreads,
  writeInThread,
} from '../services/desk';
import { useWords } from './useWords';

export type Reply = Sent<'POST /staff/threads/:id/messages', 'body'>;

export interface Queues {
  name: ThreadQueue;
  show(name: ThreadQueue): void;
  shown: Remote<Answer<'GET /staff/threads'>>;
  /** The lines of every queue that is followed; undefined while one is being read. */
  lines: ThreadSummary[] | undefined;
}

export function useQueues(): Queues {
  const [name, show] = useState<ThreadQueue>('waiting');
  const waiting = useRemote(listThreads, { query: { queue: 'waiting' } });
  const mine = useRemote(listThreads, { query: { queue: 'mine' } });
  const shown = useRemote(listThreads, { query: { queue: name } });
  const followed = [waiting, mine, shown];
  const lines = followed.some(({ fetching }) => fetching)
    ? undefined
    : followed.flatMap(({ data }) => data?.items ?? []);
  return { name, show, shown, lines };
}

function stateOf(line: ThreadSummary | undefined): string {
  return line ? `${line.status} ${line.messageCount}` : 'in no queue';
}

/** Each read is logged, so a thread is read again only when its line in the queues changes. */
export function useThread(id: string, lines: Queues['lines']): Remote<Thread> {
  const thread = useRemote(getThread, { params: { id } });
  const listed = lines && stateOf(lines.find(line => line.id === id));
  const handled = useRef(listed);

  useEffect(() => {
    if (listed && listed !== handled.current && !thread.fetching) {
      handled.current = listed;
      if (listed !== stateOf(thread.data)) {
        void thread.refresh();
      }
    }
  }, [listed, thread]);

  return thread;
}

export function useReplies({ id, messages }: Thread): Outbox<Reply> {
  const write = useCommand(writeInThread);
  return useOutbox<Reply>({
    name: `thread ${id}`,
    sender: 'agent',
    messages,
    deliver: body => write.run({ params: { id }, body }),
  });
}

export function useClaim(): Command<'POST /staff/threads/:id/claim'> {
  const t = useWords();
  return useCommand(claimThread, { success: t('desk.claimed') });
}

export function useClosing(): Command<'POST /staff/threads/:id/close'> {
  const t = useWords();
  return useCommand(closeThread, { success: t('desk.closed') });
}
