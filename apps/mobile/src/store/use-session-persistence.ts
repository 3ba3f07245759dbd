import { useCallback, useEffect, useState } from 'react';
import { usePlatformServices } from '../platform/platform-services';
import { api } from './api';
import { selectIsForeground } from './connectivity.slice';
import { useAppDispatch, useAppSelector } from './hooks';
import { readStoredSession, writeStoredSession } from './session-storage';
import { selectToken, sessionRestored } from './session.slice';

interface SessionPersistence {
  /** Set while the stored session cannot be read, as on a phone that has not been unlocked since it started. */
  restoreError: unknown;
  retryRestore: () => void;
}

/** Restores the session at start, stores each change to it, and erases the cached server data when it ends. */
export function useSessionPersistence(): SessionPersistence {
  const { secureStorage, defaultServerUrl } = usePlatformServices();
  const dispatch = useAppDispatch();
  const session = useAppSelector((state) => state.session);
  const token = useAppSelector(selectToken);
  const isForeground = useAppSelector(selectIsForeground);
  const [restoreError, setRestoreError] = useState<unknown>();

  const restoreSession = useCallback(() => {
    readStoredSession(secureStorage)
      .then((storedSession) =>
        dispatch(
          sessionRestored({
            serverUrl: storedSession?.serverUrl ?? defaultServerUrl,
            credentials: storedSession?.credentials ?? null,
          }),
        ),
      )
      .catch(setRestoreError);
  }, [secureStorage, defaultServerUrl, dispatch]);

  useEffect(() => {
    if (isForeground && !session.isRestored) restoreSession();
  }, [isForeground, session.isRestored, restoreSession]);

  useEffect(() => {
    if (session.isRestored) void writeStoredSession(secureStorage, session);
  }, [secureStorage, session]);

  useEffect(() => {
    if (token === null) dispatch(api.util.resetApiState());
  }, [token, dispatch]);

  return { restoreError: session.isRestored ? undefined : restoreError, retryRestore: restoreSession };
}
