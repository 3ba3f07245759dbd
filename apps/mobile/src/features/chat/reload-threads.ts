import { MESSAGE_PAGE_SIZE } from '@family-safety/contract/chat';
import type { AppThunk } from '../../store/store';
import { devicesApi } from '../devices/devices.api';
import { chatApi, truncateCachedThread } from './chat.api';

/** Replaces a thread's cached messages with the server's newest page. */
function reloadThread(deviceId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(chatApi.endpoints.listMessages.initiate(deviceId, { subscribe: false, forceRefetch: true }));
    dispatch(truncateCachedThread(deviceId, MESSAGE_PAGE_SIZE));
  };
}

/** Removes the messages of a deleted account from every thread's cache, including the offline cache. */
export function reloadThreads(): AppThunk {
  return (dispatch, getState) => {
    const { data: devices = [] } = devicesApi.endpoints.listDevices.select()(getState());
    for (const { id } of devices) void dispatch(reloadThread(id));
  };
}
