import { QueryStatus } from '@reduxjs/toolkit/query';
import { selectSocketConnection } from './connectivity.slice';
import type { RootState } from './store';

const DEFAULT_CACHE_KEYS = ['listDevices(undefined)', 'getFamily(undefined)'];

/** Whether socket events keep the query's data current: its latest request succeeded during the present connection. */
function selectIsQueryLive(state: RootState, cacheKey: string): boolean {
  const query = state.api.queries[cacheKey];
  const connection = selectSocketConnection(state);
  if (query?.status !== QueryStatus.fulfilled || connection === null) return false;
  return query.startedTimeStamp >= connection.authenticatedAtMs;
}

/** Returns when the query's data was last known to be current, in Unix milliseconds. Undefined without data. */
export function selectDataTimeMs(state: RootState, cacheKey: string): number | undefined {
  const query = state.api.queries[cacheKey];
  if (query?.data === undefined) return undefined;
  const recordedTimeMs = state.offlineCache.dataTimesMs[cacheKey];
  if (query.status !== QueryStatus.fulfilled) return recordedTimeMs;

  const eventTimeMs = selectIsQueryLive(state, cacheKey)
    ? selectSocketConnection(state)?.lastFrameAtMs
    : recordedTimeMs;
  // The request's start counts, because a suspended app can read the response hours later.
  return Math.max(query.startedTimeStamp, eventTimeMs ?? 0);
}

function selectCacheKeys(state: RootState, requestId: string | undefined): string[] {
  if (requestId === undefined) return DEFAULT_CACHE_KEYS;
  const { queries } = state.api;
  return Object.keys(queries).filter((cacheKey) => queries[cacheKey]?.requestId === requestId);
}

function selectOldestDataTimeMs(state: RootState, cacheKeys: string[]): number | undefined {
  const dataTimesMs = cacheKeys.flatMap((cacheKey) => selectDataTimeMs(state, cacheKey) ?? []);
  return dataTimesMs.length > 0 ? Math.min(...dataTimesMs) : undefined;
}

/** `requestId` identifies the screen's query. Without it, the older of the watches and the family counts. */
export function selectScreenDataTimeMs(state: RootState, requestId: string | undefined): number | undefined {
  return selectOldestDataTimeMs(state, selectCacheKeys(state, requestId));
}

/** Like `selectScreenDataTimeMs`, but undefined while the data is live. */
export function selectStaleDataTimeMs(state: RootState, requestId: string | undefined): number | undefined {
  const staleCacheKeys = selectCacheKeys(state, requestId).filter((cacheKey) => !selectIsQueryLive(state, cacheKey));
  return selectOldestDataTimeMs(state, staleCacheKeys);
}
