import { groupIntoRuns, listHoursWithin } from '../forecast/hour-runs';
import { rateWindow, type PlannedRow, type PlanOptions, type SpotWindow } from './planner';
import { rankWindows } from './ranking';
import type { DayPlan } from './spot-plan';

export interface DayOutlook extends DayPlan {
  /** The day's best window, cut at midnight. A day whose Go hours are isolated has none. */
  bestWindow: SpotWindow | undefined;
}

/** Returns the windows of `row` on `day`, cut at midnight. */
export function listDayWindows(row: PlannedRow, day: DayPlan, options: PlanOptions): SpotWindow[] {
  const hours = listHoursWithin(row.plan.windows, day);
  return groupIntoRuns(hours).map((run) => rateWindow(row, run, options));
}

/** Returns what each day of `row` offers. Free hours do not apply, as they change no verdict. */
export function listDayOutlooks(row: PlannedRow, options: PlanOptions): DayOutlook[] {
  return row.plan.days.map((day) => ({
    ...day,
    bestWindow: rankWindows(listDayWindows(row, day, options))[0],
  }));
}
