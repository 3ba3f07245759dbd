import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { TimeButton } from '../../forms/time-button';
import type { DeviceProps } from '../devices/device-route';
import { DeadlinePauseRow } from './deadline-pause-row';
import { ToggleRow } from './toggle-row';
import type { ZoneControlProps } from './zone-form';

const LABEL = 'Tell me if not there by';
const LABEL_WITHOUT_TIME = `${LABEL} a set time`;
const DEFAULT_DEADLINE = '08:00';

export function ZoneDeadlineField({ device, control }: DeviceProps & ZoneControlProps): ReactNode {
  const { field: deadlineField } = useController({ control, name: 'arrivalDeadline' });
  const { field: pauseField } = useController({ control, name: 'arrivalPausedUntil' });
  const deadline = deadlineField.value;
  const hasDeadline = deadline !== null;

  function toggleDeadline(isOn: boolean): void {
    deadlineField.onChange(isOn ? DEFAULT_DEADLINE : null);
    pauseField.onChange(null);
  }

  return (
    <>
      <ToggleRow
        title={hasDeadline ? LABEL : LABEL_WITHOUT_TIME}
        valueButton={
          hasDeadline && <TimeButton label="Arrival time" timeOfDay={deadline} onChange={deadlineField.onChange} />
        }
        label={LABEL_WITHOUT_TIME}
        isOn={hasDeadline}
        onChange={toggleDeadline}
      />
      {hasDeadline && (
        <DeadlinePauseRow device={device} pausedUntil={pauseField.value} onChange={pauseField.onChange} />
      )}
    </>
  );
}
