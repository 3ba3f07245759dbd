import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { usePlatformServices } from '../../platform/platform-services';
import { useAppSocket } from '../../realtime/app-socket-context';
import { useAppSelector } from '../../store/hooks';
import { selectCallDeviceId, selectIsCallScreenOpen } from '../calls/call.slice';
import { useListUnresolvedSosQuery } from '../sos/sos.api';
import { shouldShowPush } from './should-show-push';

/** While the app is open, hides the pushes whose events it shows itself. */
export function useForegroundFilter(): void {
  const { pushNotifications } = usePlatformServices();
  const appSocket = useAppSocket();
  const pathname = usePathname();
  const callDeviceId = useAppSelector(selectCallDeviceId);
  const isCallScreenOpen = useAppSelector(selectIsCallScreenOpen);
  const { data: unresolvedAlerts = [] } = useListUnresolvedSosQuery();
  const canBeCovered = isCallScreenOpen || unresolvedAlerts.length > 0;

  useEffect(() => {
    const view = { pathname, callDeviceId, canBeCovered };
    return pushNotifications.setForegroundFilter((data) => shouldShowPush(data, view, appSocket));
  }, [pushNotifications, appSocket, pathname, callDeviceId, canBeCovered]);
}
