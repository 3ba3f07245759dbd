import * as v from 'valibot';
import { IdSchema } from './primitives';
import { createLineSchema } from './text';
import { TimeOfDaySchema, WeekdaysSchema } from './time';
import { getWallClockTime, listOccurrences, resolveWallClockTime } from './wall-clock';

export const MAX_ALARMS_PER_DEVICE = 5;

const AlarmLabelSchema = createLineSchema(30);

export const AlarmFieldsSchema = v.strictObject({
  /** In the watch's time zone. */
  time: TimeOfDaySchema,
  days: WeekdaysSchema,
  label: AlarmLabelSchema,
  enabled: v.boolean(),
});

export const AlarmInputSchema = v.strictObject({
  ...AlarmFieldsSchema.entries,
  id: v.optional(IdSchema),
  label: v.optional(AlarmLabelSchema, ''),
  enabled: v.optional(v.boolean(), true),
});
export type AlarmInput = v.InferOutput<typeof AlarmInputSchema>;

export const AlarmUpdateSchema = v.partial(AlarmFieldsSchema);

export const AlarmSchema = v.object({ id: IdSchema, ...AlarmFieldsSchema.entries });
export type Alarm = v.InferOutput<typeof AlarmSchema>;

export type AlarmSchedule = Pick<Alarm, 'time' | 'days' | 'enabled'>;

/**
 * The first enabled alarm that rings after `now`. At a daylight-saving change, an alarm in the skipped hour rings when
 * that hour ends, and an alarm in the repeated hour rings only the first time.
 */
export function findNextAlarm<Schedule extends AlarmSchedule>(
  { alarms, timeZone }: { alarms: Schedule[]; timeZone: string },
  now: Date,
): { alarm: Schedule; ringsAt: Date } | undefined {
  const currentTime = getWallClockTime(now, timeZone);
  const occurrences = alarms
    .filter((alarm) => alarm.enabled)
    .flatMap((alarm) => listOccurrences(alarm.time, alarm.days, currentTime).map((time) => ({ alarm, time })))
    .sort((first, second) => first.time.localeCompare(second.time));
  for (const { alarm, time } of occurrences) {
    const ringsAt = resolveWallClockTime(time, timeZone);
    if (ringsAt > now) return { alarm, ringsAt };
  }
  return undefined;
}
