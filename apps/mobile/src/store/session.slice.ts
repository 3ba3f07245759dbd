import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Credentials {
  token: string;
  userId: string;
}

export interface StoredSession {
  serverUrl: string | null;
  credentials: Credentials | null;
}

export interface SessionState extends StoredSession {
  /** False until the stored session has been read. */
  isRestored: boolean;
}

const initialState: SessionState = { serverUrl: null, credentials: null, isRestored: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored: (_state, { payload }: PayloadAction<StoredSession>) => ({ ...payload, isRestored: true }),
    /** Also drops the credentials, so that a token never reaches a server that did not issue it. */
    serverUrlChanged: (state, { payload }: PayloadAction<string>) => ({
      ...state,
      serverUrl: payload,
      credentials: null,
    }),
    signedIn: (state, { payload }: PayloadAction<Credentials>) => ({ ...state, credentials: payload }),
    signedOut: (state) => ({ ...state, credentials: null }),
  },
  selectors: {
    selectIsSessionRestored: (state) => state.isRestored,
    selectServerUrl: (state) => state.serverUrl,
    selectToken: (state) => state.credentials?.token ?? null,
    selectUserId: (state) => state.credentials?.userId ?? null,
  },
});

export const { sessionRestored, serverUrlChanged, signedIn, signedOut } = sessionSlice.actions;
export const { selectIsSessionRestored, selectServerUrl, selectToken, selectUserId } = sessionSlice.selectors;
