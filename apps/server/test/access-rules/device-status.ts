import type { AccessRules } from '../access-rule';

export default {
  'GET /v1/devices/:deviceId/battery-forecast': { role: 'member' },
} satisfies AccessRules;
