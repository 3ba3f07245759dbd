import * as v from 'valibot';
import { IdSchema, InstantSchema } from './primitives';

/** The fields that every alert has. Each alert type adds its `type` and `payload`. */
export const BaseAlertSchema = v.object({
  id: IdSchema,
  deviceId: IdSchema,
  /** The ids of the members who have read the alert. */
  readBy: v.array(IdSchema),
  /** The time of the event on the watch. It precedes `createdAt` when the watch uploads a backlog. */
  occurredAt: InstantSchema,
  createdAt: InstantSchema,
});
