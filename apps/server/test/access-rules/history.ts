import type { AccessRules } from '../access-rule';

export default {
  'GET /v1/devices/:deviceId/timeline': { role: 'member', query: { date: '2027-01-12' } },
  'GET /v1/devices/:deviceId/places': { role: 'admin', query: { query: 'school' } },
} satisfies AccessRules;
