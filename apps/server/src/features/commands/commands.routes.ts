import { CommandInputSchema, CommandParamsSchema, CommandSchema } from '@family-safety/contract/commands';
import { DeviceParamsSchema } from '@family-safety/contract/devices';
import { createListSchema } from '@family-safety/contract/primitives';
import type { Database } from '../../database/database';
import type { HttpServer } from '../../http/http-server';
import { getCommand, listCommands, requestCommand } from './commands.service';

export function registerCommandRoutes(server: HttpServer, database: Database): void {
  server.post(
    '/v1/devices/:deviceId/commands',
    {
      schema: {
        summary: 'Send a command to a watch',
        params: DeviceParamsSchema,
        body: CommandInputSchema,
        response: { 201: CommandSchema },
      },
    },
    async ({ userId, params, body, now }, reply) =>
      reply.code(201).send(await requestCommand(database, { userId, ...params }, body, now)),
  );

  server.get(
    '/v1/devices/:deviceId/commands',
    {
      schema: {
        summary: 'List the 50 newest commands, newest first',
        params: DeviceParamsSchema,
        response: { 200: createListSchema(CommandSchema) },
      },
    },
    async ({ userId, params }) => ({ items: await listCommands(database, { userId, ...params }) }),
  );

  server.get(
    '/v1/devices/:deviceId/commands/:commandId',
    { schema: { summary: 'Get a command', params: CommandParamsSchema, response: { 200: CommandSchema } } },
    ({ userId, params }) => getCommand(database, { userId, ...params }),
  );
}
