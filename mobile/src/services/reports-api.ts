import type { Report, ReportDraft } from '@/domain/reports/report';

export interface ReportArea {
  /** 1 to 100 keys. */
  spotKeys: string[];
  /** 0 matches the exact keys. */
  radiusKm: number;
}

export interface ReportListener {
  onReport(report: Report): void;
  /** True once reports will arrive live; false while the connection is down. */
  onLiveChange(isLive: boolean): void;
}

/** The shared rider reports. Each promise rejects with a ServiceError. */
export interface ReportsApi {
  /** Returns the reports of the last 3 hours, newest first. */
  listReports(area: ReportArea, signal?: AbortSignal): Promise<Report[]>;
  /** Rejects with 'rateLimited' and `retryAfterMs` inside 15 minutes of the same tag and key. */
  postReport(draft: ReportDraft, deviceTag: string): Promise<Report>;
  /** Reconnects by itself. Returns the unsubscribe function. */
  subscribeToReports(area: ReportArea, listener: ReportListener): () => void;
}
