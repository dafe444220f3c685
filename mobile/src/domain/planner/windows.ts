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

/** The wind of the hour with the strongest mean, the strongest gust, and the highest swell. */
export type WindowSummary = Pick<
  ForecastHour,
  'windKt' | 'gustKt' | 'dirDeg' | 'surfHeightM' | 'surfPeriodS' | 'surfDirDeg'
>;

export function findPeakHour(
  hours: ForecastHour[],
  measure: 'windKt' | 'swellM' | 'surfHeightM',
): ForecastHour {
  return hours.reduce((peak, hour) => ((hour[measure] ?? 0) > (peak[measure] ?? 0) ? hour : peak));
}

export function summarizeWindow({ hours }: Pick<GoWindow, 'hours'>): WindowSummary {
  const { windKt, dirDeg } = findPeakHour(hours, 'windKt');
  const { surfHeightM, surfPeriodS, surfDirDeg } = findPeakHour(hours, 'surfHeightM');
  const gustKt = getExtent(hours.map((hour) => hour.gustKt)).max;
  return { windKt, gustKt, dirDeg, surfHeightM, surfPeriodS, surfDirDeg };
}
