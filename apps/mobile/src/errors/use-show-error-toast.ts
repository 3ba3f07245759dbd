import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { playErrorHaptic } from '../design/haptics';
import { useShowToast } from '../design/toast';
import { describeError } from './describe-error';

/** Reports the failure of an action that has no form in which to show `error`. */
export function useShowErrorToast(): (title: string, error: unknown) => void {
  const showToast = useShowToast();
  return (title, error) => {
    playErrorHaptic();
    showToast({ icon: CircleAlert, tone: 'danger', title, message: describeError(error) });
  };
}
