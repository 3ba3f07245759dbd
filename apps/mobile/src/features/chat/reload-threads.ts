import { MESSAGE_PAGE_SIZE } from '@family-safety/contract/chat';
import { SAVE_DELAY_MS } from '../../store/offline-cache.listeners';
import type { AppThunk } from '../../store/store';
import { selectDevices } from '../devices/devices.selectors';
import { chatApi, truncateCachedThread } from './chat.api';

/** Replaces a thread's cached messages with the server's newest page. */
function reloadThread(deviceId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const request = dispatch(chatApi.endpoints.listMessages.initiate(deviceId, { forceRefetch: true }));
    await request;
    dispatch(truncateCachedThread(deviceId, MESSAGE_PAGE_SIZE));
    // An invalidation removes an entry without a subscription, so this one lasts until the offline cache has saved it.
    setTimeout(() => request.unsubscribe(), 2 * SAVE_DELAY_MS);
  };
}

/** Removes the messages of a deleted account from every thread's cache, including the offline cache. */
export function reloadThreads(): AppThunk {
  return (dispatch, getState) => {
    for (const { id } of selectDevices(getState()) ?? []) void dispatch(reloadThread(id));
  };
}
