import { useEffect, useEffectEvent } from 'react';
import type {
  NewSupportMessage,
  SupportMessage,
  SupportStatus,
} from '@galet/contract/api';
import {
  getSupportStatus,
  listSupportMessages,
  writeToSupport,
} from '../../services/support';
import { useOldestFirst } from '../chat/useOldestFirst';
import { useOutbox, type Outbox } from '../chat/useOutbox';
import { useCommand } from '../data/useCommand';
import {
  useRemote,
  useRemotePages,
  type Remote,
  type RemotePages,
} from '../data/useRemote';

const DAY_MS = 24 * 60 * 60_000;
/** The phone's clock may be a little ahead of the bank's. */
const CLOCK_MARGIN_MS = 5000;

interface SupportChat {
  conversation: RemotePages<SupportMessage>;
  outbox: Outbox<NewSupportMessage>;
}

/** `transactionId` is attached to the next message. */
export function useSupportChat(transactionId?: string): SupportChat {
  const conversation = useOldestFirst(useRemotePages(listSupportMessages, {}));
  const write = useCommand(writeToSupport);
  const outbox = useOutbox<NewSupportMessage>({
    name: 'support',
    sender: 'user',
    messages: conversation.data,
    deliver: body => write.run({ body }),
  });

  const change = useEffectEvent(outbox.change);
  useEffect(() => {
    if (transactionId) {
      change({ transactionId });
    }
  }, [transactionId]);

  return { conversation, outbox };
}

/** Asks again when Support opens or closes, since no event says so. */
export function useSupportStatus(): Remote<SupportStatus> {
  const status = useRemote(getSupportStatus, {});
  const changesAt = status.data?.nextOpeningAt ?? status.data?.closesAt;
  const refresh = useEffectEvent(status.refresh);

  useEffect(() => {
    const wait = Date.parse(changesAt ?? '') + CLOCK_MARGIN_MS - Date.now();
    if (wait > 0 && wait < DAY_MS) {
      const timer = setTimeout(() => refresh(), wait);
      return () => clearTimeout(timer);
    }
    return undefined;
  }, [changesAt]);

  return status;
}
