import { BatteryForecastSchema } from '@family-safety/contract/device-status';
import { DeviceParamsSchema } from '@family-safety/contract/devices';
import type { Database } from '../../database/database';
import type { HttpServer } from '../../http/http-server';
import { getBatteryForecast } from './battery-forecast.service';

export function registerDeviceStatusRoutes(server: HttpServer, database: Database): void {
  server.get(
    '/v1/devices/:deviceId/battery-forecast',
    {
      schema: {
        summary: "Estimate when a watch's battery will be empty",
        params: DeviceParamsSchema,
        response: { 200: BatteryForecastSchema },
      },
    },
    ({ userId, params, now }) => getBatteryForecast(database, { userId, ...params }, now),
  );
}
