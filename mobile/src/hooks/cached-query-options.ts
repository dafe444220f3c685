import { onlineManager, queryOptions, type QueryState } from '@tanstack/react-query';

import { MINUTE_MS } from '@/domain/time';
import { ServiceError } from '@/services/service-error';
import type {
  CacheEntry,
  CacheEntryDefinition,
  PersistentCache,
} from '@/stores/storage/persistent-cache';

const MIN_REFETCH_DELAY_MS = 1000;
const INITIAL_RETRY_DELAY_MS = 15_000;
const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;

/** A remote resource that is kept in the persistent cache. */
export interface CachedResource<Value> extends CacheEntryDefinition<Value> {
  /** How long a download stays fresh. */
  staleTimeMs: number;
  /** Downloads the resource after its stored entry is restored, even if that entry is fresh. */
  revalidatesOnRestore?: boolean;
  fetchValue(signal: AbortSignal): Promise<Value>;
}

/** Returns how long `entry` stays fresh after `time`. One dated after `time` is stale. */
function getRemainingFreshMs(
  entry: CacheEntry<unknown> | undefined,
  staleTimeMs: number,
  time: number,
) {
  if (!entry || entry.fetchedAt > time) return 0;
  return Math.max(0, entry.fetchedAt + staleTimeMs - time);
}

function getRetryDelay({ error, errorUpdateCount }: QueryState): number | false {
  // Reconnecting refetches every failed query.
  if (!onlineManager.isOnline()) return false;
  if (error instanceof ServiceError) {
    if (error.kind === 'rejected') return false;
    if (error.retryAfterMs !== null) return Math.max(error.retryAfterMs, MIN_REFETCH_DELAY_MS);
  }
  return Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (errorUpdateCount - 1), MAX_RETRY_DELAY_MS);
}

/**
 * Returns the options of a query that shows the stored entry first, then downloads `resource`
 * whenever it is stale. A failed download keeps the entry and its `fetchedAt`.
 */
export function createCachedQueryOptions<Value>(
  cache: PersistentCache,
  resource: CachedResource<Value>,
) {
  const { key, staleTimeMs } = resource;
  return queryOptions({
    queryKey: [key],
    queryFn: async ({ client, queryKey, signal }): Promise<CacheEntry<Value>> => {
      if (client.getQueryData(queryKey) === undefined) {
        const storedEntry = await cache.read(resource);
        if (signal.aborted) throw new Error(`Query ${key} was cancelled`);
        if (storedEntry) {
          const isFresh = getRemainingFreshMs(storedEntry, staleTimeMs, Date.now()) > 0;
          if (isFresh && !resource.revalidatesOnRestore) return storedEntry;
          client.setQueryData(queryKey, storedEntry);
        }
      }
      if (!onlineManager.isOnline()) {
        throw new ServiceError('unreachable', `Cannot fetch ${key} while offline`);
      }
      const entry = { value: await resource.fetchValue(signal), fetchedAt: Date.now() };
      if (!signal.aborted) void cache.write(resource, entry);
      return entry;
    },
    // A restored entry is older than dataUpdatedAt, from which staleTime is counted.
    staleTime: ({ state }) => getRemainingFreshMs(state.data, staleTimeMs, state.dataUpdatedAt),
    refetchInterval: ({ state }) =>
      state.error
        ? getRetryDelay(state)
        : getRemainingFreshMs(state.data, staleTimeMs, Date.now()) || INITIAL_RETRY_DELAY_MS,
    // The query function also runs offline, to read the stored entry.
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
    structuralSharing: false,
  });
}
