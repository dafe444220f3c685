import * as z from 'zod';

import { DAY_MS } from '../time';
import { getUtcOffsetMs } from '../time-zone';
import type { SpotWindow } from './planner';
import { findOverlapping } from './window-change';

/** SEQUENCE is a 32-bit integer, which holds the seconds since this instant until 2094. */
const SEQUENCE_EPOCH_MS = Date.UTC(2026, 0);

/** The identity and the last times of an event that was handed to a calendar. */
export const calendarEntrySchema = z.object({
  uid: z.string(),
  sequence: z.int(),
  start: z.number(),
  end: z.number(),
});
export type CalendarEntry = z.infer<typeof calendarEntrySchema>;

/**
 * Returns the entry of `spotWindow`, followed by the other `entries` of its spot and activity that
 * are recent. A window keeps the UID of the entry that it overlaps. A day's first UID and every
 * sequence derive from the time, so they also hold when `entries` were evicted from the cache.
 */
export function addCalendarEntry(
  entries: CalendarEntry[],
  { spot, activity, timeZone, window: { start, end } }: SpotWindow,
  now: number,
): [CalendarEntry, ...CalendarEntry[]] {
  const previous = findOverlapping(entries, { start, end });
  const date = new Date(start + getUtcOffsetMs(start, timeZone)).toISOString().slice(0, 10);
  const dayUid = encodeURIComponent(`shorecall-${spot.id}-${activity.id}-${date}`);
  const newUid = entries.some(({ uid }) => uid === dayUid) ? `${dayUid}-${now}` : dayUid;
  const elapsedSeconds = Math.floor((now - SEQUENCE_EPOCH_MS) / 1000);
  const sequence = Math.max(elapsedSeconds, (previous?.sequence ?? 0) + 1);
  return [
    { uid: previous?.uid ?? newUid, sequence, start, end },
    ...entries.filter((entry) => entry !== previous && entry.end > now - DAY_MS),
  ];
}
