import type { Activity } from '../activity';
import { getExtent } from '../extent';
import type { ForecastHour } from '../forecast/forecast';
import { HOUR_MS } from '../time';
import type { SafetyStop } from '../verdict/check-names';
import { listSkippedStops } from '../verdict/outlook';
import type { SpotConditions } from '../verdict/spot-conditions';

const MIN_WINDOW_HOUR_COUNT = 2;

/** Consecutive Go hours. Times are epoch milliseconds, so a clock change has no effect. */
export interface GoWindow {
  start: number;
  /** The end of the last hour. */
  end: number;
  hours: ForecastHour[];
}

/** Groups `goHours`, which are in time order, into windows. An isolated hour is dropped. */
export function groupIntoWindows(goHours: ForecastHour[]): GoWindow[] {
  const runs: GoWindow[] = [];
  let run: GoWindow | undefined;
  for (const hour of goHours) {
    if (run?.end !== hour.time) {
      run = { start: hour.time, end: hour.time, hours: [] };
      runs.push(run);
    }
    run.end += HOUR_MS;
    run.hours.push(hour);
  }
  return runs.filter(({ hours }) => hours.length >= MIN_WINDOW_HOUR_COUNT);
}

export interface WindowSummary {
  /** The strongest mean wind. */
  windKt: number | null;
  /** The strongest gust. */
  gustKt: number | null;
  /** The direction in the hour of the strongest mean wind. */
  dirDeg: number | null;
  /** The safety stops that lack their input in any hour. */
  skippedStops: SafetyStop[];
}

export function summarizeWindow({
  window: { hours },
  activity,
  conditions,
}: {
  window: GoWindow;
  activity: Activity;
  conditions: SpotConditions;
}): WindowSummary {
  const peakHour = hours.reduce((peak, hour) =>
    (hour.windKt ?? 0) > (peak.windKt ?? 0) ? hour : peak,
  );
  return {
    windKt: peakHour.windKt,
    gustKt: getExtent(hours.map((hour) => hour.gustKt)).max,
    dirDeg: peakHour.dirDeg,
    skippedStops: listSkippedStops(hours, [activity], conditions),
  };
}
