import { useEffect } from 'react';
import type { Outbox } from '../../src/hooks/chat/useOutbox';
import { useAppSelector } from '../../src/hooks/data/useStore';
import type { Reply } from './useThreads';

function hasUnsent({ draft, outgoing }: Partial<Outbox<Reply>>): boolean {
  return Boolean(draft?.text.trim() || outgoing?.some(one => !one.accepted));
}

/** The console writes no draft to disk, so the browser asks before a reload loses one. */
export function useUnsentWarning(): void {
  const isUnsent = useAppSelector(({ cache }) =>
    Object.values(cache.drafts).some(hasUnsent),
  );
  useEffect(() => {
    if (!isUnsent) {
      return undefined;
    }
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [isUnsent]);
}
