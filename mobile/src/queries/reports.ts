import * as z from 'zod';

import { REPORT_RADIUS_KM, reportSchema, type Report } from '@/domain/reports/report';
import { mergeReports } from '@/domain/reports/report-feed';
import { MINUTE_MS } from '@/domain/time';
import type { CacheEntry } from '@/stores/storage/persistent-cache';

import { storeEntry } from './load-resources';
import { createQueryOptions, type Trigger } from './query-options';
import type { Resource } from './resource';
import type { Runtime } from './runtime';
import { confirmListedPosts } from './unconfirmed-posts';

export const POLLING_INTERVAL_MS = 30_000;
const LIVE_STALE_TIME_MS = 5 * MINUTE_MS;

/** The `fetchedAt` of an entry that holds only live or posted reports. */
export const NEVER_FETCHED = 0;

// The key omits the spots, so that the stored reports survive a change to them while offline.
const REPORTS_ENTRY = { key: 'reports', version: 1, schema: z.array(reportSchema) };
export const REPORTS_QUERY_KEY = [REPORTS_ENTRY.key];

type ReportsUpdate = (reports: Report[]) => Report[];

/** For each list request in progress, the updates since it started, which its response can lack. */
const updateLogs = new Set<ReportsUpdate[]>();

function getEntry({ queryClient }: Runtime): CacheEntry<Report[]> | undefined {
  return queryClient.getQueryData(REPORTS_QUERY_KEY);
}

export function getReports(runtime: Runtime): Report[] {
  return getEntry(runtime)?.value ?? [];
}

export function createReportsResource(
  runtime: Runtime,
  spotKeys: string[],
  isLive = false,
): Resource<Report[]> {
  return {
    ...REPORTS_ENTRY,
    staleTimeMs: isLive ? LIVE_STALE_TIME_MS : POLLING_INTERVAL_MS,
    revalidatesOnRestore: true,
    async fetchValue(signal) {
      const area = { spotKeys, radiusKm: REPORT_RADIUS_KM };
      const updates: ReportsUpdate[] = [];
      updateLogs.add(updates);
      const listedReports = await runtime.services.reports
        .listReports(area, signal)
        .finally(() => updateLogs.delete(updates));
      confirmListedPosts(runtime, listedReports);
      return updates.reduce((reports, update) => update(reports), mergeReports(listedReports, []));
    },
  };
}

/** Replaces any request in progress, which may be for other spots or predate the subscription. */
export async function refreshReports(
  runtime: Runtime,
  spotKeys: string[],
  trigger: Trigger,
): Promise<void> {
  if (spotKeys.length === 0) return;
  const options = createQueryOptions(runtime, createReportsResource(runtime, spotKeys), trigger);
  await runtime.queryClient.cancelQueries({ queryKey: REPORTS_QUERY_KEY });
  await runtime.queryClient.prefetchQuery({ ...options, staleTime: 0 });
}

/** Applies `update` to the query and the persistent cache. */
async function updateReports(runtime: Runtime, update: ReportsUpdate): Promise<void> {
  updateLogs.forEach((updates) => updates.push(update));
  const storedEntry = getEntry(runtime) ? null : await runtime.getCache().read(REPORTS_ENTRY);
  const previous = getEntry(runtime) ?? storedEntry;
  storeEntry(runtime, REPORTS_ENTRY, {
    value: update(previous?.value ?? []),
    fetchedAt: previous?.fetchedAt ?? NEVER_FETCHED,
  });
}

/** Adds a live or posted report, or replaces the one with its id. */
export function addReport(runtime: Runtime, report: Report): Promise<void> {
  confirmListedPosts(runtime, [report]);
  return updateReports(runtime, (reports) => mergeReports(reports, [report]));
}

export function removeReport(runtime: Runtime, reportId: string): Promise<void> {
  return updateReports(runtime, (reports) => reports.filter(({ id }) => id !== reportId));
}
