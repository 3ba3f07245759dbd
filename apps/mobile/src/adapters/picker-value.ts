import type { DateTimePickerProps } from '../platform/date-time-picker';

type PickerMode = DateTimePickerProps['mode'];

// The native picker needs a whole `Date`. On this day no time zone changed its offset, so every time of day exists.
const TIME_REFERENCE_DATE = '2021-01-07';

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** A date-time string without an offset is parsed in the phone's time zone, which the native picker displays. */
export function parsePickerValue(mode: PickerMode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00` : `${TIME_REFERENCE_DATE}T${value}:00`);
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  return mode === 'date'
    ? `${date.getFullYear()}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`
    : `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;
}
