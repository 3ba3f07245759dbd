import type { AccessRules } from '../access-rule';

export default {
  'GET /v1/family': { role: 'member' },
  'POST /v1/family': { role: 'user', body: { name: 'Tran home' } },
  'POST /v1/family/members': { role: 'user', body: { inviteCode: 'K7M4QX' } },
  'POST /v1/family/invite-code': { role: 'admin' },
} satisfies AccessRules;
