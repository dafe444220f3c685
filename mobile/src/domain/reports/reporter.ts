import * as z from 'zod';

import { getDistanceM } from '../distance';
import type { Position } from '../spot';
import { MINUTE_MS } from '../time';
import { MAX_REPORTER_DISTANCE_M, REPORT_INTERVAL_MS } from './report';
import { isReportCurrent } from './report-feed';

/** `createdAt` is on the phone's clock. */
const reportReferenceSchema = z.object({ id: z.string(), createdAt: z.iso.datetime() });

/** What the phone stores about the rider's use of reports. */
export const reporterSchema = z.object({
  /** Null until the first post. */
  deviceTag: z.string().nullable(),
  hiddenReports: z.array(reportReferenceSchema),
  /** `postedAt` is the phone's clock, in epoch milliseconds. */
  ownReports: z.array(reportReferenceSchema.extend({ spotKey: z.string(), postedAt: z.number() })),
});
export type Reporter = z.infer<typeof reporterSchema>;

export function isInReportingRange(position: Position | null, spot: Position): boolean {
  return position !== null && getDistanceM(position, spot) <= MAX_REPORTER_DISTANCE_M;
}

/** Removes the references to expired reports. */
export function pruneReporter(reporter: Reporter, now: number): Reporter {
  return {
    ...reporter,
    hiddenReports: reporter.hiddenReports.filter((report) => isReportCurrent(report, now)),
    ownReports: reporter.ownReports.filter((report) => isReportCurrent(report, now)),
  };
}

/**
 * Returns the minutes, rounded up, until `spotKey` accepts another report; 0 if it does now.
 * `now` may be rounded down to a minute. A post dated later, after a clock change, is ignored.
 */
export function getCooldownMinutes({ ownReports }: Reporter, spotKey: string, now: number): number {
  const remainingTimesMs = ownReports
    .filter((report) => report.spotKey === spotKey && report.postedAt < now + MINUTE_MS)
    .map(({ postedAt }) => Math.min(postedAt - now, 0) + REPORT_INTERVAL_MS);
  return Math.ceil(Math.max(0, ...remainingTimesMs) / MINUTE_MS);
}
