import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface OfflineCacheState {
  /** By cache key: when the result that was last restored from the database had been current, in Unix milliseconds. */
  restoredDataTimesMs: Record<string, number>;
}

const initialState: OfflineCacheState = { restoredDataTimesMs: {} };

export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState,
  reducers: {
    queryRestored(state, { payload }: PayloadAction<{ cacheKey: string; updatedAtMs: number }>) {
      state.restoredDataTimesMs[payload.cacheKey] = payload.updatedAtMs;
    },
    /** Every table of the local database has been emptied. A slice that mirrors a table resets itself on this action. */
    localDataErased: () => initialState,
  },
});

export const { queryRestored, localDataErased } = offlineCacheSlice.actions;
