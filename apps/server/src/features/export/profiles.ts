import type { Database } from '../../database/database';
import { getUser } from '../account/account.queries';
import { listUserSessions } from '../auth/sessions.queries';
import type { DeviceRow } from '../devices/devices.tables';
import { getFamilyRow, listMembers } from '../family/family.queries';
import { DEFAULT_NOTIFICATION_SETTINGS, findSettings } from '../notifications/notification-settings.queries';

export async function getFamilyProfile(database: Database, familyId: string): Promise<object> {
  const { id, name, adminUserId } = await getFamilyRow(database, familyId);
  return { id, name, adminUserId, members: await listMembers(database, familyId) };
}

/** Only the exporting user's own account: the app shows nobody another member's e-mail address or phones. */
export async function getAccountProfile(database: Database, userId: string): Promise<object> {
  const { authId, displayName, phone, createdAt } = await getUser(database, userId);
  const sessions = await listUserSessions(database, userId);
  return {
    id: userId,
    emailAddress: authId,
    displayName,
    phone,
    createdAt,
    notificationSettings: (await findSettings(database, userId)) ?? DEFAULT_NOTIFICATION_SETTINGS,
    signedInPhones: sessions.map((session) => ({
      phoneName: session.phoneName,
      createdAt: session.createdAt,
      lastUsedAt: session.lastUsedAt,
    })),
  };
}

export function buildWatchProfile(device: DeviceRow): object {
  return {
    id: device.id,
    childName: device.childName,
    birthDate: device.birthDate,
    photoMediaId: device.photoMediaId,
    imei: device.imei,
    simNumber: device.simNumber,
    protocol: device.protocol,
    bindState: device.bindState,
    timeZone: device.timeZone,
    reportIntervalMin: device.reportIntervalMin,
    stepGoal: device.stepGoal,
    pointsBalance: device.pointsBalance,
    batteryPct: device.batteryPct,
    lastSeenAt: device.lastSeenAt,
    createdAt: device.createdAt,
  };
}
