import type { ReactNode } from 'react';
import { Card } from '../../design/card';
import { ScrollScreen } from '../../design/screen';
import { DayContent } from './day-content';
import { DayHeader, type DayHeaderProps } from './day-header';
import { PointDetails, PointHeading } from './point-details';
import { useHistorySelection, WHOLE_DAY } from './use-history-selection';

/** History when the child has no location, or the platform has no map. */
export function HistoryWithoutMap({
  device,
  day,
  today,
  onDateChange,
  header,
}: DayHeaderProps & { header: ReactNode }): ReactNode {
  const { selection, selectedSegment, selectedPoint, setSelection } = useHistorySelection(day.segments);

  function changeDate(date: string): void {
    setSelection(WHOLE_DAY);
    onDateChange(date);
  }

  return (
    <ScrollScreen header={header}>
      {selection.kind === 'points' && selectedPoint ? (
        <Card>
          <PointHeading device={device} point={selectedPoint} onClose={() => setSelection(WHOLE_DAY)} />
          <PointDetails selection={selection} onChange={setSelection} />
        </Card>
      ) : (
        <Card>
          <DayHeader device={device} day={day} today={today} onDateChange={changeDate} />
          <DayContent device={device} day={day} selectedSegment={selectedSegment} onSelect={setSelection} />
        </Card>
      )}
    </ScrollScreen>
  );
}
