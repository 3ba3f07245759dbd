import { DeviceParamsSchema } from '@family-safety/contract/devices';
import { HealthDaySchema, HealthRangeQuerySchema } from '@family-safety/contract/health';
import { createListSchema } from '@family-safety/contract/primitives';
import type { Database } from '../../database/database';
import type { HttpServer } from '../../http/http-server';
import { listHealthDays } from './health.service';

export function registerHealthRoutes(server: HttpServer, database: Database): void {
  server.get(
    '/v1/devices/:deviceId/health',
    {
      schema: {
        summary: "List a watch's daily steps, exercise and sleep, by default of the last 7 days",
        params: DeviceParamsSchema,
        querystring: HealthRangeQuerySchema,
        response: { 200: createListSchema(HealthDaySchema) },
      },
    },
    async ({ userId, params, query, now }) => ({
      items: await listHealthDays(database, { userId, ...params }, query, now),
    }),
  );
}
