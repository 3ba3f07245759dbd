import { MESSAGE_STATUSES, type MessageStatus } from '@family-safety/contract/chat';
import { and, desc, eq, getTableColumns, inArray, lt, sql, type SQL } from 'drizzle-orm';
import { cachePreparedQuery } from '../../database/cache-prepared-query';
import type { Queryable } from '../../database/database';
import { devices } from '../devices/devices.tables';
import type { BoundWatch } from '../devices/watch-identity';
import { IS_AWAITING_DELIVERY, messages, type MessageRow, type NewMessageRow } from './chat.tables';

export type StoredMessage = MessageRow & { senderName: string | null };
type MessageKey = Pick<MessageRow, 'deviceId' | 'id'>;

// Unlike a join, a subquery also works in RETURNING.
const STORED_MESSAGE_COLUMNS = {
  ...getTableColumns(messages),
  senderName: sql<string | null>`(SELECT display_name FROM users WHERE users.id = messages.sender_user_id)`,
};

function matchMessage({ deviceId, id }: MessageKey): SQL | undefined {
  return and(eq(messages.deviceId, deviceId), eq(messages.id, id));
}

const getInsertQuery = cachePreparedQuery((database) =>
  database
    .insert(messages)
    .values({
      deviceId: sql.placeholder('deviceId'),
      id: sql.placeholder('id'),
      senderType: sql.placeholder('senderType'),
      senderUserId: sql.placeholder('senderUserId'),
      kind: sql.placeholder('kind'),
      body: sql.placeholder('body'),
      mediaId: sql.placeholder('mediaId'),
      durationS: sql.placeholder('durationS'),
      // Drizzle's array encoder fails for a placeholder without a value.
      waveform: sql`${sql.placeholder('waveform')}`,
      points: sql.placeholder('points'),
      createdAt: sql.placeholder('createdAt'),
    })
    .onConflictDoNothing()
    .returning(STORED_MESSAGE_COLUMNS)
    .prepare('insert_message'),
);

const EMPTY_CONTENT = { body: null, mediaId: null, durationS: null, waveform: null, points: null };

/** Returns undefined if the thread already has a message with that `id`. */
export async function insertMessage(
  database: Queryable,
  message: Omit<NewMessageRow, 'sequence' | 'status' | 'sentConnectionId'>,
): Promise<StoredMessage | undefined> {
  const [row] = await getInsertQuery(database).execute({ ...EMPTY_CONTENT, ...message });
  return row;
}

export async function findMessage(database: Queryable, key: MessageKey): Promise<StoredMessage | undefined> {
  const [row] = await database.select(STORED_MESSAGE_COLUMNS).from(messages).where(matchMessage(key));
  return row;
}

export function listNewestMessages(
  database: Queryable,
  { deviceId, beforeSequence }: { deviceId: string; beforeSequence?: number },
  rowCount: number,
): Promise<StoredMessage[]> {
  const isBeforeCursor = beforeSequence === undefined ? undefined : lt(messages.sequence, beforeSequence);
  return database
    .select(STORED_MESSAGE_COLUMNS)
    .from(messages)
    .where(and(eq(messages.deviceId, deviceId), isBeforeCursor))
    .orderBy(desc(messages.sequence))
    .limit(rowCount);
}

/** Returns the newest message of each device that has one. */
export function listLastMessages(database: Queryable, deviceIds: string[]): Promise<StoredMessage[]> {
  return database.select(STORED_MESSAGE_COLUMNS).from(messages).where(sql`
    (device_id, sequence) IN (
      SELECT device_id, (SELECT max(sequence) FROM messages WHERE device_id = threads.device_id)
      FROM unnest(${sql.param(deviceIds)}::uuid[]) AS threads (device_id))`);
}

/** Returns the undelivered messages that `connectionId` has not been sent, oldest first, and records that it now has. */
export async function markMessagesSent(
  database: Queryable,
  { deviceId, connectionId }: BoundWatch,
): Promise<StoredMessage[]> {
  const rows = await database
    .update(messages)
    .set({ sentConnectionId: connectionId })
    .where(
      and(
        eq(messages.deviceId, deviceId),
        IS_AWAITING_DELIVERY,
        sql`${messages.sentConnectionId} IS DISTINCT FROM ${connectionId}`,
      ),
    )
    .returning(STORED_MESSAGE_COLUMNS);
  return rows.sort((first, second) => first.sequence - second.sequence);
}

/** Returns undefined unless `key` names a user's message whose status precedes `status`. */
export async function advanceMessageStatus(
  database: Queryable,
  key: MessageKey,
  status: MessageStatus,
): Promise<StoredMessage | undefined> {
  const earlierStatuses = MESSAGE_STATUSES.slice(0, MESSAGE_STATUSES.indexOf(status));
  const [row] = await database
    .update(messages)
    .set({ status })
    .where(and(matchMessage(key), eq(messages.senderType, 'user'), inArray(messages.status, earlierStatuses)))
    .returning(STORED_MESSAGE_COLUMNS);
  return row;
}

const getSecretHashQuery = cachePreparedQuery((database) =>
  database
    .select({ secretHash: devices.secretHash })
    .from(devices)
    .where(eq(devices.id, sql.placeholder('deviceId')))
    .prepare('find_secret_hash'),
);

export async function findSecretHash(database: Queryable, deviceId: string): Promise<string | null> {
  const [device] = await getSecretHashQuery(database).execute({ deviceId });
  return device?.secretHash ?? null;
}

export function listDevicesWithUndeliveredMessages(
  database: Queryable,
  deviceIds: string[],
): Promise<{ deviceId: string }[]> {
  return database
    .selectDistinct({ deviceId: messages.deviceId })
    .from(messages)
    .where(and(inArray(messages.deviceId, deviceIds), IS_AWAITING_DELIVERY));
}
