import { formatSosOutcome } from '@family-safety/contract/sos';
import { usePathname } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useShowToast } from '../../design/toast';
import { useAppEvent } from '../../realtime/use-app-event';
import { findChildName } from '../devices/find-child-name';
import { useDeviceSummaries } from '../devices/use-device-summaries';
import { useFormatMember } from '../family/use-format-member';

/** Explains why a card or banner has gone. The SOS screen shows the outcome itself. */
export function useResolutionToast(): void {
  const { devices } = useDeviceSummaries({ skip: true });
  const formatMember = useFormatMember();
  const pathname = usePathname();
  const showToast = useShowToast();

  useAppEvent('alert_updated', ({ alert }) => {
    if (alert.type !== 'sos' || !alert.payload.resolution || pathname === `/sos/${alert.id}`) return;
    const { outcome, userId } = alert.payload.resolution;
    showToast({
      icon: ShieldCheck,
      tone: 'success',
      title: formatSosOutcome(outcome, findChildName(devices, alert.deviceId)),
      message: `Resolved by ${formatMember(userId)}`,
    });
  });
}
