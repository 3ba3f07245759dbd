import type { Device } from '@family-safety/contract/devices';
import type { FindAddress } from '../addresses/address';
import { calculateRetentionCutoff } from '../locations/retention-cutoff';
import { serializeLocationPoint } from '../locations/serialize-location-point';
import { buildMediaUrl } from '../media/media-url';
import type { DeviceDetails } from './device-details.queries';
import type { DeviceRow } from './devices.tables';

export function isDeviceOnline({ onlineUntil }: Pick<DeviceRow, 'onlineUntil'>, now: Date): boolean {
  return onlineUntil !== null && onlineUntil > now;
}

async function serializeLocation(
  { lastPoint, currentZone }: DeviceDetails,
  findAddress: FindAddress,
  now: Date,
): Promise<Pick<Device, 'lastLocation' | 'currentZone'>> {
  if (!lastPoint || lastPoint.recordedAt < calculateRetentionCutoff(now))
    return { lastLocation: null, currentZone: null };
  const lastLocation = { ...serializeLocationPoint(lastPoint), ...(await findAddress(lastPoint)) };
  if (!currentZone) return { lastLocation, currentZone: null };
  const { id, name, icon, lat, lng, radiusM, enteredAt, expectedAt } = currentZone;
  return {
    lastLocation,
    currentZone: {
      id,
      name,
      icon,
      lat,
      lng,
      radiusM,
      enteredAt: enteredAt?.toISOString() ?? null,
      expectedAt: expectedAt?.toISOString() ?? null,
    },
  };
}

/** Lists each field by name: the result also goes to sockets, where no response schema would remove `secretHash`. */
export async function serializeDevice(details: DeviceDetails, findAddress: FindAddress, now: Date): Promise<Device> {
  const { device } = details;
  return {
    id: device.id,
    familyId: device.familyId,
    imei: device.imei,
    protocol: device.protocol,
    childName: device.childName,
    birthDate: device.birthDate,
    photoUrl: device.photoMediaId && buildMediaUrl(device.photoMediaId),
    colorIndex: device.colorIndex,
    timeZone: device.timeZone,
    simNumber: device.simNumber,
    bindState: device.bindState,
    bindExpiresAt: device.bindExpiresAt?.toISOString() ?? null,
    bindFailureReason: device.bindFailureReason,
    isBindCodeSent: device.isBindCodeSent,
    replacesDeviceId: device.replacesDeviceId,
    replacementRequestId: device.replacementRequestId,
    online: isDeviceOnline(device, now),
    lastSeenAt: device.lastSeenAt?.toISOString() ?? null,
    batteryPct: device.batteryPct,
    isCharging: device.isCharging,
    removedAt: device.removedAt?.toISOString() ?? null,
    poweredOff: device.poweredOffAt && { at: device.poweredOffAt.toISOString(), userId: device.poweredOffBy },
    reportIntervalMin: device.reportIntervalMin,
    stepGoal: device.stepGoal,
    pointsBalance: device.pointsBalance,
    ...(await serializeLocation(details, findAddress, now)),
  };
}
