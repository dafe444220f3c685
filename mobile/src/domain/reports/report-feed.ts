import { listWithinRadius } from '../distance';
import type { Spot } from '../spot';
import { normalizeComment } from './comment';
import {
  parseSpotKey,
  REPORT_MAX_AGE_MS,
  REPORT_RADIUS_KM,
  toSpotKey,
  type Report,
  type ReportDraft,
} from './report';

const PREVIEW_REPORT_COUNT = 3;

/** A report with the spot that it is listed under. */
export interface SpotReport {
  report: Report;
  spot: Spot;
  /** Between the two spot keys, so 0 for a report on the spot itself. */
  distanceM: number;
}

/** A report that is listed once, although it may be near several spots. */
export interface CommunityReport extends SpotReport {
  /** The other listed spots within REPORT_RADIUS_KM of the report, nearest first. */
  otherSpots: Spot[];
}

type DatedReport = Pick<Report, 'createdAt'> & Partial<Pick<Report, 'clockOffsetMs'>>;

/** Returns the creation time on the phone's clock, which can be wrong by hours. */
export function getReportTime({ createdAt, clockOffsetMs = 0 }: DatedReport): number {
  return Date.parse(createdAt) + clockOffsetMs;
}

export function isReportCurrent(report: DatedReport, now: number): boolean {
  return now - getReportTime(report) <= REPORT_MAX_AGE_MS;
}

/** True if `report` is what the server stores for `draft`. */
export function matchesDraft(report: Report, draft: ReportDraft): boolean {
  const fields = ['spotKey', 'windKt', 'gustKt', 'dirDeg', 'seaState', 'currentFeel'] as const;
  return (
    fields.every((field) => report[field] === draft[field]) &&
    (report.isDisputed || normalizeComment(report.comment) === normalizeComment(draft.comment))
  );
}

/** Returns the distinct keys of `spots`, sorted, so that reordering spots changes nothing. */
export function listSpotKeys(spots: readonly Spot[]): string[] {
  return [...new Set(spots.map(toSpotKey))].sort();
}

/** Returns the reports of both lists, newest first. For an id in both, `second` is used. */
export function mergeReports(first: readonly Report[], second: readonly Report[]): Report[] {
  const reportsById = new Map([...first, ...second].map((report) => [report.id, report]));
  return [...reportsById.values()].sort(
    (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
  );
}

function matchReports(reports: readonly Report[], spots: readonly Spot[]): CommunityReport[] {
  const candidates = spots.map((spot) => ({ ...parseSpotKey(toSpotKey(spot)), spot }));
  const matchesByKey = new Map(
    [...new Set(reports.map(({ spotKey }) => spotKey))].map((spotKey) => [
      spotKey,
      listWithinRadius(parseSpotKey(spotKey), candidates, REPORT_RADIUS_KM * 1000),
    ]),
  );
  return reports.flatMap((report) => {
    const [nearest, ...others] = matchesByKey.get(report.spotKey) ?? [];
    if (!nearest) return [];
    const otherSpots = others.map(({ candidate }) => candidate.spot);
    return { report, spot: nearest.candidate.spot, distanceM: nearest.distanceM, otherSpots };
  });
}

/** Pairs each report with the nearest of `spots`, and omits those outside REPORT_RADIUS_KM. */
export function assignReports(reports: readonly Report[], spots: readonly Spot[]): SpotReport[] {
  return matchReports(reports, spots).map(({ report, spot, distanceM }) => ({
    report,
    spot,
    distanceM,
  }));
}

/** Returns the newest reports, and the one with the highest gust, which may be a warning. */
export function selectPreviewReports(newestFirst: readonly SpotReport[]): SpotReport[] {
  const gustsKt = newestFirst.map(({ report }) => report.gustKt);
  const highestGustIndex = gustsKt.indexOf(Math.max(...gustsKt));
  return newestFirst.filter(
    (_, index) => index < PREVIEW_REPORT_COUNT || index === highestGustIndex,
  );
}

/**
 * Returns the reports near the favourites, or near any spot if there is no favourite, each under
 * the nearest of them. The rider's own are listed under the nearest of all `spots`.
 */
export function listCommunityReports(
  reports: readonly Report[],
  spots: readonly Spot[],
  ownReportIds: readonly string[],
): CommunityReport[] {
  const favourites = spots.filter((spot) => spot.favourite);
  const listedSpots = favourites.length > 0 ? favourites : spots;
  const ownReports = reports.filter(({ id }) => ownReportIds.includes(id));
  const ownItems = matchReports(ownReports, spots).map((item) => ({
    ...item,
    otherSpots: item.otherSpots.filter((spot) => listedSpots.includes(spot)),
  }));
  const itemsByReport = new Map(
    [...matchReports(reports, listedSpots), ...ownItems].map((item) => [item.report, item]),
  );
  return reports.flatMap((report) => itemsByReport.get(report) ?? []);
}
