import type { Device } from '@family-safety/contract/devices';
import { findSupportedTimeZone } from '@family-safety/contract/time-zone-names';
import Globe from 'lucide-react-native/icons/globe';
import { useMemo, type ReactNode } from 'react';
import { StatusLine } from '../design/status-line';
import { useDateFormatter } from './use-date-formatter';
import { useNow } from './use-now';

/** Says that a screen's times are the child's. Shows nothing while the phone's clock and the watch's agree. */
export function TimeZoneNote({ device }: { device: Pick<Device, 'childName' | 'timeZone'> }): ReactNode {
  const now = useNow();
  const childTime = useDateFormatter(device.timeZone).formatTime(now);
  const phoneTime = useDateFormatter().formatTime(now);
  const isTimeZoneSupported = useMemo(() => findSupportedTimeZone(device.timeZone) !== undefined, [device.timeZone]);
  if (!isTimeZoneSupported) {
    const text = `This phone doesn't know ${device.childName}'s time zone, so events show in your time. Alarms and schedules use ${device.childName}'s.`;
    return <StatusLine icon={Globe} tone="warning" text={text} />;
  }
  if (childTime === phoneTime) return null;
  return (
    <StatusLine icon={Globe} tone="neutral" text={`Times are ${device.childName}'s local time, now ${childTime}`} />
  );
}
