import { formatAlertTitle } from '@family-safety/contract/alert-titles';
import type { Alert } from '@family-safety/contract/alerts';
import type { LocationPoint } from '@family-safety/contract/locations';
import type { LucideIcon } from 'lucide-react-native';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Siren from 'lucide-react-native/icons/siren';
import type { Tone } from '../../design/theme';

export interface AlertDescription {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  detail?: string;
  location: LocationPoint | null;
  /** The zone to outline on the alert's map. */
  zoneId?: string;
}

const APPEARANCES: Record<Alert['type'], Pick<AlertDescription, 'icon' | 'tone'>> = {
  sos: { icon: Siren, tone: 'danger' },
  zone_enter: { icon: LogIn, tone: 'success' },
  zone_exit: { icon: LogOut, tone: 'primary' },
};

/** Everything that depends on an alert's type. No screen reads `alert.type` or `alert.payload` itself. */
export function describeAlert(alert: Alert, childName: string): AlertDescription {
  if (alert.type === 'sos')
    return { ...APPEARANCES.sos, title: formatAlertTitle(alert, childName), location: alert.payload.location };
  const { batteryPct, location, zoneId } = alert.payload;
  return {
    ...APPEARANCES[alert.type],
    title: formatAlertTitle(alert, childName),
    detail: batteryPct === null ? undefined : `Battery ${batteryPct}%`,
    location,
    zoneId,
  };
}
