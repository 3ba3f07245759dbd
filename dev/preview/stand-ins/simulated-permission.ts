import type { PermissionState, SystemPermission } from '@family-safety/mobile/src/platform/permission';

/** Granted, unless the localStorage item `permission.<name>` holds another state. A prompt is always accepted. */
export function createSimulatedPermission(name: string): SystemPermission {
  const storageKey = `permission.${name}`;
  const readState = (): PermissionState => (localStorage.getItem(storageKey) ?? 'granted') as PermissionState;
  return {
    getState: () => Promise.resolve(readState()),
    request() {
      if (readState() === 'requestable') localStorage.removeItem(storageKey);
      return Promise.resolve(readState());
    },
  };
}
