import { MESSAGE_PAGE_SIZE } from '@family-safety/contract/chat';
import { useEffect, useRef } from 'react';
import { useAppDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/store';
import { useListDevicesQuery } from '../devices/devices.api';
import { useGetFamilyQuery } from '../family/family.api';
import { chatApi, truncateCachedThread } from './chat.api';

/** Replaces a thread's cached messages with the server's newest page. */
function reloadThread(deviceId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(chatApi.endpoints.listMessages.initiate(deviceId, { subscribe: false, forceRefetch: true }));
    dispatch(truncateCachedThread(deviceId, MESSAGE_PAGE_SIZE));
  };
}

/** Reloads every thread when a member leaves, so that the offline cache loses the messages of a deleted account. */
export function useThreadReload(): void {
  const dispatch = useAppDispatch();
  const { data: devices } = useListDevicesQuery();
  const members = useGetFamilyQuery().data?.members;
  const previousMemberIdsRef = useRef<string[]>([]);

  useEffect(() => {
    if (!members || !devices) return;
    const memberIds = members.map(({ userId }) => userId);
    const hasMemberLeft = previousMemberIdsRef.current.some((userId) => !memberIds.includes(userId));
    previousMemberIdsRef.current = memberIds;
    if (!hasMemberLeft) return;
    for (const { id } of devices) void dispatch(reloadThread(id));
  }, [members, devices, dispatch]);
}
