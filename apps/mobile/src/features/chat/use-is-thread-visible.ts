import { useIsFocused } from 'expo-router';
import { selectIsForeground } from '../../store/connectivity.slice';
import { useAppSelector } from '../../store/hooks';
import { selectCallRequest } from '../calls/call.slice';

/** False while the app is in the background, or another screen or a call covers the thread. */
export function useIsThreadVisible(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  const isCallOpen = useAppSelector(selectCallRequest) !== null;
  return isFocused && isForeground && !isCallOpen;
}
