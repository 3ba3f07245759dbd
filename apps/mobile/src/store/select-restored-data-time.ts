import type { RootState } from './store';

const DEVICES_CACHE_KEY = 'listDevices(undefined)';

/**
 * Returns when a query's data was last current, in Unix milliseconds, if it was restored from the database and has not
 * been fetched since. `requestId` identifies the query; without it, this describes the list of watches.
 */
export function selectRestoredDataTimeMs(state: RootState, requestId: string | undefined): number | undefined {
  const { queries } = state.api;
  const cacheKey =
    requestId === undefined
      ? DEVICES_CACHE_KEY
      : Object.keys(queries).find((key) => queries[key]?.requestId === requestId);
  if (cacheKey === undefined) return undefined;
  const isRestored = queries[cacheKey]?.data !== undefined && queries[cacheKey].fulfilledTimeStamp === undefined;
  return isRestored ? state.offlineCache.restoredDataTimesMs[cacheKey] : undefined;
}
