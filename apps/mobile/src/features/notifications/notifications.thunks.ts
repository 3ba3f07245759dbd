import type { AppThunk } from '../../store/store';
import { notificationsApi } from './notifications.api';
import { phoneStatusRead, registrationRequested, type NotificationProblem } from './notifications.slice';

export function refreshPhoneStatus(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { pushNotifications }) => {
    dispatch(phoneStatusRead(await pushNotifications.getStatus()));
  };
}

export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { pushNotifications }) => {
    await pushNotifications.requestPermission();
    await dispatch(refreshPhoneStatus());
  };
}

/** Resolves with false if the push service or the server fails. */
export function registerPushToken(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { pushNotifications }) => {
    try {
      const token = await pushNotifications.getToken();
      await dispatch(notificationsApi.endpoints.setPushToken.initiate(token, { track: false })).unwrap();
      return true;
    } catch {
      return false;
    }
  };
}

export function resolveNotificationProblem(problem: NotificationProblem): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { pushNotifications }) => {
    switch (problem) {
      case 'permission_requestable':
        return dispatch(requestNotificationPermission());
      case 'permission_blocked':
      case 'sound_disabled':
        return pushNotifications.openSettings('app');
      case 'sos_channel_silenced':
        return pushNotifications.openSettings('sos_channel');
      case 'registration_failed':
        dispatch(registrationRequested());
    }
  };
}
