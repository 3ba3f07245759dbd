import { Readable } from 'node:stream';
import { DeviceParamsSchema } from '@family-safety/contract/devices';
import { DateQuerySchema, LocationPointSchema } from '@family-safety/contract/locations';
import { createListSchema } from '@family-safety/contract/primitives';
import type { FastifyReply } from 'fastify';
import type { Database } from '../../database/database';
import type { HttpServer } from '../../http/http-server';
import { listDayLocationChunks } from './locations.service';

/** Empties `parts`, because a stream keeps its source reachable until a major garbage collection. */
function* takeParts(parts: string[]): Generator<string | undefined> {
  while (parts.length > 0) yield parts.shift();
}

/** `itemChunks` are ASCII. Joined to one string, they would cause a major garbage collection at every second request. */
function sendSerializedList(reply: FastifyReply, itemChunks: string[]): FastifyReply {
  const parts = ['{"items":[', ...itemChunks.flatMap((chunk) => [',', chunk]).slice(1), ']}'];
  const byteCount = parts.reduce((sum, part) => sum + part.length, 0);
  return reply
    .type('application/json; charset=utf-8')
    .header('content-length', byteCount)
    .send(Readable.from(takeParts(parts)));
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
