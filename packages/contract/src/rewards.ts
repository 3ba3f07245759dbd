import * as v from 'valibot';
import { createIntegerSchema, IdSchema, InstantSchema } from './primitives';
import { createLineSchema, NameSchema } from './text';
import { CalendarDateSchema } from './time';

export const MIN_REWARD_POINTS = 1;
export const MAX_REWARD_POINTS = 10;

/** Per sender and watch, in a calendar day of the watch's time zone. */
export const MAX_DAILY_POINTS = 50;

export const REWARD_PAGE_SIZE = 30;

const MAX_NOTE_LENGTH = 80;

export const RewardEntrySchema = v.object({
  id: IdSchema,
  deviceId: IdSchema,
  /** Null once that user's account has been deleted. */
  fromUserId: v.nullable(IdSchema),
  /** Negative for a redemption. */
  points: v.number(),
  note: v.nullable(v.string()),
  createdAt: InstantSchema,
});
export type RewardEntry = v.InferOutput<typeof RewardEntrySchema>;

export const RewardPointsSchema = createIntegerSchema(MIN_REWARD_POINTS, MAX_REWARD_POINTS, 'Choose 1–10 points');

/** The points of a goal or of a redemption. */
export const PointsCostSchema = createIntegerSchema(1, 10_000, 'Choose 1–10,000 points');

/** Outputs null for a blank note. */
export const RewardNoteSchema = v.pipe(
  createLineSchema(MAX_NOTE_LENGTH),
  v.transform((note) => (note === '' ? null : note)),
);

/** The client generates `id`, so that a retry stores nothing new. */
export const RewardInputSchema = v.strictObject({
  id: IdSchema,
  points: RewardPointsSchema,
  note: v.nullish(RewardNoteSchema),
});
export type RewardInput = v.InferOutput<typeof RewardInputSchema>;

export const RedemptionInputSchema = v.strictObject({
  ...RewardInputSchema.entries,
  points: PointsCostSchema,
  /** Also removes the goal. */
  completesGoal: v.optional(v.boolean()),
});
export type RedemptionInput = v.InferOutput<typeof RedemptionInputSchema>;

export const RewardGoalSchema = v.object({ name: v.string(), points: v.number() });
export type RewardGoal = v.InferOutput<typeof RewardGoalSchema>;

export const RewardGoalInputSchema = v.strictObject({ name: NameSchema, points: PointsCostSchema });

export const RewardSummarySchema = v.object({
  goal: v.nullable(RewardGoalSchema),
  /** The watch's current date. */
  date: CalendarDateSchema,
  /** The points that the caller can still send on `date`. */
  remainingPoints: v.number(),
});
export type RewardSummary = v.InferOutput<typeof RewardSummarySchema>;

/** Server to watch, after each change and at each connection. It is a snapshot, so a repeat changes nothing. */
export const PointsEventSchema = v.object({
  type: v.literal('points'),
  balance: v.number(),
  /** The sum of every reward, which a redemption does not lower. A watch celebrates when it increases. */
  earnedTotal: v.number(),
  goal: v.nullable(RewardGoalSchema),
  latestReward: v.nullable(
    v.object({ points: v.number(), note: v.nullable(v.string()), senderName: v.nullable(v.string()) }),
  ),
});
export type PointsEvent = v.InferOutput<typeof PointsEventSchema>;

export const RewardsUpdatedEventSchema = v.object({ type: v.literal('rewards_updated'), deviceId: IdSchema });
