import { getExtent } from '../extent';
import type { ForecastHour } from '../forecast/forecast';
import { type HourRun, groupIntoRuns } from '../forecast/hour-runs';
import { MINUTE_MS } from '../time';

/** Two hours, or what is left of a window in progress. */
const MIN_WINDOW_MS = 90 * MINUTE_MS;

/** Consecutive Go hours. */
export type GoWindow = HourRun;

/** Groups `goHours`, which are in time order, into windows. Shorter runs are dropped. */
export function groupIntoWindows(goHours: ForecastHour[], now: number): GoWindow[] {
  return groupIntoRuns(goHours).filter(
    ({ start, end }) => end - Math.max(start, now) >= MIN_WINDOW_MS,
  );
}

export interface WindowSummary {
  /** The strongest mean wind. */
  windKt: number | null;
  /** The strongest gust. */
  gustKt: number | null;
  /** The direction in the hour of the strongest mean wind. */
  dirDeg: number | null;
}

export function summarizeWindow({ hours }: GoWindow): WindowSummary {
  const peakHour = hours.reduce((peak, hour) =>
    (hour.windKt ?? 0) > (peak.windKt ?? 0) ? hour : peak,
  );
  return {
    windKt: peakHour.windKt,
    gustKt: getExtent(hours.map((hour) => hour.gustKt)).max,
    dirDeg: peakHour.dirDeg,
  };
}
