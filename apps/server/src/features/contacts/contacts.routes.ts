import { NoContentSchema } from '@family-safety/contract/primitives';
import { SettingsItemParamsSchema } from '@family-safety/contract/watch-settings';
import type { Database } from '../../database/database';
import type { HttpServer } from '../../http/http-server';
import type { SettingsList } from '../watch-settings/settings-list';
import { moveSettingsItemToFront } from '../watch-settings/settings-list.service';

export function registerContactOrderRoute(server: HttpServer, database: Database, contactList: SettingsList): void {
  server.post(
    '/v1/devices/:deviceId/contacts/:itemId/move-to-front',
    {
      schema: {
        summary: 'Make a contact the first of the list. A watch dials its SOS contacts in list order',
        params: SettingsItemParamsSchema,
        response: { 204: NoContentSchema },
      },
    },
    async ({ userId, params }, reply) => {
      await moveSettingsItemToFront(database, contactList, { userId, ...params });
      return reply.code(204).send();
    },
  );
}
