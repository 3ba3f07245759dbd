import { DeviceParamsSchema } from '@family-safety/contract/devices';
import { DateQuerySchema, LocationPointSchema } from '@family-safety/contract/locations';
import { createListSchema } from '@family-safety/contract/primitives';
import type { Database } from '../../database/database';
import type { HttpServer } from '../../http/http-server';
import { listDayLocations } from './locations.service';

export function registerLocationRoutes(server: HttpServer, database: Database): void {
  server.get(
    '/v1/devices/:deviceId/locations',
    {
      schema: {
        summary: "List a day's points in the watch's time zone, oldest first",
        params: DeviceParamsSchema,
        querystring: DateQuerySchema,
        response: { 200: createListSchema(LocationPointSchema) },
      },
      // Validating each point would take a quarter of the request's time. The query names every field of an item.
      serializerCompiler: () => JSON.stringify,
    },
    async ({ userId, params, query, now }) => ({
      items: await listDayLocations(database, { userId, ...params }, query.date, now),
    }),
  );
}
