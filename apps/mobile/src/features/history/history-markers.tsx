import type { LocationPoint } from '@family-safety/contract/locations';
import type { TimelineSegment } from '@family-safety/contract/timeline';
import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_TARGET } from '../../design/tokens';
import type { DateFormatter } from '../../formatting/date-formatter';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import type { MapBounds, Size } from '../../platform/map-view';
import { useMap } from '../locations/use-map';
import { listStayNames } from './describe-segment';
import { ClusterFace, GapFace, PointFace, StayFace } from './marker-faces';
import { createClusterIndex, findExpansionBounds, listClusterPoints } from './point-clusters';
import { getSegmentAppearance } from './segment-appearance';
import { isCoarse } from './segment-geometry';
import { selectMarkers, type HistoryMarker } from './select-markers';
import { selectSegmentPoints } from './select-segment-points';
import type { HistorySelection } from './use-history-selection';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const DISC_SIZE = { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET };
const LABEL_SIZE = { width: 88, height: MIN_TOUCH_TARGET };

interface MarkerContent {
  label: string;
  size: Size;
  face: ReactNode;
}

function buildMarkerContent(marker: HistoryMarker, { formatTime }: DateFormatter): MarkerContent {
  if (marker.kind === 'cluster') {
    const { pointCount } = marker;
    return {
      label: `Group of ${pointCount} locations`,
      size: DISC_SIZE,
      face: <ClusterFace pointCount={pointCount} />,
    };
  }
  if (marker.kind === 'point') {
    const face = <PointFace isApproximate={isCoarse(marker.point)} />;
    return { label: `Location at ${formatTime(marker.point.recordedAt)}`, size: DISC_SIZE, face };
  }
  const { segment } = marker;
  if (segment.kind === 'gap') {
    return { label: `No signal after ${formatTime(segment.startedAt)}`, size: LABEL_SIZE, face: <GapFace /> };
  }
  const face = <StayFace icon={getSegmentAppearance(segment).icon} isApproximate={isCoarse(segment)} />;
  return { label: `Place: ${listStayNames(segment)[0]}`, size: DISC_SIZE, face };
}

interface HistoryMarkersProps {
  segments: TimelineSegment[];
  points: LocationPoint[];
  visibleBounds: MapBounds;
  timeZone: string;
  /** False during a replay or a trip's selection, because a label on that route would seem to describe it. */
  hasGapLabels: boolean;
  onSelect: (selection: HistorySelection) => void;
}

/** The stays, gap labels and clustered points in view. It is memoized, so that a step of a replay renders none. */
export const HistoryMarkers = memo(function HistoryMarkers({
  segments,
  points,
  visibleBounds,
  timeZone,
  hasGapLabels,
  onSelect,
}: HistoryMarkersProps): ReactNode {
  const map = useMap();
  const formatter = useDateFormatter(timeZone);
  const { width } = useWindowDimensions();
  const clusterIndex = useMemo(() => createClusterIndex(points), [points]);

  function buildSelection(marker: HistoryMarker): HistorySelection {
    if (marker.kind === 'segment') {
      const { segment } = marker;
      return selectSegmentPoints(segment, points) ?? { kind: 'segment', segmentIndex: segments.indexOf(segment) };
    }
    if (marker.kind === 'point') return { kind: 'points', points: [marker.point], pointIndex: 0 };
    const bounds = findExpansionBounds(clusterIndex, marker, width);
    if (bounds) return { kind: 'area', bounds };
    return { kind: 'points', points: listClusterPoints(clusterIndex, marker), pointIndex: 0 };
  }

  const markedSegments = segments.filter(({ kind }) => hasGapLabels || kind !== 'gap');
  return selectMarkers(markedSegments, clusterIndex, { bounds: visibleBounds, width }).map((marker) => {
    const { label, size, face } = buildMarkerContent(marker, formatter);
    return (
      <map.Marker
        key={marker.key}
        label={label}
        coordinates={marker.coordinates}
        size={size}
        anchor={CENTER_ANCHOR}
        zIndex={marker.kind === 'segment' ? 1 : 0}
        isAnimated={false}
        onPress={() => onSelect(buildSelection(marker))}
      >
        <View style={styles.box}>{face}</View>
      </map.Marker>
    );
  });
});

const styles = StyleSheet.create({ box: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
