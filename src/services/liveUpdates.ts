import { isRefusedWith } from '../api/ApiClient';
import type { SecretName, Unsubscribe } from '../device/Device';
import { expireSession } from '../store/sessionThunks';
import { networkChanged } from '../store/slices/network';
import { selectLanguage } from '../store/slices/settings';
import type { AppThunk } from '../store/types';
import { refreshEverything } from './bankApi';
import { invalidate } from './invalidation';

const FIRST_WAIT_MS = 250;
const LONGEST_WAIT_MS = 15_000;

type Attempt = 'finished' | 'worked' | 'failed';

/** Repeats until `finished` or stopped, waiting twice as long after each failure. */
function persevere(
  attempt: (signal: AbortSignal) => Promise<Attempt>,
): Unsubscribe {
  const stop = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  async function run(lastWait: number): Promise<void> {
    const result = await attempt(stop.signal);
    if (result !== 'finished' && !stop.signal.aborted) {
      const wait =
        result === 'worked'
          ? FIRST_WAIT_MS
          : Math.min(lastWait * 2, LONGEST_WAIT_MS);
      timer = setTimeout(() => run(wait), wait);
    }
  }
  void run(FIRST_WAIT_MS);
  return () => {
    clearTimeout(timer);
    stop.abort();
  };
}

export function checkServer(): AppThunk<Promise<boolean>> {
  return async (dispatch, _, { api }) => {
    const reachable = await api.isReachable();
    dispatch(networkChanged({ reachable }));
    return reachable;
  };
}

export function waitForServer(): AppThunk<Unsubscribe> {
  return dispatch => {
    // The call that just failed was the first try.
    let tried = false;
    return persevere(async () => {
      const isBack = tried && (await dispatch(checkServer()));
      tried = true;
      return isBack ? 'finished' : 'failed';
    });
  };
}

/** Keeps the event stream open. An event only invalidates; a reconnection refetches what it may have missed. */
export function followEvents(caller: SecretName): AppThunk<Unsubscribe> {
  return (dispatch, getState, { api, secrets }) => {
    let isReconnection = false;
    return persevere(async signal => {
      const token = await secrets.read(caller);
      if (signal.aborted) {
        return 'finished';
      }
      let opened = false;
      const failure = await api.listen(
        {
          onOpen() {
            opened = true;
            if (isReconnection) {
              dispatch(refreshEverything());
            }
          },
          onEvent: ({ topics }) => dispatch(invalidate(topics)),
        },
        {
          token,
          language: selectLanguage(getState()),
          background: true,
          signal,
        },
      );
      isReconnection = true;
      if (signal.aborted) {
        return 'finished';
      }
      if (isRefusedWith(401, failure)) {
        void dispatch(
          caller === 'session' ? expireSession() : refreshEverything(),
        );
        return 'finished';
      }
      if (!opened && failure?.kind === 'unreachable') {
        await dispatch(checkServer());
      }
      return opened ? 'worked' : 'failed';
    });
  };
}
