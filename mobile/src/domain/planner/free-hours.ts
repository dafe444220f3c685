import * as z from 'zod';

import { clamp } from '../clamp';
import { HOUR_MS } from '../time';

/** Hours of the day, in the spot's time. An empty span means never. */
const spanSchema = z
  .object({ startHour: z.int().min(0).max(24), endHour: z.int().min(0).max(24) })
  .refine(({ startHour, endHour }) => startHour <= endHour, 'startHour exceeds endHour');
export type FreeSpan = z.infer<typeof spanSchema>;

export const freeHoursSchema = z.object({ weekdays: spanSchema, weekends: spanSchema });
export type FreeHours = z.infer<typeof freeHoursSchema>;

export const ALL_DAY: FreeSpan = { startHour: 0, endHour: 24 };
export const ALWAYS_FREE: FreeHours = { weekdays: ALL_DAY, weekends: ALL_DAY };

export function isAlwaysFree({ weekdays, weekends }: FreeHours): boolean {
  return [weekdays, weekends].every(({ startHour, endHour }) => endHour - startHour === 24);
}

/** True when the hour that starts at `time`, on `day`, is within `freeHours`. */
export function isFreeHour(
  time: number,
  day: { end: number; isWeekend: boolean },
  freeHours: FreeHours,
): boolean {
  const { startHour, endHour } = day.isWeekend ? freeHours.weekends : freeHours.weekdays;
  // Counting back from midnight is right after a clock change, which happens at night.
  const hourOfDay = Math.max(0, 24 - (day.end - time) / HOUR_MS);
  return hourOfDay >= startHour && hourOfDay < endHour;
}

/** A shorter span could hold no window. */
const MIN_SPAN_HOUR_COUNT = 2;

/** Sets `bound` to the whole hour nearest to `hour` that leaves the span room for a window. */
export function moveSpanBound(span: FreeSpan, bound: keyof FreeSpan, hour: number): FreeSpan {
  const [min, max] =
    bound === 'startHour'
      ? [0, span.endHour - MIN_SPAN_HOUR_COUNT]
      : [span.startHour + MIN_SPAN_HOUR_COUNT, 24];
  const clampedHour = clamp(Math.round(hour), min, max);
  return { ...span, [bound]: Math.max(0, clampedHour) };
}

/** Moves the bound nearest to `fromHour` to `toHour`. On an empty span, draws one between them. */
export function dragFreeSpan(span: FreeSpan, fromHour: number, toHour: number): FreeSpan {
  if (span.startHour === span.endHour) {
    const openSpan = moveSpanBound(ALL_DAY, 'startHour', Math.min(fromHour, toHour));
    return moveSpanBound(openSpan, 'endHour', Math.max(fromHour, toHour));
  }
  const isNearerStart = fromHour < (span.startHour + span.endHour) / 2;
  return moveSpanBound(span, isNearerStart ? 'startHour' : 'endHour', toHour);
}
