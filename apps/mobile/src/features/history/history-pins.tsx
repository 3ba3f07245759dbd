import type { LocationPoint } from '@family-safety/contract/locations';
import type { TimelineSegment } from '@family-safety/contract/timeline';
import type { ReactNode } from 'react';
import type { DeviceProps } from '../devices/device-route';
import { AccuracyCircle } from '../locations/map-circles';
import { ChildPin } from '../locations/map-pin';
import { findReplayPosition } from './replay';
import { isCoarse } from './segment-geometry';

/** Above the markers of stays. */
const PIN_Z_INDEX = 2;

export function ReplayPin({
  device,
  segment,
  timeMs,
}: DeviceProps & { segment: TimelineSegment; timeMs: number }): ReactNode {
  const position = findReplayPosition(segment, timeMs);
  if (!position) return null;
  return (
    <ChildPin
      device={device}
      label={`${device.childName} in the replay`}
      coordinates={position}
      tag={segment.kind === 'gap' ? 'No signal' : undefined}
      zIndex={PIN_Z_INDEX}
      isAnimated={false}
    />
  );
}

/** A coarse point gets only its area, because a pin would claim an exact position. */
export function SelectedPointPin({ device, point }: DeviceProps & { point: LocationPoint }): ReactNode {
  return (
    <>
      <AccuracyCircle location={point} />
      {!isCoarse(point) && (
        <ChildPin
          device={device}
          label="Selected location"
          coordinates={point}
          zIndex={PIN_Z_INDEX}
          isAnimated={false}
        />
      )}
    </>
  );
}
