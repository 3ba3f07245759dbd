import * as v from 'valibot';
import { IdSchema } from './primitives';
import { ALL_WEEKDAYS, TimeOfDaySchema, WeekdaysSchema } from './time';
import { convertToWeekTime, getWallClockTime, listOccurrences, resolveWallClockTime } from './wall-clock';
import { isWithinWeeklyWindow, type WeekTime } from './weekly-window';

export const MAX_QUIET_BLOCKS_PER_DEVICE = 4;

const QuietBlockFieldsSchema = v.strictObject({
  /** `start` (inclusive) and `end` (exclusive) are in the watch's time zone. */
  start: TimeOfDaySchema,
  end: TimeOfDaySchema,
  /** A block that crosses midnight belongs to the day on which it starts. */
  days: WeekdaysSchema,
  enabled: v.boolean(),
});

export const QuietBlockInputSchema = v.pipe(
  v.strictObject({
    ...QuietBlockFieldsSchema.entries,
    id: v.optional(IdSchema),
    enabled: v.optional(v.boolean(), true),
  }),
  v.forward(
    v.check((block) => block.start !== block.end, 'Choose an end that differs from the start'),
    ['end'],
  ),
);
export type QuietBlockInput = v.InferOutput<typeof QuietBlockInputSchema>;

export const QuietBlockUpdateSchema = v.partial(QuietBlockFieldsSchema);

export const QuietBlockSchema = v.object({ id: IdSchema, ...QuietBlockFieldsSchema.entries });
export type QuietBlock = v.InferOutput<typeof QuietBlockSchema>;

interface QuietSchedule {
  quietBlocks: QuietBlockInput[];
  timeZone: string;
}

export function isQuietWeekTime(quietBlocks: QuietBlockInput[], weekTime: WeekTime): boolean {
  return quietBlocks.some(
    ({ enabled, days, start, end }) =>
      enabled && isWithinWeeklyWindow({ days, startTime: start, endTime: end }, weekTime),
  );
}

export function isQuietInstant({ quietBlocks, timeZone }: QuietSchedule, instant: Date): boolean {
  return isQuietWeekTime(quietBlocks, convertToWeekTime(getWallClockTime(instant, timeZone)));
}

/**
 * The end of the quiet period that includes `now`. Adjoining and overlapping blocks form one period.
 * An end in the repeated hour of a daylight-saving change resolves to its first occurrence.
 * Returns null if the blocks cover the whole week.
 */
export function findQuietEnd({ quietBlocks, timeZone }: QuietSchedule, now: Date): Date | null {
  const currentTime = getWallClockTime(now, timeZone);
  const endTime = quietBlocks
    .flatMap((block) => listOccurrences(block.end, ALL_WEEKDAYS, currentTime))
    .sort()
    .find((time) => !isQuietWeekTime(quietBlocks, convertToWeekTime(time)));
  return endTime === undefined ? null : resolveWallClockTime(endTime, timeZone);
}
