import * as v from 'valibot';
import { IdSchema } from './primitives';

export const SyncSettingsCommandSchema = v.object({ cmd: v.literal('sync_settings'), id: v.string() });

export const SettingsUpdatedEventSchema = v.object({ type: v.literal('settings_updated'), deviceId: IdSchema });
