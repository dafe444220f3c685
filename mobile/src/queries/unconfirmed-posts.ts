import { REPORT_INTERVAL_MS, type Report } from '@/domain/reports/report';
import { getReportTime, matchesDraft } from '@/domain/reports/report-feed';
import { MINUTE_MS } from '@/domain/time';
import { recordOwnReport } from '@/stores/reporter';

import type { Runtime, UnconfirmedPost } from './runtime';

/** Covers the request's timeout and the rounding of `clockOffsetMs`. */
const CREATION_TOLERANCE_MS = MINUTE_MS;

/** Returns the idempotency key of a recent unconfirmed post for `spotKey`, from any form. */
export function findUnconfirmedKey(runtime: Runtime, spotKey: string): string | undefined {
  return [...runtime.unconfirmedPosts].find(
    ({ draft, startedAt }) =>
      draft.spotKey === spotKey && Date.now() - startedAt < REPORT_INTERVAL_MS,
  )?.idempotencyKey;
}

/** Records `report` as the rider's own. Returns false if their data was deleted meanwhile. */
export function confirmPost(runtime: Runtime, report: Report, deviceTag: string): boolean {
  for (const post of runtime.unconfirmedPosts) {
    if (post.draft.spotKey === report.spotKey) runtime.unconfirmedPosts.delete(post);
  }
  return recordOwnReport(report, deviceTag);
}

/** Returns the member of `reports` that `post` created. A report has no author to compare. */
export function findPostedReport(post: UnconfirmedPost, reports: Report[]): Report | undefined {
  return reports.find(
    (report) =>
      matchesDraft(report, post.draft) &&
      Math.abs(getReportTime(report) - post.startedAt) <= CREATION_TOLERANCE_MS &&
      !post.earlierReports.some(({ id }) => id === report.id),
  );
}

export function confirmListedPosts(runtime: Runtime, reports: Report[]): void {
  for (const post of runtime.unconfirmedPosts) {
    const report = findPostedReport(post, reports);
    if (report) confirmPost(runtime, report, post.deviceTag);
  }
}
