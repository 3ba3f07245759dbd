import type { AccessRules } from '../access-rule';
import type { FamilyWithWatch } from '../scenarios';
import { pressSos } from '../sos';

async function createParams(family: FamilyWithWatch) {
  return { alertId: (await pressSos(family)).id };
}

export default {
  'GET /v1/sos/unresolved': { role: 'member' },
  'POST /v1/alerts/:alertId/openings': { role: 'member', body: {}, createParams },
  'POST /v1/alerts/:alertId/responses': { role: 'member', createParams },
  'POST /v1/alerts/:alertId/resolution': { role: 'member', body: { outcome: 'safe' }, createParams },
} satisfies AccessRules;
