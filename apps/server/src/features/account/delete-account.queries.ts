import { randomUUID } from 'node:crypto';
import type { PushData } from '@family-safety/contract/notifications';
import { and, arrayContains, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Transaction } from '../../database/database';
import { alerts, HAS_READER, IS_SOS } from '../alerts/alerts.tables';
import { calls } from '../calls/calls.tables';
import { messages } from '../chat/chat.tables';
import { devices } from '../devices/devices.tables';
import { mediaFiles } from '../media/media.tables';
import { pushDeliveries } from '../notifications/notifications.tables';
import { photos } from '../photos/photos.tables';
import { rewardEntries } from '../rewards/rewards.tables';

const PUSH_TYPES_WITH_MEMBER_NAME: PushData['type'][] = ['chat', 'member_joined', 'sos_resolved'];

/** The families with a message or reward entry from the user, or a photo that the user requested. */
export function listFamiliesWithUserContent(transaction: Transaction, userId: string): Promise<{ familyId: string }[]> {
  const deviceIds = transaction
    .select({ id: messages.deviceId })
    .from(messages)
    .where(eq(messages.senderUserId, userId))
    .union(
      transaction
        .select({ id: rewardEntries.deviceId })
        .from(rewardEntries)
        .where(eq(rewardEntries.fromUserId, userId)),
    )
    .union(transaction.select({ id: photos.deviceId }).from(photos).where(eq(photos.requestedBy, userId)));
  return transaction.selectDistinct({ familyId: devices.familyId }).from(devices).where(inArray(devices.id, deviceIds));
}

/** Detaches the voice clips, so that retention deletes them. The thread keeps its lines for points and calls. */
export async function deleteUserMessages(transaction: Transaction, userId: string): Promise<void> {
  const isUserMessage = and(eq(messages.senderUserId, userId), inArray(messages.kind, ['text', 'voice']));
  const mediaIds = transaction.select({ id: messages.mediaId }).from(messages).where(isUserMessage);
  await transaction.update(mediaFiles).set({ deviceId: null }).where(inArray(mediaFiles.id, mediaIds));
  await transaction.delete(messages).where(isUserMessage);
}

/** The child keeps the points. */
export async function clearUserRewardNotes(transaction: Transaction, userId: string): Promise<void> {
  await transaction.update(rewardEntries).set({ note: null }).where(eq(rewardEntries.fromUserId, userId));
  await transaction
    .update(messages)
    .set({ body: null })
    .where(and(eq(messages.senderUserId, userId), eq(messages.kind, 'points')));
}

/** Removes `userId` from the array and JSON columns, which no foreign key covers. */
export async function removeUserReferences(transaction: Transaction, userId: string): Promise<void> {
  // This reads every SOS, so it precedes the row locks, for which a further press of an SOS would wait.
  const sosRows = await transaction
    .select({ id: alerts.id })
    .from(alerts)
    .where(and(IS_SOS, sql`strpos(${alerts.payload}::text, ${userId}) > 0`));
  const sosIds = sosRows.map(({ id }) => id);
  await transaction
    .update(alerts)
    .set({ readBy: sql`array_remove(${alerts.readBy}, ${userId})` })
    .where(and(HAS_READER, arrayContains(alerts.readBy, [userId])));
  // An unrelated id preserves the fact that someone opened, handled or resolved the SOS.
  await transaction
    .update(alerts)
    .set({ payload: sql`replace(${alerts.payload}::text, ${userId}, ${randomUUID()})::jsonb` })
    .where(inArray(alerts.id, sosIds));
  await transaction
    .update(calls)
    .set({ declinedUserIds: sql`array_remove(${calls.declinedUserIds}, ${userId})` })
    .where(arrayContains(calls.declinedUserIds, [userId]));
}

/** A sent push is stored until its receipt arrives. Unsent pushes are kept, because the other members need them. */
export async function deleteSentPushesWithMemberName(transaction: Transaction, familyId: string): Promise<void> {
  await transaction
    .delete(pushDeliveries)
    .where(
      and(
        eq(pushDeliveries.familyId, familyId),
        isNull(pushDeliveries.nextAttemptAt),
        inArray(sql`${pushDeliveries.content} -> 'data' ->> 'type'`, PUSH_TYPES_WITH_MEMBER_NAME),
      ),
    );
}
