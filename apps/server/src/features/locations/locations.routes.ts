import { Readable } from 'node:stream';
import { DeviceParamsSchema } from '@family-safety/contract/devices';
import { DateQuerySchema, LocationPointSchema } from '@family-safety/contract/locations';
import { createListSchema } from '@family-safety/contract/primitives';
import type { FastifyReply } from 'fastify';
import type { Database } from '../../database/database';
import type { HttpServer } from '../../http/http-server';
import { listDayLocationChunks } from './locations.service';

function sendSerializedList(reply: FastifyReply, itemChunks: string[]): FastifyReply {
  const separatedChunks = itemChunks.flatMap((chunk) => [',', chunk]).slice(1);
  return reply.type('application/json; charset=utf-8').send(Readable.from(['{"items":[', ...separatedChunks, ']}']));
}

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
    },
    async ({ userId, params, query, now }, reply) =>
      sendSerializedList(reply, await listDayLocationChunks(database, { userId, ...params }, query.date, now)),
  );
}
