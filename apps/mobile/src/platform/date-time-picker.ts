/** The platform's own picker, open while it is mounted. A date is `YYYY-MM-DD`, and a time is `HH:mm`. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  initialValue: string;
  /** The limits apply to the mode `date`. */
  minDate?: string;
  maxDate?: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}
