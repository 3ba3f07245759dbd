import Phone from 'lucide-react-native/icons/phone';
import { useShowToast } from '../../design/toast';
import { useAppSelector } from '../../store/hooks';
import { selectIsCallInProgress } from '../calls/call.slice';

/**
 * Returns a function that calls `startAudio`, or shows a toast during a minimized call. The recorder and the player
 * reconfigure the phone's only audio session, which would close the call's microphone.
 */
export function useRunOutsideCall(): (startAudio: () => void) => void {
  const isCallInProgress = useAppSelector(selectIsCallInProgress);
  const showToast = useShowToast();
  return (startAudio) => {
    if (isCallInProgress) showToast({ icon: Phone, tone: 'primary', title: 'Finish your call to use voice messages' });
    else startAudio();
  };
}
