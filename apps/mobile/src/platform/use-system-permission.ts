import { useEffect, useState } from 'react';
import type { PermissionState, SystemPermission } from './permission';
import { usePlatformServices } from './platform-services';

export interface PermissionStatus {
  /** Undefined until the first answer. */
  state: PermissionState | undefined;
  request: () => Promise<PermissionState>;
}

/** Reads the state again at each return to the foreground, because the user can change it in the phone's settings. */
export function useSystemPermission(permission: SystemPermission): PermissionStatus {
  const { foregroundMonitor } = usePlatformServices();
  const [state, setState] = useState<PermissionState>();

  useEffect(() => {
    return foregroundMonitor.subscribe((isForeground) => {
      if (isForeground) void permission.getState().then(setState);
    });
  }, [foregroundMonitor, permission]);

  async function requestPermission(): Promise<PermissionState> {
    const newState = await permission.request();
    setState(newState);
    return newState;
  }

  return { state, request: requestPermission };
}
