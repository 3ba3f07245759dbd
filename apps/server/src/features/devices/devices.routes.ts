import { DeviceParamsSchema, DeviceSchema, DeviceUpdateSchema } from '@family-safety/contract/devices';
import { MAX_PHOTO_BYTES, UploadSchema } from '@family-safety/contract/media';
import { createListSchema, NoContentSchema } from '@family-safety/contract/primitives';
import type { HttpServer } from '../../http/http-server';
import type { MediaDependencies } from '../media/media.service';
import { PHOTO_CONTENT_TYPES } from '../media/sanitize-photo';
import { deleteChildPhoto, setChildPhoto } from './child-photo.service';
import { deleteDevice, getDevice, listDevices, updateDevice, type DeviceReadDependencies } from './devices.service';

export function registerDeviceRoutes(
  server: HttpServer,
  dependencies: DeviceReadDependencies & MediaDependencies,
): void {
  const { database } = dependencies;

  server.get(
    '/v1/devices',
    { schema: { summary: "List the family's watches", response: { 200: createListSchema(DeviceSchema) } } },
    async ({ userId, now }) => ({ items: await listDevices(dependencies, userId, now) }),
  );

  server.get(
    '/v1/devices/:deviceId',
    { schema: { summary: 'Get a watch', params: DeviceParamsSchema, response: { 200: DeviceSchema } } },
    ({ userId, params, now }) => getDevice(dependencies, { userId, ...params }, now),
  );

  server.patch(
    '/v1/devices/:deviceId',
    {
      schema: {
        summary: "Edit the child's details",
        params: DeviceParamsSchema,
        body: DeviceUpdateSchema,
        response: { 200: DeviceSchema },
      },
    },
    async ({ userId, params, body, now }) => {
      await updateDevice(database, { userId, ...params }, body, now);
      return getDevice(dependencies, { userId, ...params }, now);
    },
  );

  server.delete(
    '/v1/devices/:deviceId',
    {
      schema: {
        summary: 'Unbind a watch and erase its records',
        params: DeviceParamsSchema,
        response: { 204: NoContentSchema },
      },
    },
    async ({ userId, params, now }, reply) => {
      await deleteDevice(database, { userId, ...params }, now);
      return reply.code(204).send();
    },
  );

  server.put(
    '/v1/devices/:deviceId/photo',
    {
      bodyLimit: MAX_PHOTO_BYTES,
      schema: {
        summary: "Set the child's photo",
        consumes: PHOTO_CONTENT_TYPES,
        params: DeviceParamsSchema,
        body: UploadSchema,
        response: { 200: DeviceSchema },
      },
    },
    async ({ userId, params, body, now }) => {
      await setChildPhoto(dependencies, { userId, ...params }, body, now);
      return getDevice(dependencies, { userId, ...params }, now);
    },
  );

  server.delete(
    '/v1/devices/:deviceId/photo',
    { schema: { summary: "Remove the child's photo", params: DeviceParamsSchema, response: { 204: NoContentSchema } } },
    async ({ userId, params }, reply) => {
      await deleteChildPhoto(database, { userId, ...params });
      return reply.code(204).send();
    },
  );
}
