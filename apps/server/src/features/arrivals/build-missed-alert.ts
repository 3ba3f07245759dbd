import { isLocationCurrent } from '@family-safety/contract/locations';
import type { FindAddress } from '../addresses/address';
import { serializeAlertLocation } from '../alerts/alert-location';
import type { NewAlert } from '../alerts/raise-alerts';
import type { DeviceDetails } from '../devices/device-details.queries';
import type { SafeZoneRow } from '../zones/zones.tables';

export interface MissedArrival extends DeviceDetails {
  zone: SafeZoneRow;
  deadline: Date;
}

export async function buildMissedAlert(
  { device, lastPoint, currentZone, zone, deadline }: MissedArrival,
  findAddress: FindAddress,
  now: Date,
): Promise<NewAlert> {
  const location = serializeAlertLocation(lastPoint, deadline);
  const isReporting = lastPoint !== null && isLocationCurrent(lastPoint.recordedAt, device.reportIntervalMin, now);
  return {
    familyId: device.familyId,
    deviceId: device.id,
    type: 'arrival_missed',
    payload: {
      zoneId: zone.id,
      zoneName: zone.name,
      location,
      isReporting,
      currentZoneName: isReporting && currentZone ? currentZone.name : null,
      placeName: isReporting ? (await findAddress(lastPoint)).placeName : null,
    },
    occurredAt: deadline,
  };
}
