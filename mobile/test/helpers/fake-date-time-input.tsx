import { Text } from 'react-native';

import type { DateTimeInputProps } from '@/services/date-time-input';

/** Shows its value in UTC. Change it with `fireEvent(element, 'change', epochMilliseconds)`. */
export function FakeDateTimeInput({ label, value }: DateTimeInputProps) {
  return <Text aria-label={label}>{new Date(value).toISOString()}</Text>;
}
