import { getExtent } from '../extent';
import type { ForecastHour } from '../forecast/forecast';
import { type HourRun, groupIntoRuns } from '../forecast/hour-runs';

const MIN_WINDOW_HOUR_COUNT = 2;

/** Consecutive Go hours. */
export type GoWindow = HourRun;

/** Groups `goHours`, which are in time order, into windows. An isolated hour is dropped. */
export function groupIntoWindows(goHours: ForecastHour[]): GoWindow[] {
  return groupIntoRuns(goHours).filter(({ hours }) => hours.length >= MIN_WINDOW_HOUR_COUNT);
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
