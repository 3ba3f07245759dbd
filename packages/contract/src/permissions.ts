import * as v from 'valibot';

export const RoleSchema = v.picklist(['admin', 'member']);
export type Role = v.InferOutput<typeof RoleSchema>;

/** The lowest role that has each permission. The server enforces this table; the app hides controls by it. */
const REQUIRED_ROLES = {
  view: 'member',
  chat: 'member',
  call: 'member',
  send_command: 'member',
  send_points: 'member',
  handle_sos: 'member',
  manage_devices: 'admin',
  manage_zones: 'admin',
  manage_watch_settings: 'admin',
  manage_rewards: 'admin',
  manage_members: 'admin',
  delete_photos: 'admin',
  power_off: 'admin',
} as const satisfies Record<string, Role>;

export type Permission = keyof typeof REQUIRED_ROLES;

export function hasPermission(role: Role, permission: Permission): boolean {
  return role === 'admin' || REQUIRED_ROLES[permission] === 'member';
}
