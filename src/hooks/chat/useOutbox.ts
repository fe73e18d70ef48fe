import { nanoid } from 'nanoid';
import { useEffect, useState } from 'react';
import { TERMS } from '@galet/contract/terms';
import { draftSaved } from '../../store/slices/cache';
import type { RootState } from '../../store/types';
import {
  hasArrived,
  type Message,
  type Outgoing,
  type Written,
} from '../../utils/chat';
import type { Outcome } from '../data/useCommand';
import { useOffline } from '../data/useOffline';
import { useAppDispatch, useAppSelector } from '../data/useStore';

interface Kept<Body extends Written> {
  /** What is in the composer. All but its text starts out unset. */
  draft: Body;
  outgoing: Outgoing<Body>[];
}

export interface Outbox<Body extends Written> extends Kept<Body> {
  /** The one of `outgoing` that is on its way. */
  sendingId: string | null;
  /** Whether a message can leave now. */
  ready: boolean;
  /** How many characters the draft has too many. */
  excess: number;
  canSubmit: boolean;
  change(draft: Partial<Body> | Written): void;
  /** Sends the draft. */
  submit(): void;
  /** Sends something else, and leaves the draft alone. */
  send(body: Body): void;
  resend(message: Outgoing<Body>): void;
  /** Takes a failed message back into the empty composer. */
  edit(message: Outgoing<Body>): void;
}

interface Channel<Body extends Written> {
  /** The name of its draft. */
  name: string;
  sender: Message['sender'];
  /** Oldest first. */
  messages: readonly Message[] | undefined;
  deliver(body: Body): Promise<Outcome<unknown>>;
}

const BLANK: Kept<Written> = { draft: { text: '' }, outgoing: [] };

/** Keeps what the user writes, through failures and sign-ins, until the conversation shows it. */
export function useOutbox<Body extends Written>({
  name,
  sender,
  messages,
  deliver,
}: Channel<Body>): Outbox<Body> {
  const dispatch = useAppDispatch();
  const offline = useOffline();
  const [sendingId, setSendingId] = useState<string | null>(null);
  const keptIn = ({ cache }: RootState): Kept<Body> =>
    (cache.drafts[name] ?? BLANK) as Kept<Body>;
  const { draft, outgoing: sent } = useAppSelector(keptIn);

  const isAwaited = (one: Outgoing<Body>): boolean =>
    !hasArrived(one, messages ?? []);
  const outgoing = sent.filter(isAwaited);
  const ready = messages !== undefined && !offline && sendingId === null;
  const text = draft.text.replaceAll('\0', '').trim();
  const excess = Math.max(text.length - TERMS.messageMaxLength, 0);
  const canSubmit = ready && text !== '' && excess === 0;

  function keep(update: (kept: Kept<Body>) => Partial<Kept<Written>>): void {
    dispatch((_, getState) => {
      const kept = keptIn(getState());
      dispatch(draftSaved({ name, values: { ...kept, ...update(kept) } }));
    });
  }

  useEffect(() => {
    if (outgoing.length < sent.length) {
      keep(kept => ({ outgoing: kept.outgoing.filter(isAwaited) }));
    }
  });

  async function resend({ id, body }: Outgoing<Body>): Promise<void> {
    setSendingId(id);
    if ((await deliver(body)).status === 'done') {
      keep(kept => ({
        outgoing: kept.outgoing.map(one =>
          one.id === id ? { ...one, accepted: true } : one,
        ),
      }));
    }
    setSendingId(null);
  }

  function send(body: Body): void {
    const message = {
      id: nanoid(),
      sender,
      body,
      afterId: messages?.at(-1)?.id,
    };
    keep(() => ({ outgoing: [...outgoing, message] }));
    void resend(message);
  }

  return {
    draft,
    outgoing,
    sendingId,
    ready,
    excess,
    canSubmit,
    change: change => keep(kept => ({ draft: { ...kept.draft, ...change } })),
    submit() {
      if (canSubmit) {
        send({ ...draft, text });
        keep(() => ({ draft: BLANK.draft }));
      }
    },
    send,
    resend,
    edit: ({ id, body }) =>
      keep(() => ({
        draft: { ...draft, ...body },
        outgoing: outgoing.filter(one => one.id !== id),
      })),
  };
}
