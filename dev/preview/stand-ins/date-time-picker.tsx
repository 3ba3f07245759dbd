import { Button } from '@family-safety/mobile/src/design/button';
import { ModalSheet } from '@family-safety/mobile/src/design/modal-sheet';
import type { DateTimePickerProps } from '@family-safety/mobile/src/platform/date-time-picker';
import { useRef, type ReactNode } from 'react';

export function DateTimePicker({
  mode,
  title,
  initialValue,
  minDate,
  maxDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmValue(): void {
    if (inputRef.current?.reportValidity()) onConfirm(inputRef.current.value);
  }

  return (
    <ModalSheet title={title} onClose={onCancel}>
      <input
        ref={inputRef}
        className="picker-input"
        aria-label={`${title} picker`}
        type={mode}
        required
        defaultValue={initialValue}
        min={minDate}
        max={maxDate}
      />
      <Button label="Done" onPress={confirmValue} />
    </ModalSheet>
  );
}
