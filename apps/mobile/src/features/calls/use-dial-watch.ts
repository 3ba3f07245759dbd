import type { Device } from '@family-safety/contract/devices';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useShowToast } from '../../design/toast';
import { usePlatformServices } from '../../platform/platform-services';
import { useAppDispatch } from '../../store/hooks';
import { callClosed } from './call.slice';

/** Returns a function that closes the call and dials the watch's SIM number, or null if that number is unknown. */
export function useDialWatch({ simNumber }: Device): (() => void) | null {
  const { externalApps } = usePlatformServices();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  if (simNumber === null) return null;

  return () => {
    dispatch(callClosed());
    externalApps
      .dialNumber(simNumber)
      .catch(() => showToast({ tone: 'danger', icon: PhoneOff, title: `We couldn't dial ${simNumber} on this phone` }));
  };
}
