import type { Alert } from '@family-safety/contract/alerts';
import type { Device } from '@family-safety/contract/devices';
import { HOUR_MS } from '@family-safety/contract/time';
import { useDateFormatter } from '../../formatting/use-date-formatter';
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

export function useAlertSummary(alert: Alert, device: Device): string | undefined {
  const formatter = useDateFormatter(device.timeZone);
  const formatMember = useFormatMember();
  const batteryEmptyAt = useBatteryEmptyTime(isAboutCurrentDischarge(alert, device) ? device : null);
  return summarizeAlert(alert, { formatter, formatMember, batteryEmptyAt });
}
