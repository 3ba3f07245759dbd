import { MAX_DEVICES_PER_FAMILY } from '@family-safety/contract/devices';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { LargeHeader } from '../../design/headers';
import { IconButton } from '../../design/icon-button';
import { ScrollScreen } from '../../design/screen';
import { StatusLine } from '../../design/status-line';
import { ErrorState } from '../../errors/error-state';
import { StaleDataBanner } from '../../errors/stale-data-banner';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import { useNow } from '../../formatting/use-now';
import { BindRequestCard } from '../binding/bind-request-card';
import { isDeviceLimitReached } from '../devices/device-limit';
import type { DeviceSummary } from '../devices/device-summary';
import { NoWatchState } from '../devices/no-watch-state';
import { useHasPermission } from '../family/use-has-permission';
import { NotificationsOffBanner } from '../notifications/notifications-off-banner';
import { DeviceCard } from './device-card';
import { HomeSkeleton } from './home-skeleton';
import { useHomeQuery, type HomeQuery } from './use-home-query';

const DEVICE_LIMIT_MESSAGE = `${MAX_DEVICES_PER_FAMILY} of ${MAX_DEVICES_PER_FAMILY} watches, the most a family can have`;

export function HomeScreen(): ReactNode {
  const query = useHomeQuery();
  return (
    <ScrollScreen header={<HomeHeader query={query} />} onRefresh={query.refetch}>
      <HomeContent query={query} />
    </ScrollScreen>
  );
}

function HomeHeader({ query: { family, devices = [] } }: { query: HomeQuery }): ReactNode {
  const canBind = useHasPermission('manage_devices');
  const { formatCalendarDate, getCalendarDate } = useDateFormatter();
  const today = getCalendarDate(useNow());
  const addButton = (
    <IconButton
      label="Add a watch"
      icon={Plus}
      isDisabled={isDeviceLimitReached(devices)}
      onPress={() => router.push('/bind')}
    />
  );
  return (
    <LargeHeader overline={formatCalendarDate(today)} title={family?.name ?? 'Home'} action={canBind && addButton} />
  );
}

function HomeContent({ query }: { query: HomeQuery }): ReactNode {
  if (query.family && query.devices) {
    return (
      <>
        <StaleDataBanner query={query} />
        <NotificationsOffBanner />
        <DeviceList devices={query.devices} />
      </>
    );
  }
  if (query.error) return <ErrorState title="We couldn't load your family" query={query} />;
  return <HomeSkeleton />;
}

function DeviceList({ devices }: { devices: DeviceSummary[] }): ReactNode {
  const canBind = useHasPermission('manage_devices');
  const boundDevices = devices.filter(({ bindState }) => bindState === 'bound');
  const bindRequests = canBind ? devices.filter(({ bindState }) => bindState !== 'bound') : [];
  if (boundDevices.length === 0 && bindRequests.length === 0) return <NoWatchState />;

  return (
    <>
      {canBind && isDeviceLimitReached(devices) && (
        <StatusLine icon={Info} tone="neutral" text={DEVICE_LIMIT_MESSAGE} />
      )}
      {bindRequests.map((device) => (
        <BindRequestCard key={device.id} device={device} />
      ))}
      {boundDevices.map((device) => (
        <DeviceCard key={device.id} deviceId={device.id} />
      ))}
    </>
  );
}
