import { HOUR_MS } from '../time';
import type { ForecastHour } from './forecast';

/** Consecutive hours. Times are epoch milliseconds, so a clock change has no effect. */
export interface HourRun {
  start: number;
  /** The end of the last hour. */
  end: number;
  hours: ForecastHour[];
}

/** Groups `hours`, which are in time order, into runs. */
export function groupIntoRuns(hours: ForecastHour[]): HourRun[] {
  const runs: HourRun[] = [];
  let run: HourRun | undefined;
  for (const hour of hours) {
    if (run?.end !== hour.time) {
      run = { start: hour.time, end: hour.time, hours: [] };
      runs.push(run);
    }
    run.end += HOUR_MS;
    run.hours.push(hour);
  }
  return runs;
}

/** Returns the hours of `runs` that start from `span.start` up to `span.end`. */
export function listHoursWithin(runs: HourRun[], span: Omit<HourRun, 'hours'>): ForecastHour[] {
  return runs
    .filter(({ start, end }) => start < span.end && end > span.start)
    .flatMap(({ hours }) => hours)
    .filter(({ time }) => time >= span.start && time < span.end);
}
