import type { Alert } from '@family-safety/contract/alerts';
import { buildId, buildInstant, buildLocation, DEVICE_ID, ZONE_ID } from './factories';

export const ALERT_ID = buildId(9100);

/** By default an unread "Mai entered School" at `NOW`. */
export function buildZoneAlert({
  zoneName = 'School',
  occurredAt = buildInstant(),
  ...overrides
}: Partial<Alert> & { zoneName?: string } = {}): Alert {
  return {
    id: ALERT_ID,
    deviceId: DEVICE_ID,
    type: 'zone_enter',
    payload: { zoneId: ZONE_ID, zoneName, location: buildLocation({ recordedAt: occurredAt }), batteryPct: 62 },
    readBy: [],
    occurredAt,
    createdAt: buildInstant(),
    ...overrides,
  };
}
