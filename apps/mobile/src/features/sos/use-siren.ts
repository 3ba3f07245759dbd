import { useEffect } from 'react';
import { usePlatformServices } from '../../platform/platform-services';
import { selectIsForeground } from '../../store/connectivity.slice';
import { useAppSelector } from '../../store/hooks';
import { selectIsCallInProgress } from '../calls/call.slice';

/** Plays the siren while `isEnabled`, except during a call and in the background, where the push makes the sound. */
export function useSiren(isEnabled: boolean): void {
  const { siren } = usePlatformServices();
  const isForeground = useAppSelector(selectIsForeground);
  const isCallInProgress = useAppSelector(selectIsCallInProgress);
  const shouldPlay = isEnabled && isForeground && !isCallInProgress;
  useEffect(() => (shouldPlay ? siren.start() : undefined), [shouldPlay, siren]);
}
