import { findNearest } from '../distance';
import type { Spot } from '../spot';
import {
  parseSpotKey,
  REPORT_MAX_AGE_MS,
  REPORT_RADIUS_KM,
  toSpotKey,
  type Report,
} from './report';

/** A report with the spot that it is listed under. */
export interface SpotReport {
  report: Report;
  spot: Spot;
  /** Between the two spot keys, so 0 for a report on the spot itself. */
  distanceM: number;
}

export function getReportTime({ createdAt }: Pick<Report, 'createdAt'>): number {
  return Date.parse(createdAt);
}

export function isReportCurrent(report: Pick<Report, 'createdAt'>, now: number): boolean {
  return now - getReportTime(report) <= REPORT_MAX_AGE_MS;
}

/** Returns the distinct keys of `spots`, sorted, so that reordering spots changes nothing. */
export function listSpotKeys(spots: readonly Spot[]): string[] {
  return [...new Set(spots.map(toSpotKey))].sort();
}

/** Returns the reports of both lists, each id once, newest first. */
export function mergeReports(first: readonly Report[], second: readonly Report[]): Report[] {
  const reportsById = new Map([...first, ...second].map((report) => [report.id, report]));
  return [...reportsById.values()].sort((a, b) => getReportTime(b) - getReportTime(a));
}

/** Pairs each report with the nearest of `spots`, and omits those outside REPORT_RADIUS_KM. */
export function assignReports(reports: readonly Report[], spots: readonly Spot[]): SpotReport[] {
  const candidates = spots.map((spot) => ({ ...parseSpotKey(toSpotKey(spot)), spot }));
  const matchesByKey = new Map(
    [...new Set(reports.map(({ spotKey }) => spotKey))].map((spotKey) => [
      spotKey,
      findNearest(parseSpotKey(spotKey), candidates, REPORT_RADIUS_KM * 1000),
    ]),
  );
  return reports.flatMap((report) => {
    const match = matchesByKey.get(report.spotKey);
    return match ? { report, spot: match.candidate.spot, distanceM: match.distanceM } : [];
  });
}

/**
 * Returns the members of `spotReports` that Community lists: the rider's own, under their spot,
 * and any other that is near a favourite, under the nearest favourite.
 */
export function listCommunityReports(
  spotReports: readonly SpotReport[],
  spots: readonly Spot[],
  ownReportIds: readonly string[],
): SpotReport[] {
  const favouriteReports = assignReports(
    spotReports.map(({ report }) => report),
    spots.filter((spot) => spot.favourite),
  );
  const favouriteReportsById = new Map(favouriteReports.map((item) => [item.report.id, item]));
  return spotReports.flatMap((item) =>
    ownReportIds.includes(item.report.id) ? item : (favouriteReportsById.get(item.report.id) ?? []),
  );
}
