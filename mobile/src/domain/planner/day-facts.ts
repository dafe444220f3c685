import type { Activity } from '../activity';
import type { Beacon } from '../forecast/beacon';
import type { ForecastHour } from '../forecast/forecast';
import { listHoursWithin } from '../forecast/hour-runs';
import type { GearItem } from '../gear';
import { sortSpots, type Spot } from '../spot';
import { CHECKS } from '../verdict/checks';
import { findBestHour, listStopSpells, type StopSpell } from '../verdict/outlook';
import { computeLevel, type VerdictLevel } from '../verdict/verdict';
import { isFreeHour } from './free-hours';
import { type LimitingFactor, findMainLimitingFactor } from './limiting-factors';
import {
  findNextWindow,
  hasPlan,
  listWindows,
  type PlannedRow,
  type PlannerRow,
  type PlanOptions,
  type SpotWindow,
} from './planner';
import { pickBestWindows } from './ranking';
import { chooseWindowGear, type WindowGear } from './window-gear';
import { groupIntoWindows } from './windows';

/** Without favourites, this many spots from the top of the list are featured. */
const DEFAULT_FEATURED_SPOT_COUNT = 3;

export const SUMMARY_DAYS = ['today', 'tomorrow'] as const;
export type SummaryDay = (typeof SUMMARY_DAYS)[number];

export interface ActivityFacts {
  activity: Activity;
  level: VerdictLevel;
  /** The start of the earliest hour with `level`. */
  bestTime: number | undefined;
  /** The day's best window within the free hours, or else outside them. */
  spotWindow: SpotWindow | undefined;
  hasFreeWindow: boolean;
  /** The start of the earliest Go hour within the free hours. */
  freeGoTime: number | undefined;
  limitingFactor: LimitingFactor | undefined;
  stops: StopSpell[];
  /** The reading behind a live-wind stop. */
  liveStation: Beacon | undefined;
  /** The day's remaining hours, except those that darkness rules out. */
  hours: ForecastHour[];
  hasMissingData: boolean;
}

export interface SpotFacts {
  spot: Spot;
  /** Undefined when the spot has no forecast or no activity. */
  timeZone: string | undefined;
  /** The spot's own day that `activities` cover: 'tomorrow' once darkness rules them all out. */
  day: SummaryDay;
  /** True for the spots that the summary describes in full. */
  isFeatured: boolean;
  activities: ActivityFacts[];
}

export interface DayFacts {
  /** When the facts were computed, in epoch milliseconds. */
  createdAt: number;
  /** 'tomorrow' once darkness rules out the rest of today for every spot and activity. */
  day: SummaryDay;
  /** The best window of the spots whose day is `day`. */
  bestWindow: SpotWindow | undefined;
  /** The next window on a later day. Set only when there is no `bestWindow`. */
  nextWindow: SpotWindow | undefined;
  /** What to take for `bestWindow`, or else for `nextWindow`. */
  windowGear: WindowGear | undefined;
  spots: SpotFacts[];
}

export function lacksForecast({ spot, activities }: SpotFacts): boolean {
  return activities.length === 0 && spot.activityIds.length > 0;
}

function listRideableHours({ activity, plan }: PlannedRow, dayIndex: number): ForecastHour[] {
  return (plan.days[dayIndex]?.hours ?? []).filter(
    (hour) => CHECKS.daylight(hour, activity, plan.conditions) !== 'fail',
  );
}

/** Returns `row` with one day, and with its windows cut at that day's bounds. */
function restrictToDay(row: PlannedRow, dayIndex: number, now: number): PlannedRow {
  const days = row.plan.days.slice(dayIndex, dayIndex + 1);
  const goHours = days.flatMap((day) => listHoursWithin(row.plan.windows, day));
  const windows = groupIntoWindows(goHours, now);
  return { ...row, plan: { ...row.plan, days, windows } };
}

function findFreeGoTime(
  { activity, plan: { days, conditions } }: PlannedRow,
  { freeHours }: PlanOptions,
): number | undefined {
  const [day] = days;
  return day?.hours.find(
    (hour) =>
      (!freeHours || isFreeHour(hour.time, day, freeHours)) &&
      computeLevel(hour, activity, conditions) === 'go',
  )?.time;
}

function buildActivityFacts(row: PlannedRow, options: PlanOptions): ActivityFacts {
  const { activity, plan } = row;
  const hours = listRideableHours(row, 0);
  const bestHour = findBestHour(hours, activity, plan.conditions);
  const [freeWindow] = pickBestWindows(listWindows([row], options));
  return {
    activity,
    level: bestHour?.level ?? 'no',
    bestTime: bestHour?.hour.time,
    spotWindow:
      freeWindow ?? pickBestWindows(listWindows([row], { ...options, freeHours: undefined }))[0],
    hasFreeWindow: freeWindow !== undefined,
    freeGoTime: findFreeGoTime(row, options),
    limitingFactor: findMainLimitingFactor([row])?.factor,
    stops: listStopSpells(hours, [activity], plan.conditions),
    liveStation: plan.conditions.liveWind?.station,
    hours,
    hasMissingData: hours.some(
      (hour) => computeLevel(hour, activity, plan.conditions) === 'noData',
    ),
  };
}

/** `rows` has one entry for each activity of each of `spots`. */
export function buildDayFacts(
  spots: Spot[],
  rows: PlannerRow[],
  gear: GearItem[],
  options: PlanOptions,
): DayFacts {
  const { now } = options;
  const plannedRows = rows.filter(hasPlan);
  const daylightSpotIds = new Set(
    plannedRows.filter((row) => listRideableHours(row, 0).length > 0).map(({ spot }) => spot.id),
  );
  const day = plannedRows.length > 0 && daylightSpotIds.size === 0 ? 'tomorrow' : 'today';
  const getSpotDay = ({ id }: Spot): SummaryDay => (daylightSpotIds.has(id) ? 'today' : 'tomorrow');
  const dayRows = plannedRows.map((row) =>
    restrictToDay(row, SUMMARY_DAYS.indexOf(getSpotDay(row.spot)), now),
  );
  const leadingRows = dayRows.filter(({ spot }) => getSpotDay(spot) === day);
  const [bestWindow] = pickBestWindows(listWindows(leadingRows, options));
  const nextWindow = bestWindow ? undefined : findNextWindow(listWindows(plannedRows, options));
  const leadingWindow = bestWindow ?? nextWindow;
  const hasFavourite = spots.some((spot) => spot.favourite);

  return {
    createdAt: now,
    day,
    bestWindow,
    nextWindow,
    windowGear:
      leadingWindow && chooseWindowGear(gear, leadingWindow.activity, leadingWindow.window.hours),
    spots: sortSpots(spots).map((spot, index) => {
      const spotRows = dayRows.filter((row) => row.spot.id === spot.id);
      return {
        spot,
        timeZone: spotRows[0]?.plan.timeZone,
        day: spotRows.length > 0 ? getSpotDay(spot) : day,
        isFeatured:
          spot.id === bestWindow?.spot.id ||
          (hasFavourite ? spot.favourite : index < DEFAULT_FEATURED_SPOT_COUNT),
        activities: spotRows.map((row) => buildActivityFacts(row, options)),
      };
    }),
  };
}
