import { TZDate, tzOffset } from '@date-fns/tz';

import { MINUTE_MS } from './time';

/** Returns the offset east of UTC at `time`. Without `timeZone`, the phone's zone applies. */
export function getUtcOffsetMs(time: number, timeZone?: string | null): number {
  const date = new Date(time);
  return (timeZone ? tzOffset(timeZone, date) : -date.getTimezoneOffset()) * MINUTE_MS;
}

/** True when the clocks in `timeZone` differ from the phone's at `time`. */
export function hasDifferentUtcOffset(timeZone: string, time: number): boolean {
  return getUtcOffsetMs(time, timeZone) !== getUtcOffsetMs(time);
}

/** Returns noon in `targetZone` of the calendar date that `time` has in `sourceZone`. */
export function getNoonOfSameDate(time: number, sourceZone: string, targetZone: string): number {
  const date = new TZDate(time, sourceZone);
  return new TZDate(date.getFullYear(), date.getMonth(), date.getDate(), 12, targetZone).getTime();
}

/** Returns the instant at which clocks in `targetZone` read as those in `sourceZone` at `time`. */
export function getSameClockTime(time: number, sourceZone?: string, targetZone?: string): number {
  const clockTime = time + getUtcOffsetMs(time, sourceZone);
  // The second lookup covers an offset change between `time` and the result.
  return clockTime - getUtcOffsetMs(clockTime - getUtcOffsetMs(time, targetZone), targetZone);
}
