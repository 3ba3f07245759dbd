import type { CallKind } from '@family-safety/contract/calls';
import { getCapabilities } from '@family-safety/contract/watch-capabilities';
import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useShowToast, type Toast } from '../../design/toast';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { DeviceSummary } from '../devices/device-summary';
import { useHasPermission } from '../family/use-has-permission';
import { callOpened, selectCallDeviceId } from './call.slice';
import { useDialNumber } from './use-dial-number';

function buildMissingNumberToast(deviceId: string, canEditChild: boolean): Toast {
  return {
    tone: 'warning',
    icon: PhoneOff,
    title: "We need the watch's SIM number",
    message: `This watch only takes phone calls. ${canEditChild ? 'Tap' : 'Ask an admin'} to add its number.`,
    onPress: canEditChild ? () => router.navigate(`/devices/${deviceId}/edit`) : undefined,
  };
}

/**
 * Returns a function that opens the call screen and calls the watch. During a call it returns to that call.
 * For a watch without in-app calls, it dials the SIM number.
 */
export function useStartCall(): (device: DeviceSummary, kind: CallKind) => void {
  const dispatch = useAppDispatch();
  const dialNumber = useDialNumber();
  const showToast = useShowToast();
  const canEditChild = useHasPermission('manage_devices');
  const callDeviceId = useAppSelector(selectCallDeviceId);

  function startInAppCall({ id: deviceId, childName }: DeviceSummary, kind: CallKind): void {
    dispatch(callOpened({ deviceId, kind }));
    if (callDeviceId !== undefined && callDeviceId !== deviceId) {
      showToast({ tone: 'primary', icon: Phone, title: `End this call to call ${childName}` });
    }
  }

  return (device, kind) => {
    if (getCapabilities(device).hasInAppCalls) startInAppCall(device, kind);
    else if (device.simNumber === null) showToast(buildMissingNumberToast(device.id, canEditChild));
    else dialNumber(device.simNumber);
  };
}
