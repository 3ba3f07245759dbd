import { HISTORY_RETENTION_MS } from '@family-safety/contract/locations';
import { SECOND_MS } from '@family-safety/contract/time';
import {
  createListenerMiddleware,
  isAnyOf,
  type Middleware,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { shallowEqual } from 'react-redux';
import { deleteAllRows } from '../database/delete-all-rows';
import { selectDevices } from '../features/devices/devices.selectors';
import type { PlatformServices } from '../platform/platform-services';
import { api } from './api';
import { foregroundChanged, selectIsForeground, socketAuthenticated, socketClosed } from './connectivity.slice';
import { selectDataTimeMs } from './data-times.selectors';
import { isAccessEnding, selectHasAccessEnded } from './family-access';
import { OfflineCache, type QueryResult } from './offline-cache';
import { dataTimesRecorded, localDataErased, type DataTimesMs } from './offline-cache.slice';
import { PERSISTED_ENDPOINTS, type RetentionScope } from './persisted-endpoints';
import { selectIsSessionRestored, sessionRestored } from './session.slice';
import type { AppDispatch, RootState } from './store';
import { deleteWatchPasswords } from './watch-password-storage';

/** All the changes within this time share one write. */
export const SAVE_DELAY_MS = SECOND_MS;

type StartListening = TypedStartListening<RootState, AppDispatch>;

// The type of `api` lacks the endpoints that the features inject.
const upsertQueryEntries = api.util.upsertQueryEntries as (
  entries: { endpointName: string; arg: unknown; value: unknown }[],
  options: { keepRequestState: boolean },
) => UnknownAction;

function selectDeviceIds(state: RootState): string[] | undefined {
  return selectDevices(state)?.map(({ id }) => id);
}

/** Omits data that was only restored. */
function selectFetchedResults(state: RootState): QueryResult[] {
  return Object.entries(state.api.queries).flatMap(([cacheKey, query]) => {
    if (query?.fulfilledTimeStamp === undefined || !(query.endpointName in PERSISTED_ENDPOINTS)) return [];
    const updatedAtMs = selectDataTimeMs(state, cacheKey) ?? query.fulfilledTimeStamp;
    return [
      { cacheKey, endpointName: query.endpointName, argument: query.originalArgs, data: query.data, updatedAtMs },
    ];
  });
}

function getRetentionScope(state: RootState): RetentionScope {
  return { cutoffMs: Date.now() - HISTORY_RETENTION_MS, deviceIds: selectDeviceIds(state) };
}

function haveQueriesChanged(_action: unknown, state: RootState, previousState: RootState): boolean {
  return state.api.queries !== previousState.api.queries;
}

/** Gives a query its stored result while its first request is in flight. The request continues, and replaces it. */
function startRestoring(startListening: StartListening, cache: OfflineCache): void {
  startListening({
    predicate: haveQueriesChanged,
    effect(_action, listenerApi) {
      const previousQueries = listenerApi.getOriginalState().api.queries;
      for (const [cacheKey, query] of Object.entries(listenerApi.getState().api.queries)) {
        if (cacheKey in previousQueries || query?.status !== QueryStatus.pending) continue;
        const result = query.endpointName in PERSISTED_ENDPOINTS && cache.readResult(cacheKey);
        if (!result) continue;
        const entry = { endpointName: query.endpointName, arg: query.originalArgs, value: result.data };
        listenerApi.dispatch(dataTimesRecorded({ [cacheKey]: result.updatedAtMs }));
        listenerApi.dispatch(upsertQueryEntries([entry], { keepRequestState: true }));
      }
    },
  });
}

/** A refetch or the end of the socket connection removes the timestamps from which a query's data time is derived. */
function startRecordingDataTimes(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      haveQueriesChanged(action, state, previousState) || isAnyOf(socketAuthenticated, socketClosed)(action),
    effect(_action, listenerApi) {
      const previousState = listenerApi.getOriginalState();
      const state = listenerApi.getState();
      const lostTimesMs: DataTimesMs = {};
      for (const [cacheKey, query] of Object.entries(state.api.queries)) {
        if (query?.data === undefined) continue;
        const previousTimeMs = selectDataTimeMs(previousState, cacheKey) ?? 0;
        if (previousTimeMs > (selectDataTimeMs(state, cacheKey) ?? 0)) lostTimesMs[cacheKey] = previousTimeMs;
      }
      if (Object.keys(lostTimesMs).length > 0) listenerApi.dispatch(dataTimesRecorded(lostTimesMs));
    },
  });
}

function startSaving(startListening: StartListening, cache: OfflineCache): void {
  let savedDataByKey = new Map<string, unknown>();

  function saveChangedResults(state: RootState): void {
    if (selectHasAccessEnded(state)) return;
    const results = selectFetchedResults(state);
    const changedResults = results.filter(({ cacheKey, data }) => savedDataByKey.get(cacheKey) !== data);
    cache.writeResults(changedResults, getRetentionScope(state));
    savedDataByKey = new Map(results.map(({ cacheKey, data }) => [cacheKey, data]));
  }

  startListening({
    predicate: haveQueriesChanged,
    async effect(_action, listenerApi) {
      listenerApi.unsubscribe();
      await listenerApi.delay(SAVE_DELAY_MS);
      listenerApi.subscribe();
      saveChangedResults(listenerApi.getState());
    },
  });
  // The system can kill a background app without notice. Unchanged results are saved too, to advance `updatedAtMs`.
  startListening({
    predicate: (_action, state, previousState) => selectIsForeground(previousState) && !selectIsForeground(state),
    effect(_action, listenerApi) {
      savedDataByKey.clear();
      saveChangedResults(listenerApi.getState());
    },
  });
  startListening({ actionCreator: localDataErased, effect: () => savedDataByKey.clear() });
}

function startPruning(startListening: StartListening, cache: OfflineCache): void {
  const isLifecycleAction = isAnyOf(sessionRestored, foregroundChanged);
  startListening({
    predicate: (action, state, previousState) =>
      isLifecycleAction(action)
        ? selectIsSessionRestored(state)
        : !shallowEqual(selectDeviceIds(state), selectDeviceIds(previousState)),
    effect: (_action, listenerApi) => cache.pruneResults(getRetentionScope(listenerApi.getState())),
  });
}

/** Each kind of data has its own listener, so that one failure does not keep the others from being erased. */
function startErasing(startListening: StartListening, services: PlatformServices): void {
  const { localDatabase, voiceAudio, secureStorage, pushNotifications } = services;
  startListening({ predicate: isAccessEnding, effect: () => deleteAllRows(localDatabase.getConnection()) });
  startListening({ predicate: isAccessEnding, effect: (_action, { dispatch }) => void dispatch(localDataErased()) });
  startListening({ predicate: isAccessEnding, effect: () => voiceAudio.deleteClipsExcept([]) });
  startListening({ predicate: isAccessEnding, effect: () => deleteWatchPasswords(secureStorage) });
  startListening({ predicate: isAccessEnding, effect: () => pushNotifications.dismissNotifications() });
}

/** Keeps the offline cache in step with the store. A listener's error, such as a full disk, is reported, not thrown. */
export function createOfflineCacheMiddleware(services: PlatformServices): Middleware {
  const { middleware, startListening } = createListenerMiddleware({
    onError: (error) => services.errorReporter.reportError(error),
  });
  const startAppListening = startListening.withTypes<RootState, AppDispatch>();
  const cache = new OfflineCache(services.localDatabase);
  startErasing(startAppListening, services);
  startPruning(startAppListening, cache);
  startRestoring(startAppListening, cache);
  startRecordingDataTimes(startAppListening);
  startSaving(startAppListening, cache);
  return middleware;
}
