import type { Command } from '@family-safety/contract/commands';
import { buildMediaUrl } from '../media/media-url';
import type { CommandRow } from './commands.tables';

export function serializeCommand({
  id,
  deviceId,
  type,
  state,
  requestedBy,
  createdAt,
  expiresAt,
  resultMediaId,
}: CommandRow): Command {
  return {
    id,
    deviceId,
    type,
    state,
    requestedBy,
    createdAt: createdAt.toISOString(),
    expiresAt: expiresAt.toISOString(),
    resultUrl: resultMediaId && buildMediaUrl(resultMediaId),
  };
}
