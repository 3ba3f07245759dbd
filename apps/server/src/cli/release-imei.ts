import { ImeiSchema } from '@family-safety/contract/devices';
import { and, eq } from 'drizzle-orm';
import { AppError } from '../app-error';
import { runTransaction, type Database } from '../database/database';
import { getUser } from '../features/account/account.queries';
import { lockDeviceRow } from '../features/devices/devices.queries';
import { eraseDevice } from '../features/devices/devices.service';
import { devices, type DeviceRow } from '../features/devices/devices.tables';
import { getFamilyRow } from '../features/family/family.queries';
import { parseInput } from '../parse-input';

async function getBoundDevice(database: Database, imei: string): Promise<DeviceRow> {
  const [device] = await database
    .select()
    .from(devices)
    .where(and(eq(devices.imei, imei), eq(devices.bindState, 'bound')));
  if (!device) throw new AppError('not_found', `Binding not found: no family has bound imei=${imei}`);
  return device;
}

async function buildWarning(database: Database, device: DeviceRow): Promise<string> {
  const family = await getFamilyRow(database, device.familyId);
  const owner = await getUser(database, family.adminUserId);
  return [
    `IMEI:       ${device.imei}`,
    `Family:     ${family.name}`,
    `Owner:      ${owner.authId}`,
    `Added:      ${device.createdAt.toISOString()}`,
    `Last seen:  ${device.lastSeenAt?.toISOString() ?? 'never'}`,
    '',
    "Releasing erases this family's records of the watch: the child's profile, locations, zones, alerts, chat,",
    'photos, calls, health, points and settings. This cannot be undone.',
    "The family stops receiving the watch's SOS alerts and is not notified, so tell its owner.",
  ].join('\n');
}

/** Returns the text to print. */
export async function releaseImei(
  database: Database,
  typedImei: string,
  confirmRelease: (warning: string) => Promise<boolean>,
): Promise<string> {
  const imei = parseInput(ImeiSchema, typedImei, 'imei');
  const device = await getBoundDevice(database, imei);
  if (!(await confirmRelease(await buildWarning(database, device))))
    throw new AppError('invalid_input', 'Not confirmed: nothing was changed');

  await runTransaction(database, async (transaction) => {
    const lockedDevice = await lockDeviceRow(transaction, device.id);
    // The family may have replaced the watch while the prompt was open.
    if (lockedDevice.imei !== imei) throw new AppError('not_found', `Binding ended meanwhile: imei=${imei}`);
    await eraseDevice(transaction, lockedDevice, new Date());
  });
  return `Released IMEI ${imei}. The watch can now be bound again.`;
}
