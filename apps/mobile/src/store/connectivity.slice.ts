import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Times are in Unix milliseconds. */
interface SocketConnection {
  authenticatedAtMs: number;
  lastFrameAtMs: number;
}

interface ConnectivityState {
  isForeground: boolean;
  hasNetwork: boolean;
  /** Whether the last request or socket connection attempt reached the server. */
  isServerReachable: boolean;
  /** Null unless the socket is authenticated. */
  socketConnection: SocketConnection | null;
}

const initialState: ConnectivityState = {
  isForeground: true,
  hasNetwork: true,
  isServerReachable: true,
  socketConnection: null,
};

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    foregroundChanged: (state, { payload }: PayloadAction<boolean>) => ({ ...state, isForeground: payload }),
    networkChanged: (state, { payload }: PayloadAction<boolean>) => ({ ...state, hasNetwork: payload }),
    serverResponded: (state) => ({ ...state, isServerReachable: true }),
    connectionFailed: (state) => ({ ...state, isServerReachable: false }),
    socketAuthenticated(state, { payload }: PayloadAction<number>) {
      state.socketConnection = { authenticatedAtMs: payload, lastFrameAtMs: payload };
      state.isServerReachable = true;
    },
    socketFrameReceived(state, { payload }: PayloadAction<number>) {
      if (state.socketConnection) state.socketConnection.lastFrameAtMs = payload;
      state.isServerReachable = true;
    },
    socketClosed(state) {
      state.socketConnection = null;
    },
  },
  selectors: {
    selectIsForeground: (state) => state.isForeground,
    selectHasNetwork: (state) => state.hasNetwork,
    selectIsOffline: (state) => !state.hasNetwork || !state.isServerReachable,
    selectSocketConnection: (state) => state.socketConnection,
  },
});

export const {
  foregroundChanged,
  networkChanged,
  serverResponded,
  connectionFailed,
  socketAuthenticated,
  socketFrameReceived,
  socketClosed,
} = connectivitySlice.actions;
export const { selectIsForeground, selectHasNetwork, selectIsOffline, selectSocketConnection } =
  connectivitySlice.selectors;
