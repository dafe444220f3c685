import { isSameDay } from 'date-fns/isSameDay';

import { useFormatter } from '@/hooks/use-formatter';
import { useQuarterHour } from '@/hooks/use-now';

/** Returns a formatter of times on the phone's clock: "19:00" today, else "Sat 16 · 19:00". */
export function useAlertTimeText(): (time: number) => string {
  const { formatTime, formatDateTime } = useFormatter();
  const now = useQuarterHour();
  return (time) =>
    isSameDay(time, now) ? formatTime(time) : formatDateTime(time, 'shortWeekdayDay');
}
