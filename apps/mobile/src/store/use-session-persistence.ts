import { useCallback, useEffect, useState } from 'react';
import { usePlatformServices } from '../platform/platform-services';
import { api } from './api';
import { selectIsForeground } from './connectivity.slice';
import { useAppDispatch, useAppSelector } from './hooks';
import { readStoredSession, writeStoredSession } from './session-storage';
import { selectToken, sessionRestored } from './session.slice';
import type { AppThunk } from './store';

interface SessionPersistence {
  /** Set while the stored session cannot be read, as on a phone that has not been unlocked since it started. */
  restoreError: unknown;
  retryRestore: () => void;
}

function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { secureStorage, localDatabase, defaultServerUrl }) => {
    const storedSession = await readStoredSession(secureStorage);
    await localDatabase.open();
    dispatch(
      sessionRestored({
        serverUrl: storedSession?.serverUrl ?? defaultServerUrl,
        credentials: storedSession?.credentials ?? null,
      }),
    );
  };
}

/** Restores the session at start, stores each change to it, and erases the cached server data when it ends. */
export function useSessionPersistence(): SessionPersistence {
  const { secureStorage } = usePlatformServices();
  const dispatch = useAppDispatch();
  const session = useAppSelector((state) => state.session);
  const token = useAppSelector(selectToken);
  const isForeground = useAppSelector(selectIsForeground);
  const [restoreError, setRestoreError] = useState<unknown>();

  const startRestore = useCallback(() => {
    dispatch(restoreSession()).catch(setRestoreError);
  }, [dispatch]);

  useEffect(() => {
    if (isForeground && !session.isRestored) startRestore();
  }, [isForeground, session.isRestored, startRestore]);

  useEffect(() => {
    if (session.isRestored) void writeStoredSession(secureStorage, session);
  }, [secureStorage, session]);

  useEffect(() => {
    if (token === null) dispatch(api.util.resetApiState());
  }, [token, dispatch]);

  return { restoreError: session.isRestored ? undefined : restoreError, retryRestore: startRestore };
}
