import { useEffect } from 'react';
import { AppState } from 'react-native';
import { expireSession } from '../../store/sessionThunks';
import { isIdleSince } from '../../utils/idle';
import { useOffline } from '../data/useOffline';
import { useAppDispatch, useAppSelector } from '../data/useStore';
import { useSession } from './useSession';

/** The server ends an idle session by itself; this closes the app's side even offline. */
export function useIdleExpiry(): void {
  const dispatch = useAppDispatch();
  const offline = useOffline();
  const { status, isOpen } = useSession();
  const keptAliveAt = useAppSelector(state => state.session.keptAliveAt);
  const idleMs = useAppSelector(state => state.session.idleMs);

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    const timer = setTimeout(
      () => dispatch(expireSession()),
      keptAliveAt + idleMs - Date.now(),
    );
    // Timers sleep while the app is in the background.
    const waking = AppState.addEventListener('change', () => {
      if (isIdleSince(keptAliveAt, idleMs)) {
        void dispatch(expireSession());
      }
    });
    return () => {
      clearTimeout(timer);
      waking.remove();
    };
  }, [dispatch, idleMs, isOpen, keptAliveAt]);

  useEffect(() => {
    if (status === 'readOnly' && !offline) {
      void dispatch(expireSession());
    }
  }, [dispatch, offline, status]);
}
