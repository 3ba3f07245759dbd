import type { PermissionResponse } from 'expo';
import type { PermissionState, SystemPermission } from '../platform/permission';

type ExpoPermission = Pick<PermissionResponse, 'granted' | 'canAskAgain'>;

function convertPermission({ granted, canAskAgain }: ExpoPermission): PermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

/** Wraps the pair of functions with which each Expo module exposes its permission. */
export function createExpoPermission(
  getPermission: () => Promise<ExpoPermission>,
  requestPermission: () => Promise<ExpoPermission>,
): SystemPermission {
  return {
    getState: () => getPermission().then(convertPermission),
    request: () => requestPermission().then(convertPermission),
  };
}
