import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ConnectivityState {
  isForeground: boolean;
  hasNetwork: boolean;
  /** Whether the last request or socket connection attempt reached the server. */
  isServerReachable: boolean;
  /** When the server was last heard from, in Unix milliseconds. Cached data is as old as this. */
  lastUpdatedAtMs: number | null;
}

const initialState: ConnectivityState = {
  isForeground: true,
  hasNetwork: true,
  isServerReachable: true,
  lastUpdatedAtMs: null,
};

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    foregroundChanged: (state, { payload }: PayloadAction<boolean>) => ({ ...state, isForeground: payload }),
    networkChanged: (state, { payload }: PayloadAction<boolean>) => ({ ...state, hasNetwork: payload }),
    serverResponded: (state, { payload }: PayloadAction<number>) => ({
      ...state,
      isServerReachable: true,
      lastUpdatedAtMs: payload,
    }),
    connectionFailed: (state) => ({ ...state, isServerReachable: false }),
  },
  selectors: {
    selectIsForeground: (state) => state.isForeground,
    selectHasNetwork: (state) => state.hasNetwork,
    selectIsOffline: (state) => !state.hasNetwork || !state.isServerReachable,
    selectLastUpdatedAtMs: (state) => state.lastUpdatedAtMs,
  },
});

export const { foregroundChanged, networkChanged, serverResponded, connectionFailed } = connectivitySlice.actions;
export const { selectIsForeground, selectHasNetwork, selectIsOffline, selectLastUpdatedAtMs } =
  connectivitySlice.selectors;
