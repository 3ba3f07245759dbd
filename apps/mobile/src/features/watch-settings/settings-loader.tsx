import type { WatchSettings } from '@family-safety/contract/watch-settings';
import type { ReactNode } from 'react';
import { StackHeader } from '../../design/headers';
import { ScrollScreen } from '../../design/screen';
import { ListSkeleton, SkeletonBlock } from '../../design/skeleton';
import { radius } from '../../design/tokens';
import { ErrorState } from '../../errors/error-state';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { useGetWatchSettingsQuery } from './watch-settings.api';

export interface SettingsProps extends DeviceSummaryProps {
  settings: WatchSettings;
}

interface SettingsLoaderProps extends DeviceSummaryProps {
  /** The title of the loading and error states. */
  title: string;
  children: (settings: WatchSettings) => ReactNode;
}

/** Renders `children` once the settings of `device` have loaded. */
export function SettingsLoader({ device, title, children }: SettingsLoaderProps): ReactNode {
  const query = useGetWatchSettingsQuery(device.id);
  if (query.currentData) return children(query.currentData);
  return (
    <ScrollScreen header={<StackHeader title={title} />}>
      {query.error ? (
        <ErrorState title="We couldn't load these settings" query={query} />
      ) : (
        <>
          <SkeletonBlock height={43} borderRadius={radius.control} />
          <SkeletonBlock width="30%" height={27} />
          <ListSkeleton label="Loading the watch's settings" />
        </>
      )}
    </ScrollScreen>
  );
}
