import { DeviceParamsSchema } from '@family-safety/contract/devices';
import { PlaceQuerySchema, PlaceSearchResultSchema } from '@family-safety/contract/places';
import type { HttpServer } from '../../http/http-server';
import { searchPlaces, type PlaceSearchDependencies } from './place-search.service';

export function registerAddressRoutes(server: HttpServer, dependencies: PlaceSearchDependencies): void {
  server.get(
    '/v1/devices/:deviceId/places',
    {
      schema: {
        summary: 'Search the imported streets and places by name, nearest to the watch first',
        params: DeviceParamsSchema,
        querystring: PlaceQuerySchema,
        response: { 200: PlaceSearchResultSchema },
      },
    },
    ({ userId, params, query }) => searchPlaces(dependencies, { userId, ...params }, query.query),
  );
}
