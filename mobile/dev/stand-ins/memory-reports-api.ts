import { getDistanceM } from '@/domain/distance';
import {
  MAX_COMMENT_LENGTH,
  MAX_REPORT_GUST_KT,
  MAX_REPORT_WIND_KT,
  parseSpotKey,
  REPORT_INTERVAL_MS,
  REPORT_MAX_AGE_MS,
  type Report,
  type ReportDraft,
} from '@/domain/reports/report';
import { countCodePoints } from '@/domain/text';
import type { ReportArea, ReportListener, ReportsApi } from '@/services/reports-api';
import { ServiceError } from '@/services/service-error';

export interface MemoryReportsApi extends ReportsApi {
  /** Stores and delivers a report dated `ageMs` ago, without validation or a rate limit. */
  addReport(draft: ReportDraft, ageMs?: number): Report;
}

function isInArea({ spotKey }: Report, { spotKeys, radiusKm }: ReportArea): boolean {
  const position = parseSpotKey(spotKey);
  return spotKeys.some((key) => getDistanceM(position, parseSpotKey(key)) <= radiusKm * 1000);
}

function isInRange(value: number, minimum: number, maximum: number): boolean {
  return value >= minimum && value <= maximum;
}

function findInvalidField(draft: ReportDraft): string | undefined {
  const validityByField = {
    spotKey: /^-?\d+\.\d{3}_-?\d+\.\d{3}$/.test(draft.spotKey),
    windKt: isInRange(draft.windKt, 0, MAX_REPORT_WIND_KT),
    gustKt: isInRange(draft.gustKt, draft.windKt, MAX_REPORT_GUST_KT),
    dirDeg: isInRange(draft.dirDeg, 0, 360),
    currentFeel: isInRange(draft.currentFeel, 1, 5),
    comment: countCodePoints(draft.comment) <= MAX_COMMENT_LENGTH,
  };
  return Object.entries(validityByField).find(([, isValid]) => !isValid)?.[0];
}

/** Creates a stand-in for the reports server. The contract tests run against both. */
export function createMemoryReportsApi(): MemoryReportsApi {
  const reports: Report[] = [];
  const nextAllowedTimes = new Map<string, number>();
  const subscriptions = new Set<{ area: ReportArea; listener: ReportListener }>();

  function addReport(draft: ReportDraft, ageMs = 0): Report {
    const now = Date.now();
    const id = `${now}-${reports.length + 1}`;
    const report = { ...draft, id, createdAt: new Date(now - ageMs).toISOString() };
    reports.unshift(report);
    for (const { area, listener } of subscriptions) {
      if (isInArea(report, area)) listener.onReport(report);
    }
    return report;
  }

  return {
    addReport,

    async listReports(area) {
      const oldestTime = Date.now() - REPORT_MAX_AGE_MS;
      return reports
        .filter((report) => Date.parse(report.createdAt) > oldestTime && isInArea(report, area))
        .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
    },

    async postReport(draft, deviceTag) {
      const invalidField = findInvalidField(draft);
      if (invalidField) throw new ServiceError('rejected', `Invalid field: ${invalidField}`);

      const limitKey = `${deviceTag} ${draft.spotKey}`;
      const retryAfterMs = (nextAllowedTimes.get(limitKey) ?? 0) - Date.now();
      if (retryAfterMs > 0) {
        throw new ServiceError('rateLimited', `Rate limit for ${draft.spotKey}`, { retryAfterMs });
      }
      nextAllowedTimes.set(limitKey, Date.now() + REPORT_INTERVAL_MS);
      return addReport(draft);
    },

    subscribeToReports(area, listener) {
      const subscription = { area, listener };
      subscriptions.add(subscription);
      listener.onLiveChange(true);
      return () => void subscriptions.delete(subscription);
    },
  };
}
