import { useEffect } from 'react';
import { useAppDispatch } from '../../src/hooks/data/useStore';
import { bankApi } from '../../src/services/bankApi';

const MINUTE_MS = 60_000;

/** Waits are counted by the server, and grow with no event: the queues are asked again each minute. */
export function useWaitingTimes(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const timer = setInterval(
      () => dispatch(bankApi.util.invalidateTags(['support', 'reviews'])),
      MINUTE_MS,
    );
    return () => clearInterval(timer);
  }, [dispatch]);
}
