import * as v from 'valibot';
import { IdSchema } from './primitives';

export const PointsEventSchema = v.object({ type: v.literal('points'), balance: v.number() });

export const RewardsUpdatedEventSchema = v.object({ type: v.literal('rewards_updated'), deviceId: IdSchema });
