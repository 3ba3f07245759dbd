import type { TimelineSegment } from '@family-safety/contract/timeline';
import { memo, type ReactNode } from 'react';
import { useTheme } from '../../design/theme';
import { AccuracyCircle, ZoneCircle } from '../locations/map-circles';
import { useMap } from '../locations/use-map';
import { useListZonesQuery } from '../zones/zones.api';
import { isCoarse } from './segment-geometry';

const LINE_WIDTH = 4;
const SELECTED_LINE_WIDTH = 6;

function SegmentShape({ segment, isSelected }: { segment: TimelineSegment; isSelected: boolean }): ReactNode {
  const map = useMap();
  const { colors } = useTheme();
  const width = isSelected ? SELECTED_LINE_WIDTH : LINE_WIDTH;
  switch (segment.kind) {
    case 'stay':
      return isCoarse(segment) && <AccuracyCircle location={segment} />;
    case 'trip':
      return <map.Polyline path={segment.path} color={colors.primary} width={width} />;
    case 'gap':
      return <map.Polyline path={[segment.from, segment.to]} color={colors.textMuted} width={width} isDotted />;
  }
}

interface DayShapesProps {
  deviceId: string;
  segments: TimelineSegment[];
  selectedSegment: TimelineSegment | undefined;
}

/** The visited zones, the lines of trips and gaps, and the areas of coarse stays. */
export const DayShapes = memo(function DayShapes({ deviceId, segments, selectedSegment }: DayShapesProps): ReactNode {
  const { currentData: zones } = useListZonesQuery(deviceId);
  const visitedZones = zones?.filter(({ id }) =>
    segments.some((segment) => segment.kind === 'stay' && segment.zone?.id === id),
  );
  return (
    <>
      {visitedZones?.map((zone) => (
        <ZoneCircle key={zone.id} zone={zone} />
      ))}
      {segments.map((segment) => (
        <SegmentShape
          key={segment.kind + segment.startedAt}
          segment={segment}
          isSelected={segment === selectedSegment}
        />
      ))}
    </>
  );
});
