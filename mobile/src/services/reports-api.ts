import type { Report, ReportDraft } from '@/domain/reports/report';

import { ServiceError, type ServiceErrorOptions } from './service-error';

export interface ReportArea {
  /** 1 to 100 keys. */
  spotKeys: string[];
  /** 0 matches the exact keys. */
  radiusKm: number;
}

export interface ReportListener {
  /** A new report, or a changed one with the id of an earlier one. */
  onReport(report: Report): void;
  onRemoval(reportId: string): void;
  /** True once reports will arrive live; false while the connection is down. */
  onLiveChange(isLive: boolean): void;
}

/** A post exceeded the limit of this device at this spot, or of the network's shared address. */
export class PostLimitError extends ServiceError {
  constructor(
    readonly limit: 'device' | 'address',
    options: ServiceErrorOptions,
  ) {
    super('rateLimited', `The post exceeds the ${limit} limit`, options);
  }
}

/** The shared rider reports. Each promise rejects with a ServiceError. */
export interface ReportsApi {
  /** Returns the reports of the last 3 hours, newest first. */
  listReports(area: ReportArea, signal?: AbortSignal): Promise<Report[]>;
  /**
   * A repeated `idempotencyKey` for the same tag and spot key returns the stored report, whatever
   * the rest of `draft`. Rejects with a PostLimitError, or with 'rejected' for an invalid field.
   */
  postReport(draft: ReportDraft, deviceTag: string, idempotencyKey: string): Promise<Report>;
  /** Repeating a flag has no effect. Rejects for an unknown or expired report. */
  flagReport(reportId: string): Promise<void>;
  /** Reconnects by itself. Returns the unsubscribe function. */
  subscribeToReports(area: ReportArea, listener: ReportListener): () => void;
}
