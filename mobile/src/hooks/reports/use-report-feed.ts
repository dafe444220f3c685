import { skipToken, useQuery } from '@tanstack/react-query';

import type { Report } from '@/domain/reports/report';
import {
  assignReports,
  isReportCurrent,
  listSpotKeys,
  type SpotReport,
} from '@/domain/reports/report-feed';
import type { Spot } from '@/domain/spot';
import { MINUTE_MS } from '@/domain/time';
import { NEVER_FETCHED, refreshReports, REPORTS_QUERY_KEY } from '@/queries/reports';
import { hasFailed } from '@/queries/resource';
import { spotCollection } from '@/stores/collections';
import { useReporter } from '@/stores/reporter';
import type { CacheEntry } from '@/stores/storage/persistent-cache';

import { useRuntime } from '../runtime-provider';
import { useNow } from '../use-now';

/** Observes the reports that ReportsSync downloads. */
export function useReportFeed() {
  const runtime = useRuntime();
  const { hiddenReports } = useReporter();
  // The end of the current minute, so that no report is shown past its expiry.
  const expiryTime = useNow() + MINUTE_MS;
  const query = useQuery<CacheEntry<Report[]>>({ queryKey: REPORTS_QUERY_KEY, queryFn: skipToken });
  const entry = query.data;

  function listVisibleReports(reports: Report[]) {
    const hiddenIds = new Set(hiddenReports.map(({ id }) => id));
    return reports.filter(
      (report) => !hiddenIds.has(report.id) && isReportCurrent(report, expiryTime),
    );
  }

  const inputs = [hiddenReports, expiryTime];
  return {
    /** Newest first, without hidden or expired reports. */
    reports: entry
      ? runtime.memoize(entry, 'visible', inputs, () => listVisibleReports(entry.value))
      : [],
    /** When the list was downloaded; null if it never was. */
    fetchedAt: entry && entry.fetchedAt !== NEVER_FETCHED ? entry.fetchedAt : null,
    hasRefreshFailed: hasFailed(query),
  };
}

/** Returns every visible report within REPORT_RADIUS_KM of `spot`, newest first. */
export function useSpotReports(spot: Spot): SpotReport[] {
  const { reports } = useReportFeed();
  return useRuntime().memoize(reports, spot.id, [spot], () => assignReports(reports, [spot]));
}

/** Returns a function that downloads the reports again. It never rejects. */
export function useRefreshReports(): () => Promise<void> {
  const runtime = useRuntime();
  return () => refreshReports(runtime, listSpotKeys(spotCollection.getValue()), 'manual');
}
