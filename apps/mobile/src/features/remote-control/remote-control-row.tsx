import { router } from 'expo-router';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { IconTile } from '../../design/icon-tile';
import { ListRow } from '../../design/list-row';
import type { DeviceProps } from '../devices/device-route';
import { useHasPermission } from '../family/use-has-permission';

export function RemoteControlRow({ device }: DeviceProps): ReactNode {
  const canPowerOff = useHasPermission('power_off');
  return (
    <ListRow
      leading={<IconTile icon={Watch} tone="danger" />}
      title="Remote control"
      subtitle={canPowerOff ? 'Ring, take a photo, power off' : 'Ring or take a photo'}
      onPress={() => router.push(`/devices/${device.id}/remote-control`)}
    />
  );
}
