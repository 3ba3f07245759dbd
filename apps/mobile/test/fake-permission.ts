import type { PermissionState } from '../src/platform/permission';

/** `promptAnswer` becomes the state when a `requestable` permission is requested. */
export function createFakePermission(state: PermissionState = 'granted', promptAnswer: PermissionState = 'granted') {
  const permission = {
    state,
    getState: async () => permission.state,
    request: jest.fn(async () => {
      if (permission.state === 'requestable') permission.state = promptAnswer;
      return permission.state;
    }),
  };
  return permission;
}
