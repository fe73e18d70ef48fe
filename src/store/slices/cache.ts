import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedIn, signedOut } from './session';

const MAX_SNAPSHOTS = 80;

export interface Snapshot<Data = unknown> {
  data: Data;
  /** By the phone's clock. */
  at: number;
}

/** What the phone keeps for one customer between launches. */
export interface CacheState {
  ownerId: string | null;
  /** The last answer to each read. RTK Query drops an invalidated one, which offline still needs. */
  snapshots: Record<string, Snapshot>;
  drafts: Record<string, object>;
}

const initialState: CacheState = { ownerId: null, snapshots: {}, drafts: {} };

export const cacheSlice = createSlice({
  name: 'cache',
  initialState,
  reducers: {
    cacheRestored: (_, action: PayloadAction<CacheState>) => action.payload,
    snapshotTaken(state, action: PayloadAction<Snapshot & { key: string }>) {
      const { key, ...snapshot } = action.payload;
      // Keys keep their insertion order, so the first is the least recent.
      delete state.snapshots[key];
      state.snapshots[key] = snapshot;
      Object.keys(state.snapshots)
        .slice(0, -MAX_SNAPSHOTS)
        .forEach(oldest => delete state.snapshots[oldest]);
    },
    snapshotDropped(state, action: PayloadAction<string>) {
      delete state.snapshots[action.payload];
    },
    draftSaved(state, action: PayloadAction<{ name: string; values: object }>) {
      state.drafts[action.payload.name] = action.payload.values;
    },
    draftDiscarded(state, action: PayloadAction<string>) {
      delete state.drafts[action.payload];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(signedIn, (state, { payload }) =>
        state.ownerId === payload.userId
          ? state
          : { ...initialState, ownerId: payload.userId },
      ),
});

export const {
  cacheRestored,
  snapshotTaken,
  snapshotDropped,
  draftSaved,
  draftDiscarded,
} = cacheSlice.actions;
