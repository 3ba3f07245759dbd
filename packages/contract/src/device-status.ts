import * as v from 'valibot';
import { BaseUplinkSchema } from './watch-frame';

export const StatusUplinkSchema = v.object({ ...BaseUplinkSchema.entries, type: v.literal('status') });
