import type { Device } from '@family-safety/contract/devices';
import { useAppDispatch } from '../../store/hooks';
import { callClosed } from './call.slice';
import { useDialNumber } from './use-dial-number';

/** Returns a function that closes the call and dials the watch's SIM number, or null if that number is unknown. */
export function useDialWatch({ simNumber }: Device): (() => void) | null {
  const dispatch = useAppDispatch();
  const dialNumber = useDialNumber();
  if (simNumber === null) return null;

  return () => {
    dispatch(callClosed());
    dialNumber(simNumber);
  };
}
