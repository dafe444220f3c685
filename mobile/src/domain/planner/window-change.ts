import * as z from 'zod';

import { getExtent } from '../extent';
import { HOUR_MS } from '../time';
import { listDayWindows } from './day-outlook';
import { listWindows, type PlannedRow, type PlanOptions, type SpotWindow } from './planner';
import type { GoWindow } from './windows';

const MAX_SEEN_WINDOW_COUNT = 12;

export type WindowSpan = Pick<GoWindow, 'start' | 'end'>;

/** A window, untrimmed, as it was forecast when the rider last opened it. */
export const seenWindowSchema = z.object({
  seenAt: z.number(),
  start: z.number(),
  end: z.number(),
  hours: z.array(
    z.object({
      time: z.number(),
      windKt: z.number().nullable(),
      surfHeightM: z.number().nullable(),
    }),
  ),
});
export type SeenWindow = z.infer<typeof seenWindowSchema>;

/** Each delta is the current value minus the seen one. Measures compare their peaks. */
export interface WindowChange {
  seenAt: number;
  windDeltaKt: number;
  surfHeightDeltaM: number;
  startDeltaHours: number;
  lengthDeltaHours: number;
}

/** Returns the intersection of `a` and `b` divided by their union: positive if they overlap. */
function measureOverlap(a: WindowSpan, b: WindowSpan): number {
  const intersectionMs = Math.min(a.end, b.end) - Math.max(a.start, b.start);
  return intersectionMs / (Math.max(a.end, b.end) - Math.min(a.start, b.start));
}

/** Returns the member of `candidates` that overlaps `span` most; on a tie, the first. */
export function findOverlapping<Span extends WindowSpan>(
  candidates: Span[],
  span: WindowSpan,
): Span | undefined {
  const overlaps = candidates.map((candidate) => measureOverlap(candidate, span));
  const maxOverlap = Math.max(...overlaps);
  return maxOverlap > 0 ? candidates[overlaps.indexOf(maxOverlap)] : undefined;
}

/**
 * Returns the window of `row` that `span` refers to. Screens trim windows to free hours or to one
 * day, so each of these forms is a candidate.
 */
export function findCurrentWindow(
  row: PlannedRow,
  span: WindowSpan,
  options: PlanOptions,
): SpotWindow | undefined {
  const candidates = [
    ...listWindows([row], options),
    ...listWindows([row], { ...options, freeHours: undefined }),
    ...row.plan.days.flatMap((day) => listDayWindows(row, day, options)),
  ];
  const window = findOverlapping(
    candidates.map((candidate) => candidate.window),
    span,
  );
  return candidates.find((candidate) => candidate.window === window);
}

/** Replaces the members of `seenWindows` that `window` overlaps, and drops those that are past. */
export function addSeenWindow(
  seenWindows: SeenWindow[],
  window: GoWindow,
  now: number,
): SeenWindow[] {
  const hours = window.hours.map(({ time, windKt, surfHeightM }) => ({
    time,
    windKt,
    surfHeightM,
  }));
  return [
    { seenAt: now, start: window.start, end: window.end, hours },
    ...seenWindows.filter((seen) => seen.end > now && measureOverlap(seen, window) <= 0),
  ].slice(0, MAX_SEEN_WINDOW_COUNT);
}

/**
 * Compares `window`, which is `fullWindow` or a part of it, with its seen version, if any.
 * Hours that are past at `now`, or trimmed from `fullWindow`, are not changes.
 */
export function findWindowChange(
  seenWindows: SeenWindow[],
  window: GoWindow,
  fullWindow: WindowSpan,
  now: number,
): WindowChange | undefined {
  const seen = findOverlapping(seenWindows, window);
  const minTime = window.start > fullWindow.start ? window.start : -Infinity;
  const maxTime = window.end < fullWindow.end ? window.end : Infinity;
  const seenHours = (seen?.hours ?? []).filter(
    ({ time }) => time + HOUR_MS > now && time >= minTime && time < maxTime,
  );
  if (!seen || !seenHours[0]) return undefined;

  function getPeakDelta(measure: 'windKt' | 'surfHeightM'): number {
    const [peak, seenPeak] = [window.hours, seenHours].map(
      (hours) => getExtent(hours.map((hour) => hour[measure])).max,
    );
    return typeof peak === 'number' && typeof seenPeak === 'number' ? peak - seenPeak : 0;
  }

  return {
    seenAt: seen.seenAt,
    windDeltaKt: getPeakDelta('windKt'),
    surfHeightDeltaM: getPeakDelta('surfHeightM'),
    startDeltaHours: (window.start - seenHours[0].time) / HOUR_MS,
    lengthDeltaHours: window.hours.length - seenHours.length,
  };
}
