import * as v from 'valibot';
import { IdSchema } from './primitives';
import { BaseUplinkSchema } from './watch-frame';

export const HealthUplinkSchema = v.object({ ...BaseUplinkSchema.entries, type: v.literal('health') });

export const HealthUpdatedEventSchema = v.object({ type: v.literal('health_updated'), deviceId: IdSchema });
