import { SessionParamsSchema, SessionSummarySchema, SessionUpdateSchema } from '@family-safety/contract/auth';
import { createListSchema, NoContentSchema } from '@family-safety/contract/primitives';
import type { Database } from '../../database/database';
import type { HttpServer } from '../../http/http-server';
import { listSessions, revokeSession, updateSession } from './sessions.service';

export function registerSessionRoutes(server: HttpServer, database: Database): void {
  server.get(
    '/v1/auth/sessions',
    {
      schema: {
        summary: "List the user's signed-in phones",
        response: { 200: createListSchema(SessionSummarySchema) },
      },
    },
    async ({ userId, sessionId, now }) => ({ items: await listSessions(database, { userId, sessionId }, now) }),
  );

  server.patch(
    '/v1/auth/sessions/current',
    {
      schema: {
        summary: 'Report whether this phone may show notifications',
        body: SessionUpdateSchema,
        response: { 204: NoContentSchema },
      },
    },
    async ({ sessionId, body }, reply) => {
      await updateSession(database, sessionId, body);
      return reply.code(204).send();
    },
  );

  server.delete(
    '/v1/auth/sessions/current',
    { schema: { summary: 'Sign out', response: { 204: NoContentSchema } } },
    async ({ userId, sessionId }, reply) => {
      await revokeSession(database, { userId, sessionId });
      return reply.code(204).send();
    },
  );

  server.delete(
    '/v1/auth/sessions/:sessionId',
    {
      schema: {
        summary: "Sign out one of the user's phones",
        params: SessionParamsSchema,
        response: { 204: NoContentSchema },
      },
    },
    async ({ userId, params }, reply) => {
      await revokeSession(database, { userId, sessionId: params.sessionId });
      return reply.code(204).send();
    },
  );
}
