import { runTransaction } from '@family-safety/server/database/database';
import { queueCommand } from '@family-safety/server/features/commands/command-lifecycle.service';
import { savePhoto } from '@family-safety/server/features/photos/photos.service';
import { DateTime } from 'luxon';
import { getScheduledPlace } from '../daily-schedule';
import { renderScene } from '../render-scene';
import type { SeedContext, SeededChild } from '../seed-context';

/** Oldest first. */
const PHOTO_TIMES = [
  { ageDays: 5, hour: 16, minute: 52 },
  { ageDays: 4, hour: 11, minute: 41 },
  { ageDays: 3, hour: 19, minute: 8 },
  { ageDays: 2, hour: 12, minute: 14 },
  { ageDays: 1, hour: 16, minute: 47 },
];

async function seedPhoto(
  { server, familyId }: SeedContext,
  { deviceId, profile }: SeededChild,
  requestedBy: string,
  takenAt: DateTime,
): Promise<void> {
  const now = takenAt.toJSDate();
  const { id: commandId } = await runTransaction(server.database, (transaction) =>
    queueCommand(transaction, { id: deviceId, familyId, imei: profile.imei }, { type: 'photo', requestedBy, now }),
  );
  const file = await renderScene(getScheduledPlace(profile, takenAt));
  const upload = { contentType: file.type, bytes: new Uint8Array(await file.arrayBuffer()) };
  await savePhoto(server, { familyId, deviceId, commandId }, upload, now);
}

/** Skips a watch that has already reported, so that a deleted photo stays deleted after a restart. */
export async function seedPhotos(context: SeedContext): Promise<void> {
  for (const child of context.children.filter(({ lastRecordedAt }) => lastRecordedAt === null)) {
    const today = DateTime.fromJSDate(context.now, { zone: child.timeZone });
    for (const [photoIndex, { ageDays, ...time }] of PHOTO_TIMES.entries()) {
      const requestedBy = photoIndex % 2 === 0 ? context.adminUserId : context.memberUserId;
      await seedPhoto(context, child, requestedBy, today.minus({ days: ageDays }).set(time));
    }
  }
}
