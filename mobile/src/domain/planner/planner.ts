import type { Activity } from '../activity';
import type { Spot } from '../spot';
import type { SpotConditions } from '../verdict/spot-conditions';
import { getConfidence, type Agreement, type Confidence } from './confidence';
import { isAlwaysFree, isFreeHour, type FreeHours } from './free-hours';
import { measureAgreement, type ModelForecasts } from './model-agreement';
import type { SpotPlan } from './spot-plan';
import { groupIntoWindows, type GoWindow } from './windows';

export interface PlannerRow {
  spot: Spot;
  activity: Activity;
  /** Undefined while the spot has no forecast. */
  plan: SpotPlan | undefined;
}

export type PlannedRow = PlannerRow & { plan: SpotPlan };

export interface SpotWindow {
  spot: Spot;
  activity: Activity;
  conditions: SpotConditions;
  timeZone: string;
  /** The spot's day on which the window starts. 0 is today. */
  dayIndex: number;
  window: GoWindow;
  agreement: Agreement | null;
  confidence: Confidence;
}

export interface PlanOptions {
  now: number;
  /** Trims the windows. */
  freeHours?: FreeHours;
  /** The compared models of each spot whose models have all loaded or failed. */
  modelsBySpotId?: ReadonlyMap<string, ModelForecasts>;
}

export function hasPlan<Row extends PlannerRow>(row: Row): row is Row & PlannedRow {
  return row.plan !== undefined;
}

/** Gives `window`, which consists of hours of `row`, its day and its confidence. */
export function rateWindow(
  { spot, activity, plan: { timeZone, conditions, days } }: PlannedRow,
  window: GoWindow,
  { now, modelsBySpotId }: PlanOptions,
): SpotWindow {
  const dayIndex = days.findLastIndex((day) => day.start <= window.start);
  const models = modelsBySpotId?.get(spot.id);
  const agreement = models ? measureAgreement(models, window.hours, activity, conditions) : null;
  const confidence = getConfidence(window.start - now, agreement);
  return { spot, activity, conditions, timeZone, dayIndex, window, agreement, confidence };
}

export function listFreeWindows(
  { days, windows }: SpotPlan,
  { now, freeHours }: PlanOptions,
): GoWindow[] {
  if (!freeHours || isAlwaysFree(freeHours)) return windows;
  const hours = windows
    .flatMap((window) => window.hours)
    .filter(({ time }) =>
      isFreeHour(
        time,
        days.find(({ end }) => time < end)!,
        freeHours,
      ),
    );
  return groupIntoWindows(hours, now);
}

/** Returns every window of `rows` by start, then favourites first. A past start counts as now. */
export function listWindows(rows: PlannerRow[], options: PlanOptions): SpotWindow[] {
  const { now } = options;
  return rows
    .filter(hasPlan)
    .flatMap((row) =>
      listFreeWindows(row.plan, options).map((window) => rateWindow(row, window, options)),
    )
    .sort(
      (a, b) =>
        Math.max(a.window.start, now) - Math.max(b.window.start, now) ||
        Number(b.spot.favourite) - Number(a.spot.favourite),
    );
}

/** Returns the first of `spotWindows` that is not uncertain, or else the first. */
export function findNextWindow(spotWindows: SpotWindow[]): SpotWindow | undefined {
  return spotWindows.find(({ confidence }) => confidence !== 'uncertain') ?? spotWindows[0];
}

/** Returns the first `maxCount` spots of `spotWindows` whose confidence models could change. */
export function pickComparedSpots(spotWindows: SpotWindow[], maxCount: number): Spot[] {
  const spots = spotWindows
    .filter(({ confidence }) => confidence !== 'uncertain')
    .map(({ spot }) => spot);
  return [...new Set(spots)].slice(0, maxCount);
}
