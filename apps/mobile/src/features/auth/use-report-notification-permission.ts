import { useEffect } from 'react';
import { selectIsForeground, selectIsOffline } from '../../store/connectivity.slice';
import { useAppSelector } from '../../store/hooks';
import { selectToken } from '../../store/session.slice';
import { useUpdateCurrentSessionMutation } from './auth.api';

/** Tells the server whether this phone may show notifications, so that the family sees who can receive alerts. */
export function useReportNotificationPermission(): void {
  const [updateCurrentSession] = useUpdateCurrentSessionMutation();
  const permission = useAppSelector((state) => state.notifications.phoneStatus?.permission);
  const canReport = useAppSelector(
    (state) => selectToken(state) !== null && selectIsForeground(state) && !selectIsOffline(state),
  );

  useEffect(() => {
    if (canReport && permission) void updateCurrentSession({ hasNotificationPermission: permission === 'granted' });
  }, [canReport, permission, updateCurrentSession]);
}
