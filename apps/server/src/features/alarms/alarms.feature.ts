import { AlarmInputSchema, AlarmSchema, AlarmUpdateSchema } from '@family-safety/contract/alarms';
import type { ServerContext } from '../../server-context';
import type { SettingsList } from '../watch-settings/settings-list';
import { registerSettingsListRoutes } from '../watch-settings/settings-list.routes';

export const ALARM_LIST: SettingsList = {
  name: 'alarms',
  description: 'alarms',
  itemSchema: AlarmSchema,
  inputSchema: AlarmInputSchema,
  updateSchema: AlarmUpdateSchema,
  limits: [
    {
      countItems: ({ alarms }) => alarms.length,
      getMaxCount: ({ maxAlarms }) => maxAlarms,
      errorCode: 'alarm_limit_reached',
    },
  ],
};

export function registerAlarms({ httpServer, database }: ServerContext): void {
  registerSettingsListRoutes(httpServer, database, ALARM_LIST);
}
