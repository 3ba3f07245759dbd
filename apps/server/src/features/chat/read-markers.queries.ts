import { sql } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import type { MembershipRow } from '../family/family.tables';
import { readMarkers, type ReadMarkerRow } from './chat.tables';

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

/**
 * Counts, for each device, the messages of others and the missed calls from the watch, after the member's marker and
 * `joinedAt`. A device without any has no entry.
 */
export async function countUnreadMessages(
  database: Queryable,
  { userId, joinedAt }: MembershipRow,
  deviceIds: string[],
): Promise<Map<string, number>> {
  const { rows } = await database.execute<{ deviceId: string; unreadCount: number }>(sql`
    SELECT threads.device_id AS "deviceId", count(*)::int AS "unreadCount"
    FROM unnest(${sql.param(deviceIds)}::uuid[]) AS threads (device_id)
    LEFT JOIN read_markers ON read_markers.device_id = threads.device_id AND read_markers.user_id = ${userId}
    CROSS JOIN LATERAL (
      SELECT * FROM messages
      WHERE device_id = threads.device_id AND sequence > COALESCE(read_markers.sequence, 0)
      ORDER BY sequence DESC LIMIT ${MAX_UNREAD_COUNT}
    ) AS newest
    WHERE created_at >= ${joinedAt}
      AND ((kind IN ('text', 'voice', 'photo') AND sender_user_id IS DISTINCT FROM ${userId})
        OR (kind IN ('voice_call', 'video_call') AND sender_type = 'device' AND duration_s IS NULL))
    GROUP BY threads.device_id`);
  return new Map(rows.map(({ deviceId, unreadCount }) => [deviceId, unreadCount]));
}
