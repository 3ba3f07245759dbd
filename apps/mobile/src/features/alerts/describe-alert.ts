import { formatAlertTitle } from '@family-safety/contract/alert-titles';
import type { Alert } from '@family-safety/contract/alerts';
import type { LocationPoint } from '@family-safety/contract/locations';
import type { LucideIcon } from 'lucide-react-native';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Siren from 'lucide-react-native/icons/siren';
import Watch from 'lucide-react-native/icons/watch';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { Tone } from '../../design/theme';

interface AlertDescription {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  location: LocationPoint | null;
  /** The zone to outline on the alert's map. */
  zoneId?: string;
}

const APPEARANCES: Record<Alert['type'], Pick<AlertDescription, 'icon' | 'tone'>> = {
  sos: { icon: Siren, tone: 'danger' },
  zone_enter: { icon: LogIn, tone: 'success' },
  zone_exit: { icon: LogOut, tone: 'primary' },
  arrival_missed: { icon: ClockAlert, tone: 'warning' },
  low_battery: { icon: BatteryLow, tone: 'warning' },
  offline: { icon: WifiOff, tone: 'neutral' },
  watch_removed: { icon: Watch, tone: 'warning' },
};

export function describeAlert(alert: Alert, childName: string): AlertDescription {
  return {
    ...APPEARANCES[alert.type],
    title: formatAlertTitle(alert, childName),
    location: alert.payload.location,
    zoneId: 'zoneId' in alert.payload ? alert.payload.zoneId : undefined,
  };
}
