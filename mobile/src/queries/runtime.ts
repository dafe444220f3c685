import { onlineManager, QueryClient } from '@tanstack/query-core';

import type { Report, ReportDraft } from '@/domain/reports/report';
import type { Services } from '@/services/services';
import type { PersistentCache } from '@/stores/storage/persistent-cache';

import { createMemoize } from './memoize';

export type RuntimeServices = Pick<
  Services,
  'forecast' | 'beacons' | 'reports' | 'feeds' | 'bundledData' | 'network' | 'logger'
>;

/** A failed post that the server may have stored. It is never sent again automatically. */
export interface UnconfirmedPost {
  draft: ReportDraft;
  deviceTag: string;
  idempotencyKey: string;
  startedAt: number;
  /** The reports that the phone had at `startedAt`. */
  earlierReports: Report[];
}

/** The state that all loading shares, with or without React. */
export interface Runtime {
  services: RuntimeServices;
  queryClient: QueryClient;
  /** An import or a deletion of all data closes the cache and opens another. */
  getCache(): PersistentCache;
  /** By resource key: the consecutive failures, and the last one's time on the monotonic clock. */
  failures: Map<string, { count: number; time: number }>;
  unconfirmedPosts: Set<UnconfirmedPost>;
  memoize: ReturnType<typeof createMemoize>;
}

export function createRuntime(services: RuntimeServices, getCache: Runtime['getCache']): Runtime {
  onlineManager.setEventListener((setOnline) => services.network.subscribe(setOnline));
  return {
    services,
    queryClient: new QueryClient(),
    getCache,
    failures: new Map(),
    unconfirmedPosts: new Set(),
    memoize: createMemoize(),
  };
}

/** Removes the resources whose key starts with `keyPrefix`, and cancels their downloads. */
export function removeResources(runtime: Runtime, keyPrefix: string): void {
  runtime.queryClient.removeQueries({
    predicate: ({ queryKey }) => String(queryKey[0]).startsWith(keyPrefix),
  });
  // An entry that could not be removed is never read again, and is evicted in time.
  runtime
    .getCache()
    .clear(keyPrefix)
    .catch((error: unknown) => runtime.services.logger.logError('Remove cache entries', error));
}
