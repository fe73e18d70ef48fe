import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface NetworkState {
  /** The phone has a network. */
  connected: boolean;
  /** The server answered the last call. */
  reachable: boolean;
}

const initialState: NetworkState = { connected: true, reachable: true };

export const networkSlice = createSlice({
  name: 'network',
  initialState,
  reducers: {
    networkChanged(state, action: PayloadAction<Partial<NetworkState>>) {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    selectOffline: state => !state.connected || !state.reachable,
  },
});

export const { networkChanged } = networkSlice.actions;
export const { selectOffline } = networkSlice.selectors;
