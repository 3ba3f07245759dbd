import { NotificationSettingsSchema, type NotificationSettings } from '@family-safety/contract/notifications';
import { api } from '../../store/api';
import { updateCachedData } from '../../store/cache-writes';
import type { AppThunk } from '../../store/store';

const SETTINGS_PATH = '/v1/me/notification-settings';

export const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getNotificationSettings: build.query<NotificationSettings, void>({
      query: () => SETTINGS_PATH,
      responseSchema: NotificationSettingsSchema,
      providesTags: ['Notifications'],
    }),
    updateNotificationSettings: build.mutation<NotificationSettings, Partial<NotificationSettings>>({
      query: (body) => ({ method: 'PATCH', url: SETTINGS_PATH, body }),
      responseSchema: NotificationSettingsSchema,
      onQueryStarted: (changes, { dispatch, queryFulfilled }): Promise<void> =>
        dispatch(applyOptimisticUpdate(changes, queryFulfilled)),
    }),
    setPushToken: build.mutation<null, string>({
      query: (token) => ({ method: 'PUT', url: '/v1/me/push-token', body: { token } }),
    }),
    sendTestPush: build.mutation<null, void>({
      query: () => ({ method: 'POST', url: '/v1/me/test-push' }),
    }),
  }),
});

function cacheSettings(changes: Partial<NotificationSettings>): AppThunk {
  return updateCachedData(
    { endpoint: notificationsApi.endpoints.getNotificationSettings, argument: undefined, tag: 'Notifications' },
    (settings) => ({ ...settings, ...changes }),
  );
}

/** Shows `changes` at once, and restores the previous values if `saveRequest` fails. */
function applyOptimisticUpdate(
  changes: Partial<NotificationSettings>,
  saveRequest: Promise<unknown>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const selectQuery = notificationsApi.endpoints.getNotificationSettings.select();
    const { data: previousSettings = {}, requestId } = selectQuery(getState());
    dispatch(cacheSettings(changes));
    try {
      await saveRequest;
      if (selectQuery(getState()).requestId === requestId) return;
      // A fetch that started in the meantime can have reached the server first, and a later change can have followed.
      dispatch(cacheSettings(changes));
      dispatch(api.util.invalidateTags(['Notifications']));
    } catch {
      const previousEntries = Object.entries(previousSettings).filter(([name]) => name in changes);
      dispatch(cacheSettings(Object.fromEntries(previousEntries)));
    }
  };
}

export const { useGetNotificationSettingsQuery, useUpdateNotificationSettingsMutation, useSendTestPushMutation } =
  notificationsApi;
