import { useCallback } from 'react';
import { keepAlive } from '../../services/auth';
import { keptAlive } from '../../store/slices/session';
import type { AppThunk } from '../../store/types';
import { isIdleSince } from '../../utils/idle';
import { useAppDispatch } from '../data/useStore';

const THROTTLE_MS = 20_000;

const noteActivity: AppThunk = (dispatch, getState) => {
  const { status, keptAliveAt, idleMs } = getState().session;
  if (
    isIdleSince(keptAliveAt, idleMs) ||
    Date.now() - keptAliveAt < THROTTLE_MS
  ) {
    return;
  }
  if (status === 'active' || status === 'readOnly') {
    dispatch(keptAlive(Date.now()));
    void dispatch(keepAlive.send({}));
  }
};

/** Gives the function to call at each touch or keystroke, which keeps the session alive. */
export function useActivity(): () => void {
  const dispatch = useAppDispatch();
  return useCallback(() => dispatch(noteActivity), [dispatch]);
}
