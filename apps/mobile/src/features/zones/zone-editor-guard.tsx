import type { SafeZone } from '@family-safety/contract/zones';
import type { ReactNode } from 'react';
import { StackHeader } from '../../design/headers';
import { ScrollScreen } from '../../design/screen';
import type { DeviceProps } from '../devices/device-route';
import { PermissionGuard } from '../family/permission-guard';
import { ZonesFallback } from './zones-fallback';
import { useListZonesQuery } from './zones.api';

interface ZoneEditorGuardProps extends DeviceProps {
  children: (zones: SafeZone[]) => ReactNode;
}

/** Renders an editor for a user who may manage zones, once the zones have loaded. */
export function ZoneEditorGuard({ device, children }: ZoneEditorGuardProps): ReactNode {
  const query = useListZonesQuery(device.id);
  return (
    <PermissionGuard permission="manage_zones">
      {query.currentData ? (
        children(query.currentData)
      ) : (
        <ScrollScreen header={<StackHeader title="Safe zone" />}>
          <ZonesFallback query={query} />
        </ScrollScreen>
      )}
    </PermissionGuard>
  );
}
