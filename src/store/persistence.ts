import AsyncStorage from '@react-native-async-storage/async-storage';
import { shallowEqual } from 'react-redux';
import type { Unsubscribe } from '../device/Device';
import { isIdleSince } from '../utils/idle';
import type { AppStore } from './createStore';
import { expireSession } from './sessionThunks';
import { cacheRestored } from './slices/cache';
import { signedIn } from './slices/session';
import { settingsChanged } from './slices/settings';
import type { AppThunk, RootState } from './types';

const STORAGE_KEY = 'galet.state';
/** Raise it when an answer changes shape: older snapshots are then dropped. */
const VERSION = 1;

interface Saved extends Pick<RootState, 'settings' | 'cache'> {
  version: number;
  keptAliveAt: number;
}

function savedPartOf({ settings, cache, session }: RootState): Saved {
  return {
    version: VERSION,
    settings,
    cache,
    keptAliveAt: session.keptAliveAt,
  };
}

function readSaved(): Promise<Saved | null> {
  return AsyncStorage.getItem(STORAGE_KEY)
    .then(text => JSON.parse(text ?? 'null'))
    .catch(() => null);
}

/** Brings back the last launch without asking the server, so that Home paints at once. */
export function restoreState(): AppThunk<Promise<void>> {
  return async (dispatch, _, { secrets }) => {
    const [saved, token] = await Promise.all([
      readSaved(),
      secrets.read('session'),
    ]);
    if (!saved) {
      return;
    }
    dispatch(settingsChanged(saved.settings));
    if (saved.version !== VERSION) {
      return;
    }
    dispatch(cacheRestored(saved.cache));
    const userId = saved.cache.ownerId;
    if (userId && token && !isIdleSince(saved.keptAliveAt)) {
      dispatch(signedIn({ userId, at: saved.keptAliveAt }));
    } else if (userId) {
      await dispatch(expireSession());
    }
  };
}

export function keepSaving(store: AppStore): Unsubscribe {
  let last = savedPartOf(store.getState());
  return store.subscribe(() => {
    const next = savedPartOf(store.getState());
    if (!shallowEqual(last, next)) {
      last = next;
      void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(next));
    }
  });
}
