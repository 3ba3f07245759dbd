import type { AccessRules } from '../access-rule';

export default {
  'PUT /v1/me/push-token': { role: 'user', body: { token: 'ExponentPushToken[route-access]' } },
  'DELETE /v1/me/push-token': { role: 'user' },
  'POST /v1/me/test-push': { role: 'user' },
  'GET /v1/me/notification-settings': { role: 'user' },
  'PATCH /v1/me/notification-settings': { role: 'user', body: { chat: false } },
} satisfies AccessRules;
