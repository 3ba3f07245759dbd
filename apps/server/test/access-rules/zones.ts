import type { AccessRules } from '../access-rule';
import { buildZoneInput } from '../factories';
import { createZone, type FamilyWithWatch } from '../scenarios';

async function createParams(family: FamilyWithWatch) {
  return { zoneId: (await createZone(family)).id };
}

export default {
  'GET /v1/devices/:deviceId/zones': { role: 'member' },
  'POST /v1/devices/:deviceId/zones': { role: 'admin', body: buildZoneInput() },
  'PATCH /v1/devices/:deviceId/zones/:zoneId': { role: 'admin', body: { name: 'Park' }, createParams },
  'DELETE /v1/devices/:deviceId/zones/:zoneId': { role: 'admin', createParams },
} satisfies AccessRules;
