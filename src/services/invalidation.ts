import type { Topic } from '@galet/contract/topics';
import type { ApiResult } from '../api/ApiClient';
import type { AppThunk } from '../store/types';
import { bankApi } from './bankApi';

/** The server's event trails its answer by about 40 ms. With no stream it never comes. */
const EVENT_PATIENCE_MS = 120;

interface Change {
  topics: Topic[];
  onInvalidated?(): void;
}

/** The user's own changes whose topics are still to be invalidated. */
const changes = new Set<Change>();

/**
 * Takes the user's changes along, even those not yet answered: RTK Query holds
 * an invalidation back until no request is on its way.
 */
export function invalidate(topics: Topic[]): AppThunk {
  return dispatch => {
    const changed = [...changes].flatMap(change => change.topics);
    dispatch(bankApi.util.invalidateTags([...topics, ...changed]));
    changes.forEach(change => change.onInvalidated?.());
    changes.clear();
  };
}

/** Sends a change. By the time it settles its reads are being fetched again, once for it and its event. */
export function sendChange<Data>(
  topics: Topic[],
  send: () => Promise<ApiResult<Data>>,
): AppThunk<Promise<ApiResult<Data>>> {
  return async dispatch => {
    const change: Change = { topics };
    changes.add(change);
    const result = await send();
    if (!result.error && topics.length > 0 && changes.has(change)) {
      const timer = setTimeout(
        () => dispatch(invalidate(topics)),
        EVENT_PATIENCE_MS,
      );
      await new Promise<void>(resolve => {
        change.onInvalidated = resolve;
      });
      clearTimeout(timer);
    }
    changes.delete(change);
    return result;
  };
}
