import {
  NotificationSettingsSchema,
  NotificationSettingsUpdateSchema,
  PushTokenInputSchema,
} from '@family-safety/contract/notifications';
import { NoContentSchema } from '@family-safety/contract/primitives';
import type { Database } from '../../database/database';
import type { HttpServer } from '../../http/http-server';
import {
  getNotificationSettings,
  removePushToken,
  setPushToken,
  updateNotificationSettings,
} from './notifications.service';
import { createTestDelivery } from './push-deliveries.service';
import type { PushDispatcher } from './push-dispatcher';

export function registerNotificationRoutes(server: HttpServer, database: Database, dispatcher: PushDispatcher): void {
  server.put(
    '/v1/me/push-token',
    {
      schema: {
        summary: "Set this session's Expo push token",
        body: PushTokenInputSchema,
        response: { 204: NoContentSchema },
      },
    },
    async ({ sessionId, body, now }, reply) => {
      await setPushToken(database, { sessionId, token: body.token, registeredAt: now });
      return reply.code(204).send();
    },
  );

  server.delete(
    '/v1/me/push-token',
    { schema: { summary: "Remove this session's push token", response: { 204: NoContentSchema } } },
    async ({ sessionId }, reply) => {
      await removePushToken(database, sessionId);
      return reply.code(204).send();
    },
  );

  server.post(
    '/v1/me/test-push',
    { schema: { summary: 'Send a push with the SOS sound to this session only', response: { 204: NoContentSchema } } },
    async ({ userId, sessionId, now }, reply) => {
      await createTestDelivery(database, { userId, sessionId }, now);
      await dispatcher.dispatch();
      return reply.code(204).send();
    },
  );

  server.get(
    '/v1/me/notification-settings',
    { schema: { summary: 'Get the notification settings', response: { 200: NotificationSettingsSchema } } },
    ({ userId }) => getNotificationSettings(database, userId),
  );

  server.patch(
    '/v1/me/notification-settings',
    {
      schema: {
        summary: 'Change the notification settings',
        body: NotificationSettingsUpdateSchema,
        response: { 200: NotificationSettingsSchema },
      },
    },
    ({ userId, body }) => updateNotificationSettings(database, userId, body),
  );
}
