import { useCallback, useEffect, useState } from 'react';
import { usePlatformServices } from '../platform/platform-services';
import { api } from './api';
import { selectIsForeground } from './connectivity.slice';
import { useAppDispatch, useAppSelector } from './hooks';
import { readStoredSession } from './session-storage';
import { selectIsSessionRestored, selectToken, sessionRestored } from './session.slice';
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
        pendingRevocations: storedSession?.pendingRevocations ?? [],
      }),
    );
  };
}

/** Restores the session at start, and erases the cached server data when it ends. */
export function useSessionPersistence(): SessionPersistence {
  const { errorReporter } = usePlatformServices();
  const dispatch = useAppDispatch();
  const isRestored = useAppSelector(selectIsSessionRestored);
  const token = useAppSelector(selectToken);
  const isForeground = useAppSelector(selectIsForeground);
  const [restoreError, setRestoreError] = useState<unknown>();

  const startRestore = useCallback(() => {
    dispatch(restoreSession()).catch((error: unknown) => {
      errorReporter.reportError(error);
      setRestoreError(error);
    });
  }, [dispatch, errorReporter]);

  useEffect(() => {
    if (isForeground && !isRestored) startRestore();
  }, [isForeground, isRestored, startRestore]);

  useEffect(() => {
    if (token === null) dispatch(api.util.resetApiState());
  }, [token, dispatch]);

  return { restoreError: isRestored ? undefined : restoreError, retryRestore: startRestore };
}
