import { DeviceParamsSchema } from '@family-safety/contract/devices';
import { NoContentSchema } from '@family-safety/contract/primitives';
import { WatchSettingsSchema } from '@family-safety/contract/watch-settings';
import type { Database } from '../../database/database';
import type { HttpServer } from '../../http/http-server';
import { getWatchSettings, resendSettings } from './watch-settings.service';

export function registerWatchSettingsRoutes(server: HttpServer, database: Database): void {
  server.get(
    '/v1/devices/:deviceId/settings',
    {
      schema: {
        summary: "Get a watch's settings document and its sync state",
        params: DeviceParamsSchema,
        response: { 200: WatchSettingsSchema },
      },
    },
    ({ userId, params }) => getWatchSettings(database, { userId, ...params }),
  );

  server.post(
    '/v1/devices/:deviceId/settings/sync',
    {
      schema: {
        summary: 'Send the settings document to the watch again',
        params: DeviceParamsSchema,
        response: { 204: NoContentSchema },
      },
    },
    async ({ userId, params }, reply) => {
      await resendSettings(database, { userId, ...params });
      return reply.code(204).send();
    },
  );
}
