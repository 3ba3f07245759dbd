import { createSlice, prepareAutoBatched, type PayloadAction } from '@reduxjs/toolkit';

/** By cache key: when the query's data was last known to be current, in Unix milliseconds. */
export type DataTimesMs = Partial<Record<string, number>>;

interface OfflineCacheState {
  /** Recorded when a result is restored from the database, and when socket events stop keeping it current. */
  dataTimesMs: DataTimesMs;
}

const initialState: OfflineCacheState = { dataTimesMs: {} };

export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState,
  reducers: {
    dataTimesRecorded: {
      prepare: prepareAutoBatched<DataTimesMs>(),
      reducer(state, { payload }: PayloadAction<DataTimesMs>) {
        Object.assign(state.dataTimesMs, payload);
      },
    },
    /** Every table of the local database has been emptied. A slice that mirrors a table resets itself on this action. */
    localDataErased: () => initialState,
  },
});

export const { dataTimesRecorded, localDataErased } = offlineCacheSlice.actions;
