export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode and `HH:mm` in time mode. */
  value: string;
  accentColor: string;
  onChange: (value: string) => void;
  /** Called by a picker that is a dialog when it closes. An inline picker stays until unmounted. */
  onClose: () => void;
  onError: () => void;
}
