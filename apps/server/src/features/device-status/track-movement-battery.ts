import type { NewAlert } from '../alerts/raise-alerts';
import type { DeviceMovement } from '../locations/device-movement';
import { serializeLocationPoint } from '../locations/serialize-location-point';
import { hasBatteryLevel, trackBattery, type BatteryState } from './battery-rule';

export interface MovementWithBattery extends DeviceMovement {
  /** The state after `newPoints`. */
  battery: BatteryState;
  batteryAlerts: NewAlert[];
}

/** The battery stage of a location batch. It needs no query. */
export function trackMovementBattery({ device, newPoints }: DeviceMovement): MovementWithBattery {
  const { state, alertingReadings } = trackBattery(device, newPoints.filter(hasBatteryLevel));
  const batteryAlerts = alertingReadings.map((point): NewAlert => ({
    familyId: device.familyId,
    deviceId: device.id,
    type: 'low_battery',
    payload: { batteryPct: point.batteryPct, location: serializeLocationPoint(point) },
    occurredAt: point.recordedAt,
  }));
  return { device, newPoints, battery: state, batteryAlerts };
}
