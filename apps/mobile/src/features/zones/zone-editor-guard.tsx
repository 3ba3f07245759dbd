import type { SafeZone } from '@family-safety/contract/zones';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { StackHeader } from '../../design/headers';
import { ScrollScreen } from '../../design/screen';
import type { DeviceProps } from '../devices/device-route';
import { useGetFamilyQuery } from '../family/family.api';
import { useHasPermission } from '../family/use-has-permission';
import { ZonesFallback } from './zones-fallback';
import { useListZonesQuery } from './zones.api';

interface ZoneEditorGuardProps extends DeviceProps {
  children: (zones: SafeZone[]) => ReactNode;
}

/** Renders an editor once the zones and the user's role are known. A member who follows a link gets the list. */
export function ZoneEditorGuard({ device, children }: ZoneEditorGuardProps): ReactNode {
  const familyQuery = useGetFamilyQuery();
  const zonesQuery = useListZonesQuery(device.id);
  const canManageZones = useHasPermission('manage_zones');

  if (familyQuery.data && !canManageZones) return <Redirect href={`/devices/${device.id}/zones`} />;
  if (familyQuery.data && zonesQuery.currentData) return children(zonesQuery.currentData);
  return (
    <ScrollScreen header={<StackHeader title="Safe zone" />}>
      <ZonesFallback query={familyQuery.data ? zonesQuery : familyQuery} />
    </ScrollScreen>
  );
}
