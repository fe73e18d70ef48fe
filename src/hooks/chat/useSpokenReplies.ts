import { useEffect, useRef } from 'react';
import type { Message } from '../../utils/chat';
import { announce } from '../../utils/toast';

/** Reads out to screen readers each reply that comes while the conversation is open. */
export function useSpokenReplies(replies: readonly Message[]): void {
  const latest = replies.at(-1);
  const heardId = useRef(latest?.id);
  useEffect(() => {
    if (latest && latest.id !== heardId.current) {
      heardId.current = latest.id;
      announce(latest.text);
    }
  }, [latest]);
}
