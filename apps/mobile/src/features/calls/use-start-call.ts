import type { CallKind } from '@family-safety/contract/calls';
import type { Device } from '@family-safety/contract/devices';
import { useAppDispatch } from '../../store/hooks';
import { callOpened } from './call.slice';

/** Returns a function that opens the call screen and calls the watch. During a call it returns to that call. */
export function useStartCall(): (device: Pick<Device, 'id'>, kind: CallKind) => void {
  const dispatch = useAppDispatch();
  return (device, kind) => void dispatch(callOpened({ deviceId: device.id, kind }));
}
