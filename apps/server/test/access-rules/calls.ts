import type { AccessRules } from '../access-rule';
import { callFamily, callWatch } from '../call-scenarios';
import type { FamilyWithWatch } from '../scenarios';

async function createParams(family: FamilyWithWatch) {
  return { callId: await callFamily(family) };
}

export default {
  'POST /v1/devices/:deviceId/calls': { role: 'member', body: { kind: 'voice' } },
  'GET /v1/devices/:deviceId/calls': { role: 'member' },
  'GET /v1/me/incoming-calls': { role: 'user' },
  'GET /v1/calls/:callId': { role: 'member', createParams },
  'POST /v1/calls/:callId/answer': { role: 'member', createParams },
  'POST /v1/calls/:callId/decline': { role: 'member', createParams },
  // Only the session in the call may end it, and here that is the admin's.
  'POST /v1/calls/:callId/end': {
    role: 'admin',
    body: { reason: 'hung_up' },
    createParams: async (family) => ({ callId: (await callWatch(family)).id }),
  },
} satisfies AccessRules;
