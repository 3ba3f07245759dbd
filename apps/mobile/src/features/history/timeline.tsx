import { isLocationCurrent, type LocationPoint } from '@family-safety/contract/locations';
import type { TimelineSegment } from '@family-safety/contract/timeline';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { TimeZoneNote } from '../../formatting/time-zone-note';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import { useNow } from '../../formatting/use-now';
import type { DeviceProps } from '../devices/device-route';
import { describeSegment } from './describe-segment';
import { SegmentActions } from './segment-actions';
import { TimelineRow } from './timeline-row';
import { WHOLE_DAY, type HistorySelection } from './use-history-selection';

export interface TimelineProps extends DeviceProps {
  segments: TimelineSegment[];
  points: LocationPoint[];
  selectedSegment: TimelineSegment | undefined;
  replayedSegment?: TimelineSegment;
  onSelect: (selection: HistorySelection) => void;
}

/** One row for each stay, trip and gap. A press selects a row, and a second press returns to the whole day. */
export const Timeline = memo(function Timeline({
  device,
  segments,
  points,
  selectedSegment,
  replayedSegment,
  onSelect,
}: TimelineProps): ReactNode {
  const formatter = useDateFormatter(device.timeZone);
  const now = useNow();

  function renderRow(segment: TimelineSegment, segmentIndex: number): ReactNode {
    const nextSegment = segments[segmentIndex + 1];
    const isSelected = segment === selectedSegment;
    const isOngoing = !nextSegment && isLocationCurrent(new Date(segment.endedAt), device.reportIntervalMin, now);
    return (
      <TimelineRow
        key={segment.kind + segment.startedAt}
        segment={segment}
        previousSegment={segments[segmentIndex - 1]}
        nextSegment={nextSegment}
        description={describeSegment(segment, { formatter, isOngoing })}
        isHighlighted={isSelected || segment === replayedSegment}
        isExpanded={isSelected}
        onPress={() => onSelect(isSelected ? WHOLE_DAY : { kind: 'segment', segmentIndex })}
      >
        <SegmentActions deviceId={device.id} segment={segment} dayPoints={points} onSelectPoints={onSelect} />
      </TimelineRow>
    );
  }

  return (
    <>
      <View>{segments.map(renderRow)}</View>
      <TimeZoneNote device={device} />
    </>
  );
});
