import { tzOffset } from '@date-fns/tz';

/** True when the clocks in `timeZone` differ from the phone's at `time`. */
export function isForeignTimeZone(timeZone: string, time: number): boolean {
  const date = new Date(time);
  return tzOffset(timeZone, date) !== -date.getTimezoneOffset();
}
