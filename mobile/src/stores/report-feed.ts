import { create } from 'zustand';

import type { SpotReport } from '@/domain/reports/report-feed';

/** The reports of every spot. ReportsSync writes it, and screens select from it. */
export interface ReportFeed {
  /** Newest first, without hidden or expired reports. */
  spotReports: SpotReport[];
  /** When the list was downloaded; null if it never was. */
  fetchedAt: number | null;
  hasRefreshFailed: boolean;
  isLive: boolean;
}

export const useReportFeed = create<ReportFeed>(() => ({
  spotReports: [],
  fetchedAt: null,
  hasRefreshFailed: false,
  isLive: false,
}));

/** Re-renders its caller only when the newest report of `spotId` changes. */
export function useNewestReportDate(spotId: string): string | undefined {
  return useReportFeed(
    ({ spotReports }) => spotReports.find(({ spot }) => spot.id === spotId)?.report.createdAt,
  );
}
