import { MAX_DEVICES_PER_FAMILY } from '@family-safety/contract/devices';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../design/banner';
import { IconTile } from '../../design/icon-tile';
import { ListCard } from '../../design/list-card';
import { ListRow } from '../../design/list-row';
import { SectionHeader } from '../../design/section-header';
import { ListSkeleton } from '../../design/skeleton';
import { describeImei } from '../binding/describe-bind-request';
import { useHasPermission } from '../family/use-has-permission';
import { ChildAvatar } from './child-avatar';
import { isDeviceLimitReached } from './device-limit';
import type { DeviceSummary } from './device-summary';
import { useDeviceSummaries } from './use-device-summaries';
import { WatchActionsSheet } from './watch-actions-sheet';

export function WatchesSection(): ReactNode {
  const { devices, query } = useDeviceSummaries();
  if (devices) return <WatchList devices={devices} />;
  if (!query.error) return <ListSkeleton label="Loading your watches" rowCount={1} />;
  return (
    <Banner
      tone="warning"
      icon={CircleAlert}
      message="We couldn't load your watches"
      action={{ label: 'Retry', onPress: () => void query.refetch() }}
    />
  );
}

function WatchList({ devices }: { devices: DeviceSummary[] }): ReactNode {
  const canManage = useHasPermission('manage_devices');
  const [selectedDeviceId, setSelectedDeviceId] = useState<string>();
  const boundDevices = devices.filter(({ bindState }) => bindState === 'bound');
  const selectedDevice = boundDevices.find(({ id }) => id === selectedDeviceId);
  if (boundDevices.length === 0 && !canManage) return null;

  function findPendingReplacement(device: DeviceSummary): DeviceSummary | undefined {
    return devices.find(({ replacesDeviceId, bindState }) => replacesDeviceId === device.id && bindState === 'pending');
  }

  return (
    <>
      <SectionHeader title="Watches" detail={`${boundDevices.length} of ${MAX_DEVICES_PER_FAMILY}`} />
      <ListCard>
        {boundDevices.map((device) => (
          <ListRow
            key={device.id}
            leading={<ChildAvatar device={device} size={40} />}
            title={`${device.childName}'s watch`}
            subtitle={findPendingReplacement(device) ? 'Being replaced' : describeImei(device.imei)}
            onPress={() => (canManage ? setSelectedDeviceId(device.id) : router.push(`/devices/${device.id}`))}
          />
        ))}
        {canManage && !isDeviceLimitReached(devices) && (
          <ListRow
            leading={<IconTile icon={Plus} tone="primary" />}
            title="Bind a watch"
            onPress={() => router.push('/bind')}
          />
        )}
      </ListCard>
      {canManage && selectedDevice && (
        <WatchActionsSheet
          device={selectedDevice}
          pendingReplacement={findPendingReplacement(selectedDevice)}
          onClose={() => setSelectedDeviceId(undefined)}
        />
      )}
    </>
  );
}
