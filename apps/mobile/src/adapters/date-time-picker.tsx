import NativePicker, { type DateTimePickerProps as NativePickerProps } from '@expo/ui/community/datetime-picker';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '../design/button';
import { ModalSheet } from '../design/modal-sheet';
import { useTheme } from '../design/theme';
import { useLocaleSettings } from '../formatting/use-locale-settings';
import type { DateTimePickerProps } from '../platform/date-time-picker';
import { formatPickerValue, parsePickerValue } from './picker-value';

function buildNativeProps(
  { mode, minDate, maxDate }: DateTimePickerProps,
  value: string,
  onChange: (value: string) => void,
): NativePickerProps {
  return {
    mode,
    value: parsePickerValue(mode, value),
    minimumDate: minDate === undefined ? undefined : parsePickerValue('date', minDate),
    maximumDate: maxDate === undefined ? undefined : parsePickerValue('date', maxDate),
    onValueChange: (_event, date) => onChange(formatPickerValue(mode, date)),
  };
}

/** Material's dialog has its own buttons, and reports a value only on confirmation. */
function AndroidPicker(props: DateTimePickerProps): ReactNode {
  const { colors } = useTheme();
  const { uses24HourClock } = useLocaleSettings();
  return (
    <NativePicker
      {...buildNativeProps(props, props.initialValue, props.onConfirm)}
      presentation="dialog"
      is24Hour={uses24HourClock}
      accentColor={colors.primary}
      onDismiss={props.onCancel}
      style={{ position: 'absolute' }}
    />
  );
}

function IosWheel(props: DateTimePickerProps): ReactNode {
  const [value, setValue] = useState(props.initialValue);
  return (
    <>
      <NativePicker {...buildNativeProps(props, value, setValue)} display="spinner" />
      <Button label="Done" onPress={() => props.onConfirm(value)} />
    </>
  );
}

function IosPicker(props: DateTimePickerProps): ReactNode {
  return (
    <ModalSheet title={props.title} onClose={props.onCancel}>
      <IosWheel {...props} />
    </ModalSheet>
  );
}

export const DateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;
