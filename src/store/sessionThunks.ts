import type { SignedIn } from '@galet/contract/api';
import {
  promptShown,
  sessionExpired,
  signedIn,
  signedOut,
} from './slices/session';
import { selectLanguage } from './slices/settings';
import type { AppThunk, Outside } from './types';

export function beginSession(
  { token, userId }: Pick<SignedIn, 'token' | 'userId'>,
  idleMs?: number,
): AppThunk<Promise<void>> {
  return async (dispatch, _, { secrets }) => {
    await secrets.write('session', token);
    dispatch(signedIn({ userId, at: Date.now(), idleMs }));
  };
}

/** The cache and the drafts stay, for the same customer's next sign-in. */
export function expireSession(): AppThunk<Promise<void>> {
  return (dispatch, _, { secrets }) => {
    dispatch(sessionExpired());
    return secrets.remove('session');
  };
}

/** The phone forgets the customer at once, whether or not the server can be told. */
export function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, secrets }) => {
    const token = await secrets.read('session');
    dispatch(signedOut());
    await secrets.remove('session');
    if (token) {
      const language = selectLanguage(getState());
      await api.call('POST /auth/sign-out', {}, { token, language });
    }
  };
}

/** Runs a system prompt, during which the app goes inactive but must stay uncovered. */
export function withPrompt<Result>(
  prompt: (outside: Outside) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch, _, outside) => {
    dispatch(promptShown(true));
    try {
      return await prompt(outside);
    } finally {
      dispatch(promptShown(false));
    }
  };
}
