import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { usePlatformServices } from '../../platform/platform-services';
import { useAppSocket } from '../../realtime/app-socket-context';
import { selectIsForeground } from '../../store/connectivity.slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { refreshPhoneStatus } from './notifications.thunks';
import { openPushScreen } from './open-push-screen';
import { shouldShowPush } from './should-show-push';
import { usePermissionExplanation } from './use-permission-explanation';
import { usePushRegistration } from './use-push-registration';

/** Connects a signed-in family member's app to the phone's push notifications. */
export function useNotifications(): void {
  const { pushNotifications } = usePlatformServices();
  const dispatch = useAppDispatch();
  const appSocket = useAppSocket();
  const pathname = usePathname();
  const isForeground = useAppSelector(selectIsForeground);
  usePushRegistration();
  usePermissionExplanation();

  // The user can change the status in the phone's settings while the app is in the background.
  useEffect(() => {
    if (isForeground) void dispatch(refreshPhoneStatus());
  }, [isForeground, dispatch]);

  useEffect(
    () => pushNotifications.setForegroundFilter((data) => shouldShowPush(data, pathname, appSocket)),
    [pushNotifications, pathname, appSocket],
  );

  useEffect(() => pushNotifications.subscribeToTaps(openPushScreen), [pushNotifications]);
}
