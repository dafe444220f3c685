import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useLayoutEffect, useMemo } from 'react';

import { REPORT_RADIUS_KM } from '@/domain/reports/report';
import { assignReports, isReportCurrent, listSpotKeys } from '@/domain/reports/report-feed';
import { MINUTE_MS } from '@/domain/time';
import type { ReportArea } from '@/services/reports-api';
import { useServices } from '@/services/services';
import { useReportFeed } from '@/stores/report-feed';
import { useReporter } from '@/stores/reporter';
import { useSpots } from '@/stores/spots';

import {
  createReportsResource,
  NEVER_FETCHED,
  refetchReports,
  useAddReport,
} from './reports-query';
import { useCachedQueries } from '../use-cached-queries';
import { useIsForeground } from '../use-is-foreground';
import { useIsOnline } from '../use-is-online';
import { useNow } from '../use-now';

/** Subscribes to `area` while the app is online and in the foreground. */
function useLiveReports(area: ReportArea | null): void {
  const { reports: api } = useServices();
  const queryClient = useQueryClient();
  const addReport = useEffectEvent(useAddReport());
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!area || !isForeground || !isOnline) return;
    // The list must follow a new area even if the socket never connects.
    void refetchReports(queryClient);
    const unsubscribe = api.subscribeToReports(area, {
      onReport: (report) => void addReport(report),
      onLiveChange(isLive) {
        useReportFeed.setState({ isLive });
        // The socket does not replay the reports that were posted before it connected.
        if (isLive) void refetchReports(queryClient);
      },
    });
    return () => {
      unsubscribe();
      useReportFeed.setState({ isLive: false });
    };
  }, [api, queryClient, area, isForeground, isOnline]);
}

/** Owns the one reports query and subscription, and publishes their result to useReportFeed. */
export function ReportsSync(): null {
  const { reports: api } = useServices();
  const queryClient = useQueryClient();
  const spots = useSpots();
  const { hiddenReports } = useReporter();
  const isLive = useReportFeed((feed) => feed.isLive);
  // The end of the current minute, so that no report is shown past its expiry.
  const expiryTime = useNow() + MINUTE_MS;

  // Starring, renaming or reordering a spot keeps the area's identity, and so the subscription.
  const joinedSpotKeys = listSpotKeys(spots).join(',');
  const area = useMemo(
    () =>
      joinedSpotKeys ? { spotKeys: joinedSpotKeys.split(','), radiusKm: REPORT_RADIUS_KM } : null,
    [joinedSpotKeys],
  );
  const [query] = useCachedQueries([area && createReportsResource(api, queryClient, area, isLive)]);
  useLiveReports(area);

  const entry = query?.data;
  const hasRefreshFailed = query?.isError ?? false;
  useLayoutEffect(() => {
    const hiddenIds = new Set(hiddenReports.map(({ id }) => id));
    const visibleReports = (entry?.value ?? []).filter(
      (report) => !hiddenIds.has(report.id) && isReportCurrent(report, expiryTime),
    );
    useReportFeed.setState({
      spotReports: assignReports(visibleReports, spots),
      fetchedAt: entry && entry.fetchedAt !== NEVER_FETCHED ? entry.fetchedAt : null,
      hasRefreshFailed,
    });
  }, [entry, spots, hiddenReports, expiryTime, hasRefreshFailed]);

  return null;
}
