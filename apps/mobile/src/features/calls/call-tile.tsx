import { getCapabilities } from '@family-safety/contract/watch-capabilities';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { ActionTile } from '../../design/action-tile';
import { selectIsOffline } from '../../store/connectivity.slice';
import { useAppSelector } from '../../store/hooks';
import type { DeviceProps } from '../devices/device-route';
import { useStartCall } from './use-start-call';

export function CallTile({ device }: DeviceProps): ReactNode {
  const startCall = useStartCall();
  const isDisabled = useAppSelector(selectIsOffline) && getCapabilities(device).hasInAppCalls;
  return <ActionTile icon={Phone} label="Call" isDisabled={isDisabled} onPress={() => startCall(device, 'voice')} />;
}
