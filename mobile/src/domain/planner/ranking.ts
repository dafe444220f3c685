import type { Activity } from '../activity';
import { clamp } from '../clamp';
import type { ForecastHour } from '../forecast/forecast';
import { isOffshoreWind } from '../shore/shore';
import type { SpotConditions } from '../verdict/spot-conditions';
import { CONFIDENCES } from './confidence';
import type { SpotWindow } from './planner';

/** A longer window is no better, since few ride for longer. */
const MAX_USEFUL_HOUR_COUNT = 4;
/** Quality is rounded to this many steps, so that favourites decide between similar windows. */
const QUALITY_STEP_COUNT = 5;
const SHORT_PERIOD_S = 6;
const LONG_PERIOD_S = 14;

/** A long period, and light or offshore wind. */
function scoreSurfHour(hour: ForecastHour, { windMaxKt }: Activity, { exposure }: SpotConditions) {
  const period = ((hour.surfPeriodS ?? 0) - SHORT_PERIOD_S) / (LONG_PERIOD_S - SHORT_PERIOD_S);
  const isOffshore = exposure && hour.dirDeg !== null && isOffshoreWind(hour.dirDeg, exposure);
  const wind = isOffshore ? 1 : 1 - (hour.windKt ?? 0) / Math.max(1, windMaxKt);
  return (clamp(period, 0, 1) + clamp(wind, 0, 1)) / 2;
}

/** Wind well inside the range, and steady. Without a minimum, the calmer the better. */
function scoreWindHour({ windKt, gustKt }: ForecastHour, { windMinKt, windMaxKt }: Activity) {
  const speedKt = windKt ?? 0;
  const idealKt = windMinKt === 0 ? 0 : (windMinKt + windMaxKt) / 2;
  const margin = 1 - Math.abs(speedKt - idealKt) / Math.max(1, windMaxKt - idealKt);
  const steadiness = 1 - ((gustKt ?? speedKt) - speedKt) / Math.max(1, speedKt, windMaxKt / 2);
  return (clamp(margin, 0, 1) + clamp(steadiness, 0, 1)) / 2;
}

function getQualityStep({ window: { hours }, activity, conditions }: SpotWindow): number {
  const scoreHour = activity.sport === 'surf' ? scoreSurfHour : scoreWindHour;
  const total = hours.reduce((sum, hour) => sum + scoreHour(hour, activity, conditions), 0);
  return Math.round((total / hours.length) * QUALITY_STEP_COUNT);
}

function getUsefulHourCount({ window }: SpotWindow): number {
  return Math.min(window.hours.length, MAX_USEFUL_HOUR_COUNT);
}

/** Sorts by confidence, length up to 4 hours, quality, favourites, then the earlier start. */
export function rankWindows(spotWindows: SpotWindow[]): SpotWindow[] {
  return spotWindows
    .map((item) => ({ item, qualityStep: getQualityStep(item) }))
    .sort(
      ({ item: a, qualityStep: aStep }, { item: b, qualityStep: bStep }) =>
        CONFIDENCES.indexOf(a.confidence) - CONFIDENCES.indexOf(b.confidence) ||
        getUsefulHourCount(b) - getUsefulHourCount(a) ||
        bStep - aStep ||
        Number(b.spot.favourite) - Number(a.spot.favourite) ||
        a.window.start - b.window.start,
    )
    .map(({ item }) => item);
}

/** Keeps the best of `spotWindows` on each day, best first. */
export function pickBestWindows(spotWindows: SpotWindow[]): SpotWindow[] {
  const bestByDayIndex = new Map<number, SpotWindow>();
  for (const spotWindow of rankWindows(spotWindows)) {
    if (!bestByDayIndex.has(spotWindow.dayIndex))
      bestByDayIndex.set(spotWindow.dayIndex, spotWindow);
  }
  return [...bestByDayIndex.values()];
}
