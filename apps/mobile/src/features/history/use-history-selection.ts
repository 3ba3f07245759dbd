import type { LocationPoint } from '@family-safety/contract/locations';
import type { TimelineSegment } from '@family-safety/contract/timeline';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { MapBounds } from '../../platform/map-view';
import { calculateLocationBounds } from '../locations/location-bounds';
import { calculateSegmentBounds, MIN_FRAMED_RADIUS_M } from './segment-geometry';

export interface PointSelection {
  kind: 'points';
  /** Oldest first. */
  points: LocationPoint[];
  pointIndex: number;
  /** The name of the stay that `points` belong to. */
  placeName?: string;
}

/** The part of the day that the map frames and the sheet describes. */
export type HistorySelection =
  { kind: 'day' } | { kind: 'segment'; segmentIndex: number } | { kind: 'area'; bounds: MapBounds } | PointSelection;

export const WHOLE_DAY: HistorySelection = { kind: 'day' };

interface HistorySelectionState {
  selection: HistorySelection;
  selectedSegment: TimelineSegment | undefined;
  selectedPoint: LocationPoint | undefined;
  /** Null for a day without segments. */
  bounds: MapBounds | null;
  /** False from `stopFraming` until the next `setSelection`. */
  isFramed: boolean;
  setSelection: (selection: HistorySelection) => void;
  stopFraming: () => void;
}

export function useHistorySelection(segments: TimelineSegment[]): HistorySelectionState {
  const [selection, setSelectionState] = useState(WHOLE_DAY);
  const [isFramed, setIsFramed] = useState(true);
  const selectedSegment = selection.kind === 'segment' ? segments[selection.segmentIndex] : undefined;
  const selectedPoint = selection.kind === 'points' ? selection.points[selection.pointIndex] : undefined;

  const setSelection = useCallback((newSelection: HistorySelection) => {
    setSelectionState(newSelection);
    setIsFramed(true);
  }, []);

  // A tab stays mounted after it loses focus, and open point details would keep intercepting Android's back button.
  useFocusEffect(
    useCallback(() => {
      return () => setSelectionState((previous) => (previous.kind === 'points' ? WHOLE_DAY : previous));
    }, []),
  );

  function calculateSelectionBounds(): MapBounds | null {
    if (selection.kind === 'area') return selection.bounds;
    if (selectedPoint) return calculateLocationBounds(selectedPoint, null, MIN_FRAMED_RADIUS_M);
    return calculateSegmentBounds(selectedSegment ? [selectedSegment] : segments);
  }

  return {
    selection,
    selectedSegment,
    selectedPoint,
    bounds: calculateSelectionBounds(),
    isFramed,
    setSelection,
    stopFraming: () => setIsFramed(false),
  };
}
