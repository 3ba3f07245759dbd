import { useEffect, useRef } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { useDeviceSummaries } from '../devices/use-device-summaries';
import { useGetFamilyQuery } from '../family/family.api';
import { reloadThreads } from './reload-threads';

/** Reloads every thread when a member has left, because the app can have missed the event of an account's erasure. */
export function useThreadReload(): void {
  const dispatch = useAppDispatch();
  const { devices } = useDeviceSummaries();
  const members = useGetFamilyQuery().data?.members;
  const previousMemberIdsRef = useRef<string[]>([]);

  useEffect(() => {
    if (!members || !devices) return;
    const memberIds = members.map(({ userId }) => userId);
    const hasMemberLeft = previousMemberIdsRef.current.some((userId) => !memberIds.includes(userId));
    previousMemberIdsRef.current = memberIds;
    if (hasMemberLeft) dispatch(reloadThreads());
  }, [members, devices, dispatch]);
}
