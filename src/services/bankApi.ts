import type { UnknownAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { RouteName } from '@galet/contract/api';
import { TOPICS } from '@galet/contract/topics';
import {
  isRefusedWith,
  type ApiFailure,
  type CallOptions,
  type Parts,
} from '../api/ApiClient';
import type { SecretName } from '../device/Device';
import { expireSession } from '../store/sessionThunks';
import { snapshotDropped, snapshotTaken } from '../store/slices/cache';
import { networkChanged } from '../store/slices/network';
import { selectLanguage } from '../store/slices/settings';
import type { Outside, RootState } from '../store/types';

/** Whose token a request carries. */
export type Caller = SecretName | 'nobody';

export type Extras = Pick<
  CallOptions,
  'idempotencyKey' | 'assertion' | 'background'
>;

interface BankRequest extends Extras {
  route: RouteName;
  parts: object;
  caller: Caller;
  /** Where the answer is kept for offline use, if it is. */
  snapshotKey?: string;
}

/** A tag that every read carries. */
export const EVERYTHING = 'everything';

const callBank: BaseQueryFn<BankRequest, unknown, ApiFailure> = async (
  { route, parts, caller, snapshotKey, ...extras },
  { dispatch, getState, extra, forced, signal },
) => {
  const { api, secrets } = extra as Outside;
  const state = getState as () => RootState;
  const { session, network } = state();
  if (!network.connected || session.status === 'readOnly') {
    return { error: { kind: 'unreachable' } };
  }

  const result = await api.call(route, parts as Parts<RouteName>, {
    // RTK Query forces the refetches that no new screen asked for.
    background: forced,
    ...extras,
    token: caller === 'nobody' ? null : await secrets.read(caller),
    language: selectLanguage(state()),
    signal,
  });
  if (caller === 'session' && state().session.epoch !== session.epoch) {
    return { error: { kind: 'abandoned' } };
  }

  const isCustomers = caller === 'session' && session.status === 'active';
  if (result.error?.kind === 'unreachable') {
    dispatch(networkChanged({ reachable: false }));
  } else if (isCustomers && isRefusedWith(401, result.error)) {
    await dispatch(expireSession());
    return { error: { kind: 'abandoned' } };
  } else if (isCustomers && snapshotKey && !result.error) {
    const { data } = result;
    dispatch(snapshotTaken({ key: snapshotKey, data, at: Date.now() }));
  } else if (snapshotKey && isRefusedWith(404, result.error)) {
    dispatch(snapshotDropped(snapshotKey));
  }
  return result;
};

export const bankApi = createApi({
  reducerPath: 'bank',
  baseQuery: callBank,
  tagTypes: [...TOPICS, EVERYTHING],
  endpoints: () => ({}),
});

export function refreshEverything(): UnknownAction {
  return bankApi.util.invalidateTags([EVERYTHING]);
}
