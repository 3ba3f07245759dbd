import { COMMAND_TIMEOUT_MS, type Command } from '@family-safety/contract/commands';
import { buildId, buildInstant, DEVICE_ID, USER_ID } from './factories';

export function buildCommand(overrides: Partial<Command> = {}): Command {
  return {
    id: buildId(7001),
    deviceId: DEVICE_ID,
    type: 'locate',
    state: 'queued',
    requestedBy: USER_ID,
    createdAt: buildInstant(),
    expiresAt: buildInstant(COMMAND_TIMEOUT_MS),
    resultUrl: null,
    ...overrides,
  };
}
