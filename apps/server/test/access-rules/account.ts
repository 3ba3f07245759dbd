import type { SessionSummary } from '@family-safety/contract/auth';
import type { AccessRules } from '../access-rule';

export default {
  'GET /v1/me': { role: 'user' },
  'PATCH /v1/me': { role: 'user', body: { displayName: 'Linh' } },
  'DELETE /v1/auth/sessions/current': { role: 'user' },
  'DELETE /v1/me': { role: 'user', body: { deleteFamily: true } },
  'GET /v1/auth/sessions': { role: 'user' },
  'PATCH /v1/auth/sessions/current': { role: 'user', body: { hasNotificationPermission: true } },
  'DELETE /v1/auth/sessions/:sessionId': {
    role: 'user',
    async createParams({ admin }) {
      const [session] = await admin.list<SessionSummary>('/v1/auth/sessions');
      return { sessionId: session.id };
    },
  },
} satisfies AccessRules;
