import type { ReactNode } from 'react';
import { LargeHeader } from '../../design/headers';
import { ScrollScreen } from '../../design/screen';
import { NoWatchState } from '../devices/no-watch-state';
import { useBoundDevices } from '../devices/use-bound-devices';
import { ThreadListFallback, ThreadListScreen } from './thread-list-screen';
import { ThreadScreen } from './thread-screen';

/** Shows the thread of a family's only watch, or the list of threads. */
export function ChatTabScreen(): ReactNode {
  const { devices, query } = useBoundDevices();
  if (devices && devices.length > 1) return <ThreadListScreen devices={devices} />;
  if (devices?.[0]) return <ThreadScreen device={devices[0]} />;
  return (
    <ScrollScreen header={<LargeHeader title="Chat" />}>
      {devices ? (
        <NoWatchState message="Bind your child's watch to swap text and voice messages." />
      ) : (
        <ThreadListFallback query={query} />
      )}
    </ScrollScreen>
  );
}
