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

/** A failed entry waits for the user, and does not block the entries after it. */
function isPending({ errorCode }: OutboxEntry): boolean {
  return errorCode === null;
}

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
    /** Returns the oldest pending entry if it is a clip. */
    selectNextClip(state) {
      const entry = state.entries.find(isPending);
      return entry?.content.kind === 'voice' ? entry : undefined;
    },
    /** Returns the oldest pending text. Unless `shouldSkipClips` is set, an earlier pending clip blocks it. */
    selectNextText(state, shouldSkipClips: boolean) {
      const entry = state.entries.filter(isPending).find(({ content }) => content.kind === 'text' || !shouldSkipClips);
      return entry?.content.kind === 'text' ? entry : undefined;
    },
    selectEntry: (state, entryId: string) => state.entries.find(({ id }) => id === entryId),
    selectDraft: (state, deviceId: string) => state.drafts.find((draft) => draft.deviceId === deviceId),
  },
});

export const { entriesLoaded, draftsLoaded } = outboxSlice.actions;
export const { selectOutboxEntries, selectNextClip, selectNextText, selectEntry, selectDraft } = outboxSlice.selectors;
