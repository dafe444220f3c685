import { getDistanceM } from '@/domain/distance';
import {
  MAX_COMMENT_LENGTH,
  MAX_REPORT_GUST_KT,
  MAX_REPORT_WIND_KT,
  parseSpotKey,
  REPORT_INTERVAL_MS,
  type Report,
  type ReportDraft,
} from '@/domain/reports/report';
import { isReportCurrent } from '@/domain/reports/report-feed';
import { countCodePoints } from '@/domain/text';
import {
  PostLimitError,
  type ReportArea,
  type ReportListener,
  type ReportsApi,
} from '@/services/reports-api';
import { ServiceError } from '@/services/service-error';

export interface MemoryReportsApi extends ReportsApi {
  /** Stores and delivers a report dated `ageMs` ago, without validation or a rate limit. */
  addReport(draft: ReportDraft, ageMs?: number): Report;
  /** Flags a report as a rider at `address`. `flagReport` always has the same address. */
  addFlag(reportId: string, address: string): void;
  /** Removes a report, as the operator does. */
  removeReport(reportId: string): void;
}

export const DISPUTE_FLAG_COUNT = 3;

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
  const reportsById = new Map<string, Report>();
  const reportIdsByPostKey = new Map<string, string>();
  const flagAddressesById = new Map<string, Set<string>>();
  const nextAllowedTimes = new Map<string, number>();
  const subscriptions = new Set<{ area: ReportArea; listener: ReportListener }>();
  let reportCount = 0;

  function storeReport(report: Report): Report {
    reportsById.set(report.id, report);
    for (const { area, listener } of subscriptions) {
      if (isInArea(report, area)) listener.onReport(report);
    }
    return report;
  }

  function addReport(draft: ReportDraft, ageMs = 0): Report {
    const now = Date.now();
    const id = `${now}-${++reportCount}`;
    const createdAt = new Date(now - ageMs).toISOString();
    return storeReport({ ...draft, id, createdAt, isDisputed: false, clockOffsetMs: 0 });
  }

  function addFlag(reportId: string, address: string): void {
    const report = reportsById.get(reportId);
    if (!report || !isReportCurrent(report, Date.now())) {
      throw new ServiceError('invalidResponse', `No current report has the id ${reportId}`);
    }
    const addresses = new Set(flagAddressesById.get(reportId)).add(address);
    flagAddressesById.set(reportId, addresses);
    if (addresses.size >= DISPUTE_FLAG_COUNT && !report.isDisputed) {
      storeReport({ ...report, comment: '', isDisputed: true });
    }
  }

  return {
    addReport,
    addFlag,

    removeReport(reportId) {
      const report = reportsById.get(reportId);
      reportsById.delete(reportId);
      for (const { area, listener } of subscriptions) {
        if (report && isInArea(report, area)) listener.onRemoval(reportId);
      }
    },

    async listReports(area) {
      return [...reportsById.values()]
        .reverse()
        .filter((report) => isReportCurrent(report, Date.now()) && isInArea(report, area))
        .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
    },

    async postReport(draft, deviceTag, idempotencyKey) {
      const invalidField = findInvalidField(draft);
      if (invalidField) throw new ServiceError('rejected', `Invalid field: ${invalidField}`);

      const limitKey = `${deviceTag} ${draft.spotKey}`;
      const postKey = `${limitKey} ${idempotencyKey}`;
      const storedReport = reportsById.get(reportIdsByPostKey.get(postKey) ?? '');
      if (storedReport) return storedReport;

      const retryAfterMs = (nextAllowedTimes.get(limitKey) ?? 0) - Date.now();
      if (retryAfterMs > 0) throw new PostLimitError('device', { retryAfterMs });
      nextAllowedTimes.set(limitKey, Date.now() + REPORT_INTERVAL_MS);
      const report = addReport(draft);
      reportIdsByPostKey.set(postKey, report.id);
      return report;
    },

    flagReport: async (reportId) => addFlag(reportId, 'this-device'),

    subscribeToReports(area, listener) {
      const subscription = { area, listener };
      subscriptions.add(subscription);
      listener.onLiveChange(true);
      return () => void subscriptions.delete(subscription);
    },
  };
}
