import { AlertSchema, type Alert, type AlertOfType } from '@family-safety/contract/alerts';
import { MINUTE_MS } from '@family-safety/contract/time';
import * as v from 'valibot';
import { buildId, buildInstant, buildLocation, DEVICE_ID, ZONE_ID } from './factories';

export const ALERT_ID = buildId(9100);

/** By default an unread "Mai entered School" at `NOW`. */
export function buildZoneAlert({
  zoneName = 'School',
  occurredAt = buildInstant(),
  ...overrides
}: Partial<AlertOfType<'zone_enter' | 'zone_exit'>> & { zoneName?: string } = {}): Alert {
  return {
    id: ALERT_ID,
    deviceId: DEVICE_ID,
    type: 'zone_enter',
    payload: {
      zoneId: ZONE_ID,
      zoneName,
      location: buildLocation({ recordedAt: occurredAt }),
      batteryPct: 62,
      arrival: null,
      expectedAt: null,
    },
    readBy: [],
    occurredAt,
    createdAt: buildInstant(),
    ...overrides,
  };
}

const DEFAULT_PAYLOADS = {
  zone_enter: buildZoneAlert().payload,
  arrival_missed: { zoneId: ZONE_ID, zoneName: 'School', isReporting: true, currentZoneName: null, placeName: null },
  low_battery: { batteryPct: 14 },
  offline: { cause: 'no_signal', offlineSince: buildInstant(-10 * MINUTE_MS), backOnlineAt: null, batteryPct: 62 },
  watch_removed: { batteryPct: 62 },
};

/** An unread alert of Mai's watch at `NOW`. */
export function buildAlert<Type extends keyof typeof DEFAULT_PAYLOADS>(
  type: Type,
  payloadOverrides: Partial<AlertOfType<Type>['payload']> = {},
): Alert {
  const payload = { location: buildLocation(), ...DEFAULT_PAYLOADS[type], ...payloadOverrides };
  return v.parse(AlertSchema, { ...buildZoneAlert(), type, payload });
}
