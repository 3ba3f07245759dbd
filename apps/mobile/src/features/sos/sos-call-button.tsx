import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Button } from '../../design/button';
import { selectIsOffline } from '../../store/connectivity.slice';
import { useAppSelector } from '../../store/hooks';
import { useDialNumber } from '../calls/use-dial-number';
import { useStartCall } from '../calls/use-start-call';
import type { Sos } from './describe-sos';
import { SOS_BUTTON_COLORS } from './sos-colors';

/** Starts a voice call. If the watch or the phone is offline, it dials the watch's SIM number, where there is one. */
export function SosCallButton({
  sos: { alert, device, childName },
  onPress,
}: {
  sos: Sos;
  onPress: () => void;
}): ReactNode {
  const isPhoneOffline = useAppSelector(selectIsOffline);
  const startCall = useStartCall();
  const dialNumber = useDialNumber();

  function callChild(): void {
    onPress();
    if (device?.simNumber && (isPhoneOffline || !device.online)) dialNumber(device.simNumber);
    else startCall({ id: alert.deviceId }, 'voice');
  }

  return (
    <Button
      label={`Call ${childName}`}
      icon={Phone}
      variant={SOS_BUTTON_COLORS.primary}
      isBusy={device === undefined}
      onPress={callChild}
    />
  );
}
