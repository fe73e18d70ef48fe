import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { ApiClient } from '../api/ApiClient';
import type { Keychain } from '../device/Device';
import type { PasskeyClient } from '../device/PasskeyClient';
import type { CacheState } from './slices/cache';
import type { NetworkState } from './slices/network';
import type { SessionState } from './slices/session';
import type { SettingsState } from './slices/settings';

export type Secrets = Pick<Keychain, 'read' | 'write' | 'remove'>;

/** The store's outside world. Tokens stay in `secrets`, never in the state. */
export interface Outside {
  api: ApiClient;
  passkeys: PasskeyClient;
  secrets: Secrets;
}

export interface RootState {
  session: SessionState;
  settings: SettingsState;
  network: NetworkState;
  cache: CacheState;
}

export type AppDispatch = ThunkDispatch<RootState, Outside, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Outside,
  UnknownAction
>;
