import { getCapabilities } from '@family-safety/contract/watch-capabilities';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { Fact } from '../../design/fact-list';
import type { DeviceSummary } from './device-summary';
import { useBoundDevices } from './use-bound-devices';

/** Returns null if unbinding `device` now also erases the settings on its watch. */
export function getErasureWarning(device: DeviceSummary): Fact | null {
  if (device.online || getCapabilities(device).hasErasureOnReconnect) return null;
  return {
    icon: WifiOff,
    tone: 'warning',
    title: `${device.childName}'s watch is offline`,
    subtitle:
      'It will keep your contacts and SOS numbers until it next connects. After 30 days, only a reset erases them.',
  };
}

export function useErasureWarnings(): Fact[] {
  const { devices = [] } = useBoundDevices();
  return devices.flatMap((device) => getErasureWarning(device) ?? []);
}
