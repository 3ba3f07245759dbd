import { useListThreadsQuery } from './chat.api';

/** Without `deviceId`, counts the messages of every thread. */
export function useUnreadMessageCount(deviceId?: string): number {
  const { data: threads = [] } = useListThreadsQuery();
  return threads
    .filter((thread) => deviceId === undefined || thread.deviceId === deviceId)
    .reduce((totalCount, thread) => totalCount + thread.unreadCount, 0);
}
