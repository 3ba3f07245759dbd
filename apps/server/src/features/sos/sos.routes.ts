import { AlertParamsSchema } from '@family-safety/contract/alerts';
import { createListSchema } from '@family-safety/contract/primitives';
import { SosAlertSchema, SosOpeningInputSchema, SosResolutionInputSchema } from '@family-safety/contract/sos';
import type { Database } from '../../database/database';
import type { HttpServer } from '../../http/http-server';
import type { JobQueue } from '../../scheduler/job-queue';
import { listUnresolvedSos, openSos, resolveSos, respondToSos } from './sos.service';

export function registerSosRoutes(server: HttpServer, database: Database, jobs: JobQueue): void {
  server.get(
    '/v1/sos/unresolved',
    {
      schema: {
        summary: "List the family's unresolved SOS alerts, oldest first",
        response: { 200: createListSchema(SosAlertSchema) },
      },
    },
    async ({ userId }) => ({ items: await listUnresolvedSos(database, userId) }),
  );

  server.post(
    '/v1/alerts/:alertId/openings',
    {
      schema: {
        summary: 'Record that the user has opened an SOS, which stops its repeats',
        params: AlertParamsSchema,
        body: SosOpeningInputSchema,
        response: { 201: SosAlertSchema },
      },
    },
    async ({ userId, params, body, now }, reply) =>
      reply.code(201).send(await openSos(database, { userId, ...params, now }, body)),
  );

  server.post(
    '/v1/alerts/:alertId/responses',
    {
      schema: {
        summary: 'Tell the family that the user is handling an SOS',
        params: AlertParamsSchema,
        response: { 201: SosAlertSchema },
      },
    },
    async ({ userId, params, now }, reply) =>
      reply.code(201).send(await respondToSos(database, { userId, ...params, now })),
  );

  server.post(
    '/v1/alerts/:alertId/resolution',
    {
      schema: {
        summary: 'Resolve an SOS, and notify every member',
        params: AlertParamsSchema,
        body: SosResolutionInputSchema,
        response: { 201: SosAlertSchema },
      },
    },
    async ({ userId, params, body, now }, reply) =>
      reply.code(201).send(await resolveSos(database, jobs, { userId, ...params, now }, body.outcome)),
  );
}
