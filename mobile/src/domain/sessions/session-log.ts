import { ACTIVITY_MAXIMUMS, isWaterSport, type Activity } from '../activity';
import { HOUR_MS } from '../time';
import { getUtcOffsetMs } from '../time-zone';
import { getSessionDurationMs, type Session } from './session';
import { computeMeanWindKt, computeWeightedMean } from './session-summary';

export const MIN_BEST_SESSION_COUNT = 3;
const MIN_BEST_RATING = 4;
/** The hourly wind seldom stays within a narrower range for the length of a session. */
const MIN_SUGGESTED_WIDTH_KT = 6;
/** A wind is an outlier when its distance from the median exceeds both of these. */
const OUTLIER_DISTANCE_KT = 6;
const OUTLIER_MEDIAN_RATIO = 0.5;
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

interface SessionMonth {
  year: number;
  /** 0 is January. */
  monthIndex: number;
  sessions: Session[];
}

function getUtcMonthOrdinal(time: number): number {
  const date = new Date(time);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

/**
 * Returns `year * 12 + monthIndex` of the session's start at its spot. A time zone lookup is slow
 * on Hermes, so it is made only where an offset could change the month.
 */
function getMonthOrdinal({ start, spot }: Session): number {
  const time = Date.parse(start);
  const earliestOrdinal = getUtcMonthOrdinal(time - MAX_UTC_OFFSET_MS);
  if (earliestOrdinal === getUtcMonthOrdinal(time + MAX_UTC_OFFSET_MS)) return earliestOrdinal;
  return getUtcMonthOrdinal(time + getUtcOffsetMs(time, spot.timeZone));
}

/** Returns the months newest first. Each keeps the order of `sessions`. */
export function groupSessionsByMonth(sessions: Session[]): SessionMonth[] {
  const monthsByOrdinal = new Map<number, SessionMonth>();
  for (const session of sessions) {
    const ordinal = getMonthOrdinal(session);
    const month = monthsByOrdinal.get(ordinal) ?? {
      year: Math.floor(ordinal / 12),
      monthIndex: ordinal % 12,
      sessions: [],
    };
    month.sessions.push(session);
    monthsByOrdinal.set(ordinal, month);
  }
  return [...monthsByOrdinal.values()].sort(
    (a, b) => b.year - a.year || b.monthIndex - a.monthIndex,
  );
}

/** A null field matches every session. */
export interface SessionFilter {
  activityId: string | null;
  spotId: string | null;
}

export function filterSessions(sessions: Session[], filter: SessionFilter): Session[] {
  return sessions.filter(
    ({ activityId, spotId }) =>
      activityId === (filter.activityId ?? activityId) && spotId === (filter.spotId ?? spotId),
  );
}

/** Returns the first of `sessions` for each distinct value of `field`. */
export function listDistinctSessions(sessions: Session[], field: keyof SessionFilter): Session[] {
  const sessionsByValue = new Map<string, Session>();
  for (const session of sessions) {
    if (!sessionsByValue.has(session[field])) sessionsByValue.set(session[field], session);
  }
  return [...sessionsByValue.values()];
}

interface YearTotals {
  sessionCount: number;
  /** The time on the water, so of water sports only. */
  durationMs: number;
  /** Weighted by duration, over the sessions whose wind is known. */
  windKt: number | null;
}

export function computeYearTotals(months: SessionMonth[], year: number): YearTotals {
  const sessions = months.flatMap((month) => (month.year === year ? month.sessions : []));
  const windSamples = sessions.flatMap((session) => {
    const value = computeMeanWindKt(session);
    return value === null ? [] : { value, weight: getSessionDurationMs(session) };
  });
  return {
    sessionCount: sessions.length,
    durationMs: sessions
      .filter(({ activity }) => isWaterSport(activity))
      .reduce((sum, session) => sum + getSessionDurationMs(session), 0),
    windKt: computeWeightedMean(windSamples),
  };
}

export interface WindSuggestion {
  activity: Activity;
  riddenMinKt: number;
  riddenMaxKt: number;
  windMinKt: number;
  windMaxKt: number;
}

/**
 * Widens the ridden range to MIN_SUGGESTED_WIDTH_KT, but only into wind that was ridden or that
 * `activity` already allows. An activity that needs no wind keeps its minimum of 0.
 */
function suggestWindRange(activity: Activity, riddenMinKt: number, riddenMaxKt: number) {
  const floorKt = Math.min(riddenMinKt, Math.ceil(activity.windMinKt));
  const ceilingKt = Math.max(riddenMaxKt, Math.floor(activity.windMaxKt));
  const widthKt = Math.max(MIN_SUGGESTED_WIDTH_KT, riddenMaxKt - riddenMinKt);
  const centeredMinKt = Math.floor((riddenMinKt + riddenMaxKt - widthKt) / 2);
  const minKt = Math.max(floorKt, Math.min(centeredMinKt, ceilingKt - widthKt));
  return {
    windMinKt: activity.windMinKt === 0 ? 0 : minKt,
    windMaxKt: Math.min(ceilingKt, minKt + widthKt),
  };
}

function excludeOutliers(windsKt: number[]): number[] {
  const sorted = [...windsKt].sort((a, b) => a - b);
  const middleIndex = (sorted.length - 1) / 2;
  const medianKt =
    ((sorted[Math.floor(middleIndex)] ?? 0) + (sorted[Math.ceil(middleIndex)] ?? 0)) / 2;
  const maxDistanceKt = Math.max(OUTLIER_DISTANCE_KT, medianKt * OUTLIER_MEDIAN_RATIO);
  return sorted.filter((windKt) => Math.abs(windKt - medianKt) <= maxDistanceKt);
}

/**
 * Returns, for each activity with enough well-rated sessions of known wind, the range of their
 * mean winds and the suggested limits, in whole knots. An activity that has those is omitted.
 */
export function listWindSuggestions(sessions: Session[], activities: Activity[]): WindSuggestion[] {
  const bestSessions = sessions.filter(
    ({ rating }) => rating !== null && rating >= MIN_BEST_RATING,
  );
  return activities.flatMap((activity) => {
    const allWindsKt = bestSessions
      .filter(({ activityId }) => activityId === activity.id)
      .flatMap((session) => computeMeanWindKt(session) ?? []);
    const windsKt = excludeOutliers(allWindsKt);
    if (windsKt.length < MIN_BEST_SESSION_COUNT) return [];
    const riddenMinKt = Math.round(Math.min(...windsKt));
    const riddenMaxKt = Math.round(Math.max(...windsKt));
    const { windMinKt, windMaxKt } = suggestWindRange(activity, riddenMinKt, riddenMaxKt);
    if (windMaxKt > ACTIVITY_MAXIMUMS.windMaxKt) return [];
    const isApplied =
      windMinKt === Math.round(activity.windMinKt) && windMaxKt === Math.round(activity.windMaxKt);
    return isApplied ? [] : { activity, riddenMinKt, riddenMaxKt, windMinKt, windMaxKt };
  });
}
