import * as v from 'valibot';
import { AlarmSchema, type AlarmInput } from './alarms';
import { ContactSchema, type ContactInput } from './contacts';
import { IdSchema } from './primitives';
import { QuietBlockSchema, type QuietBlockInput } from './quiet-hours';

/** Everything that a family configures on a watch. Each edit increments `version`. */
const SettingsDocumentSchema = v.object({
  version: v.number(),
  contacts: v.array(ContactSchema),
  alarms: v.array(AlarmSchema),
  quietBlocks: v.array(QuietBlockSchema),
  stepGoal: v.number(),
  timeZone: v.string(),
  reportIntervalMin: v.number(),
});
export type SettingsDocument = v.InferOutput<typeof SettingsDocumentSchema>;

/** The lists of the document, each with its path segment under `/v1/devices/:deviceId`. */
export const SETTINGS_LIST_PATHS = { contacts: 'contacts', alarms: 'alarms', quietBlocks: 'quiet-blocks' } as const;
export type SettingsListName = keyof typeof SETTINGS_LIST_PATHS;

export const SettingsItemSchema = v.union([ContactSchema, AlarmSchema, QuietBlockSchema]);
export type SettingsItem = v.InferOutput<typeof SettingsItemSchema>;

/** A client can generate `id`. Creating an item with that `id` again replaces it, so a retry adds no duplicate. */
export type SettingsItemInput = ContactInput | AlarmInput | QuietBlockInput;

export const SettingsItemParamsSchema = v.object({ deviceId: IdSchema, itemId: IdSchema });

/** The watch's answer to the current `version`. It is `pending` until there is one. */
const SyncStateSchema = v.picklist(['pending', 'synced', 'refused']);
export type SyncState = v.InferOutput<typeof SyncStateSchema>;

export const WatchSettingsSchema = v.object({ ...SettingsDocumentSchema.entries, syncState: SyncStateSchema });
export type WatchSettings = v.InferOutput<typeof WatchSettingsSchema>;

/** Server to watch. `settings` replaces everything that an earlier command has set. */
export const SyncSettingsCommandSchema = v.object({
  cmd: v.literal('sync_settings'),
  id: v.string(),
  settings: SettingsDocumentSchema,
});

/** Server to app: the document or its `syncState` has changed. */
export const SettingsUpdatedEventSchema = v.object({ type: v.literal('settings_updated'), deviceId: IdSchema });

/** The other items keep their order. */
export function moveItemToFront(items: SettingsItem[], itemId: string): SettingsItem[] {
  return [...items.filter(({ id }) => id === itemId), ...items.filter(({ id }) => id !== itemId)];
}
