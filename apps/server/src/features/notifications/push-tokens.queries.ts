import type { NotificationSettings } from '@family-safety/contract/notifications';
import { and, eq, inArray, lte } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { sessions } from '../auth/auth.tables';
import { memberships } from '../family/family.tables';
import { DEFAULT_NOTIFICATION_SETTINGS } from './notification-settings.queries';
import { notificationSettings, pushTokens, type PushTokenRow } from './notifications.tables';

export async function upsertSessionToken(database: Queryable, row: PushTokenRow): Promise<void> {
  await database.insert(pushTokens).values(row).onConflictDoUpdate({ target: pushTokens.sessionId, set: row });
}

export async function deleteToken(database: Queryable, token: string): Promise<void> {
  await database.delete(pushTokens).where(eq(pushTokens.token, token));
}

export async function deleteSessionToken(database: Queryable, sessionId: string): Promise<void> {
  await database.delete(pushTokens).where(eq(pushTokens.sessionId, sessionId));
}

/** Keeps a token that was registered again after `sentAt`: a reinstalled iOS app receives the same token. */
export async function deleteUnregisteredToken(database: Queryable, token: string, sentAt: Date): Promise<void> {
  await database.delete(pushTokens).where(and(eq(pushTokens.token, token), lte(pushTokens.registeredAt, sentAt)));
}

/** A session of a family's member that has a push token. */
export interface PushRecipient {
  familyId: string;
  userId: string;
  sessionId: string;
  token: string;
  settings: NotificationSettings;
}

export async function listPushRecipients(database: Queryable, familyIds: string[]): Promise<PushRecipient[]> {
  const rows = await database
    .select({
      familyId: memberships.familyId,
      userId: memberships.userId,
      sessionId: pushTokens.sessionId,
      token: pushTokens.token,
      settings: notificationSettings,
    })
    .from(memberships)
    .innerJoin(sessions, eq(sessions.userId, memberships.userId))
    .innerJoin(pushTokens, eq(pushTokens.sessionId, sessions.id))
    .leftJoin(notificationSettings, eq(notificationSettings.userId, memberships.userId))
    .where(inArray(memberships.familyId, familyIds));
  return rows.map((row) => ({ ...row, settings: row.settings ?? DEFAULT_NOTIFICATION_SETTINGS }));
}
