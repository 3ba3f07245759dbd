import {
  MAX_QUIET_BLOCKS_PER_DEVICE,
  QuietBlockInputSchema,
  QuietBlockSchema,
  QuietBlockUpdateSchema,
} from '@family-safety/contract/quiet-hours';
import type { ServerContext } from '../../server-context';
import type { SettingsList } from '../watch-settings/settings-list';
import { registerSettingsListRoutes } from '../watch-settings/settings-list.routes';

export const QUIET_BLOCK_LIST: SettingsList = {
  name: 'quietBlocks',
  description: 'quiet blocks',
  itemSchema: QuietBlockSchema,
  inputSchema: QuietBlockInputSchema,
  updateSchema: QuietBlockUpdateSchema,
  limits: [
    {
      countItems: ({ quietBlocks }) => quietBlocks.length,
      getMaxCount: () => MAX_QUIET_BLOCKS_PER_DEVICE,
      errorCode: 'quiet_block_limit_reached',
    },
  ],
};

export function registerQuietHours({ httpServer, database }: ServerContext): void {
  registerSettingsListRoutes(httpServer, database, QUIET_BLOCK_LIST);
}
