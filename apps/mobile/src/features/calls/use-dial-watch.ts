import { useAppDispatch } from '../../store/hooks';
import type { DeviceSummary } from '../devices/device-summary';
import { callClosed } from './call.slice';
import { useDialNumber } from './use-dial-number';

/** Returns a function that closes the call and dials the watch's SIM number, or null if that number is unknown. */
export function useDialWatch({ simNumber }: DeviceSummary): (() => void) | null {
  const dispatch = useAppDispatch();
  const dialNumber = useDialNumber();
  if (simNumber === null) return null;

  return () => {
    dispatch(callClosed());
    dialNumber(simNumber);
  };
}
