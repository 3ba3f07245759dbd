import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { ActionTile } from '../../design/action-tile';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { useIsCallDisabled } from './use-is-call-disabled';
import { useStartCall } from './use-start-call';

export function CallTile({ device }: DeviceSummaryProps): ReactNode {
  const startCall = useStartCall();
  const isDisabled = useIsCallDisabled(device);
  return <ActionTile icon={Phone} label="Call" isDisabled={isDisabled} onPress={() => startCall(device, 'voice')} />;
}
