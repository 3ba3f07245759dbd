import type { Device } from '@family-safety/contract/devices';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Button } from '../../design/button';
import type { ColorPair } from '../../design/theme';
import { useTextSpace } from '../../design/use-text-space';
import { useDialNumber } from '../calls/use-dial-number';
import { useStartCall } from '../calls/use-start-call';
import { useShouldDialSim } from './use-should-dial-sim';

interface SosCallButtonProps {
  /** The button is busy while it is undefined. */
  device: Device | undefined;
  colors: ColorPair;
  onPress?: () => void;
}

/** Calls the child without a confirmation. */
export function SosCallButton({ device, colors, onPress }: SosCallButtonProps): ReactNode {
  const { isNarrow } = useTextSpace();
  const shouldDialSim = useShouldDialSim(device);
  const startCall = useStartCall();
  const dialNumber = useDialNumber();

  function callChild(): void {
    onPress?.();
    if (shouldDialSim && device?.simNumber) dialNumber(device.simNumber);
    else if (device) startCall(device, 'voice');
  }

  return (
    <Button
      label={device && !isNarrow ? `Call ${device.childName}` : 'Call'}
      icon={Phone}
      variant={colors}
      isBusy={device === undefined}
      onPress={callChild}
    />
  );
}
