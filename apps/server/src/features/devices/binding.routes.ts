import {
  BindCodeInputSchema,
  DeviceInputSchema,
  DeviceParamsSchema,
  DeviceSchema,
  ReplacementInputSchema,
  WatchGatewaySchema,
  type WatchGateway,
} from '@family-safety/contract/devices';
import { createListSchema } from '@family-safety/contract/primitives';
import type { HttpServer } from '../../http/http-server';
import { submitBindCode } from './bind-code.service';
import { requestBinding, requestReplacement } from './binding.service';
import { getDevice, type DeviceReadDependencies } from './devices.service';
import { requireGateway } from './watch-gateways';

export function registerBindingRoutes(
  server: HttpServer,
  dependencies: DeviceReadDependencies,
  gateways: WatchGateway[],
): void {
  const { database } = dependencies;

  server.get(
    '/v1/watch-gateways',
    {
      schema: {
        summary: 'List the optional watch gateways of this server',
        response: { 200: createListSchema(WatchGatewaySchema) },
      },
    },
    () => ({ items: gateways }),
  );

  server.post(
    '/v1/devices',
    { schema: { summary: 'Ask a watch to join the family', body: DeviceInputSchema, response: { 201: DeviceSchema } } },
    async ({ userId, body, now }, reply) => {
      requireGateway(gateways, body.protocol);
      const deviceId = await requestBinding(database, userId, body, now);
      return reply.code(201).send(await getDevice(dependencies, { userId, deviceId }, now));
    },
  );

  server.post(
    '/v1/devices/:deviceId/replacements',
    {
      schema: {
        summary: "Ask a watch to replace the child's current one",
        params: DeviceParamsSchema,
        body: ReplacementInputSchema,
        response: { 201: DeviceSchema },
      },
    },
    async ({ userId, params, body, now }, reply) => {
      requireGateway(gateways, body.protocol);
      const deviceId = await requestReplacement(database, { userId, ...params }, body, now);
      return reply.code(201).send(await getDevice(dependencies, { userId, deviceId }, now));
    },
  );

  server.post(
    '/v1/devices/:deviceId/bind-code',
    {
      schema: {
        summary: 'Complete a binding with the code that the watch shows',
        params: DeviceParamsSchema,
        body: BindCodeInputSchema,
        response: { 200: DeviceSchema },
      },
    },
    async ({ userId, params, body, now }) => {
      const deviceId = await submitBindCode(database, { userId, ...params }, body.code, now);
      return getDevice(dependencies, { userId, deviceId }, now);
    },
  );
}
