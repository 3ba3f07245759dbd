import { LOW_BATTERY_PCT } from '@family-safety/contract/device-status';
import ClockFading from 'lucide-react-native/icons/clock-fading';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Power from 'lucide-react-native/icons/power';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { StatusLine } from '../../design/status-line';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import { useNow } from '../../formatting/use-now';
import { useFormatMember } from '../family/use-format-member';
import type { DeviceProps } from './device-route';
import { formatStartTime } from './format-start-time';
import { useBatteryEmptyTime } from './use-battery-empty-time';

/** One line for each thing about the watch that needs attention. Shows nothing for a watch in good order. */
export function WatchCondition({ device }: DeviceProps): ReactNode {
  return (
    <>
      <ConnectionLine device={device} />
      <RemovalLine device={device} />
      <BatteryForecastLine device={device} />
    </>
  );
}

function ConnectionLine({ device: { online, lastSeenAt, poweredOff, timeZone } }: DeviceProps): ReactNode {
  const { formatMoment } = useDateFormatter(timeZone);
  const formatMember = useFormatMember();
  const now = useNow();
  if (poweredOff) {
    const text = `Powered off by ${formatMember(poweredOff.userId)} ${formatMoment(poweredOff.at, now)}`;
    return <StatusLine icon={Power} tone="neutral" text={text} />;
  }
  if (online || lastSeenAt === null) return null;
  return <StatusLine icon={ClockFading} tone="warning" text={`Watch last seen ${formatMoment(lastSeenAt, now)}`} />;
}

function RemovalLine({ device: { online, removedAt, isCharging, timeZone } }: DeviceProps): ReactNode {
  const formatter = useDateFormatter(timeZone);
  const now = useNow();
  if (removedAt === null) return null;
  // An offline watch may have been put on again since.
  const text = online
    ? `Not on the wrist since ${formatStartTime(removedAt, now, formatter)}`
    : `Taken off the wrist ${formatter.formatMoment(removedAt, now)}`;
  return <StatusLine icon={Watch} tone={isCharging ? 'neutral' : 'warning'} text={text} />;
}

function BatteryForecastLine({ device }: DeviceProps): ReactNode {
  const { formatTime } = useDateFormatter(device.timeZone);
  const emptyAt = useBatteryEmptyTime(device);
  if (emptyAt === null) return null;
  const tone = device.batteryPct !== null && device.batteryPct < LOW_BATTERY_PCT ? 'warning' : 'neutral';
  return <StatusLine icon={Hourglass} tone={tone} text={`Battery should last until about ${formatTime(emptyAt)}`} />;
}
