import type { ReactNode } from 'react';
import { LargeHeader } from '../../design/headers';
import { ListCard } from '../../design/list-card';
import { ScrollScreen } from '../../design/screen';
import { Skeleton } from '../../design/skeleton';
import { ErrorState } from '../../errors/error-state';
import type { QueryStatus } from '../../errors/query-status';
import { StaleDataBanner } from '../../errors/stale-data-banner';
import type { DeviceSummary } from '../devices/device-summary';
import { useListThreadsQuery } from './chat.api';
import { ThreadRow, ThreadRowSkeleton } from './thread-row';

export function ThreadListFallback({ query }: { query: QueryStatus }): ReactNode {
  if (query.error) return <ErrorState title="We couldn't load your chats" query={query} />;
  return (
    <Skeleton label="Loading chats">
      <ListCard>
        <ThreadRowSkeleton />
        <ThreadRowSkeleton />
      </ListCard>
    </Skeleton>
  );
}

/** The rows keep the order of Home, so that a new message never moves the row under the user's finger. */
export function ThreadListScreen({ devices }: { devices: DeviceSummary[] }): ReactNode {
  const query = useListThreadsQuery();
  const threads = query.data;
  return (
    <ScrollScreen header={<LargeHeader title="Chat" />} onRefresh={query.refetch}>
      {threads ? (
        <>
          <StaleDataBanner query={query} />
          <ListCard>
            {devices.map((device) => (
              <ThreadRow
                key={device.id}
                device={device}
                thread={threads.find(({ deviceId }) => deviceId === device.id)}
              />
            ))}
          </ListCard>
        </>
      ) : (
        <ThreadListFallback query={query} />
      )}
    </ScrollScreen>
  );
}
