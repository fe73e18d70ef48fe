import { useEffect } from 'react';
import type { SecretName } from '../../device/Device';
import { followEvents } from '../../services/liveUpdates';
import { useOffline } from './useOffline';
import { useAppDispatch } from './useStore';

/** Keeps reads fresh from the event stream that this token opens. Null listens to none. */
export function useLiveUpdates(caller: SecretName | null): void {
  const dispatch = useAppDispatch();
  const offline = useOffline();
  useEffect(
    () => (caller && !offline ? dispatch(followEvents(caller)) : undefined),
    [caller, dispatch, offline],
  );
}
