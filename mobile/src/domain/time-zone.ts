import { TZDate, tzOffset } from '@date-fns/tz';

import { DAY_MS, MINUTE_MS } from './time';

/** Each lookup calls Intl, which is slow on phones, so the offsets at UTC midnights are cached. */
const midnightOffsets = new Map<string, number>();

function getMidnightOffsetMinutes(timeZone: string, dayIndex: number): number {
  const key = `${timeZone}:${dayIndex}`;
  const offset = midnightOffsets.get(key) ?? tzOffset(timeZone, new Date(dayIndex * DAY_MS));
  midnightOffsets.set(key, offset);
  return offset;
}

/** Returns the offset east of UTC at `time`. Without `timeZone`, the phone's zone applies. */
export function getUtcOffsetMs(time: number, timeZone?: string | null): number {
  if (!timeZone) return -new Date(time).getTimezoneOffset() * MINUTE_MS;
  const dayIndex = Math.floor(time / DAY_MS);
  const offset = getMidnightOffsetMinutes(timeZone, dayIndex);
  const hasClockChange = offset !== getMidnightOffsetMinutes(timeZone, dayIndex + 1);
  return (hasClockChange ? tzOffset(timeZone, new Date(time)) : offset) * MINUTE_MS;
}

/** Returns the number of calendar days in `timeZone` from 1 January 1970 to `time`. */
export function getCalendarDayIndex(time: number, timeZone?: string): number {
  return Math.floor((time + getUtcOffsetMs(time, timeZone)) / DAY_MS);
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
