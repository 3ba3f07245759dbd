import { useEffect } from 'react';
import { usePlatformServices } from '../../platform/platform-services';
import { selectIsForeground } from '../../store/connectivity.slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { callScreenHidden } from '../calls/call.slice';
import { refreshPhoneStatus } from './notifications.thunks';
import { openPushScreen } from './open-push-screen';
import { useForegroundFilter } from './use-foreground-filter';
import { usePermissionExplanation } from './use-permission-explanation';
import { usePushRegistration } from './use-push-registration';

/** Connects a signed-in family member's app to the phone's push notifications. */
export function useNotifications(): void {
  const { pushNotifications } = usePlatformServices();
  const dispatch = useAppDispatch();
  const isForeground = useAppSelector(selectIsForeground);
  usePushRegistration();
  usePermissionExplanation();
  useForegroundFilter();

  // The user can change the status in the phone's settings while the app is in the background.
  useEffect(() => {
    if (isForeground) void dispatch(refreshPhoneStatus());
  }, [isForeground, dispatch]);

  useEffect(
    () =>
      pushNotifications.subscribeToTaps((data) => {
        // The call screen would hide the push's screen.
        if (data.type !== 'call') dispatch(callScreenHidden());
        openPushScreen(data);
      }),
    [pushNotifications, dispatch],
  );
}
