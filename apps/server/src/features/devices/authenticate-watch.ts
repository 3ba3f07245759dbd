import type { WatchProtocol } from '@family-safety/contract/devices';
import { AppError } from '../../app-error';
import type { Queryable, Transaction } from '../../database/database';
import { isBindRequestOverdue } from './bind-outcome';
import { findOpenBindRequest, listActiveDevicesByWireId, lockActiveDevice } from './binding.queries';
import type { DeviceRow } from './devices.tables';
import type { WatchIdentity } from './watch-identity';

/** Returns the IMEI of the pending or bound device of `protocol` whose IMEI or short id is `wireId`, or null. */
export async function resolveWireId(
  database: Queryable,
  { protocol, wireId }: { protocol: WatchProtocol; wireId: string },
  now: Date,
): Promise<string | null> {
  const candidates = await listActiveDevicesByWireId(database, wireId);
  return candidates.find((device) => device.protocol === protocol && !isBindRequestOverdue(device, now))?.imei ?? null;
}

/** Returns the device to which `identity` is bound, or null if it may connect as an unbound watch. Throws otherwise. */
export async function lockAuthenticatedDevice(
  transaction: Transaction,
  identity: WatchIdentity,
  now: Date,
): Promise<DeviceRow | null> {
  const { imei, protocol, secretHash } = identity;
  const device = await lockActiveDevice(transaction, imei);
  if (device?.bindState === 'bound' && device.secretHash === secretHash) return device;

  const isImeiAvailable = !device || isBindRequestOverdue(device, now);
  if (isImeiAvailable && secretHash !== null) return null;
  if (await findOpenBindRequest(transaction, identity, now)) return null;
  throw new AppError('unauthenticated', `Credentials match no binding or request: imei=${imei}, protocol=${protocol}`);
}
