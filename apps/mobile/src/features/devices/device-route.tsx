import type { Device } from '@family-safety/contract/devices';
import { router, useLocalSearchParams } from 'expo-router';
import Watch from 'lucide-react-native/icons/watch';
import type { ComponentType, ReactNode } from 'react';
import { Button } from '../../design/button';
import { EmptyState } from '../../design/empty-state';
import { StackHeader } from '../../design/headers';
import { IconIllustration } from '../../design/illustrations/icon-illustration';
import { ScrollScreen } from '../../design/screen';
import { ListSkeleton } from '../../design/skeleton';
import { ErrorState } from '../../errors/error-state';
import type { DeviceSummary, DeviceSummaryProps } from './device-summary';
import { useListDevicesQuery } from './devices.api';
import { useDevice } from './use-device';
import { useDeviceSummaries } from './use-device-summaries';

export interface DeviceProps {
  device: Device;
}

type SkeletonComponent = ComponentType<{ label: string }>;

interface DeviceRouteProps<ScreenProps> {
  screen: ComponentType<ScreenProps>;
  skeleton?: SkeletonComponent;
}

function useRouteDeviceSummary(): DeviceSummary | undefined {
  const { deviceId } = useLocalSearchParams<{ deviceId: string }>();
  return useDeviceSummaries().devices?.find(({ id }) => id === deviceId);
}

/** Renders `screen` with the device that the route's `deviceId` names, or the reason why there is none. */
export function DeviceRoute({ screen: DeviceScreen, skeleton }: DeviceRouteProps<DeviceProps>): ReactNode {
  const device = useDevice(useRouteDeviceSummary()?.id);
  return device ? <DeviceScreen device={device} /> : <MissingDeviceScreen skeleton={skeleton} />;
}

/** Like `DeviceRoute`, but a location report does not render `screen`. */
export function DeviceSummaryRoute({
  screen: DeviceScreen,
  skeleton,
}: DeviceRouteProps<DeviceSummaryProps>): ReactNode {
  const device = useRouteDeviceSummary();
  return device ? <DeviceScreen device={device} /> : <MissingDeviceScreen skeleton={skeleton} />;
}

function MissingDeviceScreen({ skeleton = ListSkeleton }: { skeleton?: SkeletonComponent }): ReactNode {
  return (
    <ScrollScreen header={<StackHeader title="Watch" />}>
      <MissingDevice skeleton={skeleton} />
    </ScrollScreen>
  );
}

function MissingDevice({ skeleton: ScreenSkeleton }: { skeleton: SkeletonComponent }): ReactNode {
  const query = useListDevicesQuery();
  if (query.error) return <ErrorState title="We couldn't load this watch" query={query} />;
  if (query.isFetching) return <ScreenSkeleton label="Loading the watch" />;
  return (
    <EmptyState
      illustration={<IconIllustration icon={Watch} tone="primary" />}
      title="This watch isn't in your family"
      message="An admin may have removed it."
    >
      <Button label="Go to Home" onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}
