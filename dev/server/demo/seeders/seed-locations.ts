import { DateTime } from 'luxon';
import { generateHistory } from '../generate-history';
import type { SeedContext, SeededChild } from '../seed-context';

const HISTORY_DURATION = { days: 7 };

/** Longer than the longest walk, so that the stored position and the scheduled one never form an impossible jump. */
const RESTART_GAP = { minutes: 20 };

async function uploadHistory({ profile, timeZone, lastRecordedAt, client }: SeededChild, now: Date): Promise<void> {
  const end = DateTime.fromJSDate(now, { zone: timeZone });
  const earliestStart = end.minus(HISTORY_DURATION).startOf('day');
  const start = lastRecordedAt
    ? DateTime.max(earliestStart, DateTime.fromJSDate(lastRecordedAt, { zone: timeZone }).plus(RESTART_GAP))
    : earliestStart;

  const results = await Promise.all(generateHistory(profile, start, end).map((report) => client.send(report)));
  const rejection = results.find(({ ok }) => !ok);
  if (rejection) throw new Error(`Demo report rejected: imei=${profile.imei}, result=${JSON.stringify(rejection)}`);
}

/** Sends the history that each watch lacks through the gateway, which raises its zone alerts. */
export async function seedLocations({ children, now }: SeedContext): Promise<void> {
  await Promise.all(children.map((child) => uploadHistory(child, now)));
}
