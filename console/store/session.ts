import type { SignedIn } from '@galet/contract/api';
import { TERMS } from '@galet/contract/terms';
import { isRefusedWith } from '../../src/api/ApiClient';
import { beginSession, expireSession } from '../../src/store/sessionThunks';
import { selectLanguage } from '../../src/store/slices/settings';
import type { AppThunk } from '../../src/store/types';

const IDLE_MS = TERMS.staffIdleMinutes * 60_000;

export function beginStaffSession(
  signedIn: Pick<SignedIn, 'token' | 'userId'>,
): AppThunk<Promise<void>> {
  return beginSession(signedIn, IDLE_MS);
}

/** Picks up the session that this tab had before a reload. */
export function resumeStaffSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, secrets }) => {
    const token = await secrets.read('session');
    if (!token) {
      return;
    }
    const language = selectLanguage(getState());
    const me = await api.call('GET /staff/me', {}, { token, language });
    if (me.data) {
      await dispatch(beginStaffSession({ token, userId: me.data.id }));
    } else if (isRefusedWith(401, me.error)) {
      await dispatch(expireSession());
    }
  };
}
