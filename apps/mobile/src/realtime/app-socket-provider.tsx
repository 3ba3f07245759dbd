import { useEffect, useState, type ReactNode } from 'react';
import { selectIsCallInProgress } from '../features/calls/call.slice';
import { usePlatformServices } from '../platform/platform-services';
import { selectHasNetwork, selectIsForeground } from '../store/connectivity.slice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectServerUrl, selectToken } from '../store/session.slice';
import type { RootState } from '../store/store';
import { AppSocket } from './app-socket';
import { AppSocketContext } from './app-socket-context';
import { applyEventToCache } from './apply-event-to-cache';

/** iOS suspends a background app, and its socket is then dead without a close event. A call keeps the app running. */
function selectShouldConnect(state: RootState): boolean {
  return selectHasNetwork(state) && (selectIsForeground(state) || selectIsCallInProgress(state));
}

/** Keeps the socket connected while the user is signed in, and applies its events to the cache. */
export function AppSocketProvider({ children }: { children: ReactNode }): ReactNode {
  const { openSocket } = usePlatformServices();
  const dispatch = useAppDispatch();
  const serverUrl = useAppSelector(selectServerUrl);
  const token = useAppSelector(selectToken);
  const shouldConnect = useAppSelector(selectShouldConnect);
  const [appSocket] = useState(() => new AppSocket(openSocket, dispatch));

  useEffect(() => appSocket.subscribe((event) => dispatch(applyEventToCache(event))), [appSocket, dispatch]);

  useEffect(() => {
    if (!shouldConnect || serverUrl === null || token === null) return;
    appSocket.connect(serverUrl, token);
    return () => appSocket.disconnect();
  }, [appSocket, shouldConnect, serverUrl, token]);

  return <AppSocketContext value={appSocket}>{children}</AppSocketContext>;
}
