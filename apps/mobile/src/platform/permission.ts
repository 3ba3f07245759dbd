/** `blocked`: the phone no longer shows its prompt, so only its settings can grant the permission. */
export type PermissionState = 'granted' | 'requestable' | 'blocked';

export interface SystemPermission {
  getState(): Promise<PermissionState>;
  request(): Promise<PermissionState>;
}
