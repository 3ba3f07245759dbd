import type { Command } from '@family-safety/contract/commands';
import type { AccessRules } from '../access-rule';
import type { FamilyWithWatch } from '../scenarios';

async function createParams({ admin, devicePath }: FamilyWithWatch) {
  return { commandId: (await admin.post<Command>(`${devicePath}/commands`, { type: 'locate' })).id };
}

export default {
  'POST /v1/devices/:deviceId/commands': { role: 'member', body: { type: 'locate' } },
  'GET /v1/devices/:deviceId/commands': { role: 'member' },
  'GET /v1/devices/:deviceId/commands/:commandId': { role: 'member', createParams },
} satisfies AccessRules;
