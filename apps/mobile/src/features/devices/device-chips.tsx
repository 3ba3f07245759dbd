import { LOW_BATTERY_PCT } from '@family-safety/contract/device-status';
import type { LucideIcon } from 'lucide-react-native';
import Battery from 'lucide-react-native/icons/battery';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Chip } from '../../design/chip';
import { formatAge } from '../../formatting/durations';
import { useNow } from '../../formatting/use-now';
import { selectIsOffline } from '../../store/connectivity.slice';
import { useAppSelector } from '../../store/hooks';
import { hasCurrentLocation } from './describe-location';
import type { DeviceProps } from './device-route';

/** Whether the watch is online, and the age of its location. An offline phone cannot know the former and omits it. */
export function PresenceChips({ device }: DeviceProps): ReactNode {
  const isPhoneOffline = useAppSelector(selectIsOffline);
  const now = useNow();
  if (isPhoneOffline) return <LocationAgeChip device={device} />;

  if (device.online && device.lastLocation && hasCurrentLocation(device, now)) {
    const age = formatAge(device.lastLocation.recordedAt, now);
    return <Chip tone="success" hasDot text={`Online · ${age}`} label={`Online, located ${age}`} />;
  }
  return (
    <>
      {device.online ? (
        <Chip tone="success" hasDot text="Online" />
      ) : (
        <Chip tone="warning" icon={WifiOff} text="Offline" label="Watch offline" />
      )}
      <LocationAgeChip device={device} />
    </>
  );
}

export function LocationAgeChip({ device }: DeviceProps): ReactNode {
  const now = useNow();
  if (!device.lastLocation) return null;
  const age = formatAge(device.lastLocation.recordedAt, now);
  const tone = hasCurrentLocation(device, now) ? 'success' : 'neutral';
  return <Chip tone={tone} icon={Clock} text={age} label={`Located ${age}`} />;
}

function selectBatteryIcon(batteryPct: number): LucideIcon {
  if (batteryPct >= 75) return BatteryFull;
  return batteryPct >= 35 ? BatteryMedium : BatteryLow;
}

export function BatteryChip({ device: { batteryPct, isCharging, online } }: DeviceProps): ReactNode {
  if (batteryPct === null) return <Chip icon={Battery} text="Battery unknown" />;
  if (isCharging && online) {
    return (
      <Chip
        tone="success"
        icon={BatteryCharging}
        text={`${batteryPct}% · Charging`}
        label={`Battery ${batteryPct}%, charging`}
      />
    );
  }
  if (batteryPct < LOW_BATTERY_PCT) {
    return <Chip tone="warning" icon={BatteryWarning} text={`${batteryPct}%`} label={`Battery low, ${batteryPct}%`} />;
  }
  return <Chip icon={selectBatteryIcon(batteryPct)} text={`${batteryPct}%`} label={`Battery ${batteryPct}%`} />;
}
