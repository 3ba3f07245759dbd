import { useIsFocused } from 'expo-router';
import { use } from 'react';
import { selectIsForeground } from '../../store/connectivity.slice';
import { useAppSelector } from '../../store/hooks';
import { selectIsCallScreenOpen } from '../calls/call.slice';
import { IsSosCardOpenContext } from '../sos/sos-card-context';

/** False while the app is in the background, or another screen, a call or the SOS card covers the thread. */
export function useIsThreadVisible(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  const isCallScreenOpen = useAppSelector(selectIsCallScreenOpen);
  const isSosCardOpen = use(IsSosCardOpenContext);
  return isFocused && isForeground && !isCallScreenOpen && !isSosCardOpen;
}
