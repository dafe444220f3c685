import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { REPORT_RADIUS_KM } from '@/domain/reports/report';
import { listSpotKeys } from '@/domain/reports/report-feed';
import { addReport, createReportsResource, refreshReports, removeReport } from '@/queries/reports';
import { useIsLive } from '@/stores/live-connection';
import { useSpots } from '@/stores/spots';

import { useRuntime } from '../runtime-provider';
import { useIsOnline } from '../use-is-online';
import { useResources } from '../use-resources';

/** Polls the reports of every spot, and subscribes to them while online and in the foreground. */
export function ReportsSync(): null {
  const runtime = useRuntime();
  const spotKeys = listSpotKeys(useSpots());
  const isLive = useIsLive();
  const isOnline = useIsOnline();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  useResources(spotKeys.length > 0 ? [createReportsResource(runtime, spotKeys, isLive)] : []);

  // Starring, renaming or reordering a spot leaves this text, and so the subscription, unchanged.
  const subscribedKeys = isOnline && isForeground ? spotKeys.join(',') : '';
  useEffect(() => {
    if (!subscribedKeys) return;
    const area = { spotKeys: subscribedKeys.split(','), radiusKm: REPORT_RADIUS_KM };
    // The list must follow a new area even if the socket never connects.
    void refreshReports(runtime, area.spotKeys, 'automatic');
    const unsubscribe = runtime.services.reports.subscribeToReports(area, {
      onReport: (report) => void addReport(runtime, report),
      onRemoval: (reportId) => void removeReport(runtime, reportId),
      onLiveChange(isConnected) {
        useIsLive.setState(isConnected, true);
        // The socket does not replay the reports that were posted before it connected.
        if (isConnected) void refreshReports(runtime, area.spotKeys, 'automatic');
      },
    });
    return () => {
      unsubscribe();
      useIsLive.setState(false, true);
    };
  }, [runtime, subscribedKeys]);

  return null;
}
