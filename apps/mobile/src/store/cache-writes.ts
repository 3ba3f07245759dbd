import { addListener, type UnknownAction } from '@reduxjs/toolkit';
import type { TagDescription } from '@reduxjs/toolkit/query';
import { api, type TAG_TYPES } from './api';
import type { AppDispatch, AppThunk, RootState } from './store';

interface QueryState<Data> {
  data?: Data;
  isUninitialized: boolean;
  isLoading: boolean;
  requestId?: string;
}

/** One cache entry, and a tag that it provides. */
interface CachedQuery<Argument, Data> {
  endpoint: {
    name: string;
    select: (argument: Argument) => (state: RootState) => QueryState<Data>;
  };
  argument: Argument;
  tag: TagDescription<(typeof TAG_TYPES)[number]>;
}

/** Mutates `data`, or returns its replacement. */
type UpdateData<Data> = (data: Data) => Data | void;

const addAppListener = addListener.withTypes<RootState, AppDispatch>();

// The type of `api` lacks the endpoints that the features inject.
const cacheUtil = api.util as unknown as {
  upsertQueryEntries(
    entries: { endpointName: string; arg: unknown; value: unknown }[],
    options: { ignoreEarlierFetches: boolean; keepRequestState: boolean },
  ): UnknownAction;
  updateQueryData<Data>(endpointName: string, argument: unknown, updateData: UpdateData<Data>): AppThunk;
};

/**
 * Replaces the query's data. A response in flight may predate `data`, so it is ignored. It may also be the newer one, so
 * one more fetch follows.
 */
export function replaceCachedData<Argument, Data>(
  { endpoint, argument, tag }: CachedQuery<Argument, Data>,
  data: NoInfer<Data>,
): AppThunk {
  return (dispatch, getState) => {
    const { isUninitialized, isLoading } = endpoint.select(argument)(getState());
    // A response that arrives after a sign-out must not recreate the erased entry.
    if (isUninitialized) return;
    const entry = { endpointName: endpoint.name, arg: argument, value: data };
    dispatch(cacheUtil.upsertQueryEntries([entry], { ignoreEarlierFetches: true, keepRequestState: true }));
    if (isLoading) dispatch(api.util.invalidateTags([tag]));
  };
}

/**
 * Changes part of the query's data. A response in flight may predate the change, so `updateData`, which has to be
 * idempotent, is applied to it too. Ignoring the response instead would let frequent changes discard every response. It
 * may also be the newer one, so one more fetch follows.
 */
export function updateCachedData<Argument, Data>(
  { endpoint, argument, tag }: CachedQuery<Argument, Data>,
  updateData: UpdateData<NoInfer<Data>>,
): AppThunk {
  return (dispatch, getState) => {
    const cacheUpdate = cacheUtil.updateQueryData(endpoint.name, argument, updateData);
    dispatch(cacheUpdate);

    const selectQuery = endpoint.select(argument);
    const { isLoading, requestId } = selectQuery(getState());
    if (!isLoading) return;
    // A listener runs before React renders the response. A callback of the request's promise would run after that.
    dispatch(
      addAppListener({
        predicate: (_action, state) => !selectQuery(state).isLoading || selectQuery(state).requestId !== requestId,
        effect(_action, listener) {
          listener.unsubscribe();
          dispatch(cacheUpdate);
        },
      }),
    );
    dispatch(api.util.invalidateTags([tag]));
  };
}
