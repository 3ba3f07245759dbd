import type { ErrorCode } from '@family-safety/contract/errors';
import type { WatchCapabilities } from '@family-safety/contract/watch-capabilities';
import type {
  SettingsDocument,
  SettingsItem,
  SettingsItemInput,
  SettingsListName,
} from '@family-safety/contract/watch-settings';
import type { GenericSchema } from 'valibot';

interface CountLimit {
  countItems: (lists: Pick<SettingsDocument, SettingsListName>) => number;
  getMaxCount: (capabilities: WatchCapabilities) => number;
  errorCode: ErrorCode;
}

/** Everything in which one list of the settings document differs from the others. */
export interface SettingsList {
  name: SettingsListName;
  /** A plural noun for the summaries of the list's routes. */
  description: string;
  itemSchema: GenericSchema<unknown, SettingsItem>;
  inputSchema: GenericSchema<unknown, SettingsItemInput>;
  /** An update is merged into the stored item, and the result is validated with `inputSchema`. */
  updateSchema: GenericSchema<unknown, Partial<SettingsItemInput>>;
  limits: CountLimit[];
}
