import { DeviceParamsSchema } from '@family-safety/contract/devices';
import { DateQuerySchema } from '@family-safety/contract/locations';
import { createListSchema } from '@family-safety/contract/primitives';
import { TimelineSegmentSchema } from '@family-safety/contract/timeline';
import type { HttpServer } from '../../http/http-server';
import type { DeviceReadDependencies } from '../devices/devices.service';
import { getTimeline } from './timeline.service';

export function registerTimelineRoutes(server: HttpServer, dependencies: DeviceReadDependencies): void {
  server.get(
    '/v1/devices/:deviceId/timeline',
    {
      schema: {
        summary: "List a day's stays, trips and gaps, oldest first",
        params: DeviceParamsSchema,
        querystring: DateQuerySchema,
        response: { 200: createListSchema(TimelineSegmentSchema) },
      },
    },
    async ({ userId, params, query, now }) => ({
      items: await getTimeline(dependencies, { userId, ...params }, query.date, now),
    }),
  );
}
