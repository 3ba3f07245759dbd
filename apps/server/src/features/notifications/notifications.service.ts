import type { NotificationSettings } from '@family-safety/contract/notifications';
import { lockKey, runTransaction, type Database } from '../../database/database';
import { DEFAULT_NOTIFICATION_SETTINGS, findSettings, upsertSettings } from './notification-settings.queries';
import type { PushTokenRow } from './notifications.tables';
import { deleteSessionToken, deleteToken, upsertSessionToken } from './push-tokens.queries';

/** Removes the token from any other session, such as that of the phone's previous user. */
export function setPushToken(database: Database, row: PushTokenRow): Promise<void> {
  return runTransaction(database, async (transaction) => {
    lockKey(transaction, `push-token:${row.token}`);
    await deleteToken(transaction, row.token);
    await upsertSessionToken(transaction, row);
  });
}

export function removePushToken(database: Database, sessionId: string): Promise<void> {
  return deleteSessionToken(database, sessionId);
}

export async function getNotificationSettings(database: Database, userId: string): Promise<NotificationSettings> {
  return (await findSettings(database, userId)) ?? DEFAULT_NOTIFICATION_SETTINGS;
}

export function updateNotificationSettings(
  database: Database,
  userId: string,
  changes: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  return upsertSettings(database, userId, changes);
}
