import type { Activity } from '../activity';
import type { Spot } from '../spot';
import type { SpotConditions } from '../verdict/spot-conditions';
import type { SpotPlan } from './spot-plan';
import type { GoWindow } from './windows';

/** Bounds the planner's extra downloads, which are one request per spot and model. */
export const MAX_COMPARED_SPOT_COUNT = 12;

export interface PlannerRow {
  spot: Spot;
  activity: Activity;
  /** Undefined while the spot has no forecast. */
  plan: SpotPlan | undefined;
}

export interface SpotWindow {
  spot: Spot;
  activity: Activity;
  conditions: SpotConditions;
  timeZone: string;
  /** The spot's day on which the window starts. 0 is today. */
  dayIndex: number;
  window: GoWindow;
}

/** Windows in progress at `now` are tied, whatever their time zone. Favourites win ties. */
function sortByStart(spotWindows: SpotWindow[], now: number): SpotWindow[] {
  return spotWindows.sort(
    (a, b) =>
      Math.max(a.window.start, now) - Math.max(b.window.start, now) ||
      Number(b.spot.favourite) - Number(a.spot.favourite),
  );
}

function listRowWindows({ spot, activity, plan }: PlannerRow, maxCount?: number): SpotWindow[] {
  if (!plan) return [];
  const { timeZone, conditions, days, windows } = plan;
  return windows.slice(0, maxCount).map((window) => {
    const dayIndex = days.findLastIndex((day) => day.start <= window.start);
    return { spot, activity, conditions, timeZone, dayIndex, window };
  });
}

/** Returns every window of `rows`, in time order. */
export function listWindows(rows: PlannerRow[], now: number): SpotWindow[] {
  const spotWindows = rows.flatMap((row) => listRowWindows(row));
  return sortByStart(spotWindows, now);
}

export function findNextWindow(rows: PlannerRow[], now: number): SpotWindow | undefined {
  const firstWindows = rows.flatMap((row) => listRowWindows(row, 1));
  return sortByStart(firstWindows, now)[0];
}

function isBetterWindow(candidate: SpotWindow, best: SpotWindow): boolean {
  const extraHourCount = candidate.window.hours.length - best.window.hours.length;
  if (extraHourCount !== 0) return extraHourCount > 0;
  return candidate.spot.favourite && !best.spot.favourite;
}

/** Keeps the longest of `spotWindows` on each day, in their order. Favourites win ties. */
export function pickBestWindows(spotWindows: SpotWindow[]): SpotWindow[] {
  const bestByDayIndex = new Map<number, SpotWindow>();
  for (const candidate of spotWindows) {
    const best = bestByDayIndex.get(candidate.dayIndex);
    if (!best || isBetterWindow(candidate, best)) bestByDayIndex.set(candidate.dayIndex, candidate);
  }
  return spotWindows.filter((candidate) => bestByDayIndex.get(candidate.dayIndex) === candidate);
}

/**
 * Returns the spots whose other models to download: those of the best windows of every activity,
 * soonest first. `rowsByActivity` holds all activities, so selecting one needs no request.
 */
export function pickComparedSpots(rowsByActivity: PlannerRow[][], now: number): Spot[] {
  const bestWindows = rowsByActivity.flatMap((rows) => pickBestWindows(listWindows(rows, now)));
  const spots = new Set(sortByStart(bestWindows, now).map(({ spot }) => spot));
  return [...spots].slice(0, MAX_COMPARED_SPOT_COUNT);
}
