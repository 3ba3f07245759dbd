import { cachedQueries } from '../database/cached-queries.tables';
import { api } from '../store/api';
import { selectIsOffline } from '../store/connectivity.slice';
import { selectIsSessionRestored } from '../store/session.slice';
import type { AppThunk } from '../store/store';

/** Keeps the session and the outbox. An offline phone also keeps its stored responses, which it could not replace. */
export function discardCachedResponses(): AppThunk {
  return (dispatch, getState, { localDatabase }) => {
    if (selectIsSessionRestored(getState()) && !selectIsOffline(getState()))
      localDatabase.getConnection().delete(cachedQueries).run();
    dispatch(api.util.resetApiState());
  };
}
