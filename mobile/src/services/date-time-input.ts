/** A control that shows the date or the time of an instant, and opens a picker to change it. */
export interface DateTimeInputProps {
  /** Read by screen readers. */
  label: string;
  /** The part that the control edits. The other part of `value` is kept. */
  mode: 'date' | 'time';
  /** Epoch milliseconds. */
  value: number;
  /** An IANA zone. Defaults to the phone's. */
  timeZone?: string;
  onChange: (value: number) => void;
}
