import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Answer } from '@galet/contract/api';
import type { ApiResult } from '../api/ApiClient';
import type { AppThunk } from '../store/types';
import { bankApi } from './bankApi';

export type Verdict = Answer<'POST /transfers/outcome'>;

/** Apart from the cache, so that it outlives a sign-out. It says nothing of the transfer itself. */
function placeOf(userId: string | null): string {
  return `galet.transferKey.${userId}`;
}

export function keepTransferKey(
  userId: string | null,
  key: string,
): Promise<void> {
  return AsyncStorage.setItem(placeOf(userId), key);
}

export function forgetTransferKey(userId: string | null): Promise<void> {
  return AsyncStorage.removeItem(placeOf(userId));
}

/**
 * What became of the customer's kept key; null when none is kept. It is read
 * once a session, and has no tags: asking retires a key that a retry may need.
 */
export const { transferVerdict } = bankApi.injectEndpoints({
  endpoints: build => ({
    transferVerdict: build.query<Verdict | null, string | null>({
      async queryFn(userId, _, __, callBank) {
        const key = await AsyncStorage.getItem(placeOf(userId));
        if (!key) {
          return { data: null };
        }
        return callBank({
          route: 'POST /transfers/outcome',
          parts: { body: { key } },
          caller: 'session',
        }) as Promise<ApiResult<Verdict>>;
      },
    }),
  }),
}).endpoints;

/** Once the session has ended, the question waits for the next sign-in. */
export function askForVerdict(): AppThunk {
  return (dispatch, getState) => {
    const { session, cache } = getState();
    if (session.status === 'active') {
      void dispatch(
        transferVerdict.initiate(cache.ownerId, {
          forceRefetch: true,
          subscribe: false,
        }),
      );
    }
  };
}
