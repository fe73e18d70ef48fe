import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { IDLE_MS } from '../../utils/idle';

export interface SessionState {
  /** `readOnly` shows the cache behind the phone's own unlock, with no token. */
  status: 'signedOut' | 'expired' | 'active' | 'readOnly';
  /** Changes with every session, so that a late reply can be told apart. */
  epoch: number;
  /** When the server last heard of a touch, by the phone's clock. */
  keptAliveAt: number;
  /** How long it lasts with no touch. Staff get longer than customers. */
  idleMs: number;
  /** A system prompt is up, which makes the app inactive without leaving it. */
  prompting: boolean;
}

const initialState: SessionState = {
  status: 'signedOut',
  epoch: 0,
  keptAliveAt: 0,
  idleMs: IDLE_MS,
  prompting: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(
      state,
      action: PayloadAction<{ userId: string; at: number; idleMs?: number }>,
    ) {
      state.status = 'active';
      state.epoch += 1;
      state.keptAliveAt = action.payload.at;
      state.idleMs = action.payload.idleMs ?? IDLE_MS;
    },
    sessionExpired(state) {
      state.status = 'expired';
      state.epoch += 1;
    },
    signedOut(state) {
      state.status = 'signedOut';
      state.epoch += 1;
    },
    cacheUnlocked(state, action: PayloadAction<number>) {
      state.status = 'readOnly';
      state.keptAliveAt = action.payload;
    },
    keptAlive(state, action: PayloadAction<number>) {
      state.keptAliveAt = action.payload;
    },
    promptShown(state, action: PayloadAction<boolean>) {
      state.prompting = action.payload;
    },
  },
});

export const {
  signedIn,
  sessionExpired,
  signedOut,
  cacheUnlocked,
  keptAlive,
  promptShown,
} = sessionSlice.actions;

export const isSessionChange = isAnyOf(signedIn, sessionExpired, signedOut);
