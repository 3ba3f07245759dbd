import { DeviceParamsSchema } from '@family-safety/contract/devices';
import { createListSchema, NoContentSchema } from '@family-safety/contract/primitives';
import { SETTINGS_LIST_PATHS, SettingsItemParamsSchema } from '@family-safety/contract/watch-settings';
import * as v from 'valibot';
import type { Database } from '../../database/database';
import type { HttpServer } from '../../http/http-server';
import type { SettingsList } from './settings-list';
import { createSettingsItem, deleteSettingsItem, updateSettingsItem } from './settings-list.service';
import { getWatchSettings } from './watch-settings.service';

export function registerSettingsListRoutes(server: HttpServer, database: Database, list: SettingsList): void {
  const listPath = `/v1/devices/:deviceId/${SETTINGS_LIST_PATHS[list.name]}`;
  const resourceSchema = v.intersect([list.itemSchema, DeviceParamsSchema]);

  server.get(
    listPath,
    {
      schema: {
        summary: `List a watch's ${list.description}`,
        params: DeviceParamsSchema,
        response: { 200: createListSchema(resourceSchema) },
      },
    },
    async ({ userId, params: { deviceId } }) => {
      const settings = await getWatchSettings(database, { userId, deviceId });
      return { items: settings[list.name].map((item) => ({ ...item, deviceId })) };
    },
  );

  server.post(
    listPath,
    {
      schema: {
        summary: `Add to a watch's ${list.description}`,
        params: DeviceParamsSchema,
        body: list.inputSchema,
        response: { 201: resourceSchema },
      },
    },
    async ({ userId, params: { deviceId }, body }, reply) => {
      const item = await createSettingsItem(database, list, { userId, deviceId }, body);
      return reply.code(201).send({ ...item, deviceId });
    },
  );

  server.patch(
    `${listPath}/:itemId`,
    {
      schema: {
        summary: `Edit one of a watch's ${list.description}`,
        params: SettingsItemParamsSchema,
        body: list.updateSchema,
        response: { 200: resourceSchema },
      },
    },
    async ({ userId, params, body }) => {
      const item = await updateSettingsItem(database, list, { userId, ...params }, body);
      return { ...item, deviceId: params.deviceId };
    },
  );

  server.delete(
    `${listPath}/:itemId`,
    {
      schema: {
        summary: `Delete one of a watch's ${list.description}`,
        params: SettingsItemParamsSchema,
        response: { 204: NoContentSchema },
      },
    },
    async ({ userId, params }, reply) => {
      await deleteSettingsItem(database, list, { userId, ...params });
      return reply.code(204).send();
    },
  );
}
