import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { reportSchema, type Report } from '@/domain/reports/report';
import { mergeReports } from '@/domain/reports/report-feed';
import { MINUTE_MS } from '@/domain/time';
import type { ReportArea, ReportsApi } from '@/services/reports-api';
import type { CacheEntry } from '@/stores/storage/persistent-cache';

import type { CachedResource } from '../cached-query-options';
import { usePersistentCache } from '../query-provider';

export const POLLING_INTERVAL_MS = 30_000;
const LIVE_STALE_TIME_MS = 5 * MINUTE_MS;

/** The `fetchedAt` of an entry that holds only live or posted reports. */
export const NEVER_FETCHED = 0;

// The key omits the spots, so that the stored reports survive a change to them while offline.
const DEFINITION = { key: 'reports', version: 1, schema: z.array(reportSchema) };
const QUERY_KEY = [DEFINITION.key];

function getEntry(queryClient: QueryClient): CacheEntry<Report[]> | undefined {
  return queryClient.getQueryData(QUERY_KEY);
}

export function createReportsResource(
  api: ReportsApi,
  queryClient: QueryClient,
  area: ReportArea,
  isLive: boolean,
): CachedResource<Report[]> {
  return {
    ...DEFINITION,
    staleTimeMs: isLive ? LIVE_STALE_TIME_MS : POLLING_INTERVAL_MS,
    revalidatesOnRestore: true,
    async fetchValue(signal) {
      const previousIds = new Set(getEntry(queryClient)?.value.map(({ id }) => id));
      const listedReports = await api.listReports(area, signal);
      // The response can predate a report that was added while the request was in progress.
      const addedReports = getEntry(queryClient)?.value.filter(({ id }) => !previousIds.has(id));
      return mergeReports(listedReports, addedReports ?? []);
    },
  };
}

/** Replaces any request in progress, which may be for other spots or predate the subscription. */
export async function refetchReports(queryClient: QueryClient): Promise<void> {
  await queryClient.cancelQueries({ queryKey: QUERY_KEY });
  await queryClient.refetchQueries({ queryKey: QUERY_KEY, type: 'active' });
}

/** Returns a function that adds a live or posted report to the query and the persistent cache. */
export function useAddReport(): (report: Report) => Promise<void> {
  const queryClient = useQueryClient();
  const cache = usePersistentCache();
  return async (report) => {
    const storedEntry = getEntry(queryClient) ? null : await cache.read(DEFINITION);
    const previous = getEntry(queryClient) ?? storedEntry;
    const entry = {
      value: mergeReports([report], previous?.value ?? []),
      fetchedAt: previous?.fetchedAt ?? NEVER_FETCHED,
    };
    queryClient.setQueryData(QUERY_KEY, entry);
    void cache.write(DEFINITION, entry);
  };
}

/** Returns a function that downloads the reports again. It never rejects. */
export function useRefreshReports(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => refetchReports(queryClient);
}
