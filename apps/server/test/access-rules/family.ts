import type { AccessRules } from '../access-rule';
import { addFamilyMember, type FamilyWithWatch } from '../scenarios';
import type { TestServer } from '../test-server';

async function createParams({ admin }: FamilyWithWatch, server: TestServer) {
  const member = await addFamilyMember(server, admin);
  return { userId: member.user.id };
}

export default {
  'GET /v1/family': { role: 'member' },
  'POST /v1/family': { role: 'user', body: { name: 'Tran home' } },
  'POST /v1/family/members': { role: 'user', body: { inviteCode: 'K7M4QX' } },
  'POST /v1/family/invite-code': { role: 'admin' },
  'PATCH /v1/family': { role: 'admin', body: { name: 'Le home' } },
  'DELETE /v1/family': { role: 'admin' },
  'GET /v1/family/members': { role: 'member' },
  'PATCH /v1/family/members/:userId': { role: 'admin', body: { role: 'admin' }, createParams },
  'DELETE /v1/family/members/:userId': { role: 'admin', createParams },
} satisfies AccessRules;
