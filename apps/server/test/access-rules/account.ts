import type { AccessRules } from '../access-rule';

export default {
  'GET /v1/me': { role: 'user' },
  'PATCH /v1/me': { role: 'user', body: { displayName: 'Linh' } },
  'DELETE /v1/auth/sessions/current': { role: 'user' },
} satisfies AccessRules;
