import type { Report, ReportDraft } from '@/domain/reports/report';
import { ServiceError } from '@/services/service-error';
import { getOrCreateDeviceTag } from '@/stores/reporter';

import { addReport, getReports } from './reports';
import type { Runtime } from './runtime';
import { confirmPost, findPostedReport } from './unconfirmed-posts';

function isRefusal(error: unknown): boolean {
  return error instanceof ServiceError && ['rejected', 'rateLimited'].includes(error.kind);
}

/** Posts `draft` once. A failed request succeeds if its report has arrived live meanwhile. */
export async function postReport(
  runtime: Runtime,
  draft: ReportDraft,
  idempotencyKey: string,
): Promise<Report> {
  const deviceTag = getOrCreateDeviceTag();
  const earlierReports = getReports(runtime);
  const post = { draft, deviceTag, idempotencyKey, startedAt: Date.now(), earlierReports };
  const report = await runtime.services.reports
    .postReport(draft, deviceTag, idempotencyKey)
    .catch((error: unknown) => {
      if (isRefusal(error)) throw error;
      const liveReport = findPostedReport(post, getReports(runtime));
      if (liveReport) return liveReport;
      runtime.unconfirmedPosts.add(post);
      throw error;
    });
  if (confirmPost(runtime, report, deviceTag)) await addReport(runtime, report);
  return report;
}
