import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { localDataErased } from '../../store/offline-cache.slice';
import type { ChatDraft, OutboxEntry } from './chat.tables';

/** A copy of the chat tables of the local database, which components subscribe to. */
interface OutboxState {
  /** Oldest first. */
  entries: OutboxEntry[];
  drafts: ChatDraft[];
}

const initialState: OutboxState = { entries: [], drafts: [] };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    entriesLoaded: (state, { payload }: PayloadAction<OutboxEntry[]>) => ({ ...state, entries: payload }),
    draftsLoaded: (state, { payload }: PayloadAction<ChatDraft[]>) => ({ ...state, drafts: payload }),
  },
  extraReducers: (builder) => builder.addCase(localDataErased, () => initialState),
  selectors: {
    selectOutboxEntries: (state) => state.entries,
    /** A failed entry waits for the user, and does not block the entries after it. */
    selectNextEntry: (state) => state.entries.find((entry) => entry.errorCode === null),
    selectDraft: (state, deviceId: string) => state.drafts.find((draft) => draft.deviceId === deviceId),
  },
});

export const { entriesLoaded, draftsLoaded } = outboxSlice.actions;
export const { selectOutboxEntries, selectNextEntry, selectDraft } = outboxSlice.selectors;
