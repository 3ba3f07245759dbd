import type { AccessRules } from '../access-rule';

export default {
  'GET /v1/family/export': { role: 'admin' },
} satisfies AccessRules;
