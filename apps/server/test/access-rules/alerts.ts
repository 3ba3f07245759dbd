import type { Alert } from '@family-safety/contract/alerts';
import type { AccessRules } from '../access-rule';
import { buildPosition } from '../factories';
import { createZone, type FamilyWithWatch } from '../scenarios';

async function createParams(family: FamilyWithWatch) {
  await createZone(family);
  for (const distanceM of [1000, 0]) await family.watch.reportLocation(buildPosition(distanceM));
  const [alert] = await family.admin.list<Alert>('/v1/alerts');
  return { alertId: alert.id };
}

export default {
  'GET /v1/alerts': { role: 'member' },
  'GET /v1/alerts/unread-count': { role: 'member' },
  'POST /v1/alerts/read': { role: 'member' },
  'GET /v1/alerts/:alertId': { role: 'member', createParams },
  'POST /v1/alerts/:alertId/read': { role: 'member', createParams },
} satisfies AccessRules;
