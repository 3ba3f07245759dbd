import type { CallKind } from '@family-safety/contract/calls';
import type { Device } from '@family-safety/contract/devices';
import { getCapabilities } from '@family-safety/contract/watch-capabilities';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useShowToast, type Toast } from '../../design/toast';
import { useAppDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/store';
import { devicesApi } from '../devices/devices.api';
import { callOpened } from './call.slice';
import { useDialNumber } from './use-dial-number';

const MISSING_NUMBER_TOAST: Toast = {
  tone: 'warning',
  icon: PhoneOff,
  title: "We need the watch's SIM number",
  message: 'This watch only takes phone calls. An admin can add its number under Edit child.',
};

/** A thunk instead of a query hook, which would render every call button again at each location report. */
function findCachedDevice(deviceId: string): AppThunk<Device | undefined> {
  return (_dispatch, getState) =>
    devicesApi.endpoints.listDevices
      .select()(getState())
      .data?.find(({ id }) => id === deviceId);
}

/**
 * Returns a function that opens the call screen and calls the watch. During a call it returns to that call.
 * For a watch without in-app calls, it dials the SIM number.
 */
export function useStartCall(): (device: Pick<Device, 'id'>, kind: CallKind) => void {
  const dispatch = useAppDispatch();
  const dialNumber = useDialNumber();
  const showToast = useShowToast();

  return ({ id: deviceId }, kind) => {
    const device = dispatch(findCachedDevice(deviceId));
    if (!device || getCapabilities(device).hasInAppCalls) dispatch(callOpened({ deviceId, kind }));
    else if (device.simNumber === null) showToast(MISSING_NUMBER_TOAST);
    else dialNumber(device.simNumber);
  };
}
