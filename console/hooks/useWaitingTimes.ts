import { useEffect } from 'react';
import { useAppDispatch } from '../../src/hooks/data/useStore';
import { invalidate } from '../../src/services/invalidation';

const MINUTE_MS = 60_000;

/** Waits are counted by the server, and grow with no event: the queues are asked again each minute. */
export function useWaitingTimes(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const timer = setInterval(
      () => dispatch(invalidate(['support', 'reviews'])),
      MINUTE_MS,
    );
    return () => clearInterval(timer);
  }, [dispatch]);
}
