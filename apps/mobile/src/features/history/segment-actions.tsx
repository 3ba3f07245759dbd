import type { LocationPoint } from '@family-safety/contract/locations';
import type { SegmentOfKind, TimelineSegment } from '@family-safety/contract/timeline';
import { MAX_ZONES_PER_DEVICE } from '@family-safety/contract/zones';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ValueButton } from '../../design/value-button';
import { useNumberFormatter } from '../../formatting/use-number-formatter';
import { formatCoordinates } from '../devices/describe-location';
import { useHasPermission } from '../family/use-has-permission';
import { useListZonesQuery } from '../zones/zones.api';
import { listStayNames } from './describe-segment';
import { isCoarse } from './segment-geometry';
import { selectSegmentPoints } from './select-segment-points';
import type { PointSelection } from './use-history-selection';

interface SegmentActionsProps {
  deviceId: string;
  segment: TimelineSegment;
  dayPoints: LocationPoint[];
  onSelectPoints: (selection: PointSelection) => void;
}

export function SegmentActions({ deviceId, segment, dayPoints, onSelectPoints }: SegmentActionsProps): ReactNode {
  const formatNumber = useNumberFormatter();
  const selection = selectSegmentPoints(segment, dayPoints);
  const pointCount = selection?.points.length ?? 0;
  const pointCountText = pointCount === 1 ? '1 location' : `${formatNumber(pointCount)} locations`;
  return (
    <>
      {segment.kind === 'stay' && <SaveAsZoneButton deviceId={deviceId} stay={segment} />}
      {selection && (
        <ValueButton
          label="Show"
          text={segment.kind === 'gap' ? 'Before and after' : pointCountText}
          onPress={() => onSelectPoints(selection)}
        />
      )}
    </>
  );
}

/** Offered to a user who may add a zone, for a precisely located stay that is in none. */
function SaveAsZoneButton({ deviceId, stay }: { deviceId: string; stay: SegmentOfKind<'stay'> }): ReactNode {
  const canManageZones = useHasPermission('manage_zones');
  const { currentData: zones = [] } = useListZonesQuery(deviceId);
  if (!canManageZones || stay.zone || isCoarse(stay) || zones.length >= MAX_ZONES_PER_DEVICE) return null;

  const [stayName] = listStayNames(stay);
  // "Near Lotus Town" differs from its `placeName`, and is too vague to name a zone.
  const params = { deviceId, center: formatCoordinates(stay), name: stayName === stay.placeName ? stayName : '' };
  return (
    <ValueButton
      label={stayName}
      text="Save as safe zone"
      onPress={() => router.push({ pathname: '/devices/[deviceId]/zones/new', params })}
    />
  );
}
