import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { alerts } from '../alerts/alerts.tables';
import { calls } from '../calls/calls.tables';
import { messages } from '../chat/chat.tables';
import { commands } from '../commands/commands.tables';
import { healthDays } from '../health/health.tables';
import { mediaFiles } from '../media/media.tables';
import { photos } from '../photos/photos.tables';
import { rewardAccounts, rewardEntries } from '../rewards/rewards.tables';
import { watchSettings } from '../watch-settings/watch-settings.tables';
import { safeZones } from '../zones/zones.tables';

type DeviceTable = PgTable & { deviceId: PgColumn };

/** The rows of one device in `table`. */
export interface RecordSet<Row> {
  table: DeviceTable;
  /** Unique within a device. It orders and pages the rows. */
  keyColumn: PgColumn;
  /** The exported columns. A column that is not listed never leaves the server. */
  columns: Record<keyof Row, PgColumn>;
  /** The time by which retention deletes a row, in a table whose rows expire. */
  retentionColumn?: PgColumn;
}

function defineRecordSet<Table extends DeviceTable, Name extends keyof Table & keyof Table['$inferSelect']>(
  table: Table,
  keyColumn: PgColumn,
  columnNames: Name[],
): RecordSet<Pick<Table['$inferSelect'], Name>> {
  const columns = Object.fromEntries(columnNames.map((name) => [name, table[name] as PgColumn]));
  return { table, keyColumn, columns: columns as Record<Name, PgColumn> };
}

export const MEDIA_RECORDS = defineRecordSet(mediaFiles, mediaFiles.id, [
  'id',
  'contentType',
  'byteCount',
  'createdAt',
]);

/** The JSON files in the directory of each watch, apart from its profile and its locations. */
export const RECORD_SETS_BY_FILE_NAME: Record<string, RecordSet<object>> = {
  'media.json': MEDIA_RECORDS,
  'alerts.json': {
    ...defineRecordSet(alerts, alerts.sequence, ['id', 'type', 'payload', 'readBy', 'occurredAt']),
    retentionColumn: alerts.occurredAt,
  },
  'calls.json': {
    ...defineRecordSet(calls, calls.sequence, [
      'id',
      'direction',
      'kind',
      'state',
      'userId',
      'startedAt',
      'connectedAt',
      'endedAt',
      'endReason',
    ]),
    retentionColumn: calls.endedAt,
  },
  'commands.json': {
    ...defineRecordSet(commands, commands.sequence, ['id', 'type', 'state', 'requestedBy', 'createdAt']),
    retentionColumn: commands.createdAt,
  },
  'health.json': defineRecordSet(healthDays, healthDays.date, [
    'date',
    'steps',
    'exerciseMin',
    'sleepDeepMin',
    'sleepLightMin',
    'awakeMin',
  ]),
  'messages.json': defineRecordSet(messages, messages.sequence, [
    'id',
    'senderType',
    'senderUserId',
    'kind',
    'body',
    'mediaId',
    'durationS',
    'points',
    'status',
    'createdAt',
  ]),
  'photos.json': defineRecordSet(photos, photos.sequence, ['mediaId', 'thumbnailMediaId', 'requestedBy', 'createdAt']),
  'reward-goal.json': defineRecordSet(rewardAccounts, rewardAccounts.deviceId, ['earnedTotal', 'goal']),
  'rewards.json': defineRecordSet(rewardEntries, rewardEntries.sequence, ['fromUserId', 'points', 'note', 'createdAt']),
  'settings.json': defineRecordSet(watchSettings, watchSettings.deviceId, ['contacts', 'alarms', 'quietBlocks']),
  'zones.json': defineRecordSet(safeZones, safeZones.sequence, [
    'id',
    'name',
    'icon',
    'lat',
    'lng',
    'radiusM',
    'alertEnter',
    'alertExit',
    'days',
    'startTime',
    'endTime',
    'arrivalDeadline',
    'arrivalPausedUntil',
  ]),
};
