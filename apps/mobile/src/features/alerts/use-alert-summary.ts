import type { Alert } from '@family-safety/contract/alerts';
import type { Device } from '@family-safety/contract/devices';
import { HOUR_MS } from '@family-safety/contract/time';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import { useAppSelector } from '../../store/hooks';
import type { DeviceSummary } from '../devices/device-summary';
import { selectDevice } from '../devices/devices.selectors';
import { useBatteryEmptyTime } from '../devices/use-battery-empty-time';
import { useFormatMember } from '../family/use-format-member';
import { summarizeAlert } from './summarize-alert';

/** A `low_battery` alert that is older than this belongs to an earlier discharge. */
const MAX_LOW_BATTERY_DURATION_MS = 6 * HOUR_MS;

function isAboutCurrentDischarge(alert: Alert, { batteryPct, lastSeenAt }: Device): boolean {
  if (alert.type !== 'low_battery' || batteryPct === null || lastSeenAt === null) return false;
  const ageMs = Date.parse(lastSeenAt) - Date.parse(alert.occurredAt);
  return batteryPct <= alert.payload.batteryPct && ageMs < MAX_LOW_BATTERY_DURATION_MS;
}

export function useAlertSummary(alert: Alert, { id, timeZone }: DeviceSummary): string | undefined {
  const formatter = useDateFormatter(timeZone);
  const formatMember = useFormatMember();
  // Null for every other alert, so that a report renders only a summary that can have a forecast.
  const dischargingDevice = useAppSelector((state) => {
    const device = selectDevice(state, id);
    return device && isAboutCurrentDischarge(alert, device) ? device : null;
  });
  const batteryEmptyAt = useBatteryEmptyTime(dischargingDevice);
  return summarizeAlert(alert, { formatter, formatMember, batteryEmptyAt });
}
