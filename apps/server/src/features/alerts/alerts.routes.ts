import {
  AlertFilterSchema,
  AlertPageQuerySchema,
  AlertParamsSchema,
  AlertSchema,
  UnreadAlertCountSchema,
} from '@family-safety/contract/alerts';
import { createPageSchema, NoContentSchema } from '@family-safety/contract/primitives';
import type { Database } from '../../database/database';
import type { HttpServer } from '../../http/http-server';
import { countUnreadAlerts, getAlert, listAlerts, markAlertRead, markAllAlertsRead } from './alerts.service';

export function registerAlertRoutes(server: HttpServer, database: Database): void {
  server.get(
    '/v1/alerts',
    {
      schema: {
        summary: 'List alerts, newest first',
        querystring: AlertPageQuerySchema,
        response: { 200: createPageSchema(AlertSchema) },
      },
    },
    ({ userId, query, now }) => listAlerts(database, { userId, ...query }, now),
  );

  server.get(
    '/v1/alerts/unread-count',
    {
      schema: {
        summary: "Count the user's unread alerts",
        querystring: AlertFilterSchema,
        response: { 200: UnreadAlertCountSchema },
      },
    },
    ({ userId, query, now }) => countUnreadAlerts(database, { userId, ...query }, now),
  );

  server.post(
    '/v1/alerts/read',
    {
      schema: {
        summary: 'Mark all alerts as read',
        querystring: AlertFilterSchema,
        response: { 204: NoContentSchema },
      },
    },
    async ({ userId, query, now }, reply) => {
      await markAllAlertsRead(database, { userId, ...query }, now);
      return reply.code(204).send();
    },
  );

  server.get(
    '/v1/alerts/:alertId',
    { schema: { summary: 'Get an alert', params: AlertParamsSchema, response: { 200: AlertSchema } } },
    ({ userId, params, now }) => getAlert(database, { userId, ...params }, now),
  );

  server.post(
    '/v1/alerts/:alertId/read',
    { schema: { summary: 'Mark an alert as read', params: AlertParamsSchema, response: { 204: NoContentSchema } } },
    async ({ userId, params, now }, reply) => {
      await markAlertRead(database, { userId, ...params }, now);
      return reply.code(204).send();
    },
  );
}
