import {
  moveItemToFront,
  SETTINGS_LIST_PATHS,
  SettingsItemSchema,
  WatchSettingsSchema,
  type SettingsItem,
  type SettingsItemInput,
  type SettingsListName,
  type WatchSettings,
} from '@family-safety/contract/watch-settings';
import { api } from '../../store/api';
import type { AppThunk } from '../../store/store';
import { upsertById } from '../../store/upsert-by-id';

interface ListKey {
  deviceId: string;
  listName: SettingsListName;
}

export interface ItemKey extends ListKey {
  /** Undefined for an item that has not been created yet. */
  itemId?: string;
}

function buildListUrl({ deviceId, listName }: ListKey): string {
  return `/v1/devices/${deviceId}/${SETTINGS_LIST_PATHS[listName]}`;
}

/** Shows a saved edit at once, and also if the refetch that follows it fails. */
function editCachedList(
  { deviceId, listName }: ListKey,
  editItems: (items: SettingsItem[]) => SettingsItem[],
): AppThunk {
  return watchSettingsApi.util.updateQueryData('getWatchSettings', deviceId, (settings) => ({
    ...settings,
    [listName]: editItems(settings[listName]),
    syncState: 'pending' as const,
  }));
}

const watchSettingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getWatchSettings: build.query<WatchSettings, string>({
      query: (deviceId) => `/v1/devices/${deviceId}/settings`,
      responseSchema: WatchSettingsSchema,
      providesTags: (_settings, _error, deviceId) => [{ type: 'WatchSettings', id: deviceId }],
    }),
    resendSettings: build.mutation<void, string>({
      query: (deviceId) => ({ method: 'POST', url: `/v1/devices/${deviceId}/settings/sync` }),
      invalidatesTags: (_result, _error, deviceId) => [{ type: 'WatchSettings', id: deviceId }],
    }),
    saveSettingsItem: build.mutation<SettingsItem, ItemKey & { input: Partial<SettingsItemInput> }>({
      query: ({ itemId, input, ...listKey }) =>
        itemId === undefined
          ? { method: 'POST', url: buildListUrl(listKey), body: input }
          : { method: 'PATCH', url: `${buildListUrl(listKey)}/${itemId}`, body: input },
      responseSchema: SettingsItemSchema,
      async onQueryStarted(listKey, { dispatch, queryFulfilled }): Promise<void> {
        const result = await queryFulfilled.catch(() => null);
        if (result) dispatch(editCachedList(listKey, (items) => upsertById(items, result.data)));
      },
      invalidatesTags: (_item, _error, { deviceId }) => [{ type: 'WatchSettings', id: deviceId }],
    }),
    moveContactToFront: build.mutation<void, { deviceId: string; itemId: string }>({
      query: ({ deviceId, itemId }) => ({
        method: 'POST',
        url: `/v1/devices/${deviceId}/contacts/${itemId}/move-to-front`,
      }),
      async onQueryStarted({ deviceId, itemId }, { dispatch, queryFulfilled }): Promise<void> {
        const result = await queryFulfilled.catch(() => null);
        if (!result) return;
        dispatch(editCachedList({ deviceId, listName: 'contacts' }, (items) => moveItemToFront(items, itemId)));
      },
      invalidatesTags: (_result, _error, { deviceId }) => [{ type: 'WatchSettings', id: deviceId }],
    }),
    deleteSettingsItem: build.mutation<void, ListKey & { itemId: string }>({
      query: ({ itemId, ...listKey }) => ({
        method: 'DELETE',
        url: `${buildListUrl(listKey)}/${itemId}`,
        // 404 means that another admin, or an attempt whose response was lost, has already deleted the item.
        validateStatus: ({ ok, status }) => ok || status === 404,
      }),
      async onQueryStarted({ itemId, ...listKey }, { dispatch, queryFulfilled }): Promise<void> {
        const result = await queryFulfilled.catch(() => null);
        if (result) dispatch(editCachedList(listKey, (items) => items.filter(({ id }) => id !== itemId)));
      },
      invalidatesTags: (_result, _error, { deviceId }) => [{ type: 'WatchSettings', id: deviceId }],
    }),
  }),
});

export const {
  useGetWatchSettingsQuery,
  useResendSettingsMutation,
  useSaveSettingsItemMutation,
  useMoveContactToFrontMutation,
  useDeleteSettingsItemMutation,
} = watchSettingsApi;
