import { MAX_ZONES_PER_DEVICE, type SafeZone } from '@family-safety/contract/zones';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Banner } from '../../design/banner';
import { Button } from '../../design/button';
import { EmptyState } from '../../design/empty-state';
import { StackHeader } from '../../design/headers';
import { IconIllustration } from '../../design/illustrations/icon-illustration';
import { ListCard } from '../../design/list-card';
import { ScrollScreen } from '../../design/screen';
import { SectionHeader } from '../../design/section-header';
import { StatusLine } from '../../design/status-line';
import { describeError } from '../../errors/describe-error';
import { StaleDataBanner } from '../../errors/stale-data-banner';
import { TimeZoneNote } from '../../formatting/time-zone-note';
import type { DeviceProps } from '../devices/device-route';
import { useHasPermission } from '../family/use-has-permission';
import { ZoneListRow } from './zone-list-row';
import { ZonesFallback } from './zones-fallback';
import { ZonesOverviewMap } from './zones-overview-map';
import { useListZonesQuery } from './zones.api';

export function ZonesScreen({ device }: DeviceProps): ReactNode {
  const query = useListZonesQuery(device.id);
  const zones = query.currentData;
  const canManageZones = useHasPermission('manage_zones');
  const canAddZone = canManageZones && zones !== undefined && zones.length < MAX_ZONES_PER_DEVICE;

  return (
    <ScrollScreen
      header={<StackHeader title={`${device.childName}'s safe zones`} />}
      footer={
        canAddZone && (
          <Button label="Add a zone" icon={Plus} onPress={() => router.push(`/devices/${device.id}/zones/new`)} />
        )
      }
      onRefresh={query.refetch}
    >
      {zones ? (
        <>
          <StaleDataBanner query={query} />
          <ZoneList device={device} zones={zones} canManageZones={canManageZones} />
        </>
      ) : (
        <ZonesFallback query={query} />
      )}
    </ScrollScreen>
  );
}

interface ZoneListProps extends DeviceProps {
  zones: SafeZone[];
  canManageZones: boolean;
}

function ZoneList({ device, zones, canManageZones }: ZoneListProps): ReactNode {
  if (zones.length === 0) {
    return (
      <EmptyState
        illustration={<IconIllustration icon={ShieldCheck} tone="success" />}
        title="No safe zones yet"
        message={
          canManageZones
            ? `Add places such as home and school to hear when ${device.childName} arrives and leaves.`
            : `Once your family's admin adds a place, you'll hear when ${device.childName} arrives and leaves.`
        }
      />
    );
  }
  return (
    <>
      <ZonesOverviewMap device={device} zones={zones} />
      <SectionHeader title="Zones" detail={`${zones.length} of ${MAX_ZONES_PER_DEVICE}`} />
      {canManageZones && zones.length >= MAX_ZONES_PER_DEVICE && (
        <Banner tone="primary" icon={Info} message={describeError({ code: 'zone_limit_reached' })} />
      )}
      <ListCard>
        {zones.map((zone) => (
          <ZoneListRow
            key={zone.id}
            device={device}
            zone={zone}
            onPress={canManageZones ? () => router.push(`/devices/${device.id}/zones/${zone.id}`) : undefined}
          />
        ))}
      </ListCard>
      {zones.some((zone) => zone.startTime !== null || zone.arrivalDeadline !== null) && (
        <TimeZoneNote device={device} />
      )}
      {!canManageZones && (
        <StatusLine icon={Lock} tone="neutral" text="Only a family admin can change safe zones." isCentered />
      )}
    </>
  );
}
