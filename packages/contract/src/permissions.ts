import * as v from 'valibot';

export const RoleSchema = v.picklist(['admin', 'member']);
export type Role = v.InferOutput<typeof RoleSchema>;

/** In ascending order. The owner is the admin whom the family's `adminUserId` names. */
const ACCESS_LEVELS = ['member', 'admin', 'owner'] as const;
export type AccessLevel = (typeof ACCESS_LEVELS)[number];

/** The lowest level that has each permission. The server enforces this table; the app hides controls by it. */
const REQUIRED_LEVELS = {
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
  rename_family: 'admin',
  export_data: 'admin',
  manage_admins: 'owner',
  delete_family: 'owner',
} as const satisfies Record<string, AccessLevel>;

export type Permission = keyof typeof REQUIRED_LEVELS;

export function getAccessLevel(
  { userId, role }: { userId: string | null; role: Role },
  adminUserId: string,
): AccessLevel {
  return userId === adminUserId ? 'owner' : role;
}

export function hasPermission(accessLevel: AccessLevel, permission: Permission): boolean {
  return ACCESS_LEVELS.indexOf(accessLevel) >= ACCESS_LEVELS.indexOf(REQUIRED_LEVELS[permission]);
}

/** The permission that removing another member with `role` requires. */
export function getRemovalPermission(role: Role): Permission {
  return role === 'admin' ? 'manage_admins' : 'manage_members';
}
