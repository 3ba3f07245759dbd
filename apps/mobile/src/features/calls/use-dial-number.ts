import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useShowToast } from '../../design/toast';
import { usePlatformServices } from '../../platform/platform-services';

/** Returns a function that opens the phone's dialler, or shows the number if that fails. */
export function useDialNumber(): (phoneNumber: string) => void {
  const { externalApps } = usePlatformServices();
  const showToast = useShowToast();
  return (phoneNumber) => {
    externalApps
      .dialNumber(phoneNumber)
      .catch(() =>
        showToast({ tone: 'danger', icon: PhoneOff, title: `We couldn't dial ${phoneNumber} on this phone` }),
      );
  };
}
