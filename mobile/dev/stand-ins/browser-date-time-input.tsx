import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { View } from 'react-native';

import type { DateTimeInputProps } from '@/services/date-time-input';

/** The browser's own date or time input, invisible over `children`. */
export function BrowserDateTimeInput(props: DateTimeInputProps) {
  const { label, mode, value, timeZone, children, onChange } = props;

  function applyText(text: string): void {
    if (text === '') return;
    const [first = 0, second = 0, third = 0] = text.split(/[-:]/).map(Number);
    const date = timeZone ? new TZDate(value, timeZone) : new Date(value);
    if (mode === 'date') date.setFullYear(first, second - 1, third);
    else date.setHours(first, second);
    onChange(date.getTime());
  }

  return (
    <View>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={format(new TZDate(value, timeZone), mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm')}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => applyText(event.target.value)}
        style={{
          position: 'absolute',
          inset: 0,
          boxSizing: 'border-box',
          width: '100%',
          opacity: 0,
        }}
      />
    </View>
  );
}
