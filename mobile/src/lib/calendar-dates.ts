import { TZDate } from '@date-fns/tz';

import { FORECAST_DAY_COUNT } from '@/domain/forecast/forecast';

/**
 * Returns the dates of the forecast days in `timeZone` (the phone's by default), each as noon in
 * the phone's zone. Formatting them then needs no time zone conversion, which is slow on Hermes.
 */
export function listCalendarDates(now: number, timeZone?: string): number[] {
  const today = timeZone ? new TZDate(now, timeZone) : new Date(now);
  return Array.from({ length: FORECAST_DAY_COUNT }, (_, dayIndex) =>
    new Date(today.getFullYear(), today.getMonth(), today.getDate() + dayIndex, 12).getTime(),
  );
}
