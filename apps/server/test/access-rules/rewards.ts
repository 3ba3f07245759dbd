import { randomUUID } from 'node:crypto';
import type { AccessRules } from '../access-rule';
import { postReward } from '../rewards';
import type { FamilyWithWatch } from '../scenarios';

function buildEntryBody() {
  return { id: randomUUID(), points: 5 };
}

async function createBalance(family: FamilyWithWatch) {
  await postReward(family, { points: 5 });
  return {};
}

export default {
  'GET /v1/devices/:deviceId/rewards': { role: 'member' },
  'GET /v1/devices/:deviceId/rewards/summary': { role: 'member' },
  'POST /v1/devices/:deviceId/rewards': { role: 'member', body: buildEntryBody },
  'POST /v1/devices/:deviceId/rewards/redemptions': {
    role: 'admin',
    body: buildEntryBody,
    createParams: createBalance,
  },
  'PUT /v1/devices/:deviceId/rewards/goal': { role: 'admin', body: { name: 'Zoo', points: 100 } },
  'DELETE /v1/devices/:deviceId/rewards/goal': { role: 'admin' },
} satisfies AccessRules;
