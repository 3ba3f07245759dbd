import { useEffect } from 'react';
import { usePlatformServices } from '../platform/platform-services';
import { foregroundChanged, networkChanged } from './connectivity.slice';
import { useAppDispatch } from './hooks';

/** Copies the phone's network and foreground state into the store. */
export function useConnectivityMonitors(): void {
  const { networkMonitor, foregroundMonitor } = usePlatformServices();
  const dispatch = useAppDispatch();
  useEffect(
    () => networkMonitor.subscribe((hasNetwork) => dispatch(networkChanged(hasNetwork))),
    [networkMonitor, dispatch],
  );
  useEffect(
    () => foregroundMonitor.subscribe((isForeground) => dispatch(foregroundChanged(isForeground))),
    [foregroundMonitor, dispatch],
  );
}
