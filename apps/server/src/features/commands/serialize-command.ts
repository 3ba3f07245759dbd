import type { Command } from '@family-safety/contract/commands';
import type { CommandRow } from './commands.tables';

export function serializeCommand({
  id,
  deviceId,
  type,
  state,
  requestedBy,
  createdAt,
  expiresAt,
}: CommandRow): Command {
  return {
    id,
    deviceId,
    type,
    state,
    requestedBy,
    createdAt: createdAt.toISOString(),
    expiresAt: expiresAt.toISOString(),
  };
}
