import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { IconTile } from '../../design/icon-tile';
import { ListRow } from '../../design/list-row';
import type { DeviceProps } from '../devices/device-route';
import { summarizeZoneNames } from './zone-descriptions';
import { useListZonesQuery } from './zones.api';

/** The row of a child's page that leads to the child's safe zones. */
export function ZonesRow({ device }: DeviceProps): ReactNode {
  const { currentData: zones } = useListZonesQuery(device.id);
  return (
    <ListRow
      leading={<IconTile icon={ShieldCheck} tone="success" />}
      title="Safe zones"
      subtitle={zones ? summarizeZoneNames(zones.map((zone) => zone.name)) : 'Alerts on arriving and leaving'}
      onPress={() => router.push(`/devices/${device.id}/zones`)}
    />
  );
}
