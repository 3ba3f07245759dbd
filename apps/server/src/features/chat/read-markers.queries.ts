import { and, desc, eq, gt, gte, inArray, isNull, or, sql } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import type { MembershipRow } from '../family/family.tables';
import { messages, readMarkers, type ReadMarkerRow } from './chat.tables';

/** Only this many of a thread's newest messages are examined, so that counting does not slow down as it grows. */
const MAX_UNREAD_COUNT = 100;

/** A marker never moves backwards. */
export async function advanceReadMarker(database: Queryable, marker: ReadMarkerRow): Promise<void> {
  await database
    .insert(readMarkers)
    .values(marker)
    .onConflictDoUpdate({
      target: [readMarkers.userId, readMarkers.deviceId],
      set: { sequence: sql`GREATEST(${readMarkers.sequence}, ${marker.sequence})` },
    });
}

/** Counts the messages of others and the missed calls from the watch, after the member's marker and `joinedAt`. */
export async function countUnreadMessages(
  database: Queryable,
  { userId, joinedAt }: MembershipRow,
  deviceId: string,
): Promise<number> {
  const readSequence = database
    .select({ sequence: readMarkers.sequence })
    .from(readMarkers)
    .where(and(eq(readMarkers.userId, userId), eq(readMarkers.deviceId, deviceId)));
  const newest = database
    .select()
    .from(messages)
    .where(and(eq(messages.deviceId, deviceId), gt(messages.sequence, sql`COALESCE(${readSequence}, 0)`)))
    .orderBy(desc(messages.sequence))
    .limit(MAX_UNREAD_COUNT)
    .as('newest');
  const isReceivedMessage = and(
    inArray(newest.kind, ['text', 'voice', 'photo']),
    sql`${newest.senderUserId} IS DISTINCT FROM ${userId}`,
  );
  const isMissedCall = and(
    inArray(newest.kind, ['voice_call', 'video_call']),
    eq(newest.senderType, 'device'),
    isNull(newest.durationS),
  );
  return database.$count(newest, and(gte(newest.createdAt, joinedAt), or(isReceivedMessage, isMissedCall)));
}
