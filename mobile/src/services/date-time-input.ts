import type { ReactNode } from 'react';

import type { Language } from '@/domain/settings';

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
  language: Language;
  is24Hour: boolean;
  isMonthFirst: boolean;
  accentColor: string;
  /** The control's face and its text for screen readers, where the platform draws none. */
  children: ReactNode;
  valueText: string;
  onChange: (value: number) => void;
}
