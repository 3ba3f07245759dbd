import type { NotificationSettings } from '@family-safety/contract/notifications';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { getSingleRow } from '../../database/results';
import { notificationSettings } from './notifications.tables';

export const DEFAULT_NOTIFICATION_SETTINGS: NotificationSettings = {
  zones: true,
  arrivals: true,
  lowBattery: true,
  offline: true,
  watchRemoved: true,
  chat: true,
  calls: true,
};

export async function findSettings(database: Queryable, userId: string): Promise<NotificationSettings | undefined> {
  const [settings] = await database.select().from(notificationSettings).where(eq(notificationSettings.userId, userId));
  return settings;
}

export async function upsertSettings(
  database: Queryable,
  userId: string,
  changes: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  const rows = await database
    .insert(notificationSettings)
    .values({ userId, ...DEFAULT_NOTIFICATION_SETTINGS, ...changes })
    .onConflictDoUpdate({ target: notificationSettings.userId, set: { userId, ...changes } })
    .returning();
  return getSingleRow(rows);
}
