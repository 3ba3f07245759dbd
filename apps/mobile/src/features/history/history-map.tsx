import type { LocationPoint } from '@family-safety/contract/locations';
import Maximize from 'lucide-react-native/icons/maximize';
import { useCallback, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { IconButton } from '../../design/icon-button';
import { Screen } from '../../design/screen';
import type { MapBounds } from '../../platform/map-view';
import { calculateLocationBounds } from '../locations/location-bounds';
import { MapOverlay } from '../locations/map-overlay';
import { MapSheet } from '../locations/map-sheet';
import { useMap } from '../locations/use-map';
import { DayContent } from './day-content';
import { DayHeader, type DayHeaderProps } from './day-header';
import { DayShapes } from './day-shapes';
import { HistoryMarkers } from './history-markers';
import { ReplayPin, SelectedPointPin } from './history-pins';
import { PointDetails, PointHeading } from './point-details';
import { findReplayedSegment } from './replay';
import { ReplayBar } from './replay-bar';
import { useHistorySelection, WHOLE_DAY, type HistorySelection } from './use-history-selection';
import { useReplay } from './use-replay';

const SHEET_HEIGHT_FRACTION = 0.5;
const EMPTY_DAY_RADIUS_M = 500;

interface HistoryMapProps extends DayHeaderProps {
  header: ReactNode;
  /** The map shows its surroundings on a day without segments. */
  lastLocation: LocationPoint;
}

export function HistoryMap({ device, day, today, onDateChange, header, lastLocation }: HistoryMapProps): ReactNode {
  const { segments, points } = day;
  const map = useMap();
  const defaultSheetHeight = useWindowDimensions().height * SHEET_HEIGHT_FRACTION;
  const [headerHeight, setHeaderHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(defaultSheetHeight);
  const [visibleBounds, setVisibleBounds] = useState<MapBounds | null>(null);
  const { selection, selectedSegment, selectedPoint, bounds, isFramed, setSelection, stopFraming } =
    useHistorySelection(segments);
  const replay = useReplay(segments);
  const { timeMs: replayTimeMs, stopReplay } = replay;
  const replayedSegment = replayTimeMs === null ? undefined : findReplayedSegment(segments, replayTimeMs);

  const changeSelection = useCallback(
    (newSelection: HistorySelection) => {
      stopReplay();
      setSelection(newSelection);
    },
    [stopReplay, setSelection],
  );

  const changeDate = useCallback(
    (date: string) => {
      changeSelection(WHOLE_DAY);
      onDateChange(date);
    },
    [changeSelection, onDateChange],
  );

  function closePointDetails(): void {
    setSelection(WHOLE_DAY);
    stopFraming();
  }

  const framedBounds = bounds ?? calculateLocationBounds(lastLocation, null, EMPTY_DAY_RADIUS_M);
  const isWholeDayFramed = isFramed && selection.kind === 'day';
  const sheetProps = {
    headerHeight,
    maxDefaultHeight: defaultSheetHeight,
    onHeightChange: setSheetHeight,
    floatingButtons: segments.length > 0 && !isWholeDayFramed && (
      <IconButton label="Show the whole day" icon={Maximize} onPress={() => setSelection(WHOLE_DAY)} />
    ),
  };

  return (
    <Screen>
      <map.View
        label="History map"
        bounds={framedBounds}
        padding={{ top: headerHeight, bottom: sheetHeight }}
        isFramed={isFramed && day.isLoaded}
        onPan={stopFraming}
        onBoundsChange={setVisibleBounds}
      >
        <DayShapes deviceId={device.id} segments={segments} selectedSegment={selectedSegment} />
        <HistoryMarkers
          segments={segments}
          points={points}
          visibleBounds={visibleBounds ?? framedBounds}
          timeZone={device.timeZone}
          hasGapLabels={replayTimeMs === null && selectedSegment?.kind !== 'trip'}
          onSelect={changeSelection}
        />
        {selectedPoint && <SelectedPointPin device={device} point={selectedPoint} />}
        {replayedSegment && replayTimeMs !== null && (
          <ReplayPin device={device} segment={replayedSegment} timeMs={replayTimeMs} />
        )}
      </map.View>
      <MapOverlay onHeightChange={setHeaderHeight}>{header}</MapOverlay>
      {selection.kind === 'points' && selectedPoint ? (
        <MapSheet
          key="point"
          {...sheetProps}
          summary={<PointHeading device={device} point={selectedPoint} onClose={closePointDetails} />}
        >
          <PointDetails selection={selection} onChange={setSelection} />
        </MapSheet>
      ) : (
        <MapSheet
          key="day"
          {...sheetProps}
          isHeightFixed
          canRise={!replay.isPlaying && !selectedSegment}
          summary={
            <>
              <DayHeader device={device} day={day} today={today} onDateChange={changeDate} />
              <ReplayBar replay={replay} timeZone={device.timeZone} onStart={() => setSelection(WHOLE_DAY)} />
            </>
          }
        >
          <DayContent
            device={device}
            day={day}
            selectedSegment={selectedSegment}
            replayedSegment={replayedSegment}
            onSelect={changeSelection}
          />
        </MapSheet>
      )}
    </Screen>
  );
}
