import { calculateHaversineDistanceM } from '@family-safety/contract/geometry';
import { MINUTE_MS } from '@family-safety/contract/time';
import type { TimelineSegment } from '@family-safety/contract/timeline';
import { requireDevicePermission, type DeviceRequest } from '../../authorization/require-permission';
import type { DeviceReadDependencies } from '../devices/devices.service';
import { listSampledPoints } from '../locations/history.queries';
import { getHistoryRange } from '../locations/locations.service';
import { listZoneRows } from '../zones/zones.queries';
import type { SafeZoneRow } from '../zones/zones.tables';
import { buildTimeline, type UnnamedStay } from './build-timeline';

/** As in the zone rule, a position that is coarser than a zone says nothing about it. */
function findContainingZone(zones: SafeZoneRow[], stay: UnnamedStay): SafeZoneRow | null {
  const containingZones = zones.filter(
    (zone) => stay.accuracyM < zone.radiusM && calculateHaversineDistanceM(zone, stay) <= zone.radiusM,
  );
  return containingZones.sort((first, second) => first.radiusM - second.radiusM)[0] ?? null;
}

export async function getTimeline(
  { database, findAddress }: DeviceReadDependencies,
  request: DeviceRequest,
  date: string,
  now: Date,
): Promise<TimelineSegment[]> {
  const device = await requireDevicePermission(database, request, 'view');
  const [points, zones] = await Promise.all([
    listSampledPoints(database, device.id, getHistoryRange(date, device.timeZone, now)),
    listZoneRows(database, [device.id]),
  ]);
  return Promise.all(
    buildTimeline(points, device.reportIntervalMin * MINUTE_MS).map(async (segment) =>
      segment.kind === 'stay'
        ? { ...segment, zone: findContainingZone(zones, segment), ...(await findAddress(segment)) }
        : segment,
    ),
  );
}
