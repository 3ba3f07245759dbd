import { NotificationSettingsSchema, type NotificationSettings } from '@family-safety/contract/notifications';
import { api } from '../../store/api';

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
      async onQueryStarted(changes, { dispatch, queryFulfilled }) {
        const optimisticUpdate = dispatch(
          notificationsApi.util.updateQueryData('getNotificationSettings', undefined, (settings) => {
            Object.assign(settings, changes);
          }),
        );
        await queryFulfilled.catch(optimisticUpdate.undo);
      },
    }),
    setPushToken: build.mutation<null, string>({
      query: (token) => ({ method: 'PUT', url: '/v1/me/push-token', body: { token } }),
    }),
    sendTestPush: build.mutation<null, void>({
      query: () => ({ method: 'POST', url: '/v1/me/test-push' }),
    }),
  }),
});

export const { useGetNotificationSettingsQuery, useUpdateNotificationSettingsMutation, useSendTestPushMutation } =
  notificationsApi;
