import type { AccessRules } from '../access-rule';

export default { 'GET /v1/devices/:deviceId/health': { role: 'member' } } satisfies AccessRules;
