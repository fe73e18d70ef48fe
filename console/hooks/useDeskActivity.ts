import { useEffect } from 'react';
import { useActivity } from '../../src/hooks/session/useActivity';

/** At a desk, keys and the wheel keep the session alive as touches do on a phone. */
export function useDeskActivity(): void {
  const noteActivity = useActivity();
  useEffect(() => {
    const stop = new AbortController();
    const options = { capture: true, passive: true, signal: stop.signal };
    window.addEventListener('keydown', noteActivity, options);
    window.addEventListener('wheel', noteActivity, options);
    return () => stop.abort();
  }, [noteActivity]);
}
