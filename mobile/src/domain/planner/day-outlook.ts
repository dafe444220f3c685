import { groupIntoRuns, listHoursWithin } from '../forecast/hour-runs';
import {
  listFreeWindows,
  rateWindow,
  type PlannedRow,
  type PlanOptions,
  type SpotWindow,
} from './planner';
import { rankWindows } from './ranking';
import type { DayPlan } from './spot-plan';

export interface DayOutlook extends DayPlan {
  /** The day's best window, cut at midnight. A day whose Go hours are isolated has none. */
  bestWindow: SpotWindow | undefined;
  /** True when the day has windows, and none is within the free hours. */
  isOutsideFreeHours: boolean;
}

/** Returns the windows of `row` on `day`, cut at midnight. */
export function listDayWindows(row: PlannedRow, day: DayPlan, options: PlanOptions): SpotWindow[] {
  const hours = listHoursWithin(row.plan.windows, day);
  return groupIntoRuns(hours).map((run) => rateWindow(row, run, options));
}

/** Returns what each day of `row` offers. A window within `options.freeHours` takes precedence. */
export function listDayOutlooks(row: PlannedRow, options: PlanOptions): DayOutlook[] {
  const freeRow = { ...row, plan: { ...row.plan, windows: listFreeWindows(row.plan, options) } };
  return row.plan.days.map((day) => {
    const [freeWindow] = rankWindows(listDayWindows(freeRow, day, options));
    const bestWindow = freeWindow ?? rankWindows(listDayWindows(row, day, options))[0];
    return { ...day, bestWindow, isOutsideFreeHours: bestWindow !== freeWindow };
  });
}
