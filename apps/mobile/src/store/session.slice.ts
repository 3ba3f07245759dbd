import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Credentials {
  token: string;
  userId: string;
}

/** A session that has ended on this phone, and that its server has yet to revoke. */
export interface PendingRevocation {
  serverUrl: string;
  token: string;
}

export interface StoredSession {
  serverUrl: string | null;
  credentials: Credentials | null;
  pendingRevocations: PendingRevocation[];
}

export interface SessionState extends StoredSession {
  /** False until the stored session has been read. */
  isRestored: boolean;
}

const initialState: SessionState = { serverUrl: null, credentials: null, pendingRevocations: [], isRestored: false };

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
    /** Has no effect if the user selected another server while `serverUrl` was issuing the credentials. */
    signedIn(state, { payload }: PayloadAction<{ serverUrl: string | null; credentials: Credentials }>) {
      if (payload.serverUrl === state.serverUrl) state.credentials = payload.credentials;
    },
    signedOut: (state) => ({ ...state, credentials: null }),
    /** Precedes `signedOut` when the user, not the server, ends the session. */
    revocationRequested({ serverUrl, credentials, pendingRevocations }) {
      if (serverUrl !== null && credentials) pendingRevocations.push({ serverUrl, token: credentials.token });
    },
    revocationConfirmed(state, { payload }: PayloadAction<PendingRevocation>) {
      state.pendingRevocations = state.pendingRevocations.filter(({ token }) => token !== payload.token);
    },
  },
  selectors: {
    selectIsSessionRestored: (state) => state.isRestored,
    selectServerUrl: (state) => state.serverUrl,
    selectToken: (state) => state.credentials?.token ?? null,
    selectUserId: (state) => state.credentials?.userId ?? null,
    selectPendingRevocations: (state) => state.pendingRevocations,
  },
});

export const { sessionRestored, serverUrlChanged, signedIn, signedOut, revocationRequested, revocationConfirmed } =
  sessionSlice.actions;
export const { selectIsSessionRestored, selectServerUrl, selectToken, selectUserId, selectPendingRevocations } =
  sessionSlice.selectors;
