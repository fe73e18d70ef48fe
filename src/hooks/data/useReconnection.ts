import { useEffect } from 'react';
import { refreshEverything } from '../../services/bankApi';
import { waitForServer } from '../../services/liveUpdates';
import { useOffline } from './useOffline';
import { useAppDispatch, useAppSelector } from './useStore';

/** Looks for a server that stopped answering, and refetches on coming back online. */
export function useReconnection(): void {
  const dispatch = useAppDispatch();
  const offline = useOffline();
  const isLost = useAppSelector(
    ({ network }) => network.connected && !network.reachable,
  );

  useEffect(
    () => (isLost ? dispatch(waitForServer()) : undefined),
    [dispatch, isLost],
  );
  useEffect(
    () => () => {
      if (offline) {
        dispatch(refreshEverything());
      }
    },
    [dispatch, offline],
  );
}
